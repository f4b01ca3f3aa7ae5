import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createOrganization, PASSWORD } from '../../server/test/support/world';
import { createAppStore } from '../src/store';
import { signOut, startSession } from '../src/store/sessionActions';
import { repeatable, withSync } from '../src/sync';
import { repeatUnanswered } from '../src/sync/writes/sending';
import { selectWrites, writeForgotten } from '../src/sync/writes/writesSlice';
import { storedText } from './support/app';
import { setConnected } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

const query = ({ eventId, data }) => ({ url: `/events/${eventId}/tickets`, data });
const useOrder = repeatable('plainOrder', { query });
const useSecretOrder = repeatable('secretOrder', { query, secret: true });

const start = async (useWrite) => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const { store } = createAppStore(withSync([]));
  const credentials = { email: organizer.email, password: PASSWORD };
  const signIn = () => store.dispatch(startSession('/auth/login', credentials, server.url));
  await signIn();
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(useWrite, { wrapper });
  const send = (extra) => result.current({ eventId: event.id, data: event.order(), ...extra });
  return {
    organizer,
    store,
    signIn,
    send,
    sendUnheard: async (extra) => {
      await setConnected(false);
      await expect(send(extra)).rejects.toMatchObject({ code: 'unreachable' });
      await setConnected(true);
    },
    statuses: () => selectWrites(store.getState()).map(({ status }) => status),
    sold: async () => (await organizer.ok.get(`/events/${event.id}`)).sold,
  };
};

test.each([
  ['is declared secret', useSecretOrder, {}],
  ['holds a password', useOrder, { proof: { currentPassword: PASSWORD } }],
])('a write that %s is repeated, but never stored', async (_kind, useWrite, extra) => {
  const { store, sendUnheard, statuses, sold } = await start(useWrite);
  await sendUnheard(extra);
  expect(await storedText()).not.toContain('Lucía Vega');
  await store.dispatch(repeatUnanswered());
  expect([statuses(), await sold()]).toEqual([['done'], 1]);
});

test('an unanswered write waits through an ended session, and goes at sign-out', async () => {
  const { organizer, store, signIn, sendUnheard, statuses, sold } = await start(useOrder);
  await sendUnheard();
  expect(await storedText()).toContain('Lucía Vega');
  await organizer.ok.delete('/profile/devices');
  await store.dispatch(repeatUnanswered());
  expect([statuses(), await sold()]).toEqual([['unanswered'], 0]);

  await signIn();
  await store.dispatch(repeatUnanswered());
  expect([statuses(), await sold()]).toEqual([['done'], 1]);
  await act(() => store.dispatch(signOut()));
  expect(await storedText()).not.toContain('Lucía Vega');
});

test('the form that showed the failure repeats it once, even after the notice is closed', async () => {
  const { store, send, sendUnheard, sold } = await start(useOrder);
  await sendUnheard();
  await store.dispatch(repeatUnanswered());
  store.dispatch(writeForgotten(selectWrites(store.getState())[0].key));
  await send();
  expect(await sold()).toBe(1);
  await send();
  expect(await sold()).toBe(2);
});
