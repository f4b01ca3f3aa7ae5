import { useMemo } from 'react';

import { isRefusal } from '../../api/errors';
import { useProfile } from '../../api/profileApi';
import { useLiveDashboard } from '../../sync';
import { useWidget } from './useWidget';

/** Draws nothing: it hands the followed event's figures to the home-screen widget. */
const WidgetFeed = () => {
  const { followedEventId: eventId, hideAmounts = false } = useProfile() ?? {};
  const { currentData, error } = useLiveDashboard(eventId);
  const figures = useMemo(
    () => currentData && { ...currentData, hideAmounts },
    [currentData, hideAmounts],
  );
  useWidget(isRefusal(error) ? null : eventId, figures);
  return null;
};

export default WidgetFeed;
