import { mkdir, writeFile } from '@dr.pogodin/react-native-fs';

import samples from '../../src/features/widget/samples.json';
import { toSnapshot } from '../../src/features/widget/snapshot';
import { THROTTLE_MS, clearWidget, linkWidget } from '../../src/features/widget/widgetLink';
import { EMPTY_WIDGET, SalesWidget, onWidget } from '../support/mocks/salesWidget';

const [{ snapshot }] = samples;
const server = 'https://sales.example.com';
const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

const linked = async (requestToken = async () => 'token') => {
  const link = linkWidget({ server, requestToken });
  link.show(snapshot);
  await pass();
  return link;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each(samples)('a snapshot holds only the summary of $snapshot.name', (sample) => {
  const { eventId, ...summary } = sample.snapshot;
  const dashboard = { ...summary, seq: 7, latestSales: [{ sellerName: 'Ana' }] };
  expect(toSnapshot(eventId, dashboard)).toStrictEqual(sample.snapshot);
});

test('the widget gets the snapshot, outside backups, and the token apart from it', async () => {
  await linked();
  expect(onWidget()).toEqual({ snapshot, access: { server, token: 'token' } });
  expect(mkdir).toHaveBeenCalledWith(expect.any(String), { NSURLIsExcludedFromBackupKey: true });
});

test('a rush is written once in each pause, ending on its last sale', async () => {
  const link = await linked();
  SalesWidget.publish.mockClear();
  for (let sold = 1; sold <= 100; sold++) {
    link.show({ ...snapshot, sold });
    await pass(THROTTLE_MS / 50);
  }
  await pass(10 * THROTTLE_MS);
  expect(SalesWidget.publish).toHaveBeenCalledTimes(2);
  expect(onWidget().snapshot.sold).toBe(100);

  link.show({ ...snapshot, sold: 101 });
  await pass();
  expect(onWidget().snapshot.sold).toBe(101);
});

test('older figures from the cache do not replace newer ones', async () => {
  const link = await linked();
  link.show({ ...snapshot, sold: 1, updatedAt: '2026-10-25T00:00:00+02:00' });
  await pass(THROTTLE_MS);
  expect(onWidget().snapshot).toEqual(snapshot);
});

test('a write that fails halfway leaves the last snapshot, and the next one works', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const link = await linked();
  const write = writeFile.getMockImplementation();
  writeFile.mockImplementationOnce(async (path, text) => {
    await write(path, text.slice(0, 20));
    throw new Error('The disk is full');
  });
  link.show({ ...snapshot, sold: 1 });
  await pass(THROTTLE_MS);
  expect(onWidget().snapshot).toEqual(snapshot);
  expect(warn).toHaveBeenCalledWith('Widget: The disk is full');

  link.show({ ...snapshot, sold: 2 });
  await pass(THROTTLE_MS);
  expect(onWidget().snapshot.sold).toBe(2);
});

test('a token is asked for until one arrives, and again only if the widget loses it', async () => {
  const requestToken = jest.fn(async () => 'token').mockRejectedValueOnce(new Error('Offline'));
  const link = await linked(requestToken);
  expect(onWidget()).toEqual({ snapshot, access: null });

  const flushTwice = async () => {
    for (const flush of [link.flush, link.flush]) {
      flush();
      await pass();
    }
  };
  await flushTwice();
  expect(requestToken).toHaveBeenCalledTimes(2);

  await SalesWidget.clear();
  await flushTwice();
  expect(requestToken).toHaveBeenCalledTimes(3);
  expect(onWidget()).toEqual({ snapshot, access: { server, token: 'token' } });
});

test('neither a late token nor a held-back sale lands after the widget is cleared', async () => {
  let deliver;
  const link = await linked(() => new Promise((resolve) => (deliver = resolve)));
  link.show({ ...snapshot, sold: 1 });
  link.stop();
  await clearWidget();
  deliver('late');
  await pass(THROTTLE_MS);
  expect(onWidget()).toEqual(EMPTY_WIDGET);
});

test('clearing waits for a write that is under way', async () => {
  const link = await linked();
  mkdir.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));
  link.flush();
  await pass();
  link.stop();
  clearWidget();
  await pass(100);
  expect(onWidget()).toEqual(EMPTY_WIDGET);
});
