// The file that the app fetches once its first screen shows. See plugins/later.mjs.
import moment from 'moment-timezone';
import countries from 'moment-timezone/data/packed/latest.json?countries';

// Only the choice of a zone needs these.
moment.tz.load(countries);

export default import.meta.glob(
  ['./features/*/screens/*Screen.js', './components/{StoredImage,overlays/Sheet}.js'],
  { base: '../src', eager: true, import: 'default' },
);
