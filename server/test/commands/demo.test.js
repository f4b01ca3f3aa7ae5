import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { createClient } from '../support/client.js';
import { spawnCommand } from '../support/process.js';
import { until } from '../support/until.js';

test('the demo serves a selling organizer, apart from real data, and leaves nothing', async (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'event-sales-'));
  const demo = spawnCommand(['demo'], {
    TMPDIR: folder,
    DATA_DIR: path.join(folder, 'real'),
    // `serve` would refuse to start with any of these.
    DATABASE_URL: 'not a database',
    SMTP_URL: 'not a mail server',
    HOST: 'not a host',
  });
  t.after(() => demo.stop().then(() => rmSync(folder, { recursive: true })));
  await demo.printed(/Ctrl-C/);
  const [url] = demo.output().match(/http:\S+/);
  assert.match(url, /^http:\/\/127\.0\.0\.1:\d+$/);

  const people = {};
  for (const [, role, email, password] of demo.output().matchAll(/^ +(\w+) +(\S+@\S+) +(\S+)$/gm)) {
    const { accessToken } = await createClient(url).ok.post('/auth/login', { email, password });
    people[role] = createClient(url, accessToken).ok;
    const { memberships } = await people[role].get('/profile');
    assert.ok(memberships.some((membership) => membership.role === role));
  }
  assert.deepEqual(Object.keys(people), ['organizer', 'promoter', 'seller']);

  const { organizer, seller } = people;
  const { items: upcoming } = await organizer.get('/events?when=upcoming');
  const { items: past } = await organizer.get('/events?when=past');
  assert.deepEqual([upcoming.length, past.length], [6, 3]);

  const address = `/events/${upcoming[0].id}/dashboard`;
  const first = await organizer.get(address);
  for (const [channel, { sold }] of Object.entries(first.channels)) assert.ok(sold > 0, channel);
  assert.ok(first.cumulative.length > 28, 'weeks of history');
  assert.ok([...upcoming, ...past].every(({ imagePaths }) => imagePaths.length === 1));
  assert.equal(first.target.measure, 'sold');
  assert.ok(first.milestones.length > 0);
  const part = (name) => organizer.get(`/events/${first.id}/${name}`);
  assert.equal((await part('comparison')).eventId, past[0].id);
  const isPast = ({ at }) => Date.parse(at) < Date.now();
  assert.deepEqual((await part('timeline')).priceChanges.map(isPast), [true, false]);
  assert.ok((await part('sources')).items.some(({ name }) => name === 'Instagram'));
  const lastWeek = await organizer.get(`/events/${past[0].id}/dashboard`);
  assert.ok(lastWeek.latestSales[0].createdAt < lastWeek.endsAt, 'no sale after the night');
  const own = await seller.get(address);
  assert.ok(own.sold > 0 && own.sold < first.sold);
  const { items: balances } = await organizer.get(`/events/${past[0].id}/settlement`);
  assert.ok(balances.some(({ terms, commissionCents }) => terms === 'own' && commissionCents > 0));
  assert.ok(balances.some(({ wasSettled }) => wasSettled));
  await until(async () => (await organizer.get(address)).seq > first.seq);

  assert.equal((await demo.stop()).code, 0, demo.output());
  assert.deepEqual(readdirSync(folder), []);
});
