import { createAnnouncer } from '../src/features/alerts/announcer';

const event = { id: 'a', name: 'Noche Eléctrica', currency: 'EUR', currencyDigits: 2 };
const sale = { type: 'sale', quantity: 2, ticketTypeName: 'General', amountCents: 3000 };
const ONE_SALE = 'New sale: 2 × General — €30.00';

let shown;
let announcer;
beforeEach(() => {
  jest.useFakeTimers();
  shown = [];
  announcer = createAnnouncer(
    (alert) => shown.push(alert),
    () => ({ alertStyle: 'each' }),
  );
});
afterEach(() => jest.useRealTimers());

const sellEvery = (ms, count) => {
  for (let sold = 0; sold < count; sold += 1) {
    announcer.sale({ event, sale });
    jest.advanceTimersByTime(ms);
  }
};
const latestBodies = () => Object.values(Object.fromEntries(shown.map((a) => [a.id, a.body])));

test('five sales in ten seconds each alert', () => {
  sellEvery(2000, 12);
  expect(latestBodies()).toEqual(Array(12).fill(ONE_SALE));
});

test('a rush folds into one summary that sounds once and counts every ticket', () => {
  sellEvery(100, 305);
  jest.runAllTimers();
  expect(latestBodies()).toEqual([
    ...Array(5).fill(ONE_SALE),
    'More sales: 600 tickets, €9,000.00',
  ]);
  expect(shown.filter(({ quiet }) => !quiet)).toHaveLength(6);
  expect(shown).toHaveLength(5 + 30);
});

test('a second rush leaves the summary of the first as it was', () => {
  sellEvery(0, 6);
  jest.advanceTimersByTime(10_000);
  sellEvery(0, 8);
  jest.runAllTimers();
  expect(latestBodies().filter((body) => body !== ONE_SALE)).toEqual([
    'More sales: 2 tickets, €30.00',
    'More sales: 6 tickets, €90.00',
  ]);
});

test('a summary starts from nothing once the rush before it has passed', () => {
  announcer.fold(event, { sold: 3, revenueCents: 4500 });
  jest.advanceTimersByTime(10_000);
  announcer.fold(event, { sold: 250, revenueCents: 375_000 });
  jest.runAllTimers();
  expect(latestBodies()).toEqual([
    'More sales: 3 tickets, €45.00',
    'More sales: 250 tickets, €3,750.00',
  ]);
});
