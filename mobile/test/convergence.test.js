import { barsOf } from '@event-sales/core/chart';
import { earlierChannels, leadOver } from '@event-sales/core/comparison';
import { sum } from '@event-sales/core/figures';
import { mergeChannel, mergeEvent } from '@event-sales/core/merge';
import { channelsIn, pace } from '@event-sales/core/pace';
import { mergeRanking } from '@event-sales/core/ranking';
import { rankSellers } from '@event-sales/core/split';
import { DAY, MINUTE } from '@event-sales/core/time';
import { mergeTimeline } from '@event-sales/core/timeline';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { Provider } from 'react-redux';

import { createStage, happenings, sumOfSales } from '../../server/test/support/history';
import { fromNow, PASSWORD } from '../../server/test/support/world';
import { api } from '../src/api/api';
import { itemsOf } from '../src/api/paging';
import { createAppStore } from '../src/store';
import { startSession } from '../src/store/sessionActions';
import { liveList, liveQuery, useLiveDashboard, withSync } from '../src/sync';
import LiveSocket from '../src/sync/LiveSocket';
import { takeOverNetwork } from './support/badNetwork';
import { meanwhile } from './support/meanwhile';
import { withServer } from './support/server';

const server = withServer();

const PATHS = {
  rows: () => '/events',
  liveDashboard: (id) => `/events/${id}/dashboard`,
  link: (id) => `/events/${id}/channels/link`,
  timeline: (id) => `/events/${id}/timeline`,
};
const MANAGER_PATHS = {
  ranking: (id) => `/events/${id}/ranking`,
  recentRanking: (id) => `/events/${id}/ranking?range=last24Hours`,
};
const useRows = liveList('rows', { query: () => ({ url: PATHS.rows() }), merge: mergeEvent });
const useLink = liveQuery('link', { query: PATHS.link, merge: mergeChannel });
const useTimeline = liveQuery('timeline', { query: PATHS.timeline, merge: mergeTimeline });
const [useRanking, useRecentRanking] = Object.entries(MANAGER_PATHS).map(([name, query]) =>
  liveQuery(name, { query, merge: mergeRanking }),
);

// No message carries these, so someone who joins a ranking by a sale has them at the next fetch.
const withoutContact = ({ email: _email, photoPath: _photo, ...seller }) => seller;

// Rows that come in no order, or age out, are compared through what the screen makes of them.
const onScreen = (reply, now) => {
  const { updatedAt: _read, clockOffsetMs: _offset, since: _since, dayAgo, ...timeless } = reply;
  const { minutes, hours, days, sellers, milestones, ...figures } = timeless;
  const recent = { minutes, days, timezone: figures.timezone, timeline: { hours, days, dayAgo } };
  return {
    ...figures,
    sellers: sellers && rankSellers(sellers.map(withoutContact), 'sold'),
    milestones: new Set(milestones),
    bars:
      hours &&
      ['today', 'last24Hours', 'last7Days', 'all'].map((range) => barsOf(recent, { range, now })),
    recent: minutes && [
      pace(recent, now),
      channelsIn(recent, 'today', now),
      channelsIn(recent, 'lastHour', now),
    ],
  };
};

/** The app's store and sync code, showing the list with one event's screens open over it. */
const openPhone = async (person, { id }, manages) => {
  const { store, persistor } = createAppStore(withSync([]));
  persistor.pause();
  await store.dispatch(
    startSession('/auth/login', { email: person.email, password: PASSWORD }, server.url),
  );
  const network = takeOverNetwork();
  const screens = renderHook(
    ({ openId }) => [
      useRows(id),
      useLiveDashboard(openId),
      useLink(openId),
      useTimeline(openId),
      useRanking(manages ? openId : undefined),
      useRecentRanking(manages ? openId : undefined),
    ],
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
    for (const [name, pathOf] of Object.entries({ ...PATHS, ...(manages && MANAGER_PATHS) })) {
      const fresh = figuresOf(await meanwhile(person.ok.get(pathOf(id))));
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

const RUNS = 8;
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
    const earlier = await stage.createEvent({ startsAt: fromNow(9 * DAY) });
    for (const happening of fc.sample(happenings, { seed: 1, numRuns: 20 })) {
      await earlier.perform(happening);
    }
    const property = fc.asyncProperty(
      scripts,
      endings,
      fc.boolean(),
      async (script, ending, leaves) => {
        const event = await stage.createEvent({ capacity: 220 });
        const comparisonPath = `/events/${event.id}/comparison`;
        await stage.organizer.ok.put(comparisonPath, { with: earlier.id });
        const [ana] = event.sellers;
        const phone = await openPhone(
          role === 'seller' ? ana : stage.organizer,
          event,
          role !== 'seller',
        );
        const rename = (index) =>
          meanwhile(stage.organizer.ok.patch(`/events/${event.id}`, { name: `Night ${index}` }));
        const steps = { ...phone.steps, rename };
        try {
          await phone.convergesBy('hear', 'answer');
          for (const [index, step] of script.entries()) {
            await (step.act ? meanwhile(event.perform(step)) : steps[step](index));
          }

          // A later message is what reveals a lost one. The ending will reach the target.
          steps.open();
          const { sold } = await meanwhile(sumOfSales(server, event));
          const target = { measure: 'sold', amount: sold + 3 };
          await meanwhile(stage.organizer.ok.put(`/events/${event.id}/target`, target));
          await meanwhile(event.generate(ana));
          await phone.convergesBy('hear', 'answer');

          // No reply gets through any more, so the ending has to be merged, also into closed screens.
          if (leaves) steps.leave();
          for (const happening of ending) await meanwhile(event.perform(happening));
          await phone.convergesBy('hear');
          const own = role === 'seller' ? ana.membershipId : undefined;
          expect(sum([phone.cached('liveDashboard')])).toEqual(
            await meanwhile(sumOfSales(server, event, own)),
          );
          if (role === 'seller') return;

          const row = phone.cached('rows');
          const previous = sum(Object.values(earlierChannels(row.earlier, row, Date.now())));
          const { sold: compared } = await meanwhile(stage.organizer.ok.get(comparisonPath));
          expect(leadOver(row.sold, previous.sold)).toEqual({
            difference: compared.current - compared.previous,
            changePercent: compared.changePercent,
          });
          expect(phone.cached('liveDashboard').milestones).toContainEqual(
            expect.objectContaining({ kind: 'ticket_target', value: target.amount }),
          );
        } finally {
          phone.close();
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: RUNS, endOnFailure: true });
  },
  RUNS * MINUTE,
);
