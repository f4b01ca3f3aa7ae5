export default {
  'Install the app': 'Instalar la app',
  'Open it from your home screen': 'Ábrela desde tu pantalla de inicio',
  'iPhone or iPad': 'iPhone o iPad',
  'Open this page in Safari': 'Abre esta página en Safari',
  'Tap Share': 'Toca Compartir',
  'It may be behind the three dots': 'Puede estar en el menú de tres puntos',
  'Tap Add to Home Screen': 'Toca Añadir a pantalla de inicio',
  'Open it from there and sign in': 'Ábrela desde ahí e inicia sesión',
  'Open this page in Chrome': 'Abre esta página en Chrome',
  'Tap the three dots': 'Toca los tres puntos',
  'Tap Add to Home screen': 'Toca Añadir a pantalla de inicio',
  'It may be called Install app': 'Puede llamarse Instalar aplicación',
  'It gets its own icon, and opens with your latest figures even with no signal.':
    'Tendrá su propio icono y se abrirá con tus últimas cifras, incluso sin cobertura.',
  'This server does not use HTTPS, so the app will need a connection each time it starts.':
    'Este servidor no usa HTTPS, así que la app necesitará conexión cada vez que se abra.',
  'Install now': 'Instalar ahora',
  'Your phone': 'Tu teléfono',
};
