export default {
  'is required': 'es obligatorio',
  'is not a field of this request': 'no es un campo de esta solicitud',
  'must be {kind}': 'debe ser {kind}',
  'must be at least {least, number}': 'debe ser al menos {least, number}',
  'must be at most {most, number}': 'debe ser {most, number} como máximo',
  'must be one of {values}': 'debe ser uno de estos valores: {values}',
  'needs at least {least} characters': 'necesita al menos {least} caracteres',
  'can have at most {most, number} characters': 'admite {most, number} caracteres como máximo',
  'needs at least {least}': 'necesita al menos {least}',
  'can hold at most {most, number}': 'admite {most, number} como máximo',
  'lists the same thing twice': 'tiene un elemento repetido',

  'a whole number': 'un número entero',
  number: 'un número',
  text: 'texto',
  'true or false': 'true o false',
  'a list': 'una lista',
  'a JSON object': 'un objeto JSON',
  'text with no NUL character': 'texto sin el carácter NUL',
  'an id': 'un identificador',
  'an email address': 'una dirección de correo',
  'a web address, such as https://example.com/tickets':
    'una dirección web, como https://example.com/entradas',
  'a time zone, such as Europe/Madrid': 'una zona horaria, como Europe/Madrid',
  'a time of day, such as 23:30': 'una hora, como 23:30',
  'a date from the year 2000 on, such as 2027-01-16':
    'una fecha del año 2000 en adelante, como 2027-01-16',
  'a date and time from the year 2000 on, with its offset, such as 2027-01-16T23:30+01:00':
    'una fecha y hora del año 2000 en adelante, con su desfase, como 2027-01-16T23:30+01:00',

  'Send JSON as uncompressed UTF-8 text': 'Envía el JSON como texto UTF-8 sin comprimir',
  'Send JSON, with Content-Type: application/json':
    'Envía JSON, con Content-Type: application/json',
  'The request holds a value that cannot be read':
    'La solicitud contiene un valor que no se puede leer',
  "The request is over this route's limit of {size}":
    'La solicitud supera el límite de {size} de esta ruta',
  'A part of the path is too long to be an id or a code':
    'Una parte de la ruta es demasiado larga para ser un identificador o un código',
  'Give either a code, or an orderId with its quantity':
    'Indica code, o bien orderId con su quantity',
  '{field} cannot be more than a minute ahead': '{field} no puede adelantarse más de un minuto',
  '{field} must hold one for each ticket': '{field} debe tener uno por cada entrada',
  'quantity must match the number of codes, or be left out':
    'quantity debe coincidir con el número de códigos u omitirse',
  'amountCents must be at least 1 when no ticket is refunded':
    'amountCents debe ser al menos 1 si no se reembolsa ninguna entrada',
  'cursor must be the next of a page': 'cursor debe ser el valor next de una página',
  'locale must be a language tag, such as es-ES':
    'locale debe ser una etiqueta de idioma, como es-ES',
};
