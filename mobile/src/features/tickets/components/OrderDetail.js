import { t, worded } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';

import { Card, OnlineButton, Row, RowGroup, Text } from '../../../components';
import { channelLooks } from '../../../theme';
import { joined } from '../../../utils/lists';
import { shownName } from '../../../utils/people';
import { useEraseHolderMutation, useVoidOrderMutation } from '../ticketsApi';
import { describeCheckIn, holderOf, typeLabel } from '../wording';
import Handover from './Handover';
import OrderState from './OrderState';
import { Standing } from './TicketRow';
import VoidButton from './VoidButton';

const VOID_ORDER = worded({
  title: () => t('Void this order?'),
  message: () =>
    t('Its unused tickets will admit nobody, and their seats are freed. This cannot be undone.'),
  action: () => t('Void'),
});
const ERASE = worded({
  title: () => t("Erase this holder's name and email?"),
  message: () =>
    t('The tickets still admit by their codes, and the figures stay. This cannot be undone.'),
  action: () => t('Erase'),
});

const Origin = ({ order, timezone }) => (
  <Text selectable variant="detail" tone="muted">
    {[
      joined(channelLooks[order.channel].label, formatDateTime(order.createdAt, timezone)),
      order.sellerName && t('Seller: {name}', { name: shownName(order.sellerName) }),
      order.reference && t('Reference: {reference}', { reference: order.reference }),
      order.holderEmail,
    ]
      .filter(Boolean)
      .join('\n')}
  </Text>
);

const OrderDetail = ({ event, order }) => {
  const [voidOrder] = useVoidOrderMutation();
  const [eraseHolder] = useEraseHolderMutation();
  const ids = { eventId: event.id, orderId: order.id };
  const isMadeInApp = ['generated', 'guest'].includes(order.channel);
  const mayVoid = isMadeInApp && !event.ownSales;

  return (
    <>
      <Card>
        <Row
          title={holderOf(order)}
          subtitle={typeLabel(order)}
          right={<OrderState order={order} event={event} />}
        />
        {order.channel && <Origin order={order} timezone={event.timezone} />}
      </Card>
      <RowGroup>
        {order.tickets.map((ticket, place) => (
          <Row
            key={ticket.id}
            title={ticket.code ?? t('Ticket {place, number}', { place: place + 1 })}
            subtitle={ticket.checkIn && describeCheckIn(ticket.checkIn, event.timezone)}
            right={<Standing ticket={ticket} actions={mayVoid && <VoidButton ticket={ticket} />} />}
          />
        ))}
      </RowGroup>
      {isMadeInApp && <Handover event={event} order={order} />}
      {mayVoid && order.quantity - order.admitted > 1 && (
        <OnlineButton
          compact
          label={t('Void the order')}
          question={VOID_ORDER}
          run={() => voidOrder(ids).unwrap()}
          done={t('Order voided')}
        />
      )}
      {event.role === 'organizer' && !!(order.holderName || order.holderEmail) && (
        <OnlineButton
          compact
          icon="eraser"
          label={t('Erase name and email')}
          question={ERASE}
          run={() => eraseHolder(ids).unwrap()}
          done={t('Name and email erased')}
        />
      )}
    </>
  );
};

export default OrderDetail;
