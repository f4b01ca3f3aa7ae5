import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatAgo } from '@event-sales/core/time';

import { Row, Text } from '../../../components';
import { channelLooks } from '../../../theme';

const REVERSED = { online: 'refunded', link: 'refunded', generated: 'voided', guest: 'voided' };

const SaleRow = ({ sale, event, now }) => {
  const { channel, quantity, reversedQuantity } = sale;
  const details = [
    channelLooks[channel].label,
    !event.ownSales && sale.sellerName,
    formatAgo(sale.createdAt, event.timezone, now),
    reversedQuantity > 0 && `${formatCount(reversedQuantity)} ${REVERSED[channel]}`,
  ];
  return (
    <Row
      icon={channelLooks[channel].icon}
      tone={channel}
      title={`${formatCount(quantity + reversedQuantity)} × ${sale.ticketTypeName}`}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <Text variant="label" tone={quantity > 0 ? 'text' : 'muted'}>
          {formatMoney(sale.amountCents, event)}
        </Text>
      }
    />
  );
};

export default SaleRow;
