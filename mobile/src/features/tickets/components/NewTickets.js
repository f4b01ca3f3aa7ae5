import { formatCount } from '@event-sales/core/money';
import { Button, EventStateNote, Notice } from '../../../components';
import { useOrder } from '../ticketsApi';
import Handover from './Handover';

const describeMade = ({ channel, tickets, ticketTypeName: type, holderName }) => {
  const count = formatCount(tickets.length);
  if (channel === 'guest') {
    return tickets.length === 1
      ? `1 ${type} invitation for ${holderName}`
      : `${count} ${type} invitations for ${holderName}`;
  }
  return tickets.length === 1
    ? `1 ${type} ticket for ${holderName}`
    : `${count} ${type} tickets for ${holderName}`;
};

const NewTickets = ({ event, made, onMore }) => {
  const order = useOrder(event.id, made.id).currentData ?? made;
  return (
    <>
      <EventStateNote event={event} />
      {order.quantity === 0 ? (
        <Notice tone="warning">This order has been voided.</Notice>
      ) : (
        <Notice tone="good" icon="check-circle-outline">
          {describeMade(made)}
        </Notice>
      )}
      <Button compact kind="quiet" icon="plus" label="Generate more" onPress={onMore} />
      <Handover event={event} order={order} />
    </>
  );
};

export default NewTickets;
