import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatAgo } from '@event-sales/core/time';

import { Row, Text } from '../../../components';
import { openInTab } from '../../../services/navigation';
import { channelLooks } from '../../../theme';

const reversalNote = ({ channel, quantity, reversedQuantity }) => {
  const [reversed, sold] = [reversedQuantity, quantity + reversedQuantity].map(formatCount);
  return channel === 'online' || channel === 'link'
    ? `${reversed} of ${sold} refunded`
    : `${reversed} of ${sold} voided`;
};

/** Shows what remains of a sale, so that the rows add up to the headline. */
const SaleRow = ({ sale, event, now }) => {
  const { channel, quantity, amountCents } = sale;
  const details = [
    channelLooks[channel].label,
    !event.ownSales && sale.sellerName,
    formatAgo(sale.createdAt, event.timezone, now),
    sale.reversedQuantity > 0 && reversalNote(sale),
  ];
  return (
    <Row
      icon={channelLooks[channel].icon}
      tone={channel}
      title={`${formatCount(quantity)} × ${sale.ticketTypeName}`}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <Text variant="label" tone={quantity > 0 || amountCents > 0 ? 'text' : 'muted'}>
          {formatMoney(amountCents, event)}
        </Text>
      }
      chevron={false}
      onPress={() => openInTab('Events', 'Sale', { eventId: event.id, saleId: sale.id })}
    />
  );
};

export default SaleRow;
