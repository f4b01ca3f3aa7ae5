import { t } from '@event-sales/core/language';
import { formatCount } from '@event-sales/core/money';
import { useState } from 'react';

import { Button, IconButton, Notice, Row, Sheet, Text } from '../../../components';
import { useOffline } from '../../../sync';
import { describeCheckIn, holderOf, OrderState, useOrder } from '../../tickets';

const admissionsOf = ({ tickets }) => {
  const all = tickets.flatMap(({ checkIn }) => checkIn ?? []);
  const distinct = [...new Map(all.map((checkIn) => [checkIn.id, checkIn])).values()];
  return distinct.map((checkIn) => ({
    checkIn,
    people: all.filter(({ id }) => id === checkIn.id).length,
  }));
};

/** Admits some or all of an order's people, or undoes an earlier admission. */
const PartySheet = ({ event, opened, onAdmit, onUndo, ...sheet }) => {
  const order = useOrder(event.id, opened.id, { skip: !sheet.visible }).currentData ?? opened;
  const offline = useOffline();
  const waiting = order.quantity - order.admitted;
  const [chosen, setChosen] = useState(Infinity);
  const quantity = Math.min(chosen, waiting);

  return (
    <Sheet title={holderOf(order)} {...sheet}>
      <Row title={order.ticketTypeName} right={<OrderState order={order} event={event} />} />
      {admissionsOf(order).map(({ checkIn, people }) => (
        <Row
          key={checkIn.id}
          icon="check"
          tone="good"
          title={t('{count, number} admitted', { count: people })}
          subtitle={describeCheckIn(checkIn, event.timezone)}
          right={
            <Button
              compact
              kind="secondary"
              label={t('Undo')}
              disabled={offline}
              onPress={() => onUndo({ checkIn, order })}
            />
          }
        />
      ))}
      {order.quantity === 0 && (
        <Notice tone="error">{t('This order was voided or refunded.')}</Notice>
      )}
      {waiting > 1 && (
        <Row
          title={t('People here now')}
          right={
            <>
              <IconButton
                icon="minus"
                label={t('One fewer')}
                disabled={quantity === 1}
                onPress={() => setChosen(quantity - 1)}
              />
              <Text variant="figure">{formatCount(quantity)}</Text>
              <IconButton
                icon="plus"
                label={t('One more')}
                disabled={quantity === waiting}
                onPress={() => setChosen(quantity + 1)}
              />
            </>
          }
        />
      )}
      {waiting > 0 && (
        <Button
          label={t('Admit {count, number}', { count: quantity })}
          disabled={offline || !sheet.visible}
          onPress={() => onAdmit({ orderId: order.id, quantity })}
        />
      )}
    </Sheet>
  );
};

export default PartySheet;
