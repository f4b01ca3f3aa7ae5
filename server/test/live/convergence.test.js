import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '#core/figures';
import { mergeChannel, mergeDashboard, mergeEvent } from '#core/merge';
import { channelsIn, pace } from '#core/pace';
import { catchUp, remember } from '#core/sequence';
import { rankSellers } from '#core/split';
import { createStage, happenings, sumOfSales } from '../support/history.js';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = useTestServer();
const MERGES = { '': mergeEvent, '/dashboard': mergeDashboard, '/channels/link': mergeChannel };

/** A client as docs/live.md describes it, whose network the test controls. */
async function createViewer(person, event) {
  const read = (path) => person.ok.get(`/events/${event.id}${path}`);
  const shown = {};
  const inFlight = [];
  let backlog = [];
  let live;

  const fetchView = async (path) => inFlight.push([path, await read(path)]);
  const fetchAll = () => Promise.all(Object.keys(MERGES).map(fetchView));
  async function update(path, current) {
    const { figures, gap } = catchUp(current, backlog, MERGES[path]);
    shown[path] = figures;
    if (gap) await fetchView(path);
  }
  async function hear(messages) {
    backlog = remember(
      backlog,
      messages.filter(({ saleId }) => saleId),
    );
    for (const [path, current] of Object.entries(shown)) await update(path, current);
    if (!messages.some(({ type }) => type === 'resync')) return;
    backlog = [];
    await fetchAll();
  }
  const disconnect = () => live?.socket.terminate();
  async function reconnect() {
    disconnect();
    live = await openSocket(server, person, [event]);
    backlog = [];
    await fetchAll();
  }

  await reconnect();
  const arrived = async () => {
    await until(() => live.unread.length, { withinMs: 100 }).catch(() => {});
    return live.unread.splice(0);
  };
  const network = {
    reconnect,
    fetch: fetchAll,
    hear: async () => hear(await arrived()),
    hearTwice: async () => hear((await arrived()).flatMap((message) => [message, message])),
    loseOne: async () => hear((await arrived()).slice(1)),
    async answer() {
      for (const [path, reply] of inFlight.splice(0)) await update(path, reply);
    },
  };
  return { read, shown, network, disconnect };
}

// Rows that come in no order, or age out, are compared through what the screen makes of them.
function onScreen({ minutes, days, sellers, updatedAt: _read, ...figures }, now) {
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
}

test('whatever the network does, merged figures end equal to the database', async () => {
  const stage = await createStage(server);
  const mishaps = fc.constantFrom(
    ...['hear', 'hear', 'hear', 'answer', 'answer', 'hearTwice', 'loseOne', 'fetch', 'reconnect'],
  );
  const steps = fc.array(fc.oneof(happenings, happenings, mishaps), {
    minLength: 50,
    maxLength: 70,
  });
  const endings = fc.array(happenings, { minLength: 10, maxLength: 10 });

  const property = fc.asyncProperty(steps, endings, async (script, ending) => {
    const event = await stage.createEvent();
    const [ana] = event.sellers;
    const viewers = [await createViewer(stage.organizer, event), await createViewer(ana, event)];
    const everyone = (mishap) => Promise.all(viewers.map(({ network }) => network[mishap]()));
    for (const step of script) await (step.act ? event.perform(step) : everyone(step));

    // A later message is what reveals a lost one. The ending then has to be merged, not fetched.
    await event.generate(ana);
    await everyone('hear');
    await everyone('answer');
    for (const happening of ending) await event.perform(happening);

    for (const [index, { read, shown, network, disconnect }] of viewers.entries()) {
      const { seq } = await read('');
      await until(async () => {
        await network.hear();
        await network.answer();
        return Object.keys(MERGES).every((path) => shown[path].seq === seq);
      });
      disconnect();
      const own = index === 0 ? undefined : ana.membershipId;
      assert.deepEqual(sum([shown['/dashboard']]), await sumOfSales(server, event, own));
      for (const path of Object.keys(MERGES)) {
        const fresh = await read(path);
        const now = Date.now();
        assert.deepEqual(onScreen(shown[path], now), onScreen(fresh, now));
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
});
