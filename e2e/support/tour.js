import { HOUR } from '#core/time';
import { importFile } from '../../server/test/imports/importing.js';
import { until } from '../../server/test/support/until.js';
import { createOrganization, fromNow, uniqueEmail } from '../../server/test/support/world.js';
import { NAMES } from './screens.js';

// What takes an event that has sold something to each state.
const ENDINGS = {
  closed: () => ({ status: 'closed' }),
  cancelled: () => ({ status: 'cancelled' }),
  finished: () => ({ startsAt: fromNow(-5 * HOUR), endsAt: fromNow(0) }),
};
export const STATES = ['draft', 'on_sale', ...Object.keys(ENDINGS)];

/**
 * Something for every screen to show: `people` by role, and an event in each state. `paramsFor(role,
 * state)` fills in a screen's address. The draft has sold nothing, so it has no sale and no import.
 */
export async function createTour(server, states = STATES) {
  const { id, organizer, createEvent, invite } = await createOrganization(server, {
    name: NAMES.organization,
  });
  const events = [];
  for (const state of states) {
    const status = state === 'draft' ? 'draft' : 'on_sale';
    const shopUrl = 'https://shop.example.com/noche';
    events.push({ state, ...(await createEvent({ name: NAMES.event, status, shopUrl })) });
  }
  const promoter = await invite('promoter', { events, displayName: 'Pau Soler' });
  const seller = await invite('seller', { events, quota: 10, displayName: NAMES.seller });
  const people = { organizer, promoter, seller };

  async function trade(event) {
    await event.sell({ quantity: 2, sellerCode: seller.sellerCode });
    await event.generate(seller, { kind: 'invitation' });
    const { orderId: saleId } = await event.generate(seller);
    const file = `Order,Date,Ticket type,Quantity,Amount\n${event.state},${fromNow(-HOUR)},General,3,45.00`;
    const imported = await importFile(organizer, event, file);
    const ending = ENDINGS[event.state];
    if (ending) await organizer.ok.patch(`/events/${event.id}`, ending());
    return { saleId, importId: imported.id };
  }
  const ofState = {};
  for (const event of events) {
    ofState[event.state] = {
      eventId: event.id,
      ...(event.state !== 'draft' && (await trade(event))),
    };
  }

  const { items: statements } = await organizer.ok.get(`/organizations/${id}/statements`);
  const { invitationToken } = await organizer.ok.post(`/organizations/${id}/invitations`, {
    email: uniqueEmail(),
    role: 'seller',
  });
  const paramsFor = (role, state) => ({
    organizationId: id,
    membershipId: people[role]?.membershipId,
    sellerId: seller.membershipId,
    statementId: statements[0]?.id,
    channel: 'link',
    invitationToken,
    ...ofState[state],
  });
  return { people, paramsFor };
}

// These two run in the page.
function leaveFor(address) {
  if (window.location.href.endsWith(`/app/${address}`)) return false;
  window.leftScreen = document.querySelector('[aria-level="1"]');
  return true;
}

async function readScreen() {
  await new Promise(requestAnimationFrame);
  const showing = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const title = showing('[aria-level="1"]').at(-1)?.textContent;
  if (!title || window.leftScreen?.isConnected || showing('[role="progressbar"]').length > 0)
    return null;
  return {
    title,
    text: document.body.innerText,
    offers: showing('[role="button"]:not([aria-disabled="true"])').map(
      (button) => button.ariaLabel ?? button.innerText,
    ),
  };
}

/**
 * Gives `visit(address)`, which opens a screen as the browser's Back would, with no reload. Once
 * nothing is loading, it resolves to the screen's `title`, `text` and enabled buttons (`offers`).
 */
export function visitorOn({ page, goTo }) {
  const unanswered = new Set();
  page.on('request', (request) => unanswered.add(request));
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));
  return async (address) => {
    await page.locator('[aria-level="1"]').first().waitFor({ state: 'attached' });
    if (await page.evaluate(leaveFor, address)) await goTo(address);
    return until(async () => {
      const shown = unanswered.size === 0 && (await page.evaluate(readScreen));
      return unanswered.size === 0 && shown;
    }).catch(async (cause) => {
      const waiting = [...unanswered].map((request) => request.url());
      throw new Error(`${address} is still loading: ${waiting}\n${await page.innerText('body')}`, {
        cause,
      });
    });
  };
}
