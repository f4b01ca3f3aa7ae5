import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { isUnavailable, openDatabase } from '../../src/database/index.js';
import { loadSettings } from '../../src/settings.js';
import { scratchDatabase } from '../support/database.js';

let scratch, database;
const logged = [];
const open = () =>
  openDatabase({ ...loadSettings(scratch.env), log: { error: (entry) => logged.push(entry) } });
const one = async (result) => (await result).rows[0];
const WHO = `SELECT current_user AS role, current_setting('app.session_id', true) AS session`;
const notes = async () => (await database.query('SELECT n FROM public.notes ORDER BY n')).rows;

before(async () => {
  scratch = await scratchDatabase();
  database = await open();
  await database.asOwner(({ query }) =>
    query('CREATE TABLE public.notes (n int); GRANT ALL ON public.notes TO PUBLIC'),
  );
});
after(async () => {
  await database.close();
  await scratch.remove();
});

test('totals are numbers, dates are text and the session is in UTC', async () => {
  const row = await one(
    database.query(`SELECT 9007199254740991::int8 AS big, 1.5::numeric AS part,
      '2026-10-24'::date AS day, '2026-10-24T21:30+02'::timestamptz AS at,
      ARRAY[0, NULL, 3]::int8[] AS list, current_setting('TimeZone') AS zone`),
  );
  assert.deepEqual(row, {
    big: Number.MAX_SAFE_INTEGER,
    part: 1.5,
    day: '2026-10-24',
    at: new Date('2026-10-24T19:30Z'),
    list: [0, null, 3],
    zone: 'UTC',
  });
});

test('a member’s role and session end with the transaction, even a failed one', async () => {
  const session = `it's; \\ odd`;
  const inside = await one(database.asMember(session, ({ query }) => query(WHO)));
  assert.deepEqual(inside, { role: 'event_sales_member', session });
  await assert.rejects(
    database.asMember(session, ({ query }) => query('SELECT 1 / $1::int', [0])),
    (error) => error.code === '22012' && !isUnavailable(error),
  );
  await database.asOwner(({ query }) => query(WHO));
  assert.deepEqual(await one(database.query(WHO)), { role: 'event_sales_gateway', session: '' });
});

test('a snapshot is repeatable and cannot write', async () => {
  const inSnapshot = (sql) => database.asMember('', ({ query }) => query(sql), { snapshot: true });
  assert.deepEqual(await one(inSnapshot('SHOW transaction_isolation')), {
    transaction_isolation: 'repeatable read',
  });
  await assert.rejects(inSnapshot('INSERT INTO public.notes VALUES (1)'), { code: '25006' });
});

test('simultaneous transactions keep or lose only their own writes', async () => {
  const write = (n) =>
    database.asOwner(async ({ query }) => {
      await query({ name: 'note', text: 'INSERT INTO public.notes VALUES ($1)', values: [n] });
      if (n % 2) throw new Error('odd');
    });
  await Promise.allSettled([1, 2, 3, 4, 5, 6].map(write));
  assert.deepEqual(await notes(), [{ n: 2 }, { n: 4 }, { n: 6 }]);
});

test('a transaction that swallowed a failure does not pass for committed', async () => {
  await assert.rejects(
    database.asOwner(({ query }) => query('SELECT 1 / 0').catch(() => 'ignored')),
    /undid this transaction/,
  );
});

test('a query cannot outlive its transaction', async () => {
  const { query } = await database.asOwner((connection) => connection);
  await assert.rejects(query('SELECT 1'), /has ended/);
});

test('subscribers hear what is committed, whatever other subscribers do', async () => {
  const notify = ({ query }, n) => query(`SELECT pg_notify('event_sales', $1)`, [`{"n":${n}}`]);
  const stopFaulty = database.listen({ onMessage: () => assert.fail('a faulty subscriber') });
  database.listen({ onMessage: () => assert.fail('unsubscribed') })();
  const heard = new Promise((onMessage) => database.listen({ onMessage }));

  const undone = database.asOwner(async (connection) => {
    await notify(connection, 1);
    throw new Error('undone');
  });
  await assert.rejects(undone, /undone/);
  await notify(database, 2);

  assert.deepEqual(await heard, { n: 2 });
  stopFaulty();
  assert.deepEqual(
    logged.map(({ err }) => err.message),
    ['a faulty subscriber'],
  );
});

test('the weak roles cannot read the list of migrations', async () => {
  const read = ({ query }) => query('SELECT * FROM migrations.applied');
  await assert.rejects(read(database), { code: '42501' });
  await assert.rejects(database.asMember('', read), { code: '42501' });
});

test('a database that a newer release has upgraded is refused', async () => {
  await database.asOwner(({ query }) =>
    query(`INSERT INTO migrations.applied (name, run_on) VALUES ('9999_future', now())`),
  );
  await database.close();
  await assert.rejects(open(), /newer release has upgraded this database \(9999_future\)/);
});
