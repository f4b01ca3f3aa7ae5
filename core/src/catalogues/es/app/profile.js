export default {
  Language: 'Idioma',
  'As on this device ({name})': 'El del dispositivo ({name})',
  '{device, select, browser {Your figures and alerts are removed from this browser.} other {Your figures and alerts are removed from this phone.}} They stay safe on the server.':
    '{device, select, browser {Tus cifras y avisos se borran de este navegador.} other {Tus cifras y avisos se borran de este teléfono.}} Siguen a salvo en el servidor.',
  '{device, select, browser {Clears this browser} other {Clears this phone}}':
    '{device, select, browser {Borra tus datos de este navegador} other {Borra tus datos de este teléfono}}',
  key: 'la clave',
  'Allow photo access to add a photo': 'Permite el acceso a tus fotos para añadir una',
  'This photo cannot be read. Choose another one.': 'No se puede leer esta foto. Elige otra.',
  '{count, number} generated': '{count, plural, one {# generada} other {# generadas}}',
  '{count, number} generated · no limit':
    '{count, plural, one {# generada} other {# generadas}} · sin límite',
  '{generated, number} of {quota, number} generated · {left, number} left':
    'Generadas: {generated, number} de {quota, number} · {left, plural, one {queda #} other {quedan #}}',
  'seller code': 'el código de RR. PP.',
  'Last used {time}': 'Último uso: {time}',
  'Signed in {date}': 'Desde el {date}',
  '{device, select, browser {This browser} other {This phone}}':
    '{device, select, browser {Este navegador} other {Este teléfono}}',
  'Shop key {name}': 'Clave de tienda {name}',
  Devices: 'Dispositivos',
  Organization: 'Organización',
  '{count} signed in': '{count, plural, one {# sesión abierta} other {# sesiones abiertas}}',
  'Sign out?': '¿Cerrar sesión?',
  'Sign out': 'Cerrar sesión',
  Account: 'Cuenta',
  'Change password': 'Cambiar contraseña',
  'Signs out your other devices': 'Cierra tus otras sesiones',
  'Where you are signed in': 'Dónde tienes sesión abierta',
  'Your data': 'Tus datos',
  'What is stored, export, delete': 'Qué se guarda, exportar, eliminar',
  'Current password': 'Contraseña actual',
  'Edit profile': 'Editar perfil',
  'Give the key a name': 'Ponle un nombre a la clave',
  'Have you copied the key?': '¿Copiaste la clave?',
  'It is shown only once.': 'Solo se muestra una vez.',
  'Yes, close': 'Sí, cerrar',
  'Go back to the key': 'Volver a la clave',
  'New shop key': 'Nueva clave de tienda',
  'Copy the key now: it is shown only once. Whoever has it can record sales and refunds.':
    'Copia la clave ahora: solo se muestra una vez. Quien la tenga puede registrar ventas y reembolsos.',
  'Key name': 'Nombre de la clave',
  'The shop that will use it': 'La tienda que la usará',
  'Create the key': 'Crear la clave',
  'You sold {count, number} · {amount}': 'Vendiste {count, number} · {amount}',
  Organizations: 'Organizaciones',
  'Join another': 'Unirme a otra',
  'With an invitation link': 'Con un enlace de invitación',
  'Join an organization': 'Unirme a una organización',
  'Paste the invitation that its organizer sent you':
    'Pega la invitación que te envió su organizador',
  'Organization saved': 'Organización guardada',
  'Edit organization': 'Editar organización',
  Name: 'Nombre',
  'For new events and later sales. Existing events keep their own zone, and sales already booked stay in their month.':
    'Para eventos nuevos y ventas futuras. Los eventos existentes conservan su zona, y las ventas ya registradas siguen en su mes.',
  Save: 'Guardar',
  'To switch to {email}, open the link sent there.':
    'Para cambiar a {email}, abre el enlace enviado a ese correo.',
  'Cancel the change': 'Cancelar el cambio',
  'Your email stays as it is': 'Tu correo no cambia',
  'Photo saved': 'Foto guardada',
  'Change photo': 'Cambiar foto',
  'Add a photo': 'Añadir una foto',
  'A photo is optional. Only those who see your name see it.':
    'La foto es opcional. Solo la ve quien ve tu nombre.',
  'Remove photo': 'Quitar foto',
  'Photo removed': 'Foto eliminada',
  '{count, number} sold · {amount}':
    '{count, plural, one {# vendida} other {# vendidas}} · {amount}',
  'Your seller code': 'Tu código de RR. PP.',
  'Shop sales that carry this code count as yours, and use none of your quota.':
    'Las ventas de la tienda con este código cuentan como tuyas y no gastan tu cupo.',
  'Your events': 'Tus eventos',
  'No events yet. Ask your organizer to assign you to one.':
    'Aún no tienes eventos. Pide a tu organizador que te asigne uno.',
  'Revoke {name}': 'Revocar {name}',
  'Revoke {name}?': '¿Revocar {name}?',
  'Resume {name}': 'Reanudar {name}',
  Revoke: 'Revocar',
  'The shop that uses this key can no longer record sales. Past sales stay.':
    'La tienda que usa esta clave ya no podrá registrar ventas. Las anteriores se conservan.',
  'Key revoked': 'Clave revocada',
  'Never used': 'Sin usar',
  Paused: 'En pausa',
  Resume: 'Reanudar',
  'Key resumed': 'Clave reanudada',
  'Shop keys': 'Claves de tienda',
  'Your web shop sends its Online and Link sales with a key. Give each shop its own.':
    'Tu tienda web envía con una clave sus ventas En línea y por Enlace. Dale a cada tienda la suya.',
  'The server was restored from a backup, so a key that you had revoked may be back. Resume the keys that your shops use, and revoke the rest.':
    'El servidor se restauró desde una copia de seguridad, así que puede haber vuelto una clave que revocaste. Reanuda las que usan tus tiendas y revoca las demás.',
  'You are the only organizer of {name}': 'Solo tú tienes el rol de organizador en {name}',
  'Before you delete your account, make someone else an organizer. If the organization has stopped for good, ask whoever runs this server to close it.':
    'Antes de eliminar tu cuenta, da el rol de organizador a otra persona. Si la organización ya no va a seguir, pide a quien administra este servidor que la cierre.',
  'Open Team': 'Abrir Equipo',
  'Open the link sent to {email}': 'Abre el enlace enviado a {email}',
  'Email changed': 'Correo cambiado',
  'Change email': 'Cambiar correo',
  'New email': 'Correo nuevo',
  'This also cancels the change of your email to {email}.':
    'También se cancela el cambio de tu correo a {email}.',
  'Password changed. The change of email is cancelled.':
    'Contraseña cambiada. Se canceló el cambio de correo.',
  'Password changed': 'Contraseña cambiada',
  'You stay signed in here. Your other devices are signed out.':
    'Tu sesión sigue abierta aquí y se cierra en tus otros dispositivos.',
  'Delete your account?': '¿Eliminar tu cuenta?',
  'This cannot be undone.': 'No se puede deshacer.',
  'What goes': 'Qué se borra',
  'Your name, email, password and devices, and your place in every organization.':
    'Tu nombre, correo, contraseña y dispositivos, y tu puesto en cada organización.',
  'What stays': 'Qué se conserva',
  "Your sales stay in each organization's books, without your name. Tickets stay valid.":
    'Tus ventas quedan en las cuentas de cada organización, sin tu nombre. Las entradas siguen siendo válidas.',
  'Delete account': 'Eliminar cuenta',
  'Sign out {name}': 'Cerrar sesión en {name}',
  'Sign out {name}?': '¿Cerrar sesión en {name}?',
  'Unnamed device': 'Dispositivo sin nombre',
  'It loses access at once.': 'Pierde el acceso al instante.',
  'Device signed out': 'Sesión cerrada en el dispositivo',
  'If you do not recognize a device, sign it out and change your password.':
    'Si no reconoces un dispositivo, cierra su sesión y cambia tu contraseña.',
  'You are not signed in anywhere else.': 'No tienes otras sesiones abiertas.',
  'Sign out all other devices': 'Cerrar las demás sesiones',
  'Sign out all other devices?': '¿Cerrar las demás sesiones?',
  'They lose access at once. You stay signed in here.':
    'Esos dispositivos pierden el acceso al instante. Tu sesión sigue abierta aquí.',
  'Sign them out': 'Cerrarlas',
  'Other devices signed out': 'Se cerraron las demás sesiones',
  'Name saved': 'Nombre guardado',
  'Your team sees it beside your sales': 'Tu equipo lo ve junto a tus ventas',
  'Signing in': 'Inicio de sesión',
  'Leave {name}?': '¿Salir de {name}?',
  'You have left {name}': 'Saliste de {name}',
  'You are not a member': 'No eres miembro',
  'To join this organization again, ask its organizer for an invitation.':
    'Para volver a esta organización, pide una invitación a su organizador.',
  'It is your only organization, so you cannot sign in until you are invited again. Your sales stay in its books.':
    'Es tu única organización, así que no podrás iniciar sesión hasta que te vuelvan a invitar. Tus ventas quedan en sus cuentas.',
  'You lose its events until you are invited again. Your sales stay in its books.':
    'Pierdes sus eventos hasta que te vuelvan a invitar. Tus ventas quedan en sus cuentas.',
  'Your role': 'Tu rol',
  'You are its only organizer. To leave, first make someone else an organizer in Team. To close the organization, ask whoever runs this server.':
    'Solo tú tienes el rol de organizador. Para salir, dáselo antes a otra persona en Equipo. Para cerrar la organización, habla con quien administra este servidor.',
  'Leave this organization': 'Salir de la organización',
  Leave: 'Salir',
  'No tracking, analytics or advertising. The app talks only to {host}.':
    'Sin rastreo, analítica ni publicidad. La app solo se comunica con {host}.',
  'Name, email, photo, the event you follow and your alert settings. Your password is kept only as a hash.':
    'Nombre, correo, foto, el evento que sigues y tus ajustes de avisos. De tu contraseña solo se guarda una huella.',
  'Your work': 'Tu trabajo',
  'Your roles and quotas, the sales credited to you, the tickets you generate or void, and your commission and payments.':
    'Tus roles y cupos, las ventas a tu nombre, las entradas que generas o anulas, y tus comisiones y pagos.',
  'Your devices': 'Tus dispositivos',
  'The name of each signed-in device, and when it signed in and was last used.':
    'El nombre de cada dispositivo con sesión abierta, cuándo la inició y su último uso.',
  'On the server': 'En el servidor',
  'On this device': 'En este dispositivo',
  'A copy for offline use': 'Una copia para usar sin conexión',
  'The screens you last loaded, and your sign-in. Signing out removes them.':
    'Las últimas pantallas que cargaste y tu sesión. Se borran al cerrar sesión.',
};
