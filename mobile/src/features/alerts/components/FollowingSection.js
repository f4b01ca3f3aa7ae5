import { formatCount, formatMoney } from '@event-sales/core/money';
import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../../api/profileApi';
import { attempt, EventStatePill, Row, RowGroup, Toggle } from '../../../components';
import { notifications } from '../../../services/notifications';
import { useLiveDashboard } from '../../../sync';
import { useAlertSetting } from '../useAlertSetting';

const TEST_ALERT = { id: 'test', title: 'Event Sales', body: 'Test alert: sales will show here.' };

const describe = (eventId, event) => {
  if (!eventId) return { title: 'Follow an event', subtitle: 'For your widget and sale alerts' };
  if (!event) return { title: 'Followed event', subtitle: 'Waiting for its figures' };
  const sold = `${formatCount(event.sold)}/${formatCount(event.capacity)}`;
  const figures = `${sold} · ${formatMoney(event.revenueCents, event)}`;
  return { title: event.name, subtitle: event.ownSales ? `Your sales: ${figures}` : figures };
};

const FollowingSection = () => {
  const navigation = useNavigation();
  const eventId = useProfile()?.followedEventId;
  const event = useLiveDashboard(eventId).currentData;
  const { on, denied, disabled, change } = useAlertSetting();
  const when = on && !eventId ? 'Follow an event to get them' : 'While the app is open';
  return (
    <RowGroup title="Following">
      <Row
        icon={eventId ? 'bell-ring' : 'bell-outline'}
        {...describe(eventId, event)}
        right={<EventStatePill event={event} />}
        onPress={() => navigation.navigate('Following')}
      />
      <Row
        icon="message-badge"
        tone={denied ? 'warning' : 'accent'}
        title="Sale alerts"
        subtitle={denied ? 'Enable in Settings' : when}
        right={<Toggle label="Sale alerts" value={on} disabled={disabled} onChange={change} />}
      />
      {on && (
        <Row
          icon="send"
          title="Send a test alert"
          chevron={false}
          onPress={() => attempt(notifications.show(TEST_ALERT))}
        />
      )}
    </RowGroup>
  );
};

export default FollowingSection;
