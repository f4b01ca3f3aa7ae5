import { t } from '@event-sales/core/language';
import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatClock, formatDate } from '@event-sales/core/time';

import { Card, eventState, Text } from '../../../components';
import { joined } from '../../../utils/lists';

/** The lines of the home-screen widget. */
const WidgetPreview = ({ event, hideAmounts }) => {
  if (!event) {
    return (
      <Card>
        <Text tone="muted">{t('Follow an event in the app')}</Text>
      </Card>
    );
  }
  const { updatedAt, timezone } = event;
  const [sold, capacity] = [event.sold, event.capacity].map(formatCount);
  const figureName = hideAmounts ? t('Tickets sold') : t('Revenue');
  return (
    <Card hero>
      <Text variant="strong" numberOfLines={2}>
        {event.name}
      </Text>
      <Text variant="caption" tone="muted">
        {joined(event.ownSales ? t('Your sales') : figureName, eventState(event)?.label)}
      </Text>
      <Text variant="title" tone="accent">
        {hideAmounts ? sold : formatMoney(event.revenueCents, event)}
      </Text>
      <Text variant="label">
        {hideAmounts
          ? t('Capacity {capacity}', { capacity })
          : t('{sold}/{capacity} sold', { sold, capacity })}
      </Text>
      <Text variant="caption" tone="muted">
        {t('Updated {date}, {time}', {
          date: formatDate(updatedAt, timezone),
          time: formatClock(updatedAt, timezone),
        })}
      </Text>
    </Card>
  );
};

export default WidgetPreview;
