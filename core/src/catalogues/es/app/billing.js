export default {
  'Open|a statement': 'Abierto',
  '{month}, {status}, net payout {payout}': '{month}, {status}, neto a recibir {payout}',
  Invoiced: 'Facturado',
  Paid: 'Pagado',
  'Net payout': 'Neto a recibir',
  'No statements yet': 'Aún no hay extractos',
  'Put an event on sale. A month’s statement opens with its first sale.':
    'Pon un evento a la venta. El extracto de cada mes se abre con su primera venta.',
  'This payout includes {amount} carried from {month}, which was already invoiced.':
    'Este pago incluye {amount} de {month}, un mes que ya estaba facturado.',
  'What your team collected includes {amount} carried from {month}, which was already invoiced.':
    'Lo cobrado por tu equipo incluye {amount} de {month}, un mes que ya estaba facturado.',
  'Collected by your team': 'Cobrado por tu equipo',
  'The payout covers Online and Link sales. Your team already holds the money for generated tickets, so it is not part of it.':
    'El pago cubre las ventas En línea y por Enlace. El dinero de las entradas generadas ya lo tiene tu equipo, así que no se incluye.',
  'Every line': 'Todas las líneas',
  'By event': 'Por evento',
  Statement: 'Extracto',
};
