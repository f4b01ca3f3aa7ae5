import { sumOf } from './groups.js';

const ticketsLeft = ({ quantity, refundedTickets }) => quantity - refundedTickets;

/** What a plan would change. With no arguments, nothing. */
export function previewOf(changes = {}) {
  const { sales = [], added = [], present = [], refunds = [], missing = [] } = changes;
  const { newTypes = [], unpaidRows = 0, repeatedRows = 0, totalsRows = 0 } = changes;
  const { unreadRows = 0, appRows = 0 } = changes;
  const newTickets = sumOf(added, ticketsLeft);
  const newCents = sumOf(added, ({ amount, refund }) => amount - refund);
  const refundedTickets = sumOf(refunds, ({ tickets }) => tickets);
  const refundedCents = sumOf(refunds, ({ cents }) => cents);
  const edge = (pick) =>
    sales.length ? new Date(sales.reduce((at, row) => pick(at, row.at), sales[0].at)) : null;
  return {
    sold: newTickets - refundedTickets,
    revenueCents: newCents - refundedCents,
    skippedRows: unpaidRows + appRows + repeatedRows + totalsRows + unreadRows,
    newTickets,
    newCents,
    alreadyRefundedTickets: sumOf(added, (row) => row.refundedTickets),
    knownTickets: sumOf(present, ticketsLeft),
    refundedTickets,
    refundedCents,
    missingRows: missing.length,
    missingTickets: sumOf(missing, ticketsLeft),
    unpaidRows,
    appRows,
    repeatedRows,
    totalsRows,
    unreadRows,
    newTicketTypes: newTypes.map(({ name }) => name),
    firstSaleAt: edge(Math.min)?.toISOString() ?? null,
    lastSaleAt: edge(Math.max)?.toISOString() ?? null,
  };
}

/** What the organizer is shown of a file, before anything is known of it. */
export const emptyReview = () => ({
  columns: [],
  samples: {},
  mapping: {},
  questions: [],
  choices: [],
  problems: [],
  preview: previewOf(),
  ready: false,
});
