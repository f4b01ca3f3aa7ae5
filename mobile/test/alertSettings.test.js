import { formatClock, deviceZone, MINUTE } from '@event-sales/core/time';

import { createAnnouncer } from '../src/features/alerts/announcer';

const event = { id: 'a', name: 'Noche Eléctrica', currency: 'EUR', currencyDigits: 2 };
const sale = { type: 'sale', quantity: 2, ticketTypeName: 'General', amountCents: 3000 };
const missed = { sold: 3, revenueCents: 4500 };

let bodies;
let settings;
let announcer;
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-16T22:00Z') });
  bodies = [];
  settings = { alertStyle: 'each', summaryMinutes: 15 };
  announcer = createAnnouncer(
    ({ body }) => bodies.push(body),
    () => settings,
  );
});
afterEach(() => jest.useRealTimers());

const sell = () => announcer.sale({ event, sale });
const reachHalf = () => announcer.milestone(event, { kind: 'share', value: 50 });
/** What has alerted since the last look, once that many minutes have passed. */
const after = (minutes) => {
  jest.advanceTimersByTime(minutes * MINUTE);
  return bodies.splice(0);
};

test('a summary adds up its minutes, says nothing if nothing sold, and holds no milestone back', () => {
  settings.alertStyle = 'summary';
  sell();
  reachHalf();
  expect(after(14)).toEqual(['50% sold']);
  announcer.fold(event, missed);
  expect(after(1)).toEqual(['Since your last alert: 5 tickets, €75.00']);
  expect(after(60)).toEqual([]);
  sell();
  expect(after(15)).toEqual(['Since your last alert: 2 tickets, €30.00']);
});

test('with milestones only, no sale alerts', () => {
  settings.alertStyle = 'milestones';
  sell();
  announcer.fold(event, missed);
  announcer.away(event, missed);
  reachHalf();
  expect(after(60)).toEqual(['50% sold']);
});

test('quiet hours hold everything until they end', () => {
  const [from, until] = [0, 90].map((ahead) =>
    formatClock(Date.now() + ahead * MINUTE, deviceZone()),
  );
  settings.quietHours = { from, until };
  sell();
  announcer.away(event, missed);
  reachHalf();
  expect(after(89)).toEqual([]);
  expect(after(1)).toEqual(['Since your last alert: 5 tickets, €75.00', '50% sold']);
  sell();
  expect(after(0)).toEqual(['New sale: 2 × General — €30.00']);
});

test('going back to each sale loses nothing that waited for a summary', () => {
  settings.alertStyle = 'summary';
  sell();
  settings.alertStyle = 'each';
  expect(after(1)).toEqual(['Since your last alert: 2 tickets, €30.00']);
});

test('no kind of alert names a hidden amount', () => {
  settings.hideAmounts = true;
  Array.from({ length: 6 }, sell);
  announcer.away(event, missed);
  announcer.milestone(event, { kind: 'revenue_target', value: 50000 });
  settings.alertStyle = 'summary';
  sell();
  expect([...new Set(after(15))]).toEqual([
    'New sale: 2 × General',
    'While you were away: 3 tickets',
    'Revenue target reached',
    'More sales: 2 tickets',
    'Since your last alert: 2 tickets',
  ]);
});
