import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD } from '../support/world.js';

const server = useTestServer();

async function twoTicketsOneVoided() {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const seller = await invite('seller', { events: [event], quota: 5 });
  const { tickets } = await event.generate(seller, { quantity: 2 });
  await event.sell({ sellerCode: seller.sellerCode });
  await organizer.ok.post(`/tickets/${tickets[1].id}/void`);
  return { organizer, seller, codes: tickets.map(({ code }) => code) };
}

const outline = (tickets) =>
  tickets.map(({ eventName, status, code, holderName }) => [eventName, status, code, holderName]);

test('the export holds quotas and the tickets that a person generated or voided', async () => {
  const { organizer, seller, codes } = await twoTicketsOneVoided();
  const voided = ['Noche Eléctrica', 'void', codes[1], 'Lucía Vega'];

  const [selling] = (await seller.ok.get('/profile/export')).memberships;
  assert.deepEqual(
    selling.assignments.map(({ eventName, quota }) => [eventName, quota]),
    [['Noche Eléctrica', 5]],
  );
  assert.deepEqual(outline(selling.generatedTickets), [
    ['Noche Eléctrica', 'valid', codes[0], 'Lucía Vega'],
    voided,
  ]);
  assert.deepEqual(selling.voidedTickets, []);

  const [organizing] = (await organizer.ok.get('/profile/export')).memberships;
  assert.deepEqual(
    [organizing.generatedTickets, outline(organizing.voidedTickets)],
    [[], [voided]],
  );
  assert.ok(Date.parse(organizing.voidedTickets[0].voidedAt) > 0);
});

test("someone who has lost an event exports its tickets with no code and no holder's name", async () => {
  const { organizer, seller } = await twoTicketsOneVoided();
  await organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false });
  const { memberships } = await server.anonymous.ok.post('/auth/export-data', {
    email: seller.email,
    password: PASSWORD,
  });
  assert.deepEqual(outline(memberships[0].generatedTickets), [
    ['Noche Eléctrica', 'valid', null, null],
    ['Noche Eléctrica', 'void', null, null],
  ]);
});

test('the profile says where a person is the only organizer', async () => {
  const { organizer, invite } = await createOrganization(server);
  const isSole = async (person) => (await person.ok.get('/profile')).memberships[0].soleOrganizer;
  assert.deepEqual([await isSole(await invite('seller')), await isSole(organizer)], [false, true]);
  await invite('organizer');
  assert.equal(await isSole(organizer), false);
});
