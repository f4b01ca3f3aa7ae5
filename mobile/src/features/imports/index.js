import ImportScreen from './screens/ImportScreen';
import ImportsScreen from './screens/ImportsScreen';

const path = 'events/:eventId/imports';

export default {
  screens: [
    { name: 'Imports', tab: 'Events', path, component: ImportsScreen },
    { name: 'Import', tab: 'Events', path: `${path}/:importId`, component: ImportScreen },
  ],
  // Never a single import: a draft holds samples of columns that must not be stored.
  keptEndpoints: ['imports'],
};
