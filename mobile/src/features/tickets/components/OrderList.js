import { t } from '@event-sales/core/language';
import { formatCount } from '@event-sales/core/money';

import { EmptyState, NobodyMatches, PagedList, Row } from '../../../components';
import { channelLooks } from '../../../theme';
import { joined } from '../../../utils/lists';
import { shownName } from '../../../utils/people';
import { useOrders } from '../ticketsApi';
import { holderOf } from '../wording';
import OrderState from './OrderState';

const NoOrders = ({ search }) =>
  search ? (
    <NobodyMatches
      advice={t('Try the first letters of a name. A code, barcode or reference must be whole.')}
    />
  ) : (
    <EmptyState
      icon="ticket-confirmation-outline"
      title={t('No tickets yet')}
      message={t('Sales, generated tickets and guests show here as they come.')}
    />
  );

const describeTickets = ({ quantity, tickets, ticketTypeName }) =>
  joined(
    `${formatCount(quantity || tickets.length)} × ${ticketTypeName}`,
    quantity > 0 &&
      quantity < tickets.length &&
      t('{count, number} voided', { count: tickets.length - quantity }),
  );

/** An event's orders, kept fresh. At the door, a row does not say who sold it. */
const OrderList = ({ event, search, atDoor, onOpen, ...list }) => {
  const renderOrder = ({ item: order }) => {
    const channel = !atDoor && channelLooks[order.channel];
    return (
      <Row
        icon={channel ? channel.icon : 'account'}
        tone={channel ? order.channel : 'muted'}
        title={order.holderName || order.holderEmail || order.reference || holderOf(order)}
        subtitle={joined(
          describeTickets(order),
          channel && joined(channel.label, order.sellerName && shownName(order.sellerName)),
        )}
        right={<OrderState order={order} event={event} />}
        onPress={() => onOpen(order)}
      />
    );
  };
  return (
    <PagedList
      ruled
      query={useOrders(event.id, search)}
      skeleton={[64, 64, 64]}
      renderItem={renderOrder}
      empty={<NoOrders search={search} />}
      {...list}
    />
  );
};

export default OrderList;
