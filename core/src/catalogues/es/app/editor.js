export default {
  '{name} (copy)': '{name} (copia)',
  'Someone else changed them too. Their changes now show with yours: check them and save again.':
    'Otra persona también las cambió. Sus cambios aparecen junto a los tuyos: revísalos y guarda de nuevo.',
  'Create the draft {name}': 'Crear el borrador {name}',
  'Keep at most {most} images': 'Deja {most} imágenes como máximo',
  'The end must be later than the start': 'El fin debe ser posterior al inicio',
  'Choose an organization': 'Elige una organización',
  "Enter the event's name": 'Escribe el nombre del evento',
  'Enter the total capacity': 'Escribe el aforo total',
  'Enter an address like https://example.com/tickets':
    'Escribe una dirección como https://example.com/entradas',
  'Delete draft': 'Eliminar borrador',
  'Delete this draft?': '¿Eliminar este borrador?',
  'Its ticket types, images and quotas go with it. This cannot be undone.':
    'Se eliminan también sus tipos de entrada, imágenes y cupos. No se puede deshacer.',
  'Keep draft': 'Conservar borrador',
  'Draft deleted': 'Borrador eliminado',
  'This draft is already saved in the organization you first chose. Choose that one again.':
    'Este borrador ya se guardó en la organización que elegiste primero. Vuelve a elegirla.',
  'This draft is already saved with your first choice of team. Switch back, then change the team from its dashboard.':
    'Este borrador ya se guardó con tu primera elección de equipo. Vuelve a ella y cambia después el equipo desde su panel.',
  'The event is saved, but its images are not. {reason}':
    'El evento se guardó, pero sus imágenes no. {reason}',
  '{price} · 0 sold': '{price} · 0 vendidas',
  'Ticket types to copy': 'Tipos de entrada que se copian',
  'Close sales?': '¿Cerrar la venta?',
  'The new end is in the past, so sales would close at once and could not be reopened.':
    'El nuevo fin ya pasó, así que la venta se cerraría al instante y no podría reabrirse.',
  'Save and close sales': 'Guardar y cerrar la venta',
  'Event saved': 'Evento guardado',
  'Draft created': 'Borrador creado',
  Venue: 'Lugar',
  Starts: 'Inicio',
  Ends: 'Fin',
  'The start, the end and any scheduled price changes keep their local times.':
    'El inicio, el fin y los cambios de precio programados mantienen su hora local.',
  'The start and end are the times at the venue.': 'El inicio y el fin van en la hora del lugar.',
  'Total capacity': 'Aforo total',
  Description: 'Descripción',
  'Shop address': 'Dirección de la tienda',
  "Optional. The page that sellers' links lead to.":
    'Opcional. La página a la que llevan los enlaces de los RR. PP.',
  "Use the original's shop address": 'Usar la dirección del original',
  'Image {place}': 'Imagen {place}',
  'Remove image {place}': 'Quitar la imagen {place}',
  'Move image {place} earlier': 'Adelantar la imagen {place}',
  'Move image {place} later': 'Atrasar la imagen {place}',
  'Up to {most}. The first is the cover.': 'Hasta {most}. La primera es la portada.',
  'Allow photo access to add images': 'Permite el acceso a tus fotos para añadir imágenes',
  'That file cannot be read as a picture. Choose another':
    'Ese archivo no se puede leer como imagen. Elige otro',
  Images: 'Imágenes',
  'Add image': 'Añadir imagen',
  'Open Settings': 'Abrir Ajustes',
  'Sales have closed, and new dates do not reopen them. To sell for these dates, duplicate the event.':
    'La venta se cerró, y cambiar las fechas no la reabre. Para vender en estas fechas, duplica el evento.',
  'This event is cancelled, and new dates do not bring it back. To sell for these dates, duplicate it.':
    'Este evento está cancelado, y cambiar las fechas no lo recupera. Para vender en estas fechas, duplícalo.',
  'This event has just ended': 'Este evento acaba de terminar',
  'Save anyway': 'Guardar igualmente',
  'Duplicate instead': 'Duplicar el evento',
  'For organizers and promoters': 'Para organizadores y promotores',
  'Ask your organizer to create or change an event.':
    'Pide a tu organizador que cree o cambie un evento.',
  'New event': 'Nuevo evento',
  'Duplicate event': 'Duplicar evento',
  'Edit event': 'Editar evento',
};
