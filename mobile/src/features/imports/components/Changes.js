import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';

import { AmountLine, Card, Text } from '../../../components';
import { whatIsNew } from '../wording';

const formatRows = (count) => (count === 1 ? '1 row' : `${formatCount(count)} rows`);

const linesOf = (preview, event) => {
  const when = (instant) => formatDateTime(instant, event.timezone);
  const refund = () =>
    `${formatTickets(preview.refundedTickets)}, ${formatMoney(preview.refundedCents, event)}`;
  return [
    ['Already here', preview.knownTickets, formatTickets],
    ['Refunded since', preview.refundedTickets + preview.refundedCents, refund],
    ['New, but refunded', preview.alreadyRefundedTickets, formatTickets],
    ['Here, but not in this file', preview.missingTickets, formatTickets],
    ['Unpaid or cancelled, skipped', preview.unpaidRows, formatRows],
    ['Made in the app, skipped', preview.appRows, formatRows],
    ['Repeated, skipped', preview.repeatedRows, formatRows],
    ['Totals or notes, skipped', preview.totalsRows, formatRows],
    ['Cannot be read', preview.unreadRows, formatRows],
    ['New ticket types', preview.newTicketTypes.join(', '), String],
    ['First sale', preview.firstSaleAt, when],
    ['Last sale', preview.lastSaleAt, when],
  ].filter(([, value]) => value);
};

/** What a file changes, in plain words. */
const Changes = ({ preview, event, children }) => (
  <Card hero>
    {children}
    <Text variant="figure" aria-live="polite">
      {whatIsNew(preview, event)}
    </Text>
    {linesOf(preview, event).map(([label, value, format]) => (
      <AmountLine key={label} label={label} value={format(value)} />
    ))}
  </Card>
);

export default Changes;
