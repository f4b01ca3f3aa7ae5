import { api } from '../src/api/api';
import { toApiError } from '../src/api/errors';
import { createAppStore } from '../src/store';
import { withSync } from '../src/sync';
import { storedText } from './support/app';

const { endpoints } = api.enhanceEndpoints({ addTagTypes: ['Note'] }).injectEndpoints({
  endpoints: (build) => ({
    note: build.query({ queryFn: () => reply(), providesTags: ['Note'] }),
    secretNote: build.query({ queryFn: () => reply() }),
  }),
});
const reply = jest.fn();

const start = () =>
  new Promise((resolve) => {
    const app = createAppStore(withSync([{ keptEndpoints: ['note'] }]));
    app.persistor.subscribe(() => app.persistor.getState().bootstrapped && resolve(app));
  });

const load = async ({ store }, name, id, result) => {
  reply.mockReturnValue(result);
  const request = store.dispatch(endpoints[name].initiate(id));
  await request;
  request.unsubscribe();
};

const restarted = async ({ store, persistor }) => {
  await persistor.flush();
  persistor.pause();
  store.dispatch(api.util.resetApiState());
  return start();
};

const noteIn = ({ store }, id) => endpoints.note.select(id)(store.getState()).data;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('only listed endpoints are stored, even if their last fetch failed', async () => {
  const app = await start();
  await load(app, 'secretNote', 1, { data: 'private words' });
  await load(app, 'note', 1, { data: 'kept words' });
  await load(app, 'note', 1, { error: { code: 'unreachable' } });
  expect(noteIn(await restarted(app), 1)).toBe('kept words');
  expect(await storedText()).not.toContain('private words');
});

test('what the server has withdrawn is not stored, whatever fails next', async () => {
  const app = await start();
  await load(app, 'note', 1, { data: 'kept words' });
  await load(app, 'note', 1, { error: { status: 404, code: 'not_found' } });
  await load(app, 'note', 1, { error: { code: 'unreachable' } });
  expect(noteIn(await restarted(app), 1)).toBeUndefined();
});

test('a refusal from a proxy withdraws nothing', async () => {
  const app = await start();
  await load(app, 'note', 1, { data: 'kept words' });
  const response = { status: 403, data: '<h1>Sign in to this Wi-Fi</h1>' };
  await load(app, 'note', 1, { error: toApiError({ isAxiosError: true, response }) });
  expect(noteIn(app, 1)).toBe('kept words');
});

test('a reply that no screen shows outlives invalidation and idle time', async () => {
  const app = await start();
  await load(app, 'note', 1, { data: 'kept words' });
  app.store.dispatch(api.util.invalidateTags(['Note']));
  jest.advanceTimersByTime(3_600_000);
  expect(noteIn(app, 1)).toBe('kept words');
});

test('past its size, the cache keeps the latest replies', async () => {
  const app = await start();
  for (let id = 1; id <= 30; id += 1) {
    jest.advanceTimersByTime(10);
    await load(app, 'note', id, { data: 'x'.repeat(100_000) });
  }
  const next = await restarted(app);
  expect([1, 30].map((id) => noteIn(next, id)?.length)).toEqual([undefined, 100_000]);
  expect((await storedText()).length).toBeLessThan(1_100_000);
});
