export default {
  'Guests: {admitted, number} of {sold, number}': 'Invitados: {admitted, number} de {sold, number}',
  'The camera is not allowed. Allow it for Event Sales in Settings. You can still search or type a code.':
    'Falta el permiso de la cámara. Dáselo a Event Sales en Ajustes. Aún puedes buscar o escribir un código.',
  "The camera is not allowed. Allow it in this site's settings, beside the browser's address. You can still search or type a code.":
    'Falta el permiso de la cámara. Actívalo en los ajustes de este sitio, junto a la dirección del navegador. Aún puedes buscar o escribir un código.',
  'A browser opens its camera only over HTTPS. You can still search or type a code.':
    'El navegador solo abre la cámara con HTTPS. Aún puedes buscar o escribir un código.',
  'The camera could not be started. You can still search or type a code.':
    'No se pudo iniciar la cámara. Aún puedes buscar o escribir un código.',
  '{count, number} admitted': '{count, plural, one {Entró # persona} other {Entraron # personas}}',
  'Admit {count, number}': 'Dar acceso a {count, number}',
  'This ticket was voided or refunded.': 'Esta entrada se anuló o se reembolsó.',
  Arrivals: 'Accesos',
  'Your arrivals': 'Tus accesos',
  'Arrivals by seller': 'Accesos por RR. PP.',
  'Show every seller': 'Ver todo el equipo',
  'You are not on door duty': 'No tienes control de puerta',
  "An organizer or promoter can switch it on in the event's Team.":
    'Un organizador o promotor puede activarlo en Equipo del evento.',
  'The door needs a connection. Nobody can be admitted until it is back.':
    'La puerta necesita conexión. No se puede dar acceso a nadie hasta que vuelva.',
  'Name or code': 'Nombre o código',
  "Camera. Hold a ticket's code up to it": 'Cámara. Acerca el código de una entrada',
  'Try the camera again': 'Reintentar con la cámara',
  'Checking…': 'Validando…',
  Admitted: 'Puede pasar',
  'Already in': 'Ya entró',
  'Another event': 'Otro evento',
  'This ticket is for another event.': 'Esta entrada es de otro evento.',
  'Its tickets admit nobody.': 'Sus entradas no dan acceso.',
  'Unknown ticket': 'Entrada desconocida',
  'No ticket has this code.': 'Ninguna entrada tiene este código.',
  'Not admitted': 'Acceso denegado',
  'Not checked': 'Sin validar',
  'The door needs a connection, and the server did not answer.':
    'La puerta necesita conexión y el servidor no respondió.',
  Next: 'Siguiente',
  'Admit more of this party': 'Dar acceso a más del grupo',
  'This order was voided or refunded.': 'Este pedido se anuló o se reembolsó.',
  'People here now': 'Personas presentes',
  'One fewer': 'Una menos',
  'One more': 'Una más',
  'Last admitted here': 'Último acceso en esta puerta',
  'Undo the last admission': 'Deshacer el último acceso',
  'Undo this admission?': '¿Deshacer este acceso?',
  'Admission undone': 'Acceso deshecho',
};
