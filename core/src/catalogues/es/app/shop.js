export default {
  'Sale {reference} was refused on {date}: {message}':
    'La venta {reference} se rechazó el {date}: {message}',
  'A sale was refused on {date}: {message}': 'Se rechazó una venta el {date}: {message}',
  'The last sale arrived on {date}.': 'La última venta llegó el {date}.',
  'No sale of this event has arrived from your shop yet.':
    'Aún no llegó de tu tienda ninguna venta de este evento.',
  '1. Get a key': '1. Consigue una clave',
  'Your shop keys': 'Tus claves de tienda',
  'Make a shop key': 'Crear una clave de tienda',
  'A key is shown once. Use it in place of $SHOP_KEY below.':
    'La clave se muestra una sola vez. Úsala abajo en lugar de $SHOP_KEY.',
  'Refunds, fees and sellers’ codes are described at {serverUrl}/openapi.json':
    'Los reembolsos, los gastos y los códigos de RR. PP. se describen en {serverUrl}/openapi.json',
  'Add an active ticket type under Prices, and a ready request appears here.':
    'Añade un tipo de entrada activo en Precios y aquí aparecerá una petición lista para usar.',
  '2. Report a sale': '2. Envía una venta',
  'Your shop sends this for every sale, with its own order number as the reference.':
    'Tu tienda envía esto con cada venta, con su propio número de pedido como referencia.',
  'Copy the request': 'Copiar la petición',
  '3. Take the trial out': '3. Retira la prueba',
  'The trial counts as a real sale until it is withdrawn.':
    'La prueba cuenta como una venta real hasta que se retira.',
  'Copy the withdrawal': 'Copiar la retirada',
  'Bring in your shop’s sales': 'Trae las ventas de tu tienda',
  'Import a file': 'Importar un archivo',
  'The orders that any ticket shop exports, as CSV or Excel':
    'Los pedidos que exporta cualquier tienda de entradas, en CSV o Excel',
  'Connect your shop': 'Conectar tu tienda',
  'For a programmer: each sale arrives as it happens':
    'Requiere programar: cada venta llega al momento',
};
