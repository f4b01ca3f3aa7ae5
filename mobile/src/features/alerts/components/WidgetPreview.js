import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatClock, formatDate } from '@event-sales/core/time';

import { Card, eventState, Text } from '../../../components';

/** The lines of the home-screen widget. */
const WidgetPreview = ({ event }) => {
  if (!event) {
    return (
      <Card>
        <Text tone="muted">Follow an event in the app</Text>
      </Card>
    );
  }
  const { updatedAt, timezone } = event;
  return (
    <Card hero>
      <Text variant="strong" numberOfLines={2}>
        {event.name}
      </Text>
      <Text variant="caption" tone="muted">
        {[event.ownSales ? 'Your sales' : 'Revenue', eventState(event)?.label]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Text variant="title" tone="accent">
        {formatMoney(event.revenueCents, event)}
      </Text>
      <Text variant="label">
        {formatCount(event.sold)}/{formatCount(event.capacity)} sold
      </Text>
      <Text variant="caption" tone="muted">
        Updated {formatDate(updatedAt, timezone)}, {formatClock(updatedAt, timezone)}
      </Text>
    </Card>
  );
};

export default WidgetPreview;
