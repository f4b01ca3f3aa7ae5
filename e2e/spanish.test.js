import assert from 'node:assert/strict';
import { test } from 'node:test';
import spanish from '#core/catalogues/es/app';
import { PASSWORD } from '../server/test/support/world.js';
import { useApp } from './support/app.js';
import { proofread } from './support/proofreading.js';
import { addressOf, NAMES, SCREENS } from './support/screens.js';
import { createTour, visitorOn } from './support/tour.js';

const SMALL_PHONE_IN_SPAIN = { locale: 'es-ES', viewport: { width: 320, height: 568 } };
const OWN_NAMES = [
  ...Object.values(NAMES),
  'Marta Ruiz, Pau Soler, Lucía Vega, General, iOS, Chrome, Linux, English, Español',
];

let tour;
const { openPhone } = useApp({
  async setUp(server) {
    tour = await createTour(server, ['on_sale', 'finished']);
  },
});

async function openInSpain(person, options) {
  const phone = await openPhone(undefined, { ...SMALL_PHONE_IN_SPAIN, ...options });
  if (person) {
    await phone.fill({ [spanish.Email]: person.email, [spanish.Password]: PASSWORD });
    await phone.page.keyboard.press('Enter');
    await phone.role('tablist').waitFor();
  }
  return phone;
}

for (const role of [undefined, 'organizer', 'seller']) {
  test(`every screen of ${role ? `the ${role}` : 'a visitor'} is in Spanish and whole at 320 wide`, async () => {
    const phone = await openInSpain(tour.people[role]);
    const visit = visitorOn(phone);
    const screens = SCREENS.filter(({ roles }) => (role ? roles.includes(role) : !roles.length));
    const addresses = screens.map((screen) => addressOf(screen, tour.paramsFor(role, 'on_sale')));
    if (role) addresses.push(`events/${tour.paramsFor(role, 'finished').eventId}`);

    const faults = new Map();
    for (const [index, address] of addresses.entries()) {
      const { title } = await visit(address);
      await phone.screenshot(`spanish-${role}-${index}`);
      for (const fault of await proofread(phone.page, OWN_NAMES)) faults.set(fault, title);
    }
    assert.deepEqual(
      [...faults].map(([fault, title]) => `${title}: ${fault}`),
      [],
    );
  });
}

test('a change of language keeps the screen and what was typed, and the proofreader sees English', async () => {
  const { promoter } = tour.people;
  const phone = await openInSpain(promoter);
  await visitorOn(phone)('event-editor');
  await phone.fill({ [spanish.Name]: 'Noche Eléctrica' });

  await promoter.ok.put('/profile', { language: 'en' });
  await phone.sees('New event');
  assert.equal(await phone.field('Name').inputValue(), 'Noche Eléctrica');
  assert.equal(await phone.page.getAttribute('html', 'lang'), 'en');
  await phone.page.addStyleTag({ content: '[aria-level="1"] { max-width: 20px }' });
  const faults = await proofread(phone.page, OWN_NAMES);
  assert.ok(faults.includes('not Spanish: New event') && faults.includes('clipped: New event'));
});

test('figures that are on screen change language at once, and keep the region’s form', async () => {
  const { organizer } = tour.people;
  await organizer.ok.put('/profile', { language: 'en' });
  const phone = await openInSpain(organizer, { viewport: { width: 1400, height: 2400 } });
  await phone.open(`events/${tour.paramsFor('organizer', 'on_sale').eventId}`);
  await phone.sees('Live');
  await phone.sees(/^90,00\s€$/);

  await organizer.ok.put('/profile', { language: null });
  await phone.role('tab', 'Eventos').waitFor();
  assert.deepEqual(await proofread(phone.page, OWN_NAMES), []);
});

test('Spanish chosen in Profile survives a start with no network', async () => {
  const phone = await openPhone(tour.people.seller, { path: 'profile', serviceWorkers: 'allow' });
  await phone.tapRow('Language');
  await phone.role('radio', 'Español').click();
  await phone.sees('Idioma');
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.sees('Idioma');
});
