import assert from 'node:assert/strict';
import { test } from 'node:test';
import { twoEvents } from '../accounts/support.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test('a promoter reads only the name of a seller who is on none of their events', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const promoter = await organization.invite('promoter', { events: [a] });
  const ana = await organization.invite('seller', { events: [b], displayName: 'Ana' });
  const [team, page] = [
    `/organizations/${organization.id}/members`,
    `/memberships/${ana.membershipId}`,
  ];
  await organizer.ok.patch(page, { generationQuota: 7 });
  const [session] = await server.sql('select id from private.sessions where user_id = $1', [
    promoter.userId,
  ]);

  async function secretsSeen() {
    const tables = await server.database.asMember(session.id, async ({ query }) => [
      (await query('select * from app.members')).rows,
      (await query('select * from app.memberships')).rows,
    ]);
    const seen = JSON.stringify([tables, await promoter.ok.get(team), await promoter.ok.get(page)]);
    const found = await promoter.ok.get(`${team}?search=${ana.email}`);
    return [seen.includes(ana.email), seen.includes(ana.sellerCode), found.items.length > 0];
  }

  assert.deepEqual(await secretsSeen(), [false, false, false]);
  const { items } = await promoter.ok.get(`${team}?search=ana`);
  assert.deepEqual(
    items.map(({ displayName, generationQuota }) => [displayName, generationQuota]),
    [['Ana', null]],
  );
  await promoter.ok.put(`${page}/assignments/${a.id}`);
  assert.deepEqual(await secretsSeen(), [true, true, true]);
});
