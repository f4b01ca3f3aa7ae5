// The file that the app fetches once its first screen shows. See plugins/later.mjs.
export default import.meta.glob('./*/screens/*Screen.js', {
  base: '../src/features',
  eager: true,
  import: 'default',
});
