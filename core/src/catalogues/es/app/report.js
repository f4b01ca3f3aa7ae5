export default {
  'Team commission': 'Comisión del equipo',
  'You settle commission with your team, so it is not taken off the net.':
    'La comisión la liquidas con tu equipo, así que no se resta del neto.',
  'Every sale': 'Todas las ventas',
  'Nothing to report yet': 'Aún no hay datos',
  'Add a ticket type under Prices, and its figures appear here.':
    'Añade un tipo de entrada en Precios y sus cifras aparecerán aquí.',
  Total: 'Total',
  'By ticket type': 'Por tipo de entrada',
  'Financial report': 'Informe financiero',
};
