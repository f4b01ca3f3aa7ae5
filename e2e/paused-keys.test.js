import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInAgain } from '../server/test/accounts/support.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('after a restore, Events leads an organizer to resume one key and revoke another', async () => {
  const { id, organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await event.sell();
  await organizer.ok.post(`/organizations/${id}/shop-keys`, { name: 'Old shop' });
  await server.sql('select private.end_restored_access()');

  const phone = await openPhone({ ...organizer, ...(await signInAgain(server, organizer)) });
  await phone.sees('Shop sales are on hold');
  await phone.sees('Noche Eléctrica');
  await phone.screenshot('paused-keys-notice');
  await phone.tapRow('Shop sales are on hold');
  await phone.sees(/restored from a backup/);
  await phone.screenshot('paused-keys');
  await phone.assertAccessible();

  await phone.tap('Resume Web shop');
  await phone.sees('Key resumed');
  assert.equal((await event.trySell()).status, 201);
  await phone.tap('Revoke Old shop');
  await phone.tap('Revoke');
  await phone.lacks(/restored from a backup/);
  await phone.tab('Events');
  await phone.sees('Noche Eléctrica');
  await phone.lacks('Shop sales are on hold');
});
