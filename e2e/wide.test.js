import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();
const LAPTOP = { width: 1440, height: 900 };
const UPRIGHT_TABLET = { width: 820, height: 1180 };

async function twoEvents() {
  const norte = await createOrganization(server);
  const inDays = (name, days) =>
    norte.createEvent({ name, startsAt: fromNow(days * DAY), endsAt: fromNow((days + 1) * DAY) });
  const [friday, festival] = [await inDays('Friday', 3), await inDays('Festival', 30)];
  await friday.sell({ quantity: 2, amountCents: 3000, createdAt: fromNow(-6 * DAY) });
  await friday.sell({ quantity: 3, amountCents: 4500 });
  const laptop = await openPhone(norte.organizer, { viewport: LAPTOP });
  await laptop.role('group', 'Revenue: €75.00').waitFor();
  return { laptop, festival };
}

test('every tab stands beside what it opens, and the list of events stays live', async () => {
  const { laptop, festival } = await twoEvents();
  const edges = [];
  for (const part of [
    laptop.role('tablist'),
    laptop.role('heading', 'Events'),
    laptop.role('heading', 'Channels'),
    laptop.role('heading', 'Over time'),
  ]) {
    const { x, width } = await part.boundingBox();
    edges.push(x, x + width);
  }
  assert.deepEqual(
    edges,
    edges.toSorted((a, b) => a - b),
    'each is left of the next',
  );
  await laptop.assertAccessible();

  await laptop.tap('Tickets');
  await laptop.role('button', 'Back').waitFor();
  await festival.sell({ quantity: 1, amountCents: 1234 });
  await laptop.sees('€12.34');
  await laptop.tapRow('Festival');
  await laptop.role('group', 'Revenue: €12.34').waitFor();
  assert.match(await laptop.page.locator('[aria-current=true]').innerText(), /Festival/);
  assert.equal(await laptop.role('button', 'Back').count(), 0);
  await laptop.tab('Events');
  await laptop.role('group', 'Revenue: €75.00').waitFor();
  assert.equal(await laptop.role('button', 'Back').count(), 0);

  for (const [tab, beside] of [
    ['Team', 'Open balances'],
    ['Billing', 'Statement'],
    ['Profile', 'Your work'],
  ]) {
    await laptop.tab(tab);
    await laptop.role('heading', tab).waitFor();
    await laptop.role('heading', beside).waitFor();
  }
});

test('turning a tablet keeps a search and a form, and another event asks before it replaces one', async () => {
  const { laptop } = await twoEvents();
  await laptop.tap('Search');
  await laptop.fill({ 'Search events': 'fest' });
  await laptop.tapRow('Festival');
  await laptop.tap('Options');
  await laptop.tapRow('Edit');
  await laptop.fill({ Name: 'Festival, day two' });

  await laptop.page.setViewportSize(UPRIGHT_TABLET);
  await laptop.field('Search events').waitFor({ state: 'detached' });
  assert.equal(await laptop.field('Name').inputValue(), 'Festival, day two');
  await laptop.page.setViewportSize(LAPTOP);
  assert.equal(await laptop.field('Search events').inputValue(), 'fest');

  await laptop.tap('Close the search');
  await laptop.tapRow('Friday');
  await laptop.tap('Keep editing');
  assert.equal(await laptop.field('Name').inputValue(), 'Festival, day two');
  await laptop.tapRow('Friday');
  await laptop.tap('Discard');
  await laptop.role('group', 'Revenue: €75.00').waitFor();
});

test('a chart follows the mouse and the keyboard', async () => {
  const { laptop } = await twoEvents();
  const [first, latest] = ['2 tickets · €30.00', '5 tickets · €75.00'];
  const chart = laptop.role('slider', 'Sales so far');
  await chart.hover();
  await laptop.sees(first);
  await laptop.page.mouse.move(0, 0);
  await laptop.lacks(first);
  await chart.press('ArrowLeft');
  await chart.press('ArrowLeft');
  await laptop.sees(first);
  await chart.press('End');
  await laptop.sees('Still to come');
  await chart.blur();
  await laptop.sees(latest);
});
