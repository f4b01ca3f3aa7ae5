import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { twoEvents } from '../accounts/support.js';
import { pay, setTerms, settlementOf } from '../settlement/support.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { fromNow } from '../support/world.js';

const server = useTestServer();

/** Event A has Ana (quota 3), Ben and the promoter Diego. Cris is on no event. */
async function crew() {
  const world = await twoEvents(server);
  const { invite } = world.organization;
  const events = [world.a];
  const [ana, ben, cris, diego] = await Promise.all([
    invite('seller', { displayName: 'Ana', events, quota: 3 }),
    invite('seller', { displayName: 'Ben', events }),
    invite('seller', { displayName: 'Cris' }),
    invite('promoter', { displayName: 'Diego', events }),
  ]);
  return { ...world, ana, ben, cris, diego };
}

async function quotasOn(reader, event) {
  const { items } = await reader.ok.get(`/events/${event.id}/team`);
  const team = items.filter(({ assigned }) => assigned);
  return Object.fromEntries(team.map(({ displayName, quota }) => [displayName, quota]));
}

const change = (manager, event, people, fields) =>
  manager.patch(`/events/${event.id}/team`, {
    changes: people.map(({ membershipId }) => ({ membershipId, ...fields })),
  });

test('taking everyone erases no quota, and a quota for everyone adds nobody', async () => {
  const { organizer, a, ana, ben, cris } = await crew();
  await change(organizer.ok, a, [ana, ben, cris], { assigned: true });
  assert.deepEqual(await quotasOn(organizer, a), { Ana: 3, Ben: null, Cris: null, Diego: null });

  await change(organizer.ok, a, [ben], { assigned: false });
  await change(organizer.ok, a, [ana, ben, cris], { quota: 10 });
  assert.deepEqual(await quotasOn(organizer, a), { Ana: 10, Cris: 10, Diego: null });
  assertRefused(await ben.get(`/events/${a.id}`), 404);
});

test('of two people who edit one quota at once, the second is told', async () => {
  const { organizer, a, ana } = await crew();
  const member = `/memberships/${ana.membershipId}`;
  const place = `${member}/assignments/${a.id}`;
  const edits = [
    (quota) => organizer.put(place, { quota, expected: { quota: 3 } }),
    (generationQuota) =>
      organizer.patch(member, { generationQuota, expected: { generationQuota: null } }),
  ];
  for (const edit of edits) {
    const replies = await Promise.all([edit(5), edit(8)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 409]);
  }
  await organizer.ok.delete(place);
  assertRefused(await edits[0](5), 404, /no longer on the event/);
});

test('one change that a promoter may not make stops them all', async () => {
  const { a, ana, diego } = await crew();
  assertRefused(await change(diego, a, [ana, diego], { assigned: false }), 403);
  assert.deepEqual(await quotasOn(diego, a), { Ana: 3, Ben: null, Diego: null });
});

test('a duplicate carries the active team with its quotas and terms, and no money', async () => {
  const { organization, organizer, a, ana, ben, cris, diego } = await crew();
  await change(organizer.ok, a, [cris], { assigned: true });
  await setTerms(organizer, a, 5);
  await setTerms(organizer, a, 10);
  for (const person of [ben, cris, diego]) await setTerms(organizer, a, 20, 150, person);
  await organizer.ok.patch(`/memberships/${cris.membershipId}`, { active: false });
  await a.generate(ana);
  await pay(organizer, a, ana, 500);

  async function duplicate(manager, fields) {
    const copy = await manager.ok.post('/events', {
      ...{ organizationId: organization.id, name: 'Next', capacity: 100, duplicatedFrom: a.id },
      ...{ startsAt: fromNow(DAY), endsAt: fromNow(2 * DAY), ...fields },
    });
    const { terms, items } = await settlementOf(organizer, copy);
    const balances = items.map((one) => `${one.displayName} ${one.percent} ${one.balanceCents}`);
    const quotas = await quotasOn(organizer, copy);
    // What it carries does not keep the draft from being deleted.
    await manager.ok.delete(`/events/${copy.id}`);
    return [quotas, terms.percent, balances];
  }

  const team = { Ana: 3, Ben: null, Diego: null };
  assert.deepEqual(await duplicate(organizer), [team, 10, ['Ana 10 0', 'Ben 20 0', 'Diego 20 0']]);
  assert.deepEqual(await duplicate(diego), [team, 10, ['Ana 10 0', 'Ben 20 0']]);
  assert.deepEqual(await duplicate(organizer, { copyTeam: false }), [{}, 0, []]);
});
