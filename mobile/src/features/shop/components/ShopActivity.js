import { formatDateTime } from '@event-sales/core/time';

import { Notice } from '../../../components';

const refusalText = ({ at, reference, message }, timezone) =>
  reference
    ? `Sale ${reference} was refused on ${formatDateTime(at, timezone)}: ${message}`
    : `A sale was refused on ${formatDateTime(at, timezone)}: ${message}`;

const ShopActivity = ({ connection: { lastSaleAt, lastRefusal, timezone } }) => (
  <>
    {lastSaleAt ? (
      <Notice tone="good">{`The last sale arrived on ${formatDateTime(lastSaleAt, timezone)}.`}</Notice>
    ) : (
      <Notice icon="timer-sand">No sale of this event has arrived from your shop yet.</Notice>
    )}
    {lastRefusal && <Notice tone="warning">{refusalText(lastRefusal, timezone)}</Notice>}
  </>
);

export default ShopActivity;
