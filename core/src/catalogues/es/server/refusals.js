export default {
  'Account not found': 'No se encontró la cuenta',
  'Admission not found': 'No se encontró el acceso',
  'Device not found': 'No se encontró el dispositivo',
  'Event not found': 'No se encontró el evento',
  'Event or ticket type not found': 'No se encontró el evento o el tipo de entrada',
  'Event to compare with not found': 'No se encontró el evento con el que comparar',
  'Event to duplicate not found': 'No se encontró el evento que quieres duplicar',
  'Image not found': 'No se encontró la imagen',
  'Import not found': 'No se encontró la importación',
  'Invitation not found': 'No se encontró la invitación',
  'Member not found': 'No se encontró a esta persona',
  'Membership not found': 'No se encontró tu puesto en esta organización',
  'Order not found': 'No se encontró el pedido',
  'Organization not found': 'No se encontró la organización',
  'Photo not found': 'No se encontró la foto',
  'Price change not found': 'No se encontró el cambio de precio',
  'Route not found': 'No se encontró la ruta',
  'Sale not found': 'No se encontró la venta',
  'Shop key not found': 'No se encontró la clave de tienda',
  'Statement not found': 'No se encontró el extracto',
  'Team member not found': 'No se encontró a esta persona en el equipo',
  'Ticket not found': 'No se encontró la entrada',
  'Ticket type not found': 'No se encontró el tipo de entrada',

  'The token is missing, has expired or is not for this route':
    'El token falta, caducó o no sirve para esta ruta',
  'Your role does not allow this': 'Tu rol no lo permite',
  'This account has no professional access': 'Esta cuenta no tiene acceso profesional',
  'Only an organizer can do this': 'Solo un organizador puede hacerlo',
  'Only an organizer or a promoter can do this': 'Solo un organizador o un promotor puede hacerlo',
  'Too many requests: {reason}. Try again in {wait}':
    'Demasiadas solicitudes: {reason}. Inténtalo de nuevo en {wait}',
  '{most, number} of this kind are allowed in an hour':
    'se permiten {most, number} de este tipo por hora',
  '{most, number} are allowed in a minute from one address':
    'se permiten {most, number} por minuto desde una misma dirección',
  '{most, number} can wait for an answer at once':
    'solo {most, number} pueden esperar respuesta a la vez',
  "The server's disk is full. Tell whoever runs it, then try again":
    'El disco del servidor está lleno. Avisa a quien lo administra e inténtalo de nuevo',
  "The server's database is read-only for now. Try again soon":
    'Por ahora la base de datos del servidor no admite cambios. Inténtalo en un momento',
  'The server cannot reach its database. Try again soon':
    'El servidor no puede conectar con su base de datos. Inténtalo en un momento',
  'Something went wrong on the server. Try again': 'Algo falló en el servidor. Inténtalo de nuevo',
  'Someone else changed this while you were editing': 'Otra persona lo cambió mientras editabas',
  'This key was used for a different request': 'Esta clave se usó para otra solicitud',
  'Send a JSON object of type auth, follow or unfollow':
    'Envía un objeto JSON de tipo auth, follow o unfollow',
  'Sales cannot be heard for now': 'Por ahora no llegan las ventas en vivo',
  'One connection can follow at most {most, number} events':
    'Una conexión puede seguir {most, number} eventos como máximo',

  'Email or password incorrect': 'Correo o contraseña incorrectos',
  'Password incorrect. Use the password of your existing account.':
    'Contraseña incorrecta. Usa la de la cuenta que ya tienes.',
  'A password needs at least {least} characters':
    'La contraseña necesita al menos {least} caracteres',
  'This is not your current password': 'Esta no es tu contraseña actual',
  'This is your current password. Choose a different one':
    'Esta es tu contraseña actual. Elige otra',
  'This is already your email': 'Este ya es tu correo',
  'Another account uses this email': 'Otra cuenta usa este correo',
  'Too many wrong passwords. Try again in {wait}, or reset your password.':
    'Demasiadas contraseñas incorrectas. Inténtalo de nuevo en {wait} o restablece tu contraseña.',
  'This link has expired or was already used. Ask for a new one.':
    'Este enlace caducó o ya se usó. Pide uno nuevo.',
  'Three confirmation links were sent already. Use the last one, or try again in an hour.':
    'Ya se enviaron tres enlaces de confirmación. Usa el último o inténtalo de nuevo en una hora.',
  'The confirmation could not be sent. Check the address and try again.':
    'No se pudo enviar la confirmación. Revisa la dirección e inténtalo de nuevo.',
  'This server cannot send mail': 'Este servidor no puede enviar correo',
  'This server cannot send mail just now. Try again later, or ask its operator for a reset link.':
    'Este servidor no puede enviar correo ahora. Inténtalo más tarde o pide a quien lo administra un enlace para restablecer la contraseña.',
  'Your session has ended. Sign in again.': 'Tu sesión terminó. Vuelve a iniciar sesión.',
  'Quiet hours cannot start and end at the same time':
    'Las horas de silencio no pueden empezar y terminar a la misma hora',
  'The photo is over {most} MB': 'La foto supera los {most} MB',
  'The photo must be a JPEG, PNG or WebP picture of at most {most} megapixels':
    'La foto debe ser JPEG, PNG o WebP, de {most} megapíxeles como máximo',

  'The currency must be a three-letter code, such as EUR':
    'La moneda debe ser un código de tres letras, como EUR',
  'Choose a time zone such as Europe/Madrid': 'Elige una zona horaria, como Europe/Madrid',
  'You can have 2,000 unused invitations at a time. Revoke some, or wait until they expire.':
    'Puedes tener 2000 invitaciones sin usar a la vez. Revoca algunas o espera a que caduquen.',
  'Choose each event only once': 'Elige cada evento una sola vez',
  'This invitation has expired or is no longer valid. Ask for a new one.':
    'Esta invitación caducó o ya no es válida. Pide una nueva.',
  'This invitation is for another account': 'Esta invitación es para otra cuenta',
  'Your access to this organization is deactivated. Ask an organizer to reactivate it.':
    'Tu acceso a esta organización está desactivado. Pide a un organizador que lo reactive.',
  'You are a promoter here, so only an organizer can add you to an event.':
    'Aquí tu rol es Promotor, así que solo un organizador puede añadirte a un evento.',
  'This person has left. Invite them again to bring them back.':
    'Esta persona se fue. Invítala de nuevo para que vuelva.',
  'This person is no longer on the event': 'Esta persona ya no está en el evento',
  '{name} needs an organizer. Make someone else an organizer in Team first.':
    '{name} necesita un organizador. Antes da ese rol a otra persona en Equipo.',
  'The last day cannot be before the first': 'El último día no puede ser anterior al primero',

  'The end must be later than the start': 'El final debe ser posterior al inicio',
  'An event cannot go from {was} to {wanted}':
    'Un evento no puede pasar de “{was, select, draft {borrador} closed {cerrado} cancelled {cancelado} other {a la venta}}” a “{wanted, select, draft {borrador} closed {cerrado} cancelled {cancelado} other {a la venta}}”',
  'Add an active ticket type before going on sale':
    'Añade un tipo de entrada activo antes de ponerlo a la venta',
  'Only a draft can be deleted': 'Solo se puede eliminar un borrador',
  'This draft has sales or payments, so it stays in the books. Cancel the event instead':
    'Este borrador tiene ventas o pagos, así que debe seguir en las cuentas. Cancela el evento en su lugar',
  "Capacity cannot be above the event's {seats, number}":
    'El aforo no puede superar el del evento, que es {seats, number}',
  'Capacity cannot be below the {sold, number} already sold':
    'El aforo no puede ser menor que {sold, plural, one {la entrada ya vendida} other {las # entradas ya vendidas}}',
  '{name} has a capacity of {seats, number}. Lower that in Prices first':
    '{name} tiene un aforo de {seats, number}. Redúcelo antes en Precios',
  'This event already has a ticket type named {name}':
    'Este evento ya tiene un tipo de entrada llamado {name}',
  'This ticket type has had sales, so it stays in the books. Switch off Active to stop selling it':
    'Este tipo de entrada tuvo ventas, así que debe seguir en las cuentas. Desactívalo para dejar de venderlo',
  'Choose a time before the event ends': 'Elige una hora anterior al final del evento',
  'Choose a time in the future': 'Elige una hora futura',
  'A change is already scheduled for that time': 'Ya hay un cambio programado para esa hora',
  'A change is applied when its time comes': 'Un cambio se aplica cuando llega su hora',
  'Only a change that is still to come can be cancelled':
    'Solo se puede cancelar un cambio que aún no se aplicó',
  'A price change of {name} would come after this end. Cancel it in Prices first':
    'Un cambio de precio de {name} quedaría después de este final. Cancélalo antes en Precios',
  'A price change of {name} cannot keep its local time in this zone. Cancel it in Prices first':
    'Un cambio de precio de {name} no puede mantener su hora local en esta zona. Cancélalo antes en Precios',
  'The target cannot be above the capacity of {seats, number}':
    'El objetivo no puede superar el aforo de {seats, number}',
  'Image {place} is over {most} MB': 'La imagen {place} supera los {most} MB',
  'Image {place} must be a JPEG, PNG or WebP picture of at most {most} megapixels':
    'La imagen {place} debe ser JPEG, PNG o WebP, de {most} megapíxeles como máximo',
  'Image {place} needs either a path or data': 'La imagen {place} necesita path o data',
  'One of these images no longer exists. Remove it and save again':
    'Una de estas imágenes ya no existe. Quítala y guarda de nuevo',

  'This event is not on sale': 'Este evento no está a la venta',
  'This event has been cancelled': 'Este evento se canceló',
  'This ticket type is not on sale': 'Este tipo de entrada no está a la venta',
  'This ticket type is closed to sellers': 'Este tipo de entrada está cerrado a los RR. PP.',
  'Not enough capacity': 'No queda aforo suficiente',
  'The price has changed. Check it and try again':
    'El precio cambió. Revísalo e inténtalo de nuevo',
  'Choose from 1 to 20 tickets': 'Elige de 1 a 20 entradas',
  'Quota reached ({used, number} of {quota, number})':
    'Cupo agotado ({used, number} de {quota, number})',
  'Guest quota reached ({used, number} of {quota, number})':
    'Cupo de invitaciones agotado ({used, number} de {quota, number})',
  'Only {left, number} left of your quota of {quota, number}':
    'Solo {left, plural, one {queda #} other {quedan #}} de tu cupo de {quota, number}',
  'Only {left, number} left of your guest quota of {quota, number}':
    'Solo {left, plural, one {queda # invitación} other {quedan # invitaciones}} de tu cupo de {quota, number}',
  'Only an organizer or a promoter can void a ticket':
    'Solo un organizador o un promotor puede anular una entrada',
  'Only a valid ticket made in the app can be voided':
    'Solo se puede anular una entrada válida creada en la app',
  'Only a valid ticket made in the app can be mailed':
    'Solo se puede enviar por correo una entrada válida creada en la app',
  'This order has no email address': 'Este pedido no tiene correo',
  'All holders can be erased once the event has ended':
    'Se podrán borrar todos los titulares cuando termine el evento',
  'You are not on door duty for this event': 'No tienes asignada la puerta de este evento',
  'This ticket is already {status}':
    'Esta entrada ya {status, select, void {está anulada} other {se usó}}',
  'This ticket is already void': 'Esta entrada ya está anulada',
  'This ticket is for another event': 'Esta entrada es de otro evento',
  'This ticket is for an event on another day': 'Esta entrada es de un evento de otro día',
  'This order has {left, number} left to admit':
    'En este pedido {left, plural, one {falta #} other {faltan #}} por entrar',
  'This admission was undone. Scan the ticket again':
    'Este acceso se deshizo. Vuelve a escanear la entrada',

  'Enter an amount other than 0': 'Escribe un importe distinto de 0',
  'Put the event on sale before you record a payment':
    'Pon el evento a la venta antes de registrar un pago',
  '{name} has just recorded a payment for this person, so yours was not recorded':
    '{name, select, Someone {Alguien} other {{name}}} acaba de registrar un pago de esta persona, así que el tuyo no se registró',
  "A correction is the opposite of one of this person's payments":
    'Una corrección debe ser el inverso de uno de los pagos de esta persona',
  'This payment has been corrected already': 'Este pago ya se corrigió',
  'Only an organizer can set your terms or record your payments':
    'Solo un organizador puede fijar tus condiciones o registrar tus pagos',
  'These terms apply to your own sales too, so only an organizer can change them':
    'Estas condiciones también se aplican a tus ventas, así que solo un organizador puede cambiarlas',
  'This statement is {status}. A statement goes from open to invoiced to paid':
    'Este extracto está {status, select, open {abierto} invoiced {facturado} other {pagado}}. Un extracto pasa de abierto a facturado y luego a pagado',
  "This month is not over in the organization's time zone, so it cannot be invoiced yet":
    'Este mes no ha terminado en la zona horaria de la organización, así que aún no se puede facturar',

  'This shop key is paused after a restore. Try again once an organizer has resumed it in the app':
    'Esta clave de tienda está en pausa tras una restauración. Inténtalo de nuevo cuando un organizador la reanude en la app',
  'This shop key has been revoked': 'Esta clave de tienda se revocó',
  'This key has been revoked since. Create another one.': 'Esta clave ya se revocó. Crea otra.',
  'Sale {place} (reference {reference}): {reason}':
    'Venta {place} (referencia {reference}): {reason}',
  'This reference was used for a different sale': 'Esta referencia se usó para otra venta',
  'This reference was used for a different refund': 'Esta referencia se usó para otro reembolso',
  'This sale has been withdrawn': 'Esta venta se retiró',
  'This sale has {left, number} left to refund':
    'En esta venta {left, plural, one {queda #} other {quedan #}} por reembolsar',
  'This sale has {left, number} cents left to refund':
    'En esta venta {left, plural, one {queda # céntimo} other {quedan # céntimos}} por reembolsar',
  'This sale has a refund, so it cannot be withdrawn':
    'Esta venta tiene un reembolso, así que no se puede retirar',
  'A batch can hold at most {most, number} tickets':
    'Un lote admite {most, number} entradas como máximo',
  'A code is not of this sale, or has been refunded already':
    'Un código no es de esta venta o ya se reembolsó',
  'A ticket of this sale has been used, so it cannot be withdrawn':
    'Ya se usó una entrada de esta venta, así que no se puede retirar',
  'Choose another event to compare with': 'Elige otro evento con el que comparar',
};
