export default {
  'Shop sales only: Online and Link.': 'Solo ventas de la tienda: En línea y Enlace.',
  '{title}: {now} against {before}, no percentage':
    '{title}: {now} frente a {before}, sin porcentaje',
  '{title}: {now} against {before}, {change}': '{title}: {now} frente a {before}, {change}',
  'against {before}': 'frente a {before}',
  '{day} until {time}, against {earlierDay} until {earlierTime}.':
    'El {day} (hasta {time}), frente al {earlierDay} (hasta {earlierTime}).',
  '{from} to {to}, against {earlierFrom} to {earlierTo}.':
    'Del {from} al {to}, frente al periodo del {earlierFrom} al {earlierTo}.',
  'Tickets by hour': 'Entradas por hora',
  hour: 'hora',
  day: 'día',
  week: 'semana',
  month: 'mes',
  Desktop: 'Escritorio',
  Other: 'Otros',
  'Tickets by channel': 'Entradas por canal',
  'Tickets by device': 'Entradas por dispositivo',
  'Tickets in the top provinces': 'Provincias con más entradas',
  'The shop has not sent any buyer’s province.':
    'La tienda no ha enviado la provincia de ningún comprador.',
  'Days and hours are in {zone} time.': 'Los días y las horas son los de {zone}.',
  'Nothing remains sold': 'No queda nada vendido',
  'Every ticket was refunded, voided or withdrawn, so there is nothing to chart.':
    'Todas las entradas se reembolsaron, anularon o retiraron, así que no hay gráficos.',
  'No sales': 'Sin ventas',
  'Sales are over, with nothing to chart. You can choose another event.':
    'La venta terminó sin nada que mostrar. Puedes elegir otro evento.',
  'No sales yet': 'Aún no hay ventas',
  'Charts appear here with the first sale. Meanwhile you can choose another event.':
    'Los gráficos aparecen con la primera venta. Mientras tanto, puedes elegir otro evento.',
  'All time': 'Desde el inicio',
  'The figures below count every sale, whichever period is chosen.':
    'Las cifras de abajo cuentan todas las ventas, sea cual sea el periodo elegido.',
  'Against the previous day': 'Frente al día anterior',
  'Against the previous week': 'Frente a la semana anterior',
  'Against the previous month': 'Frente al mes anterior',
  '{start} to {end}': 'De {start} a {end}',
  'Peak {time}': 'Pico {time}',
  'Tickets by day': 'Entradas por día',
  'Tickets by week': 'Entradas por semana',
  'Tickets by month': 'Entradas por mes',
  Earlier: 'Antes',
  Later: 'Después',
  Day: 'Día',
  Week: 'Semana',
  Month: 'Mes',
  Statistics: 'Estadísticas',
  Period: 'Periodo',
};
