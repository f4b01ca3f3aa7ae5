import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatClock, formatDate } from '@event-sales/core/time';

import { Card, eventState, Text } from '../../../components';

/** The lines of the home-screen widget. */
const WidgetPreview = ({ event, hideAmounts }) => {
  if (!event) {
    return (
      <Card>
        <Text tone="muted">Follow an event in the app</Text>
      </Card>
    );
  }
  const { updatedAt, timezone } = event;
  const [sold, capacity] = [event.sold, event.capacity].map(formatCount);
  const figureName = hideAmounts ? 'Tickets sold' : 'Revenue';
  return (
    <Card hero>
      <Text variant="strong" numberOfLines={2}>
        {event.name}
      </Text>
      <Text variant="caption" tone="muted">
        {[event.ownSales ? 'Your sales' : figureName, eventState(event)?.label]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Text variant="title" tone="accent">
        {hideAmounts ? sold : formatMoney(event.revenueCents, event)}
      </Text>
      <Text variant="label">
        {hideAmounts ? `Capacity ${capacity}` : `${sold}/${capacity} sold`}
      </Text>
      <Text variant="caption" tone="muted">
        Updated {formatDate(updatedAt, timezone)}, {formatClock(updatedAt, timezone)}
      </Text>
    </Card>
  );
};

export default WidgetPreview;
