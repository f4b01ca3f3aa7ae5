import { clearImageCache } from '../../services/imageCache';
import EventEditorScreen from './screens/EventEditorScreen';

export { useDeleteDraft } from './useDeleteDraft';

export default {
  screens: [
    { name: 'EventEditor', tab: 'Events', path: 'event-editor', component: EventEditorScreen },
  ],
  onSignOut: [clearImageCache],
};
