import { formatMoney } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';
import { attempt, Button, confirm, Pill, Row } from '../../../components';
import { useOffline } from '../../../sync';
import { useCancelPriceChangeMutation } from '../pricesApi';

const SETTLED = {
  applied: { label: 'Applied', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

const PriceChangeRow = ({ change, event }) => {
  const [cancel, { isLoading }] = useCancelPriceChangeMutation();
  const offline = useOffline();
  const price = formatMoney(change.newPriceCents, event);
  const when = formatDateTime(change.effectiveAt, event.timezone);

  const askToCancel = async () => {
    const confirmed = await confirm({
      title: `Cancel the change to ${price}?`,
      message: `The price will not change on ${when}.`,
      action: 'Cancel change',
      cancel: 'Keep it',
      danger: true,
    });
    if (confirmed) await attempt(cancel(change.id).unwrap(), 'Change cancelled');
  };

  const cancelButton = (
    <Button
      compact
      kind="danger"
      label="Cancel"
      aria-label={`Cancel the change to ${price}`}
      busy={isLoading}
      disabled={offline}
      onPress={askToCancel}
    />
  );
  return (
    <Row
      icon="clock-outline"
      title={price}
      subtitle={when}
      right={change.status === 'pending' ? cancelButton : <Pill {...SETTLED[change.status]} />}
    />
  );
};

export default PriceChangeRow;
