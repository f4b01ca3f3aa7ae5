import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useApp } from './support/app.js';
import { ROLES, SCREENS, addressOf, isAboutAnEvent } from './support/screens.js';
import { STATES, createTour, visitorOn } from './support/tour.js';

let tour;
const { openPhone } = useApp({ setUp: async (server) => (tour = await createTour(server)) });

const SIGNS = {
  draft: /^(Draft|This event is not on sale yet\.|This event is a draft\..*)$/m,
  closed: /^(Closed|Sales are closed\.)$/m,
  cancelled: /^(Cancelled|This event is cancelled\.)$/m,
  finished: /^Final$/m,
};
const FAILURE = /Could not load|stopped working|^Offline|undefined|NaN|Invalid date|\[object/m;
const REFUSAL =
  /^(Not available|This event is no longer available|You are not on door duty|(For|Only) organizers and promoters.*|Organizers and promoters set prices)$/m;
const TEAM_OFFERS = ['Generate', 'Preview', 'Invite sellers', 'Quota for all'];
const WAYS_TO_SELL = {
  organizer: TEAM_OFFERS,
  promoter: TEAM_OFFERS,
  seller: ['Generate', 'Preview', 'Generate ticket', 'Add a guest', 'Show my link'],
};
const PREPARATIONS = ['Invite sellers', 'Quota for all', 'Show my link'];

function faultsOf(screen, role, { title, text }) {
  const isAllowed = !role || screen.roles.includes(role);
  return [
    isAllowed && !title.match(`^(${screen.title})$`) && `is titled "${title}"`,
    FAILURE.test(text) && `says "${FAILURE.exec(text)}"`,
    REFUSAL.test(text) === isAllowed && (isAllowed ? 'is refused' : 'is not refused'),
  ];
}

function untruthsOf(state, { text }) {
  const shown =
    Object.keys(SIGNS)
      .filter((name) => SIGNS[name].test(text))
      .join() || 'on_sale';
  const isTrue = shown === state || (state === 'finished' && shown === 'closed');
  return [
    !isTrue && `shows the event as ${shown}`,
    !['draft', 'on_sale'].includes(state) && /\d left\b/.test(text) && 'says what is left to sell',
    state === 'cancelled' && /^Valid$/m.test(text) && 'calls a ticket valid',
  ];
}

for (const role of ROLES) {
  test(`every screen tells the ${role} the truth about an event in each state`, async () => {
    const phone = await openPhone(tour.people[role]);
    const visit = visitorOn(phone);
    const faults = [];
    async function inspect(screen, state) {
      const address = addressOf(screen, tour.paramsFor(role, state));
      if (!address && state === 'draft') return [];
      const shown = await visit(address);
      const tellsState = isAboutAnEvent(screen) && screen.roles.includes(role);
      const found = [
        ...faultsOf(screen, role, shown),
        ...(tellsState ? untruthsOf(state, shown) : []),
      ];
      faults.push(...found.filter(Boolean).map((fault) => `${state}: ${screen.path} ${fault}`));
      return shown.offers;
    }

    // Everyone has the Events tab. The other tabs repeat its screens about an event.
    const inEventsTab = ({ path }) => path.startsWith('event');
    const allowed = SCREENS.filter(({ roles }) => roles.includes(role));
    const inEachState = allowed.filter(inEventsTab).filter(isAboutAnEvent);
    for (const screen of new Set([...allowed, ...SCREENS.filter(inEventsTab)])) {
      if (!inEachState.includes(screen)) await inspect(screen, 'on_sale');
    }

    const offered = {};
    for (const state of STATES) {
      const offers = [];
      for (const screen of inEachState) offers.push(...(await inspect(screen, state)));
      offered[state] = WAYS_TO_SELL[role].filter((offer) => offers.includes(offer));

      await visit(`events/${tour.paramsFor(role, state).eventId}`);
      await phone.tap('Options');
      const generate = phone.role('dialog').getByRole('button', { name: 'Generate ticket' });
      if ((await generate.isEnabled()) !== (state === 'on_sale'))
        faults.push(`${state}: the menu's Generate ticket`);
    }

    const all = WAYS_TO_SELL[role];
    const draft = all.filter((offer) => PREPARATIONS.includes(offer));
    assert.deepEqual(
      { faults, ...offered },
      { faults: [], draft, on_sale: all, closed: [], cancelled: [], finished: [] },
    );
  });
}

test('every screen for a signed-out person opens', async () => {
  const visit = visitorOn(await openPhone());
  for (const screen of SCREENS.filter(({ roles }) => roles.length === 0)) {
    const shown = await visit(addressOf(screen, tour.paramsFor()));
    assert.deepEqual(faultsOf(screen, null, shown).filter(Boolean), [], screen.path);
  }
});
