import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const world = {};
const server = useTestServer({
  async setUp(ready) {
    const organization = await createOrganization(ready);
    const [shared, hidden] = [await organization.createEvent(), await organization.createEvent()];
    const { organizer, invite, refund } = organization;
    const promoter = await invite('promoter', { events: [shared] });
    const seller = await invite('seller', { events: [shared] });
    const rival = await invite('seller', { events: [shared, hidden] });
    for (const [event, sellers] of [
      [shared, [seller, rival]],
      [hidden, [rival]],
    ]) {
      await organizer.ok.post(`/ticket-types/${event.types.General.id}/price-changes`, {
        newPriceCents: 1,
        effectiveAt: fromNow(DAY),
      });
      for (const person of sellers) {
        await event.generate(person);
        const sale = await event.sell({ quantity: 2, feeCents: 50, sellerCode: person.sellerCode });
        await refund(sale, { quantity: 1 });
      }
    }
    const stranger = (await createOrganization(ready)).organizer;
    Object.assign(world, { organization, shared, hidden, organizer, promoter, seller, stranger });
  },
});

/** With `focus`, the statement runs in a transaction that has opened that event. */
async function sqlAs(person, statement, focus) {
  const sessions = await server.sql('select id from private.sessions where user_id = $1', [
    person?.userId,
  ]);
  const { rows } = await server.database.asMember(sessions[0]?.id, async ({ query }) => {
    if (focus) await query('select from app.open_event($1)', [focus.id]);
    return query(statement);
  });
  return rows;
}

/** The columns that a member may read of every table and view, with the rows that come back. */
async function readEverything(person, focus) {
  const relations = await server.sql(
    `select c.oid::regclass::text as name, string_agg(quote_ident(attname), ',') as columns
     from pg_class c join pg_attribute a on a.attrelid = c.oid and attnum > 0
     where relnamespace::regnamespace::text in ('app', 'private') and relkind in ('r', 'v')
       and has_column_privilege('event_sales_member', c.oid, attnum, 'select')
       and has_schema_privilege('event_sales_member', relnamespace, 'usage')
     group by c.oid`,
  );
  assert.ok(relations.length > 15);
  const seen = {};
  for (const { name, columns } of relations) {
    seen[name.replace('app.', '')] = await sqlAs(person, `select ${columns} from ${name}`, focus);
  }
  return seen;
}
const mentioning = (seen, id) =>
  Object.keys(seen).filter((name) => JSON.stringify(seen[name]).includes(id));
const counts = (seen, names) => names.map((name) => seen[name].length);
const MONEY = ['ledger', 'statements', 'statement_months', 'shop_keys'];

test('every table has row security, and requests run as roles that cannot bypass it', async () => {
  const unguarded = await server.sql(
    `select relname from pg_class where relkind = 'r' and not relrowsecurity
       and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`,
  );
  assert.deepEqual(unguarded, []);
  const power =
    'select rolsuper or rolbypassrls as strong from pg_roles where rolname = current_user';
  assert.deepEqual(await sqlAs(null, power), [{ strong: false }]);
  assert.deepEqual((await server.database.query(power)).rows, [{ strong: false }]);
  await assert.rejects(server.database.query('select from app.sales'), { code: '42501' });
});

test('a connection with no session reads nothing', async () => {
  assert.deepEqual(Object.values(await readEverything(null)).flat(), []);
});

test('another organization reads nothing of this one', async () => {
  const seen = await readEverything(world.stranger);
  assert.deepEqual(mentioning(seen, world.organization.id), []);
  assert.equal(seen.profiles.length, 1);
});

test('an organizer reads all of the organization, but no code that the shop sold', async () => {
  const seen = await readEverything(world.organizer);
  assert.deepEqual(counts(seen, ['events', 'sales', 'tickets', 'ledger']), [2, 6, 3, 2]);
});

test('a promoter reads their events, and no fee or statement', async () => {
  const seen = await readEverything(world.promoter);
  assert.deepEqual(mentioning(seen, world.hidden.id), []);
  assert.deepEqual(counts(seen, ['events', 'sales', 'tickets', 'sale_reversals']), [1, 4, 2, 2]);
  assert.deepEqual(counts(seen, MONEY), [0, 0, 0, 0]);
  await assert.rejects(sqlAs(world.promoter, 'select fee_cents from app.sales'), { code: '42501' });
});

test('a seller reads their own sales and rollups only', async () => {
  const seen = await readEverything(world.seller);
  assert.deepEqual(mentioning(seen, world.hidden.id), []);
  const own = ['events', 'sales', 'tickets', 'sale_reversals', 'members', 'event_assignments'];
  assert.deepEqual(counts(seen, own), [1, 2, 1, 1, 1, 1]);
  assert.deepEqual(counts(seen, [...MONEY, 'scheduled_price_changes']), [0, 0, 0, 0, 0]);
  for (const rollup of ['tallies', 'sales_totals', 'sales_buckets', 'sales_facets']) {
    const audiences = new Set(seen[rollup].map(({ audience }) => audience));
    assert.deepEqual([...audiences], [world.seller.membershipId], rollup);
  }
});

test('opening an event shows no more than before, and all that was visible of that event', async () => {
  const { promoter, seller, stranger, shared, hidden } = world;
  const asText = (seen) =>
    Object.values(seen)
      .flat()
      .map((row) => JSON.stringify(row))
      .sort();
  for (const person of [promoter, seller, stranger, null]) {
    const everything = asText(await readEverything(person));
    assert.deepEqual(asText(await readEverything(person, shared)), everything);
    const ofHidden = await readEverything(person, hidden);
    assert.deepEqual(
      asText(ofHidden).filter((row) => !everything.includes(row)),
      [],
    );
    assert.deepEqual(ofHidden.events, []);
  }
});

test('nobody writes a sale or a rollup directly, and a seller edits no event', async () => {
  for (const statement of [
    'update app.sales set quantity = 0',
    'delete from app.sale_reversals',
    'update app.tallies set sold = 0',
    `update app.tickets set status = 'valid'`,
    'select from private.accounts',
  ]) {
    await assert.rejects(sqlAs(world.organizer, statement), { code: '42501' }, statement);
  }
  assert.deepEqual(
    await sqlAs(world.seller, 'update app.events set capacity = 999 returning id'),
    [],
  );
});
