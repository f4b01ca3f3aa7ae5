export default {
  'This list has {lines, number} lines. Add at most {most, number} at a time':
    'Esta lista tiene {lines, number} líneas. Añade {most, number} como máximo cada vez',
  'Guests added: {count, number}': 'Invitados añadidos: {count, number}',
  'Add {count, plural, one {# guest} other {# guests}}':
    'Añadir {count, plural, one {# invitado} other {# invitados}}',
  '{count, number} people': '{count, plural, one {# persona} other {# personas}}',
  'Sent to {email}': 'Enviado a {email}',
  '{count, plural, one {# {type} invitation} other {# {type} invitations}} for {name}':
    '{count, plural, one {# invitación {type}} other {# invitaciones {type}}} para {name}',
  '{count, plural, one {# {type} ticket} other {# {type} tickets}} for {name}':
    '{count, plural, one {# entrada {type}} other {# entradas {type}}} para {name}',
  'Seller: {name}': 'RR. PP.: {name}',
  'Reference: {reference}': 'Referencia: {reference}',
  '1 to {most, number}': 'De 1 a {most, number}',
  '{count, number} voided': '{count, plural, one {# anulada} other {# anuladas}}',
  'QR code of ticket {code}': 'Código QR de la entrada {code}',
  'Void ticket {code}?': '¿Anular la entrada {code}?',
  'Void ticket {code}': 'Anular la entrada {code}',
  '{count, number} of your {quota, number} left':
    '{count, plural, one {Te queda #} other {Te quedan #}} de {quota, number}',
  '{count, number} of your {quota, number} guests left':
    '{count, plural, one {Te queda # invitación} other {Te quedan # invitaciones}} de {quota, number}',
  'Quota reached ({used, number} of {quota, number})':
    'Cupo agotado ({used, number} de {quota, number})',
  'Guest quota reached ({used, number} of {quota, number})':
    'Cupo de invitaciones agotado ({used, number} de {quota, number})',
  'Add a guest list of {count, number}':
    'Añadir una lista de {count, plural, one {# invitado} other {# invitados}}',
  'Generate {count, number} × {type} for {name}': 'Generar {count, number} × {type} para {name}',
  '{type} invitation': 'Invitación {type}',
  '{admitted, number} of {expected, number} in': '{admitted, number} de {expected, number} dentro',
  'Let in at {time} by {name}': '{name} le dio acceso ({time})',
  "Let in at {time} by the shop's scanner": 'El lector de la tienda le dio acceso ({time})',
  Kind: 'Clase',
  Ticket: 'Entrada',
  'Choose a ticket type': 'Elige un tipo de entrada',
  Quantity: 'Cantidad',
  'Enter a quantity': 'Escribe una cantidad',
  'Holder name': 'Nombre del titular',
  "Enter the holder's name": 'Escribe el nombre del titular',
  'Holder email': 'Correo del titular',
  Optional: 'Opcional',
  'Tickets can be generated only while the event is on sale.':
    'Solo se pueden generar entradas mientras el evento está a la venta.',
  'Not enough capacity': 'No queda aforo suficiente',
  'No ticket type is open to sellers. An organizer or promoter can open one in Prices.':
    'No hay tipos de entrada disponibles para RR. PP. Un organizador o promotor puede habilitar uno en Precios.',
  'No ticket type is active. An organizer or promoter can add one in Prices.':
    'No hay ningún tipo de entrada activo. Un organizador o promotor puede añadir uno en Precios.',
  'Generate more': 'Generar más',
  'Copy as text': 'Copiar como texto',
  'Send by email': 'Enviar por correo',
  'The mail server refused it. Share the tickets instead.':
    'El servidor de correo lo rechazó. Comparte las entradas por otro medio.',
  'The mail is still on its way': 'El correo aún está en camino',
  'Paste a guest list': 'Pegar lista de invitados',
  Names: 'Nombres',
  'One name on each line, as it comes from a chat. “Carla +2” is three people.':
    'Un nombre en cada línea, tal como viene de un chat. “Carla +2” son tres personas.',
  'Enter one name on each line': 'Escribe un nombre en cada línea',
  'As it was read': 'Así se leyó',
  'Already on the list': 'Ya está en la lista',
  'Twice in this list': 'Nombre repetido',
  'Add the marked names too': 'Añadir también los nombres marcados',
  'For different people who have the same name': 'Para personas distintas con el mismo nombre',
  'Edit the list': 'Editar la lista',
  'Name, email, code or reference': 'Nombre, correo, código o ref.',
  'List by name': 'Lista por nombre',
  'Try the first letters of a name. A code, barcode or reference must be whole.':
    'Prueba con las primeras letras de un nombre. Los códigos y las referencias deben estar completos.',
  'No tickets yet': 'Aún no hay entradas',
  'Sales, generated tickets and guests show here as they come.':
    'Las ventas, las entradas generadas y las invitaciones aparecen aquí al momento.',
  'No name': 'Sin nombre',
  In: 'Dentro',
  Voided: 'Anulada',
  Void: 'Anular',
  'It will admit nobody, and its seat is freed. This cannot be undone.':
    'Dejará de dar acceso y su plaza quedará libre. No se puede deshacer.',
  'Ticket voided': 'Entrada anulada',
  'Void the order': 'Anular el pedido',
  'Void this order?': '¿Anular este pedido?',
  'Its unused tickets will admit nobody, and their seats are freed. This cannot be undone.':
    'Sus entradas sin usar dejarán de dar acceso y sus plazas quedarán libres. No se puede deshacer.',
  'Order voided': 'Pedido anulado',
  'This order has been voided.': 'Este pedido se anuló.',
  'Erase name and email': 'Borrar nombre y correo',
  "Erase this holder's name and email?": '¿Borrar el nombre y el correo del titular?',
  'The tickets still admit by their codes, and the figures stay. This cannot be undone.':
    'Las entradas siguen dando acceso con su código y las cifras se conservan. No se puede deshacer.',
  Erase: 'Borrar',
  'Name and email erased': 'Nombre y correo borrados',
  'Erase all names and emails': 'Borrar todos los nombres y correos',
  'Once the event has ended': 'Cuando termine el evento',
  'Erase every name and email?': '¿Borrar todos los nombres y correos?',
  'Nobody will be able to tell whose tickets these were. The figures stay. This cannot be undone.':
    'Nadie podrá saber de quién eran estas entradas. Las cifras se conservan. No se puede deshacer.',
  'Erase all': 'Borrar todo',
  'Names and emails erased': 'Nombres y correos borrados',
};
