import { createFeed } from '../src/sync/feed';

let feed;
let send;
let batches;

const sale = (seq, eventId = 'gig') => ({ type: 'sale', eventId, seq });
const delivered = () => batches.flatMap(({ changes }) => changes.map(({ seq }) => seq));

beforeEach(() => {
  jest.useFakeTimers();
  feed = createFeed();
  send = jest.fn();
  batches = [];
  feed.follow(['gig'], (batch) => batches.push(batch));
  feed.attach(send);
});

afterEach(() => jest.useRealTimers());

test('the first sale is handed out at once, and 200 a second five times a second', () => {
  feed.receive(sale(1));
  expect(delivered()).toEqual([1]);
  for (let seq = 2; seq <= 201; seq += 1) {
    feed.receive(sale(seq));
    jest.advanceTimersByTime(5);
  }
  jest.runAllTimers();
  expect(batches.map(({ changes }) => changes.length)).toEqual([1, 20, 40, 40, 40, 40, 20]);
  expect(delivered()).toEqual(Array.from({ length: 201 }, (_, index) => index + 1));
});

test('a rush comes every two seconds while the screen scrolls, and as soon as it rests', () => {
  for (let seq = 1; seq <= 701; seq += 1) {
    if (seq < 500) feed.noteScroll();
    feed.receive(sale(seq));
    jest.advanceTimersByTime(5);
  }
  jest.runAllTimers();
  expect(batches.map(({ changes }) => changes.length)).toEqual([1, 419, 160, 40, 40, 40, 1]);
});

test('nothing is handed out while a screen is drawing, and nothing is lost', () => {
  const letGo = feed.hold();
  [sale(1), sale(2)].forEach(feed.receive);
  jest.runAllTimers();
  expect(delivered()).toEqual([]);
  letGo();
  jest.runAllTimers();
  expect(delivered()).toEqual([1, 2]);
});

test('the backlog keeps the latest 3,000 changes, however many events sell', () => {
  feed.follow(['fair'], () => {});
  for (let seq = 1; seq <= 2000; seq += 1) [sale(seq), sale(seq, 'fair')].forEach(feed.receive);
  jest.runAllTimers();
  for (const eventId of ['gig', 'fair']) {
    expect(feed.backlogOf(eventId)).toHaveLength(1500);
    expect(feed.backlogOf(eventId).at(-1)).toEqual(sale(2000, eventId));
  }
});

test('repeats and other events are left out', () => {
  [sale(1), sale(1), sale(2, 'other'), sale(2)].forEach(feed.receive);
  jest.runAllTimers();
  expect(delivered()).toEqual([1, 2]);
});

test('a resync empties the backlog and marks the figures stale', () => {
  [sale(1), { type: 'resync', eventId: 'gig' }].forEach(feed.receive);
  jest.runAllTimers();
  expect(feed.backlogOf('gig')).toEqual([]);
  expect(batches.map(({ staleIds }) => staleIds)).toEqual([[], ['gig']]);
});

test('an event is followed once for all, until the last follower leaves', async () => {
  feed.follow(['gig', 'fair'], () => {})();
  await jest.runAllTimersAsync();
  expect(send.mock.calls.flat()).toEqual([
    { type: 'follow', eventId: 'gig' },
    { type: 'follow', eventId: 'fair' },
    { type: 'unfollow', eventId: 'fair' },
  ]);
});

test('a sale that another event’s rush pushes out of the backlog marks its figures stale', () => {
  feed.follow(['fair'], () => {});
  const letGo = feed.hold();
  feed.receive(sale(1));
  for (let seq = 1; seq <= 3000; seq += 1) feed.receive(sale(seq, 'fair'));
  letGo();
  jest.runAllTimers();
  expect(batches.map(({ staleIds }) => staleIds)).toEqual([['gig']]);
});

test('with 1,000 events followed, a row of the list gives way to a dashboard', () => {
  feed.follow(
    Array.from({ length: 1200 }, (_, row) => `row ${row}`),
    () => {},
  );
  expect(send).toHaveBeenCalledTimes(1000);
  send.mockClear();
  feed.follow(['fair'], () => {});
  expect(send.mock.calls.flat()).toEqual([
    { type: 'unfollow', eventId: 'row 998' },
    { type: 'follow', eventId: 'fair' },
  ]);
});

test('resyncs for a large audience wait together for this phone’s turn, while sales go on', () => {
  const resync = { type: 'resync', eventId: 'gig', spreadMs: 8000 };
  const staleIds = () => batches.flatMap((batch) => batch.staleIds);
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);
  [resync, sale(1), resync].forEach(feed.receive);
  jest.advanceTimersByTime(3999);
  expect([delivered(), staleIds(), feed.awaitsTurn('gig')]).toEqual([[1], [], true]);
  jest.advanceTimersByTime(1);
  expect([staleIds(), feed.awaitsTurn('gig')]).toEqual([['gig'], false]);
  jest.runAllTimers();
  expect(staleIds()).toEqual(['gig']);
});
