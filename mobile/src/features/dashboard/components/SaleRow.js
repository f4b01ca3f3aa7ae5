import { t } from '@event-sales/core/language';
import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatAgo } from '@event-sales/core/time';

import { Row, Text } from '../../../components';
import { openInTab } from '../../../services/navigation';
import { channelLooks } from '../../../theme';
import { withLanguage } from '../../../utils/language';
import { joined } from '../../../utils/lists';
import { shownName } from '../../../utils/people';

const reversalNote = ({ channel, quantity, reversedQuantity }) => {
  const counts = { count: reversedQuantity, sold: quantity + reversedQuantity };
  return channel === 'online' || channel === 'link'
    ? t('{count, number} of {sold, number} refunded', counts)
    : t('{count, number} of {sold, number} voided', counts);
};

/** Shows what remains of a sale, so that the rows add up to the headline. */
const SaleRow = ({ sale, event, now }) => {
  const { channel, quantity, amountCents } = sale;
  const details = [
    channelLooks[channel].label,
    !event.ownSales && sale.sellerName && shownName(sale.sellerName),
    formatAgo(sale.createdAt, event.timezone, now),
    sale.reversedQuantity > 0 && reversalNote(sale),
  ];
  return (
    <Row
      icon={channelLooks[channel].icon}
      tone={channel}
      title={`${formatCount(quantity)} × ${sale.ticketTypeName}`}
      subtitle={joined(...details)}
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

export default withLanguage(SaleRow);
