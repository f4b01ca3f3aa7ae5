import { t, worded } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';
import { attempt, Button, confirm, Pill, Row } from '../../../components';
import { useOffline } from '../../../sync';
import { useCancelPriceChangeMutation } from '../pricesApi';

const SETTLED = {
  applied: worded({ label: () => t('Applied'), tone: 'good' }),
  cancelled: worded({ label: () => t('Cancelled'), tone: 'muted' }),
};

const PriceChangeRow = ({ change, event }) => {
  const [cancel, { isLoading }] = useCancelPriceChangeMutation();
  const offline = useOffline();
  const price = formatMoney(change.newPriceCents, event);
  const when = formatDateTime(change.effectiveAt, event.timezone);

  const askToCancel = async () => {
    const confirmed = await confirm({
      title: t('Cancel the change to {price}?', { price }),
      message: t('The price will not change on {when}.', { when }),
      action: t('Cancel change'),
      cancel: t('Keep it'),
      danger: true,
    });
    if (confirmed) await attempt(cancel(change.id).unwrap(), t('Change cancelled'));
  };

  const cancelButton = (
    <Button
      compact
      kind="danger"
      label={t('Cancel')}
      aria-label={t('Cancel the change to {price}', { price })}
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
