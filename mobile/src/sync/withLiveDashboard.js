import { memo } from 'react';

import { withLanguage } from '../utils/language';
import { useLiveDashboard } from './liveDashboard';
import { usePaced } from './usePaced';

/** Gives the screen of one event its live dashboard, as the prop `eventQuery`. */
export const withLiveDashboard = (EventScreen) => {
  const Drawn = memo(withLanguage(EventScreen));
  return function LiveScreen(props) {
    const eventQuery = usePaced(useLiveDashboard(props.route.params.eventId));
    return <Drawn {...props} eventQuery={eventQuery} />;
  };
};
