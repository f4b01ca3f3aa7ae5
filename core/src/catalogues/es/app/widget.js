export default {
  'Your sales': 'Tus ventas',
  'Tickets sold': 'Entradas vendidas',
  'Capacity {capacity}': 'Aforo {capacity}',
  '{sold}/{capacity} sold': '{sold}/{capacity} vendidas',
  'Updated {time}': 'Actualizado: {time}',
};
