import { effectOf, NOTHING, plus } from '@event-sales/core/figures';
import { formatMoney, formatTickets } from '@event-sales/core/money';

const RUSH = { sales: 5, withinMs: 10_000 };
// Android drops updates that come too fast, and new notifications once an app has 50.
const SUMMARY_EVERY_MS = 1000;
const KEPT_ALERTS = 40;

const saleText = ({ quantity, ticketTypeName, amountCents }, money) =>
  `New sale: ${quantity} × ${ticketTypeName} — ${formatMoney(amountCents, money)}`;

const totalsText = ({ sold, revenueCents }, money) =>
  `${formatTickets(sold)}, ${formatMoney(revenueCents, money)}`;

/** Turns one event's sales into calls of `show`: one each, and in a rush one growing summary. */
export const createAnnouncer = (show) => {
  let arrivals = [];
  let shown = 0;
  let summary = null;
  let timer = null;

  const nextId = () => `sale-${shown++ % KEPT_ALERTS}`;
  const tell = (event, alert) => show({ title: event.name, eventId: event.id, ...alert });

  const showSummary = () => {
    clearTimeout(timer);
    timer = null;
    const { id, event, totals, quiet } = summary;
    tell(event, { id, quiet, body: `More sales: ${totalsText(totals, event)}` });
    summary.quiet = true;
  };

  const fold = (event, figures) => {
    if (summary && Date.now() - summary.grewAt >= RUSH.withinMs) summary = null;
    summary ??= { id: nextId(), event, totals: NOTHING, quiet: false };
    summary.totals = plus(summary.totals, figures);
    summary.grewAt = Date.now();
    timer ??= setTimeout(showSummary, SUMMARY_EVERY_MS);
  };

  return {
    fold,
    sale: ({ event, sale }) => {
      const now = Date.now();
      const recent = arrivals.filter((at) => now - at < RUSH.withinMs).slice(-RUSH.sales);
      arrivals = [...recent, now];
      if (recent.length === RUSH.sales) {
        fold(event, effectOf(sale));
        return;
      }
      if (timer) showSummary();
      summary = null;
      tell(event, { id: nextId(), body: saleText(sale, event) });
    },
    away: (event, figures) =>
      tell(event, { id: nextId(), body: `While you were away: ${totalsText(figures, event)}` }),
    stop: () => clearTimeout(timer),
  };
};
