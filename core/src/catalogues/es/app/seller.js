export default {
  '{count, plural, one {# ticket} other {# tickets}} left to generate':
    '{count, plural, one {Queda # entrada} other {Quedan # entradas}} por generar',
  '{used, number} of {quota, number} used': '{used, number} de {quota, number} usadas',
  'Guest quota: {used, number} of {quota, number} used':
    'Cupo de invitaciones: {used, number} de {quota, number} usadas',
  'You have earned {amount}.': 'Has ganado {amount}.',
  'No quota limit': 'Cupo sin límite',
  'You have earned': 'Has ganado',
  'This event is sold out.': 'Las entradas de este evento están agotadas.',
  'You have no quota left. Your link still sells.': 'No te queda cupo. Tu enlace sigue vendiendo.',
  'Show my link': 'Mostrar mi enlace',
  'Generate ticket': 'Generar entrada',
  'Add a guest': 'Añadir invitado',
  'QR code of your link': 'Código QR de tu enlace',
  'Share your link': 'Compartir tu enlace',
  'Whatever is bought through this link counts as your sale, and uses none of your quota.':
    'Todo lo que se compre con este enlace cuenta como venta tuya y no gasta tu cupo.',
  'For a link to share, ask the organizer to add the shop address. Until then, this is the code that credits a sale to you.':
    'Para tener un enlace, pide al organizador que añada la dirección de la tienda. Mientras tanto, las ventas con este código cuentan como tuyas.',
};
