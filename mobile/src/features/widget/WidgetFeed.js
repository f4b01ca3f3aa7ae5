import { isRefusal } from '../../api/errors';
import { useProfile } from '../../api/profileApi';
import { useLiveDashboard } from '../../sync';
import { useWidget } from './useWidget';

/** Draws nothing: it hands the followed event's figures to the home-screen widget. */
const WidgetFeed = () => {
  const eventId = useProfile()?.followedEventId;
  const { currentData, error } = useLiveDashboard(eventId);
  useWidget(isRefusal(error) ? null : eventId, currentData);
  return null;
};

export default WidgetFeed;
