export default {
  'Keep the team': 'Mantener el equipo',
  '{count, plural, one {# person, with their quota and commission} other {# people, with their quotas and commission}}':
    '{count, plural, one {# persona, con su cupo y su comisión} other {# personas, con sus cupos y comisiones}}',
  '{open, plural, one {# open balance} other {# open balances}}':
    '{open, plural, one {# saldo pendiente} other {# saldos pendientes}}',
  'Expires {date}': 'Caduca el {date}',
  '{role, select, organizer {Make organizer} promoter {Make promoter} other {Make seller}}':
    '{role, select, organizer {Pasar a organizador} promoter {Pasar a promotor} other {Pasar a RR. PP.}}',
  '{role, select, organizer {Change {name} to organizer?} promoter {Change {name} to promoter?} other {Change {name} to seller?}}':
    '{role, select, organizer {¿Dar a {name} el rol de organizador?} promoter {¿Dar a {name} el rol de promotor?} other {¿Dar a {name} el rol de RR. PP.?}}',
  'Active|a member': 'En activo',
  'Left|the organization': 'Se fue',
  "Replaces the quota of every seller on this event. Leave empty for each one's default, or no limit.":
    'Sustituye el cupo de cada RR. PP. de este evento. Déjalo vacío para usar su cupo habitual o no poner límite.',
  'Is on {eventName} already, with no limit.': 'Ya está en {eventName}, sin límite.',
  'Is on {eventName} already, with a quota of {quota, number}.':
    'Ya está en {eventName}, con un cupo de {quota, number}.',
  'Keeps their quota of {quota, number} for {eventName}.':
    'Mantiene su cupo de {quota, number} para {eventName}.',
  'Keeps their guest quota of {quota, number} for {eventName}.':
    'Mantiene su cupo de invitaciones de {quota, number} para {eventName}.',
  'Has door duty for {eventName}.': 'Tiene el control de puerta de {eventName}.',
  'Is a seller already. An invitation changes no role: do that on their page.':
    'Ya tiene el rol de RR. PP. Una invitación no cambia el rol: hazlo en su ficha.',
  'Is a promoter already. An invitation changes no role: do that on their page.':
    'Ya tiene el rol de promotor. Una invitación no cambia el rol: hazlo en su ficha.',
  'Is an organizer already. An invitation changes no role: do that on their page.':
    'Ya tiene el rol de organizador. Una invitación no cambia el rol: hazlo en su ficha.',
  'Is on the team already, so the invitation only adds events.':
    'Ya está en el equipo, así que la invitación solo añade eventos.',
  'Is on the team, and needs no invitation.': 'Ya está en el equipo y no necesita invitación.',
  'Is deactivated. An organizer can reactivate them on their page.':
    'Su acceso está desactivado. Un organizador puede reactivarlo en su ficha.',
  'This is your own address.': 'Es tu propio correo.',
  'This is not an email address.': 'Esto no es un correo.',
  '{from} to {to}': 'Del {from} al {to}',
  'Most tickets': 'Más entradas',
  'Most revenue': 'Más ingresos',
  'Largest balance': 'Mayor saldo',
  All: 'Todo',
  'This month': 'Este mes',
  Dates: 'Fechas',
  'Tickets they may generate. Leave empty for their default of {quota, number}.':
    'Entradas que puede generar. Déjalo vacío para usar su cupo habitual de {quota, number}.',
  'Sells for their events and sees only their own sales':
    'Vende en sus eventos y solo ve sus propias ventas',
  'Manages their events and sellers, without billing':
    'Gestiona sus eventos y sus RR. PP., sin facturación',
  'Manages every event, the team and billing':
    'Gestiona todos los eventos, el equipo y la facturación',
  'Tickets they may generate. Leave empty for no limit.':
    'Entradas que puede generar. Déjalo vacío para no poner límite.',
  Deactivated: 'De baja',
  'Remove {name} from {eventName}?': '¿Quitar a {name} de {eventName}?',
  'They stop seeing the event at once. Their sales, tickets and balance remain.':
    'Deja de ver el evento al instante. Sus ventas, entradas y saldo se conservan.',
  Remove: 'Quitar',
  'Nobody is on the original, so only its commission is kept':
    'No hay nadie en el original, así que solo se mantiene su comisión',
  'Enter a date from the year 2000 on': 'Escribe una fecha del año 2000 en adelante',
  'The last day cannot be before the first': 'El último día no puede ser anterior al primero',
  'First day': 'Primer día',
  'Last day': 'Último día',
  Show: 'Mostrar',
  'Sellers on this event: {count, number} of {total, number}':
    'Equipo: {count, number} de {total, number} RR. PP.',
  'No open balance': 'Sin saldos pendientes',
  'Add all sellers': 'Añadir a todos',
  'Quota for all': 'Cupo para todos',
  Commission: 'Comisión',
  'Settle up': 'Liquidar',
  '{count, number} of {total, number}': '{count, number} de {total, number}',
  Sold: 'Vendidas',
  'Generated + guests': 'Generadas + invit.',
  'It works once. Give it only to {email}.': 'Sirve una sola vez. Dáselo solo a {email}.',
  'QR code of the invitation link': 'Código QR del enlace de invitación',
  '{name} (quota {quota, number})': '{name} (cupo de {quota, number})',
  'The link for {email} will stop working.': 'El enlace de {email} dejará de funcionar.',
  'Show the link for {email}': 'Mostrar el enlace de {email}',
  'Revoke the invitation for {email}': 'Revocar la invitación de {email}',
  'Revoke this invitation?': '¿Revocar esta invitación?',
  'Invitation revoked': 'Invitación revocada',
  'No pending invitations': 'No hay invitaciones pendientes',
  'An invitation waits here until it is accepted, for up to 7 days.':
    'Una invitación espera aquí hasta que se acepta, 7 días como máximo.',
  'Invite someone': 'Invitar a alguien',
  'Invitation link': 'Enlace de invitación',
  'This list has {count, number} addresses. Invite at most {most, number} at a time':
    'Esta lista tiene {count, number} correos. Invita como máximo a {most, number} a la vez',
  'Invite {count, number} people': 'Invitar a {count, number} personas',
  'One address, or paste a whole list from a mail, a chat or a spreadsheet.':
    'Un correo, o pega una lista entera de un mensaje, un chat o una hoja de cálculo.',
  Role: 'Rol',
  'Create invitation': 'Crear invitación',
  'The mail to {email} is still on its way. You can also share the link.':
    'El correo a {email} aún está en camino. También puedes compartir el enlace.',
  'The invitation was mailed to {email}. You can also share its link.':
    'La invitación se envió a {email}. También puedes compartir su enlace.',
  'No mail was sent. Share this link with {email}, or let them scan it.':
    'No se envió ningún correo. Comparte este enlace con {email} o deja que lo escanee.',
  '{count, number} of {total, number} invited. An invitation works once, for 7 days.':
    'Invitaciones creadas: {count, number} de {total, number}. Cada una sirve una vez, durante 7 días.',
  'Copy all links': 'Copiar todos los enlaces',
  'Copied. Send each person only their own link': 'Copiados. Envía a cada persona solo su enlace',
  'Left out': 'Sin invitar',
  Invited: 'Con invitación',
  'Remove {name}': 'Quitar {name}',
  'Quota for {name}': 'Cupo para {name}',
  Quota: 'Cupo',
  'They see only the events that you add, now or later.':
    'Solo verá los eventos que añadas, ahora o más tarde.',
  'Add an event': 'Añadir un evento',
  'Invited. The mail is still on its way.': 'Invitación creada. El correo aún está en camino.',
  'Invited by mail.': 'Invitación enviada por correo.',
  'Invited. No mail was sent, so share their link.':
    'Invitación creada. No se envió correo, así que comparte su enlace.',
  'Their open balances cancel out': 'Sus saldos pendientes se compensan',
  Settled: 'Liquidado',
  'Commission and balance': 'Comisión y saldo',
  'Removed from {name}': 'Ya no está en {name}',
  'Edit the quota for {name}': 'Editar el cupo para {name}',
  'Remove from {name}': 'Quitar de {name}',
  'Added to {name}': 'Ya está en {name}',
  Removed: 'Fuera',
  'Add to an event': 'Añadir a un evento',
  'No events yet': 'Aún no hay eventos',
  'Each event that they are added to or sell for shows here.':
    'Aquí aparece cada evento en el que está o para el que vende.',
  'Sort: {name}': 'Orden: {name}',
  'Search by name or email': 'Buscar nombre o correo',
  'Figures for': 'Cifras de',
  'Sort by': 'Ordenar por',
  'Nobody matches': 'Nadie coincide',
  'Try fewer letters.': 'Prueba con menos letras.',
  'Nobody is on this event': 'No hay nadie en este evento',
  "Choose its team from the event's dashboard.": 'Elige su equipo desde el panel del evento.',
  'Invite your first seller.': 'Invita a tu primer RR. PP.',
  'Sellers generate tickets within a quota and see only their own sales.':
    'Los RR. PP. generan entradas dentro de un cupo y solo ven sus propias ventas.',
  'Invite a seller': 'Invitar RR. PP.',
  'Figures cover your own events.': 'Las cifras son solo de tus eventos.',
  'Deactivate {name}?': '¿Desactivar a {name}?',
  '{name} is deactivated': 'Se desactivó a {name}',
  '{name} is active again': 'Se reactivó a {name}',
  'Change role': 'Cambiar rol',
  'Role changed': 'Rol cambiado',
  'Default quota': 'Cupo habitual',
  'For events with no quota of their own': 'Para eventos sin un cupo propio',
  Deactivate: 'Desactivar',
  'They lose access at once. Their sales, tickets and balances remain.':
    'Pierde el acceso al instante. Sus ventas, entradas y saldos se conservan.',
  Reactivate: 'Reactivar',
  'Tickets they may generate for each event. Leave empty for no limit.':
    'Entradas que puede generar en cada evento. Déjalo vacío para no poner límite.',
  'No generated tickets': 'No hay entradas generadas',
  'Tickets and invitations that they make in the app show here.':
    'Aquí aparecen las entradas e invitaciones que crea en la app.',
  'Guest quota for {name}': 'Cupo de invitaciones para {name}',
  'Door duty for {name}': 'Control de puerta en {name}',
  'Guest quota': 'Cupo de invitaciones',
  'How many of those may be free guests. Leave empty for any.':
    'Cuántas de ellas pueden ser invitaciones. Déjalo vacío para no poner límite.',
  'Door duty': 'Control de puerta',
  'They can admit people, and see the name, type and state of any ticket':
    'Puede dar acceso y ver el nombre, el tipo y el estado de cualquier entrada',
  'Quota saved': 'Cupo guardado',
  'Door duty saved': 'Control de puerta guardado',
  'Quota {quota, number}': 'Cupo {quota, number}',
  'Guest quota {quota, number}': 'Cupo de invitaciones: {quota, number}',
  'No limit': 'Sin límite',
  'Invite sellers': 'Invitar RR. PP.',
  'Event team': 'Equipo del evento',
  'Who is on it': 'Quién participa',
  'No sellers yet': 'Aún no hay RR. PP.',
  'People show here once they have accepted their invitation.':
    'Cada persona aparece aquí al aceptar su invitación.',
  'Invite to the team': 'Invitar al equipo',
  'Invitation ready': 'Invitación lista',
  Invitations: 'Invitaciones',
  'Seller code {code} · No default quota': 'Código de RR. PP. {code} · Sin cupo habitual',
  'Seller code {code} · Default quota {quota, number}':
    'Código de RR. PP. {code} · Cupo habitual de {quota, number}',
  'Generated tickets': 'Entradas generadas',
  'You see their email and code once they are on one of your events.':
    'Verás su correo y su código cuando esté en uno de tus eventos.',
  'Team member': 'Miembro del equipo',
  Members: 'Miembros',
  Invite: 'Invitar',
};
