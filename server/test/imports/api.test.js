import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backupLines } from '../../src/database/backup/dump.js';
import { assertSoundBooks } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { openDashboard } from '../support/open-dashboard.js';
import { useTestServer } from '../support/server.js';
import { FIRST_FILE, HEADER, LATER_FILE, lines, manyOrders, sample } from './files.js';
import {
  change,
  draftOf,
  headlineOf,
  importFile,
  openEvent,
  settled,
  undo,
  upload,
} from './importing.js';

const server = useTestServer();
const WHEN = '13/03/2026 21:05';

const setUp = (details) => openEvent(server, details);

test('a file, the same again, a later one and the older one once more', async () => {
  const { organizer, event, preview, bring, headline, books } = await setUp();
  const { status, body: draft } = await upload(organizer, event, FIRST_FILE);
  assert.deepEqual([status, draft.status, draft.questions, draft.problems], [201, 'draft', [], []]);
  assert.deepEqual(change(draft), [4, 8500, 2]);
  assert.deepEqual(await headline(), [0, 0]);

  await settled(organizer, await organizer.ok.post(`/imports/${draft.id}/confirm`));
  assert.deepEqual(await headline(), [4, 8500]);
  assert.deepEqual(change(await bring(FIRST_FILE)), [0, 0, 2]);

  const later = (await bring(LATER_FILE)).preview;
  assert.deepEqual([later.newTickets, later.knownTickets, later.refundedTickets], [3, 3, 1]);
  assert.deepEqual(
    [await headline(), await books()],
    [
      [6, 16_500],
      [18_000, 1500, 0],
    ],
  );
  assert.deepEqual(change(await preview(FIRST_FILE)), [0, 0, 2]);

  const { items } = await organizer.ok.get(`/events/${event.id}/imports`);
  assert.deepEqual(
    items.map((one) => [one.name, one.importedBy, one.status, one.preview.sold].join()),
    [2, 0, 4].map((sold) => `orders.csv,Marta Ruiz,done,${sold}`),
  );
});

test('undo withdraws what an import added and nothing else, and the file imports again', async () => {
  const { organizer, event, bring, headline, books } = await setUp();
  await event.sell({ feeCents: 50 });
  const [first, later] = [await bring(FIRST_FILE), await bring(LATER_FILE)];

  assert.equal((await undo(organizer, later)).status, 'undone');
  assert.deepEqual(
    [await headline(), await books()],
    [
      [4, 8500],
      [10_000, 1500, 50],
    ],
  );
  await Promise.all([undo(organizer, first), undo(organizer, first)]);
  assert.deepEqual(
    [await headline(), await books()],
    [
      [1, 1500],
      [1500, 0, 50],
    ],
  );

  assert.equal((await organizer.ok.post(`/imports/${first.id}/confirm`)).status, 'undone');
  await bring(FIRST_FILE);
  assert.deepEqual(await headline(), [5, 10_000]);
});

test('only the organization’s organizers see or undo an import', async () => {
  const { event, invite, bring } = await setUp();
  const { id } = await bring(FIRST_FILE);
  for (const person of [await invite('promoter', { events: [event] }), (await setUp()).organizer]) {
    assertRefused(await person.get(`/imports/${id}`), 404);
    assertRefused(await person.post(`/imports/${id}/undo`), 404);
  }
  const { importedBy, undoneBy } = await undo(await invite('organizer', { displayName: 'Leo' }), {
    id,
  });
  assert.deepEqual([importedBy, undoneBy], ['Marta Ruiz', 'Leo']);
});

test('a double tap imports once, and so do two drafts of one file confirmed together', async () => {
  const { organizer, preview, headline } = await setUp();
  const [mine, theirs] = [await preview(FIRST_FILE), await preview(FIRST_FILE)];
  const confirm = ({ id }) => organizer.post(`/imports/${id}/confirm`);
  const replies = await Promise.all([mine, mine, theirs].map(confirm));
  for (const { status, body } of replies)
    assert.ok(status === 200 || body.code === 'import_running');
  for (const draft of [mine, theirs]) await settled(organizer, draft);
  for (const draft of [mine, theirs]) assert.equal((await confirm(draft)).status, 200);
  assert.deepEqual(await headline(), [4, 8500]);
});

test('a question or a problem blocks, and a wrong correction changes nothing', async () => {
  const { organizer, preview, headline } = await setUp();
  const { id } = await preview(
    lines(HEADER, 'A1;03/04/2026;VIP;1;40;Paid', 'A2;soon;VIP;1;40;Paid'),
  );
  const confirm = async () => (await organizer.post(`/imports/${id}/confirm`)).body;
  const correct = (body) => organizer.patch(`/imports/${id}`, body);

  assert.equal((await confirm()).code, 'question_open');
  assertRefused(await correct({ answers: { dateOrder: 'ymd' } }), 400, /not one of the options/);
  assertRefused(await correct({ mapping: { fee: 'Fees' } }), 400, /no column “Fees”/);
  assert.equal((await correct({ answers: { dateOrder: 'dmy' } })).body.problems[0].row, 3);
  assert.equal((await confirm()).code, 'problem_open');

  const { body } = await correct({ answers: { problems: 'skip', timezone: 'America/Bogota' } });
  assert.equal(body.preview.firstSaleAt, '2026-04-03T05:00:00.000Z');
  await settled(organizer, await confirm());
  assert.deepEqual(await headline(), [1, 4000]);
  assertRefused(await correct({}), 409);
});

test('choices are remembered for the organization’s next file with those headers', async () => {
  const { organizer, createEvent, bring } = await setUp();
  const file = lines('Nr;Kiedy;Bilet;Kwota', 'A1;03/04/2026;Normalny;15');
  await bring(file, {
    mapping: { order: 'Nr', date: 'Kiedy', ticketType: 'Bilet' },
    answers: { 'column.amount': 'Kwota', dateOrder: 'dmy' },
  });
  const second = await createEvent();
  await importFile(organizer, second, file, {
    answers: { 'ticketType.normalny': second.types.General.id },
  });
  const next = await draftOf(organizer, await createEvent(), file);
  assert.deepEqual([next.ready, next.preview.sold, next.preview.newTicketTypes], [true, 1, []]);
  assert.equal((await (await setUp()).preview(file)).ready, false);
});

test('a finished event is filled past its capacity, with unknown types made inactive', async () => {
  const dates = { startsAt: '2026-03-20T22:00:00Z', endsAt: '2026-03-21T05:00:00Z' };
  const { organizer, event, bring, headline } = await setUp({
    ...dates,
    status: 'draft',
    capacity: 2,
  });
  const types = [' GENÉRAL', 'Early bird', 'earlybird'];
  await bring(lines(HEADER, ...types.map((type, n) => `A${n};${WHEN};${type};2;20;Paid`)));
  const { items } = await organizer.ok.get(`/events/${event.id}/ticket-types`);
  assert.deepEqual(
    items.map(({ name, priceCents, active }) => [name, priceCents, active].join()),
    ['General,1500,true', 'VIP,4000,true', 'Early bird,1000,false'],
  );
  assert.deepEqual(await headline(), [6, 6000]);
});

test('a seller’s code, name or email makes a Link sale, and any other can be credited', async () => {
  const { organizer, event, invite, bring } = await setUp();
  const ana = await invite('seller', { events: [event], displayName: 'Ana Núñez' });
  const ben = await invite('seller', { displayName: 'Ben' });
  const marks = [
    ana.sellerCode.toLowerCase(),
    'ana nunez',
    ana.email.toUpperCase(),
    'ANA10',
    'EARLY',
    ben.sellerCode,
  ];
  const rows = marks.map((mark, n) => `A${n};${WHEN};General;1;15;Paid;${mark};Instagram`);
  await bring(lines(`${HEADER};RR. PP.;Origen`, ...rows), {
    answers: { 'seller.ana10': ana.membershipId },
  });
  const { channels } = await organizer.ok.get(`/events/${event.id}/dashboard`);
  assert.deepEqual([channels.link.sold, channels.online.sold], [4, 2]);
  assert.deepEqual(await headlineOf(ana, event), [4, 6000]);
});

test('two sellers of one name are asked about', async () => {
  const { event, invite, preview } = await setUp();
  for (const displayName of ['Ana', 'ana'])
    await invite('seller', { events: [event], displayName });
  const { questions } = await preview(lines(`${HEADER};Seller`, `A1;${WHEN};VIP;1;40;Paid;Ana`));
  assert.deepEqual(
    questions.map(({ id }) => id),
    ['seller.ana'],
  );
});

test('a ticket keeps its holder and the shop’s barcode', async () => {
  const { id, event, shop, bring } = await setUp();
  await bring(sample('dice'));
  await shop.ok.post(`/shop/tickets/8E4B0D32C5/use?eventId=${event.id}`);
  const used = await server.sql(
    `select holder_name, holder_email from app.tickets where organization_id = $1 and status = 'used'`,
    [id],
  );
  assert.deepEqual(used, [{ holder_name: 'Iván Soto', holder_email: 'ivan@example.com' }]);
});

test('a waiting file is unreadable and in no backup, and is gone once confirmed or discarded', async () => {
  const { id, organizer, event, preview } = await setUp();
  const file = lines(`${HEADER};Passport`, `A1;${WHEN};VIP;1;40;Paid;XK-SECRET-77`);
  const waiting = () =>
    server.sql(
      `select sealed from private.import_draft_parts join private.import_drafts using (id_hash)
       where organization_id = $1`,
      [id],
    );
  const backup = () =>
    server.database.asOwner(async (connection) => {
      let text = '';
      for await (const line of backupLines(connection)) text += line;
      return text;
    });

  assertRefused(await upload(organizer, event, '%PDF-1.7'), 400, /is a PDF/);
  assertRefused(await upload(organizer, event, file.replace(';40', ';$40')), 400, /sells in EUR/);
  assert.deepEqual(await waiting(), []);

  const [kept, left] = [await preview(file), await preview(file)];
  assert.deepEqual(kept.samples.Passport, ['XK-SECRET-77']);
  const [parts, during] = [await waiting(), await backup()];
  assert.equal(parts.length, 4);
  for (const { sealed } of parts) {
    assert.ok(!sealed.includes('SECRET') && !during.includes(sealed.toString('hex')));
  }
  assert.ok(!during.includes(kept.id));

  await settled(organizer, await organizer.ok.post(`/imports/${kept.id}/confirm`));
  await organizer.ok.delete(`/imports/${left.id}`);
  assert.deepEqual(await waiting(), []);
  assert.doesNotMatch(await backup(), /XK-SECRET|Passport/);
});

test('an import that cannot be finished takes back what it had added', async () => {
  const { bring, headline, books } = await setUp();
  await server.sql('alter table app.sales add constraint unlucky check (amount_cents <> 131313)');
  const failed = await bring(`${manyOrders(400)}\nZ;2026-03-13 21:05;General;1;1313,13;Paid`);
  assert.equal(failed.status, 'failed');
  assert.deepEqual(
    [await headline(), await books()],
    [
      [0, 0],
      [0, 0, 0],
    ],
  );
});

test('an open dashboard fetches once for a long import, and once for its undo', async (t) => {
  const { organizer, event, bring } = await setUp();
  const screen = await openDashboard(t, server, organizer, event);
  const imported = await bring(manyOrders(400));
  await screen.shows({ seq: 400, sold: 400, revenueCents: 600_000 });
  await undo(organizer, imported);
  await screen.shows({ seq: 800, sold: 0, revenueCents: 0 });
  assert.equal(screen.fetches, 3);
});

test('the rollups agree with the rows after all of that', () => assertSoundBooks(server));
