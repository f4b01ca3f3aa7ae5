import { formatCount } from '@event-sales/core/money';

import { EmptyState, PagedList, Row } from '../../../components';
import { channelLooks } from '../../../theme';
import { useOrders } from '../ticketsApi';
import { holderOf, joined } from '../wording';
import OrderState from './OrderState';

const NO_MATCH = {
  icon: 'account-search',
  title: 'Nobody matches',
  message: 'Try the first letters of a name. A code, barcode or reference must be whole.',
};
const NO_TICKETS = {
  icon: 'ticket-confirmation-outline',
  title: 'No tickets yet',
  message: 'Sales, generated tickets and guests show here as they come.',
};

const describeTickets = ({ quantity, tickets, ticketTypeName }) =>
  joined(
    `${formatCount(quantity || tickets.length)} × ${ticketTypeName}`,
    quantity > 0 && quantity < tickets.length && `${formatCount(tickets.length - quantity)} voided`,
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
          channel && joined(channel.label, order.sellerName),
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
      empty={<EmptyState {...(search ? NO_MATCH : NO_TICKETS)} />}
      {...list}
    />
  );
};

export default OrderList;
