import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIRST_FILE } from '../imports/files.js';
import { importFile, undo } from '../imports/importing.js';
import { pay, setTerms } from '../settlement/support.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';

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

test('the export holds every other record that names the person, and nobody else’s', async () => {
  const { id, organizer, createEvent, invite } = await createOrganization(server);
  const [event, earlier] = [await createEvent(), await createEvent({ name: 'Jazz' })];
  const seller = await invite('seller', { events: [event] });
  await organizer.ok.put(`/events/${event.id}/comparison`, { with: earlier.id });
  await setTerms(organizer, event, 12.5, 0, seller);
  for (const amount of [500, -500]) await pay(organizer, event, seller, amount);
  await undo(organizer, await importFile(organizer, event, FIRST_FILE));
  const [{ code }] = (await event.sell()).tickets;
  const admission = await organizer.ok.post(`/events/${event.id}/check-ins`, { code });
  await organizer.ok.delete(`/check-ins/${admission.id}`);
  await organizer.ok.post(`/organizations/${id}/invitations`, {
    email: uniqueEmail(),
    role: 'seller',
  });

  const [{ records }] = (await organizer.ok.get('/profile/export')).memberships;
  assert.deepEqual(
    records.map(({ kind }) => kind),
    [
      ...['terms_set', 'payment_recorded', 'payment_recorded', 'import_made', 'import_undone'],
      ...['admission_undone', 'invitation_sent', 'comparison_chosen'],
    ],
  );
  assert.equal(records.at(-1).comparedWith, 'Jazz');
  const [selling] = (await seller.ok.get('/profile/export')).memberships;
  assert.deepEqual(
    selling.records.map(({ kind, percent }) => percent ?? kind),
    ['seller_on_event', 12.5],
  );
  assert.equal(selling.work[0].payments.length, 2);
});

test('every table that names a person is exported, or is known to say nothing about them', async () => {
  const exported = `event_assignments check_ins commission_terms comparison_choices imports invitations
    memberships payments balances photos profiles sales sale_reversals selling_spells sessions`;
  // Hashes and ids alone. The pending email of a link is in the export.
  const leftOut = 'import_drafts links request_keys';
  const naming = await server.sql(
    `select distinct relname from pg_constraint join pg_class c on c.oid = conrelid
     where confrelid in ('app.memberships'::regclass, 'private.accounts'::regclass)`,
  );
  assert.deepEqual(
    naming.map(({ relname }) => relname).sort(),
    `${exported} ${leftOut}`.split(/\s+/).sort(),
  );
});

test('the profile says where a person is the only organizer', async () => {
  const { organizer, invite } = await createOrganization(server);
  const isSole = async (person) => (await person.ok.get('/profile')).memberships[0].soleOrganizer;
  assert.deepEqual([await isSole(await invite('seller')), await isSole(organizer)], [false, true]);
  await invite('organizer');
  assert.equal(await isSole(organizer), false);
});
