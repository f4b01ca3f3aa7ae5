import { t } from '@event-sales/core/language';

import { Button, EventStateNote, Notice } from '../../../components';
import { useOrder } from '../ticketsApi';
import Handover from './Handover';

const describeMade = ({ channel, tickets, ticketTypeName: type, holderName }) => {
  const values = { count: tickets.length, type, name: holderName };
  return channel === 'guest'
    ? t(
        '{count, plural, one {# {type} invitation} other {# {type} invitations}} for {name}',
        values,
      )
    : t('{count, plural, one {# {type} ticket} other {# {type} tickets}} for {name}', values);
};

const NewTickets = ({ event, made, onMore }) => {
  const order = useOrder(event.id, made.id).currentData ?? made;
  return (
    <>
      <EventStateNote event={event} />
      {order.quantity === 0 ? (
        <Notice tone="warning">{t('This order has been voided.')}</Notice>
      ) : (
        <Notice tone="good" icon="check-circle-outline">
          {describeMade(made)}
        </Notice>
      )}
      <Button compact kind="quiet" icon="plus" label={t('Generate more')} onPress={onMore} />
      <Handover event={event} order={order} />
    </>
  );
};

export default NewTickets;
