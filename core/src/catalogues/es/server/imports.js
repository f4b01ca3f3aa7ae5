export default {
  'This is not a CSV or XLSX file. Export the orders from your shop as one':
    'No es un archivo CSV ni XLSX. Exporta los pedidos de tu tienda en uno de esos formatos',
  'A quotation mark in row {row, number} is never closed. Correct it, or export the file again':
    'En la fila {row, number} hay unas comillas sin cerrar. Corrígelas o exporta el archivo de nuevo',
  'This workbook has over {most, number} rows. Save it as CSV, which can have {more, number}':
    'Este libro tiene más de {most, number} filas. Guárdalo como CSV, que admite {more, number}',
  'This workbook is too large to open. Save its sales as CSV':
    'Este libro es demasiado grande para abrirlo. Guarda sus ventas como CSV',
  'This is a ZIP archive or another kind of document. Choose a CSV or XLSX file, unpacking it first if need be':
    'Es un ZIP u otro tipo de documento. Elige un archivo CSV o XLSX, y descomprímelo antes si hace falta',
  'This workbook is damaged. Export it again, or save it as CSV':
    'Este libro está dañado. Expórtalo de nuevo o guárdalo como CSV',
  'This is a PDF. Export the orders from your shop as CSV or XLSX':
    'Es un PDF. Exporta los pedidos de tu tienda como CSV o XLSX',
  'This workbook has a password, or is in the old XLS format. Save it as XLSX with no password, or as CSV':
    'Este libro tiene contraseña o usa el formato antiguo XLS. Guárdalo como XLSX sin contraseña o como CSV',
  'This file has over {most} columns. Export fewer':
    'Este archivo tiene más de {most} columnas. Exporta menos',
  'This file has over {most, number} rows. Export it in parts, and import each':
    'Este archivo tiene más de {most, number} filas. Expórtalo por partes e importa cada una',
  'This file has too many cells. Export it in parts':
    'Este archivo tiene demasiadas celdas. Expórtalo por partes',
  'This file is too much to read at once. Export it in parts':
    'Este archivo es demasiado grande para leerlo de una vez. Expórtalo por partes',
  'This file has no rows of sales under a row of headers':
    'Este archivo no tiene filas de ventas bajo una fila de encabezados',
  'This file is in {foreign}, and this organization sells in {currency}':
    'Este archivo está en {foreign} y esta organización vende en {currency}',
  'An import can add at most {most, number} tickets':
    'Una importación puede añadir {most, number} entradas como máximo',
  '{most, number} files can be read at once':
    'solo se pueden leer {most, number} archivos a la vez',
  'Only an organizer can import sales': 'Solo un organizador puede importar ventas',
  'This file is no longer waiting to be imported. Choose it again':
    'Este archivo ya no está pendiente de importar. Elígelo de nuevo',
  'Some rows cannot be read. Correct the file, or choose to leave them out':
    'Algunas filas no se pueden leer. Corrige el archivo o elige omitirlas',
  'This file is imported. Undo it instead':
    'Este archivo ya se importó. Deshaz la importación en su lugar',
  'This file has not been imported': 'Este archivo no se ha importado',
  'The file has no column “{header}”': 'El archivo no tiene la columna “{header}”',
  '“{answer}” is not one of the options': '“{answer}” no es una de las opciones',
  'Another import of this event is under way. Try again when it has finished':
    'Hay otra importación de este evento en curso. Inténtalo de nuevo cuando termine',

  Sheet: 'Hoja',
  'Which sheet holds the sales?': '¿En qué hoja están las ventas?',
  'Which column has the date of each sale?': '¿Qué columna tiene la fecha de cada venta?',
  'Which column has what was paid? If none does, export your shop’s report of purchases or orders instead.':
    '¿Qué columna tiene lo que se pagó? Si no hay ninguna, exporta el informe de compras o pedidos de tu tienda.',
  None: 'Ninguna',
  'None: it is all one event': 'Ninguna: todo es del mismo evento',
  'None: each row is one ticket': 'Ninguna: cada fila es una entrada',
  '“{header}” has {count, number} different values. Which column names the event?':
    '“{header}” tiene {count, number} valores distintos. ¿Qué columna indica el evento?',
  '“{header}” has {count, number} different values. Which column names the ticket type?':
    '“{header}” tiene {count, number} valores distintos. ¿Qué columna indica el tipo de entrada?',
  '“{header}” looks like a number of tickets. Which column counts them?':
    '“{header}” parece un número de entradas. ¿Qué columna las cuenta?',
  '“{header}” does not seem to say whether a sale is paid. Which column does?':
    '“{header}” no parece indicar si una venta está pagada. ¿Qué columna lo indica?',
  'Event in the file': 'Evento del archivo',
  'This file has sales of several events. Which one is this?':
    'Este archivo tiene ventas de varios eventos. ¿Cuál es este?',
  'Ticket type “{name}”': 'Tipo de entrada “{name}”',
  'This event has no ticket type “{name}”. Which is it?':
    'Este evento no tiene el tipo de entrada “{name}”. ¿Cuál es?',
  'A new type': 'Un tipo nuevo',
  'Rows with no ticket type': 'Filas sin tipo de entrada',
  'Some rows name no ticket type. Which are they? If they are mixed, export your shop’s report of tickets or attendees instead.':
    'Algunas filas no indican el tipo de entrada. ¿De cuál son? Si son de varios, exporta el informe de entradas o asistentes de tu tienda.',
  'Sold by “{name}”': 'Vendidas por “{name}”',
  'Whose sales are those marked “{name}”?': '¿De quién son las ventas marcadas con “{name}”?',
  'Nobody: Online': 'De nadie: En línea',
  'Rows with one barcode': 'Filas con el mismo código de barras',
  'Several rows have the barcode “{barcode}”. What are they?':
    'Varias filas tienen el código de barras “{barcode}”. ¿Qué son?',
  'One ticket, listed again': 'Una misma entrada, repetida',
  'A ticket each': 'Una entrada cada una',
  'Tickets in a row': 'Entradas por fila',
  'This file does not say how many tickets each row is. Export your shop’s report of tickets or purchases instead, or choose how to count them.':
    'Este archivo no indica cuántas entradas hay en cada fila. Exporta el informe de entradas o compras de tu tienda, o elige cómo contarlas.',
  'By the price, {count, number} in all': 'Según el precio, {count, number} en total',
  'One a row, {count, number} in all': 'Una por fila, {count, number} en total',
  '“{header}” is for': 'A qué corresponde “{header}”',
  'A row of {count} tickets has {amount} under “{header}”. What is that the price of?':
    'Una fila de {count} entradas tiene {amount} en “{header}”. ¿De qué es ese precio?',
  'One ticket': 'Una entrada',
  'The whole row': 'Toda la fila',
  'Every row of order {order} has {amount} under “{header}”. What was that paid for?':
    'Todas las filas del pedido {order} tienen {amount} en “{header}”. ¿Qué se pagó con ese importe?',
  'Each row': 'Cada fila',
  'The whole order': 'Todo el pedido',
  Dates: 'Fechas',
  'In a date such as “{text}”, does the day or the month come first?':
    'En una fecha como “{text}”, ¿va primero el día o el mes?',
  'Day first': 'Primero el día',
  'Month first': 'Primero el mes',
  'Time zone': 'Zona horaria',
  'Which time zone are the file’s times in?': '¿En qué zona horaria están las horas del archivo?',
  'Decimal mark': 'Separador decimal',
  'In an amount such as “{text}”, which mark sets off the decimals?':
    'En un importe como “{text}”, ¿qué signo separa los decimales?',
  'The point': 'El punto',
  'The comma': 'La coma',
  'Status “{text}”': 'Estado “{text}”',
  'No status': 'Sin estado',
  'What does “{text}” under “{header}” mean?': '¿Qué significa “{text}” en “{header}”?',
  'Some rows have nothing under “{header}”. What are they?':
    'Algunas filas no tienen nada en “{header}”. ¿En qué estado están?',
  Cancelled: 'Cancelada',
  'Not paid': 'Sin pagar',
  'Sales not in this file': 'Ventas que no están en este archivo',
  'An earlier file had sales that this one lacks. What became of them?':
    'Un archivo anterior tenía ventas que faltan en este. ¿Qué pasó con ellas?',
  'Keep them': 'Conservarlas',
  'They were refunded': 'Se reembolsaron',
  'Rows that cannot be read': 'Filas que no se pueden leer',
  'Some rows cannot be read. Import the rest without them?':
    'Algunas filas no se pueden leer. ¿Importar el resto sin ellas?',
  'Do not import yet': 'No importar todavía',
  'Leave them out': 'Omitirlas',

  '“{header}” is empty': 'Falta el valor de “{header}”',
  '“{text}” under “{header}” cannot be read': 'No se puede leer “{text}” en “{header}”',
  '“{header}” is in {foreign}, not {currency}': '“{header}” está en {foreign}, no en {currency}',
  '“{text}” is in the future': '“{text}” es una fecha futura',
  '“{text}” is before 2000': '“{text}” es anterior al año 2000',
  'The time zone of “{text}” is not known': 'No se conoce la zona horaria de “{text}”',
  'Another sale also has “{text}” under “{header}”':
    'Otra venta también tiene “{text}” en “{header}”',
  'A spreadsheet has cut “{text}” under “{header}” short. Import the file as your shop exported it':
    'Una hoja de cálculo recortó “{text}” en “{header}”. Importa el archivo tal como lo exportó tu tienda',
  'A row can have at most {most, number} tickets':
    'Una fila admite {most, number} entradas como máximo',
  'It has more cells than there are headers': 'Tiene más celdas que encabezados',
  'It has an amount but no tickets': 'Tiene importe, pero no entradas',
  'Its amount is negative': 'Su importe es negativo',
  'Its amount is too large': 'Su importe es demasiado alto',
  'More was refunded than was paid': 'Se reembolsó más de lo que se pagó',
  'More tickets were refunded than sold': 'Se reembolsaron más entradas de las que se vendieron',
  'An import is changing these figures. Try again when it has finished':
    'Una importación está cambiando estas cifras. Inténtalo de nuevo cuando termine',
};
