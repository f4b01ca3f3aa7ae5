import { t } from '@event-sales/core/language';
import { formatCount, formatMoney } from '@event-sales/core/money';
import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../../api/profileApi';
import { EventStatePill, Row, RowGroup } from '../../../components';
import { useLiveDashboard } from '../../../sync';
import { joined } from '../../../utils/lists';
import { settingsOf } from '../useSettings';
import SaleAlertsRow from './SaleAlertsRow';

const describe = (eventId, event) => {
  if (!eventId)
    return { title: t('Follow an event'), subtitle: t('For your widget and sale alerts') };
  if (!event) return { title: t('Followed event'), subtitle: t('Waiting for its figures') };
  const sold = `${formatCount(event.sold)}/${formatCount(event.capacity)}`;
  const figures = `${sold} · ${formatMoney(event.revenueCents, event)}`;
  return {
    title: event.name,
    subtitle: event.ownSales ? t('Your sales: {figures}', { figures }) : figures,
  };
};

const describeSettings = ({ alertStyle, summaryMinutes, quietHours, hideAmounts }) => {
  const styles = {
    each: t('Each sale'),
    summary: t('Every {minutes, number} min', { minutes: summaryMinutes }),
    milestones: t('Milestones only'),
  };
  return joined(
    styles[alertStyle],
    quietHours && t('Quiet {from}–{until}', { from: quietHours.from, until: quietHours.until }),
    hideAmounts && t('No amounts'),
  );
};

const FollowingSection = () => {
  const navigation = useNavigation();
  const settings = settingsOf(useProfile());
  const eventId = settings.followedEventId;
  const event = useLiveDashboard(eventId).currentData;
  return (
    <RowGroup title={t('Following')}>
      <Row
        icon={eventId ? 'bell-ring' : 'bell-outline'}
        {...describe(eventId, event)}
        right={<EventStatePill event={event} />}
        onPress={() => navigation.navigate('Following')}
      />
      <SaleAlertsRow />
      <Row
        icon="tune-variant"
        title={t('Alert settings')}
        subtitle={describeSettings(settings)}
        onPress={() => navigation.navigate('Alerts')}
      />
    </RowGroup>
  );
};

export default FollowingSection;
