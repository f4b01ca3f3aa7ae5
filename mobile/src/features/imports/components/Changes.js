import { t } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';

import { AmountLine, Card, Text } from '../../../components';
import { whatIsNew } from '../wording';

const formatRows = (count) => t('{count, plural, one {# row} other {# rows}}', { count });

const linesOf = (preview, event) => {
  const when = (instant) => formatDateTime(instant, event.timezone);
  const refund = () =>
    `${formatTickets(preview.refundedTickets)}, ${formatMoney(preview.refundedCents, event)}`;
  return [
    [t('Already here'), preview.knownTickets, formatTickets],
    [t('Refunded since'), preview.refundedTickets + preview.refundedCents, refund],
    [t('New, but refunded'), preview.alreadyRefundedTickets, formatTickets],
    [t('Here, but not in this file'), preview.missingTickets, formatTickets],
    [t('Unpaid or cancelled, skipped'), preview.unpaidRows, formatRows],
    [t('Made in the app, skipped'), preview.appRows, formatRows],
    [t('Repeated, skipped'), preview.repeatedRows, formatRows],
    [t('Totals or notes, skipped'), preview.totalsRows, formatRows],
    [t('Cannot be read'), preview.unreadRows, formatRows],
    [t('New ticket types'), preview.newTicketTypes.join(', '), String],
    [t('First sale'), preview.firstSaleAt, when],
    [t('Last sale'), preview.lastSaleAt, when],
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
