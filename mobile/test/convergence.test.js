import { sum } from '@event-sales/core/figures';
import { mergeChannel, mergeEvent } from '@event-sales/core/merge';
import { channelsIn, pace } from '@event-sales/core/pace';
import { rankSellers } from '@event-sales/core/split';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { Provider } from 'react-redux';

import { createStage, happenings, sumOfSales } from '../../server/test/support/history';
import { PASSWORD } from '../../server/test/support/world';
import { api } from '../src/api/api';
import { itemsOf } from '../src/api/paging';
import { createAppStore } from '../src/store';
import { startSession } from '../src/store/sessionActions';
import { liveList, liveQuery, useLiveDashboard, withSync } from '../src/sync';
import LiveSocket from '../src/sync/LiveSocket';
import { takeOverNetwork } from './support/badNetwork';
import { withServer } from './support/server';

const server = withServer();

const PATHS = {
  rows: () => '/events',
  liveDashboard: (id) => `/events/${id}/dashboard`,
  link: (id) => `/events/${id}/channels/link`,
};
const useRows = liveList('rows', { query: () => ({ url: PATHS.rows() }), merge: mergeEvent });
const useLink = liveQuery('link', { query: PATHS.link, merge: mergeChannel });

// Rows that come in no order, or age out, are compared through what the screen makes of them.
const onScreen = (reply, now) => {
  const { minutes, days, sellers, updatedAt: _read, clockOffsetMs: _offset, ...figures } = reply;
  const recent = { minutes, days, timezone: figures.timezone };
  return {
    ...figures,
    sellers: sellers && rankSellers(sellers, 'sold'),
    recent: minutes && [
      pace(recent, now),
      channelsIn(recent, 'today', now),
      channelsIn(recent, 'lastHour', now),
    ],
  };
};

/** The app's store and sync code, showing the list with one event's screens open over it. */
const openPhone = async (person, { id }) => {
  const { store, persistor } = createAppStore(withSync([]));
  persistor.pause();
  await store.dispatch(
    startSession('/auth/login', { email: person.email, password: PASSWORD }, server.url),
  );
  const network = takeOverNetwork();
  const screens = renderHook(
    ({ openId }) => [useRows(id), useLiveDashboard(openId), useLink(openId)],
    {
      initialProps: { openId: id },
      wrapper: ({ children }) => (
        <Provider store={store}>
          <LiveSocket />
          {children}
        </Provider>
      ),
    },
  );

  const acted = (action) => () => act(async () => action());
  const steps = {
    hear: acted(network.hear),
    hearTwice: acted(network.hearTwice),
    loseOne: acted(network.loseOne),
    answer: acted(network.answer),
    reconnect: network.reconnect,
    fetch: acted(() =>
      screens.result.current.forEach((query) => query.isUninitialized || query.refetch()),
    ),
    leave: () => screens.rerender({}),
    open: () => screens.rerender({ openId: id }),
  };

  const figuresOf = (reply) =>
    (reply.pages ? itemsOf(reply) : reply.items)?.find((row) => row.id === id) ?? reply;
  const cached = (name) => figuresOf(api.endpoints[name].select(id)(store.getState()).data);

  /** Repeats those mishaps until each cached reply equals a fresh one. */
  const convergesBy = async (...mishaps) => {
    for (const [name, pathOf] of Object.entries(PATHS)) {
      const fresh = figuresOf(await person.ok.get(pathOf(id)));
      const now = Date.now();
      await waitFor(() => {
        mishaps.forEach((mishap) => network[mishap]());
        expect(onScreen(cached(name), now)).toEqual(onScreen(fresh, now));
      });
    }
  };

  const close = () => {
    screens.unmount();
    network.restore();
  };
  return { steps, cached, convergesBy, close };
};

const mishaps = fc.constantFrom(
  ...['hear', 'hear', 'hear', 'answer', 'answer', 'hearTwice', 'loseOne'],
  ...['fetch', 'reconnect', 'leave', 'open', 'rename'],
);
const scripts = fc.array(fc.oneof(happenings, mishaps), { minLength: 50, maxLength: 70 });
const endings = fc.array(happenings, { minLength: 10, maxLength: 10 });

test.each(['organizer', 'seller'])(
  'whatever the network does, the figures on the %s’s phone end equal to the database',
  async (role) => {
    const stage = await createStage(server);
    const property = fc.asyncProperty(
      scripts,
      endings,
      fc.boolean(),
      async (script, ending, leaves) => {
        const event = await stage.createEvent();
        const [ana] = event.sellers;
        const phone = await openPhone(role === 'seller' ? ana : stage.organizer, event);
        const rename = (index) =>
          stage.organizer.ok.patch(`/events/${event.id}`, { name: `Night ${index}` });
        const steps = { ...phone.steps, rename };
        try {
          await phone.convergesBy('hear', 'answer');
          for (const [index, step] of script.entries()) {
            await (step.act ? event.perform(step) : steps[step](index));
          }

          // A later message is what reveals a lost one.
          steps.open();
          await event.generate(ana);
          await phone.convergesBy('hear', 'answer');

          // No reply gets through any more, so the ending has to be merged, also into closed screens.
          if (leaves) steps.leave();
          for (const happening of ending) await event.perform(happening);
          await phone.convergesBy('hear');
          const own = role === 'seller' ? ana.membershipId : undefined;
          expect(sum([phone.cached('liveDashboard')])).toEqual(
            await sumOfSales(server, event, own),
          );
        } finally {
          phone.close();
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
  },
);
