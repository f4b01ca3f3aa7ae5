// The file that the app fetches once its first screen shows. See plugins/later.mjs.
export default import.meta.glob(
  ['./features/*/screens/*Screen.js', './components/{StoredImage,overlays/Sheet}.js'],
  { base: '../src', eager: true, import: 'default' },
);
