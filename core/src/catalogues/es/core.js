export default {
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec':
    'ene feb mar abr may jun jul ago sep oct nov dic',
  'January February March April May June July August September October November December':
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'Sun Mon Tue Wed Thu Fri Sat': 'dom lun mar mié jue vie sáb',
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday':
    'domingo lunes martes miércoles jueves viernes sábado',
  '{month} {year}': '{month} de {year}',
  'just now': 'ahora mismo',
  '{minutes} min ago': 'hace {minutes} min',
  'Week of {date}': 'Semana del {date}',
  '{weeks} weeks from {date}': '{weeks} semanas desde el {date}',
  'Enter a date and time': 'Escribe una fecha y una hora',
  '{clock} on {date} does not exist in {zone}: the clocks go forward':
    'La hora {clock} del {date} no existe en {zone}: se adelanta el reloj',

  '{count, plural, one {# ticket} other {# tickets}}':
    '{count, plural, one {# entrada} other {# entradas}}',
  'Sold out': 'Agotado',
  '{count, number} left': '{count, plural, one {Queda #} other {Quedan #}}',
  'Oversold by {count, number}': 'Sobreventa de {count, number}',
  '{share} sold': '{share} vendido',
  'Target of {target} reached': 'Objetivo de {target} alcanzado',
  '{name} sold out': '{name}: agotado',
  'A ticket type sold out': 'Se agotó un tipo de entrada',

  'Enter a price': 'Escribe un precio',
  'A price cannot be negative': 'Un precio no puede ser negativo',
  'The highest price is {most}': 'El precio máximo es {most}',
  'Enter a price in {currency}, such as {example}':
    'Escribe un precio en {currency}, como {example}',
  'Enter an amount': 'Escribe un importe',
  'Enter an amount above 0': 'Escribe un importe mayor que 0',
  'The highest amount is {most}': 'El importe máximo es {most}',
  'Enter an amount in {currency}, such as {example}':
    'Escribe un importe en {currency}, como {example}',
  'Prices in {currency} have at most {digits} decimals. If you mean {thousands}, type it with no separator':
    'Los precios en {currency} tienen {digits} decimales como máximo. Si quieres decir {thousands}, escríbelo sin separador',
  '{typed} could mean {thousands} or {decimal}. Type the one you mean':
    '{typed} puede ser {thousands} o {decimal}. Escribe el que quieres decir',
  'Prices in {currency} have at most {digits} decimals':
    'Los precios en {currency} tienen {digits} decimales como máximo',
  'Prices in {currency} have no decimals': 'Los precios en {currency} no tienen decimales',
  'Enter a percentage from 0 to 100': 'Escribe un porcentaje de 0 a 100',
  'A percentage has at most 2 decimals': 'Un porcentaje tiene 2 decimales como máximo',

  'This line has no name.': 'Esta línea no tiene nombre.',
  'This is too long for a name. Put one name on each line.':
    'Es demasiado largo para un nombre. Pon un nombre en cada línea.',
  'A party is from 1 to {most, number} people.': 'Un grupo es de 1 a {most, number} personas.',
  'It is not clear how many people this is. Write “Carla +2” for Carla and two more.':
    'No está claro cuántas personas son. Escribe “Carla +2” para Carla y dos más.',
  'Put one name on each line.': 'Pon un nombre en cada línea.',

  Order: 'Pedido',
  'Ticket or line id': 'Id. de entrada o de línea',
  Date: 'Fecha',
  Time: 'Hora',
  Event: 'Evento',
  'Event date': 'Fecha del evento',
  'Ticket type': 'Tipo de entrada',
  'Variation of the type': 'Variante del tipo',
  'Add-on to line': 'Complemento de la línea',
  Tickets: 'Entradas',
  'Amount paid': 'Importe pagado',
  'Price per ticket': 'Precio por entrada',
  Fee: 'Gastos',
  'Second fee': 'Otros gastos',
  'Currency of the fee': 'Moneda de los gastos',
  'Amount refunded': 'Importe reembolsado',
  'Tickets refunded': 'Entradas reembolsadas',
  Currency: 'Moneda',
  Status: 'Estado',
  'Second status': 'Segundo estado',
  'Seller or code': 'RR. PP. o código',
  'Second seller or code': 'Segundo RR. PP. o código',
  Source: 'Origen',
  Province: 'Provincia',
  Device: 'Dispositivo',
  'Holder’s name': 'Nombre del titular',
  'Holder’s surname': 'Apellidos del titular',
  'Holder’s email': 'Correo del titular',
  Barcode: 'Código de barras',
};
