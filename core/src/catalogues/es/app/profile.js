export default {
  Language: 'Idioma',
  'As on this device ({name})': 'El del dispositivo ({name})',
};
