import { formatCount, formatMoney } from '@event-sales/core/money';
import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../../api/profileApi';
import { EventStatePill, Row, RowGroup } from '../../../components';
import { useLiveDashboard } from '../../../sync';
import { settingsOf } from '../useSettings';
import SaleAlertsRow from './SaleAlertsRow';

const describe = (eventId, event) => {
  if (!eventId) return { title: 'Follow an event', subtitle: 'For your widget and sale alerts' };
  if (!event) return { title: 'Followed event', subtitle: 'Waiting for its figures' };
  const sold = `${formatCount(event.sold)}/${formatCount(event.capacity)}`;
  const figures = `${sold} · ${formatMoney(event.revenueCents, event)}`;
  return { title: event.name, subtitle: event.ownSales ? `Your sales: ${figures}` : figures };
};

const describeSettings = ({ alertStyle, summaryMinutes, quietHours, hideAmounts }) => {
  const styles = {
    each: 'Each sale',
    summary: `Every ${formatCount(summaryMinutes)} min`,
    milestones: 'Milestones only',
  };
  return [
    styles[alertStyle],
    quietHours && `Quiet ${quietHours.from}–${quietHours.until}`,
    hideAmounts && 'No amounts',
  ]
    .filter(Boolean)
    .join(' · ');
};

const FollowingSection = () => {
  const navigation = useNavigation();
  const settings = settingsOf(useProfile());
  const eventId = settings.followedEventId;
  const event = useLiveDashboard(eventId).currentData;
  return (
    <RowGroup title="Following">
      <Row
        icon={eventId ? 'bell-ring' : 'bell-outline'}
        {...describe(eventId, event)}
        right={<EventStatePill event={event} />}
        onPress={() => navigation.navigate('Following')}
      />
      <SaleAlertsRow />
      <Row
        icon="tune-variant"
        title="Alert settings"
        subtitle={describeSettings(settings)}
        onPress={() => navigation.navigate('Alerts')}
      />
    </RowGroup>
  );
};

export default FollowingSection;
