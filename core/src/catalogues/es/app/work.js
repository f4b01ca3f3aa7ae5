export default {
  'Your own sales, commission and balance': 'Tus ventas, comisión y saldo',
  'Open balance': 'Saldo pendiente',
  'Your sales, all time': 'Tus ventas desde el inicio',
  'Commission earned': 'Comisión ganada',
  'An event that you are no longer on': 'Un evento en el que ya no estás',
  'No sales of your own yet': 'Aún no tienes ventas propias',
  "Tickets and guests that you add, and sales through a seller's link, show here with what they earn you.":
    'Aquí aparecen las entradas e invitaciones que añades y las ventas por tu enlace de RR. PP., con lo que ganas por ellas.',
};
