import { isQuiet } from '@event-sales/core/alerts';
import { effectOf, NOTHING, plus } from '@event-sales/core/figures';
import { deviceZone, MINUTE } from '@event-sales/core/time';

import { wordingFor } from './wording';

const RUSH = { sales: 5, withinMs: 10_000 };
// Android drops updates that come too fast, and new notifications once an app has 50.
const UPDATE_EVERY_MS = 1000;
const KEPT_ALERTS = 40;
const CHECK_HELD_EVERY_MS = 10_000;

/**
 * Turns what happens on one event into calls of `show`, as `readSettings()` asks. Sales alert one
 * by one, and in a rush as one growing alert. For a summary, and in quiet hours, they are held.
 */
export const createAnnouncer = (show, readSettings) => {
  let arrivals = [];
  let shown = 0;
  let rush = null;
  let rushTimer = null;
  let held = null;

  const nextId = () => `sale-${shown++ % KEPT_ALERTS}`;
  const tell = (event, kind, news, { id = nextId(), quiet } = {}) => {
    const body = wordingFor(event, readSettings())[kind](news);
    show({ id, quiet, title: event.name, eventId: event.id, body });
  };
  const isQuietNow = () => {
    const { quietHours } = readSettings();
    return !!quietHours && isQuiet(quietHours, Date.now(), deviceZone());
  };

  const showRush = () => {
    clearTimeout(rushTimer);
    rushTimer = null;
    tell(rush.event, 'rush', rush.totals, rush);
    rush.quiet = true;
  };

  const addToRush = (event, figures) => {
    if (rush && Date.now() - rush.grewAt >= RUSH.withinMs) rush = null;
    rush ??= { id: nextId(), event, totals: NOTHING, quiet: false };
    rush.totals = plus(rush.totals, figures);
    rush.grewAt = Date.now();
    rushTimer ??= setTimeout(showRush, UPDATE_EVERY_MS);
  };

  const tellSale = (event, sale) => {
    const now = Date.now();
    const recent = arrivals.filter((at) => now - at < RUSH.withinMs).slice(-RUSH.sales);
    arrivals = [...recent, now];
    if (recent.length === RUSH.sales) return addToRush(event, effectOf(sale));
    if (rushTimer) showRush();
    rush = null;
    return tell(event, 'sale', sale);
  };

  const dropHeld = () => {
    clearInterval(held?.timer);
    held = null;
  };

  const releaseIfDue = () => {
    const { alertStyle, summaryMinutes } = readSettings();
    const { event, since, totals, milestones } = held;
    const isEarly = alertStyle === 'summary' && Date.now() - since < summaryMinutes * MINUTE;
    if (isEarly || isQuietNow()) return;
    dropHeld();
    if (totals.sold > 0 && alertStyle !== 'milestones') tell(event, 'digest', totals);
    milestones.forEach((milestone) => tell(event, 'milestone', milestone));
  };

  const hold = (event) =>
    (held ??= {
      event,
      since: Date.now(),
      totals: NOTHING,
      milestones: [],
      timer: setInterval(releaseIfDue, CHECK_HELD_EVERY_MS),
    });

  const sold = (event, figures, tellNow, { waitsForSummary = true } = {}) => {
    const { alertStyle } = readSettings();
    if (alertStyle === 'milestones') return;
    if (held || (waitsForSummary && alertStyle === 'summary') || isQuietNow()) {
      hold(event).totals = plus(held.totals, figures);
    } else {
      tellNow();
    }
  };

  return {
    sale: ({ event, sale }) => sold(event, effectOf(sale), () => tellSale(event, sale)),
    fold: (event, figures) => sold(event, figures, () => addToRush(event, figures)),
    away: (event, figures) =>
      sold(event, figures, () => tell(event, 'away', figures), { waitsForSummary: false }),
    milestone: (event, milestone) =>
      isQuietNow() ? hold(event).milestones.push(milestone) : tell(event, 'milestone', milestone),
    stop: () => {
      clearTimeout(rushTimer);
      rushTimer = null;
      dropHeld();
    },
  };
};
