import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const PLACES = {
  'a row of the list': { path: () => 'events', role: 'button', address: /\?when=upcoming/ },
  'the headline': { path: ({ id }) => `events/${id}`, role: 'group', address: /\/dashboard$/ },
};

/** Lets the server answer such requests, and keeps its replies back until `release()`. */
async function holdReplies(page, address) {
  const replies = { held: 0 };
  const released = new Promise((resolve) => (replies.release = resolve));
  await page.route(address, async (route) => {
    const response = await route.fetch();
    replies.held += 1;
    await released;
    await route.fulfill({ response });
  });
  return replies;
}

// Runs in the page: notes each figure that the element's label comes to hold.
function noteFigures(element) {
  const note = () => window.figures.push(Number(/(\d+) of 100 sold/.exec(element.ariaLabel)[1]));
  window.figures = [];
  new MutationObserver(note).observe(element, { attributeFilter: ['aria-label'] });
}

/** A screen that shows 2 sold, while a reply that says 0 is on its way. */
async function overtakeReply({ path, role, address }) {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer, { path: path(event) });
  const figure = (sold) => phone.role(role, new RegExp(`\\b${sold} of 100 sold`));
  const rename = (name) => organizer.ok.patch(`/events/${event.id}`, { name });
  // Only an open socket can show a rename, so every later sale comes as a message.
  await rename('Noche Solar');
  await phone.sees('Noche Solar');
  if (role === 'group') await phone.sees('Live');
  await figure(0).evaluate(noteFigures);

  const replies = await holdReplies(phone.page, address);
  await rename('Noche Lunar');
  await until(() => replies.held > 0);
  await event.sell({ quantity: 2 });
  await figure(2).waitFor();

  async function figuresShownUntil(name) {
    replies.release();
    await phone.sees(name);
    await phone.page.unrouteAll({ behavior: 'wait' });
    const figures = await phone.page.evaluate(() => window.figures);
    return figures.filter((sold, index) => sold !== (figures[index - 1] ?? 0));
  }
  return { event, figure, rename, figuresShownUntil };
}

for (const [name, place] of Object.entries(PLACES)) {
  test(`${name} keeps a sale that overtook a reply`, async () => {
    const { figuresShownUntil } = await overtakeReply(place);
    assert.deepEqual(await figuresShownUntil('Noche Lunar'), [2]);
  });

  test(`${name} keeps such a sale when an edit follows it`, async () => {
    const { event, figure, rename, figuresShownUntil } = await overtakeReply(place);
    await rename('Noche Polar');
    await event.sell();
    await figure(3).waitFor();
    assert.deepEqual(await figuresShownUntil('Noche Polar'), [2, 3]);
  });
}
