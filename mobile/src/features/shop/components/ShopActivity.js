import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';

import { Notice } from '../../../components';

const refusalText = ({ at, reference, message }, timezone) =>
  reference
    ? t('Sale {reference} was refused on {date}: {message}', {
        reference,
        date: formatDateTime(at, timezone),
        message,
      })
    : t('A sale was refused on {date}: {message}', { date: formatDateTime(at, timezone), message });

const ShopActivity = ({ connection: { lastSaleAt, lastRefusal, timezone } }) => (
  <>
    {lastSaleAt ? (
      <Notice tone="good">
        {t('The last sale arrived on {date}.', { date: formatDateTime(lastSaleAt, timezone) })}
      </Notice>
    ) : (
      <Notice icon="timer-sand">
        {t('No sale of this event has arrived from your shop yet.')}
      </Notice>
    )}
    {lastRefusal && <Notice tone="warning">{refusalText(lastRefusal, timezone)}</Notice>}
  </>
);

export default ShopActivity;
