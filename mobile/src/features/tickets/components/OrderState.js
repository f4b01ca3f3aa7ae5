import { EventStatePill, Pill } from '../../../components';
import { describeTurnout } from '../wording';

const OrderState = ({ order: { quantity, admitted }, event }) => {
  if (quantity === 0) return <Pill tone="error" label="Voided" />;
  if (admitted === quantity) return <Pill tone="good" label="In" />;
  if (event.status === 'cancelled') return <EventStatePill event={event} />;
  return admitted > 0 ? (
    <Pill tone="warning" label={describeTurnout(admitted, quantity)} />
  ) : (
    <Pill tone="muted" label="Valid" />
  );
};

export default OrderState;
