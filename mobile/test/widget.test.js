import { act, render, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createOrganization, PASSWORD } from '../../server/test/support/world';
import { profileApi } from '../src/api/profileApi';
import { features } from '../src/features';
import { THROTTLE_MS } from '../src/features/widget/widgetLink';
import RootNavigator from '../src/navigation/RootNavigator';
import { createAppStore } from '../src/store';
import { signOut, startSession } from '../src/store/sessionActions';
import { watchConnection } from '../src/sync/watchConnection';
import { meanwhile } from './support/meanwhile';
import { files } from './support/mocks/fs';
import { EMPTY_WIDGET, onWidget } from './support/mocks/salesWidget';
import { setAppState } from './support/phone';
import { withServer } from './support/server';

const server = withServer();
let app;
let stopWatching;

// The pause between two writes is timed in widgetLink.test.js, so nothing here sits through it.
const { setTimeout } = global;
global.setTimeout = (run, ms, ...args) => setTimeout(run, ms === THROTTLE_MS ? 200 : ms, ...args);

beforeEach(async () => {
  const { store, persistor } = createAppStore(features);
  stopWatching = watchConnection({ store, persistor });
  const view = render(
    <Provider store={store}>
      <RootNavigator />
    </Provider>,
  );
  app = { store, close: view.unmount, run: (action) => act(() => store.dispatch(action)) };
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
});
afterEach(() => stopWatching());

const signIn = async ({ email }) => {
  await app.run(startSession('/auth/login', { email, password: PASSWORD }, server.url));
  await app.run((dispatch) => Promise.all(dispatch(profileApi.util.getRunningQueriesThunk())));
};
const follow = (event) =>
  app.run(profileApi.endpoints.updateProfile.initiate({ followedEventId: event?.id ?? null }));
const reopen = async () => {
  await setAppState('background');
  await setAppState('active');
};

/** What the native widget would get from the server with what the app has left for it. */
const widgetFetch = ({ access, snapshot } = onWidget()) =>
  server.client(access.token).get(`/events/${snapshot.eventId}/summary`);

const expectShown = (snapshot) =>
  waitFor(async () => {
    expect(onWidget()).toMatchObject({ snapshot, access: { server: server.url } });
    expect(await widgetFetch()).toMatchObject({ status: 200, body: { sold: snapshot.sold } });
  });
const expectEmpty = () => waitFor(() => expect(onWidget()).toEqual(EMPTY_WIDGET));

/** An event with two tickets sold online and one by its seller. */
const createSellingEvent = async () => {
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  const people = {
    ...organization,
    seller: await organization.invite('seller', { events: [event] }),
  };
  await event.sell({ quantity: 2 });
  await event.generate(people.seller);
  return { people, event };
};

const following = async (role) => {
  const { people, event } = await meanwhile(createSellingEvent());
  await signIn(people[role]);
  await follow(event);
  const sold = role === 'seller' ? 1 : 3;
  await expectShown({
    eventId: event.id,
    sold,
    revenueCents: sold * 1500,
    ownSales: role === 'seller',
  });
  return { ...people, event };
};

describe('with the app running', () => {
  // Runs before the library's own clean-up, which first lets late replies reach the screens.
  afterEach(() => app.close());

  test('the widget shows each sale, and its token is in no file and not in the store', async () => {
    const { event } = await following('organizer');
    await meanwhile(event.sell({ quantity: 4 }));
    await expectShown({ name: 'Noche Eléctrica', sold: 7, capacity: 100, revenueCents: 10500 });

    const { token } = onWidget().access;
    expect(JSON.stringify([[...files], app.store.getState()])).not.toContain(token);
  });

  test('following another event replaces the figures, and following none clears them', async () => {
    const { createEvent } = await following('organizer');
    const other = await meanwhile(createEvent({ name: 'Jazz en el Patio' }));
    await follow(other);
    await expectShown({ eventId: other.id, name: 'Jazz en el Patio', sold: 0 });
    await follow(null);
    await expectEmpty();
  });

  test('signing out clears the widget and revokes its token', async () => {
    await following('organizer');
    const before = onWidget();
    await app.run(signOut());
    await expectEmpty();
    await waitFor(async () => expect((await widgetFetch(before)).status).toBe(401));
  });

  test('closing the app leaves the widget working', async () => {
    await following('organizer');
    await act(async () => app.close());
    await expectShown({ sold: 3 });
  });

  test('a seller who signs in over an organizer gets their own sales and their own token', async () => {
    const { seller, event } = await following('organizer');
    await meanwhile(seller.ok.put('/profile', { followedEventId: event.id }));
    await signIn(seller);
    expect(onWidget().snapshot?.sold).not.toBe(3);
    await expectShown({ sold: 1, ownSales: true });
  });

  test('a new session of the same person gets a token that works', async () => {
    const { organizer } = await following('organizer');
    const { token } = onWidget().access;
    await signIn(organizer);
    await waitFor(() => expect(onWidget().access.token).not.toBe(token));
    await expectShown({ sold: 3 });
  });

  test.each([
    ['ends the session from another device', ({ seller }) => seller.ok.delete('/profile/devices')],
    [
      'is deactivated',
      ({ organizer, seller }) =>
        organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false }),
    ],
    [
      'is taken off the event',
      ({ organizer, seller, event }) =>
        organizer.ok.delete(`/memberships/${seller.membershipId}/assignments/${event.id}`),
    ],
  ])('the widget clears when a seller %s', async (_what, loseAccess) => {
    await meanwhile(loseAccess(await following('seller')));
    await reopen();
    await expectEmpty();
  });

  test('hiding amounts on another device reaches the widget', async () => {
    const { organizer } = await following('organizer');
    await expectShown({ sold: 3, hideAmounts: false });
    await meanwhile(organizer.ok.put('/profile', { hideAmounts: true }));
    await expectShown({ sold: 3, hideAmounts: true });
  });
});
