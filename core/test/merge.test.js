import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeChannel, mergeDashboard, mergeEvent } from '../src/merge.js';
import { channelsIn, pace, serverNow, withClockOffset } from '../src/pace.js';
import { catchUp, remember } from '../src/sequence.js';
import { DAY, HOUR, MINUTE } from '../src/time.js';
import { NOW, emptyDashboard, reversal, sale } from './samples.js';

const row = { seq: 2, sold: 4, revenueCents: 6000, capacity: 8, ownSales: false, soldOut: false };
const sales = (...seqs) => seqs.map((seq) => sale(seq));
const ticketsOf = (figures) => Object.values(figures).map(({ sold }) => sold);

test('old and repeated messages are dropped, and the rest apply in order', () => {
  const { figures, changes, gap } = catchUp(row, sales(1, 4, 2, 3, 3), mergeEvent);
  assert.deepEqual(figures, { ...row, seq: 4, sold: 8, revenueCents: 12000, soldOut: true });
  assert.deepEqual({ changes, gap }, { changes: sales(3, 4), gap: false });
  assert.equal(catchUp(figures, sales(3, 4), mergeEvent).figures, figures);
});

test('nothing past a missing message is merged until a fetch covers it', () => {
  const backlog = remember(sales(3), sales(5));
  const stuck = catchUp(row, backlog, mergeEvent);
  assert.deepEqual([stuck.figures.seq, stuck.gap], [3, true]);
  const fetched = catchUp({ ...row, seq: 4 }, backlog, mergeEvent);
  assert.deepEqual([fetched.figures.seq, fetched.gap], [5, false]);
});

test('the backlog keeps only the latest messages', () => {
  const backlog = remember(
    sales(1),
    Array.from({ length: 3000 }, (_, index) => sale(index + 2)),
  );
  assert.deepEqual([backlog.length, backlog[0].seq], [3000, 2]);
});

test('a seller’s quota follows what they generate, and their total says nothing of a sell-out', () => {
  const generated = sale(3, NOW, { channel: 'generated' });
  const others = ['guest', 'link'].map((channel) => sale(4, NOW, { channel }));
  const merged = mergeEvent({ ...row, ownSales: true, quotaUsed: 1 }, [
    generated,
    ...others,
    reversal(5, generated),
  ]);
  assert.deepEqual([merged.sold, merged.quotaUsed, merged.soldOut], [9, 4, false]);
});

test('a reversal leaves every place that its sale was counted in', () => {
  const sold = sale(1, NOW - 20 * MINUTE);
  const dashboard = mergeDashboard(emptyDashboard(), [sold, sale(2), reversal(3, sold)]);
  assert.deepEqual(dashboard.channels.online, { sold: 3, revenueCents: 4500 });
  assert.deepEqual(ticketsOf(dashboard.ticketTypes), [3]);
  assert.deepEqual(ticketsOf(dashboard.cumulative), [1, 3]);
  assert.deepEqual(ticketsOf(pace(dashboard, NOW)), [2, 3, 3]);
  const feed = dashboard.latestSales.map((one) => [one.id, one.quantity, one.reversedQuantity]);
  assert.deepEqual(feed, [
    ['sale-2', 2, 0],
    ['sale-1', 1, 1],
  ]);
});

test('a back-dated sale and its refund move the headline and not the pace', () => {
  const old = sale(1, NOW - 3 * DAY);
  const dashboard = mergeDashboard(emptyDashboard(), [old, reversal(2, old)]);
  assert.deepEqual([dashboard.sold, dashboard.minutes, dashboard.days], [1, [], []]);
});

test('pace ages with no sale arriving, on a phone whose clock is a day out', () => {
  const phone = NOW + DAY;
  const dashboard = mergeDashboard(withClockOffset(emptyDashboard(), phone), sales(1));
  const after = (elapsed) => ticketsOf(pace(dashboard, serverNow(dashboard, phone + elapsed)));
  assert.deepEqual(after(14 * MINUTE), [2, 2, 2]);
  assert.deepEqual(after(15 * MINUTE), [0, 2, 2]);
  assert.deepEqual(after(HOUR), [0, 0, 2]);
  assert.deepEqual(after(11 * HOUR - MINUTE), [0, 0, 2]);
  assert.deepEqual(after(11 * HOUR), [0, 0, 0]);
  assert.equal(serverNow(dashboard, phone - HOUR), NOW);
});

test('the split narrows to today and to the last hour', () => {
  const dashboard = mergeDashboard(emptyDashboard(), [
    sale(1, NOW - DAY),
    sale(2, NOW - 2 * HOUR, { channel: 'link' }),
    sale(3, NOW, { channel: 'guest' }),
  ]);
  assert.deepEqual(ticketsOf(channelsIn(dashboard, 'all', NOW)), [2, 2, 0, 2]);
  assert.deepEqual(ticketsOf(channelsIn(dashboard, 'today', NOW)), [0, 2, 0, 2]);
  assert.deepEqual(ticketsOf(channelsIn(dashboard, 'lastHour', NOW)), [0, 0, 0, 2]);
});

test('a dashboard left open all night does not grow', () => {
  const night = Array.from({ length: 600 }, (_, index) => sale(index + 1, NOW + index * MINUTE));
  const dashboard = night.reduce((shown, one) => mergeDashboard(shown, [one]), emptyDashboard());
  const { minutes, cumulative, latestSales } = dashboard;
  assert.deepEqual([minutes.length, cumulative.length, latestSales.length], [61, 120, 10]);
});

test('a channel counts only its own sales, and credits whoever made them', () => {
  const detail = emptyDashboard({ channel: 'link', sellers: [] });
  const backlog = [sale(1), sale(2, NOW, { channel: 'link', sellerId: 'a', sellerName: 'Ana' })];
  const { figures } = catchUp(detail, backlog, mergeChannel);
  assert.deepEqual([figures.seq, figures.sold], [2, 2]);
  assert.deepEqual(figures.sellers, [
    { id: 'a', name: 'Ana', active: true, sold: 2, revenueCents: 3000 },
  ]);
  assert.deepEqual(mergeChannel({ ...detail, ownSales: true }, backlog).sellers, []);
});
