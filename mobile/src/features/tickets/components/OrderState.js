import { t } from '@event-sales/core/language';

import { EventStatePill, Pill } from '../../../components';
import { describeTurnout } from '../wording';

const OrderState = ({ order: { quantity, admitted }, event }) => {
  if (quantity === 0) return <Pill tone="error" label={t('Voided')} />;
  if (admitted === quantity) return <Pill tone="good" label={t('In')} />;
  if (event.status === 'cancelled') return <EventStatePill event={event} />;
  return admitted > 0 ? (
    <Pill tone="warning" label={describeTurnout(admitted, quantity)} />
  ) : (
    <Pill tone="muted" label={t('Valid')} />
  );
};

export default OrderState;
