import { test } from 'node:test';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('a person follows an event, is alerted on another tab, and stops following', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer, { path: 'profile' });
  await phone.tap('Sale alerts', 'switch');
  await phone.tapRow('For your widget');
  await phone.sees('Follow an event in the app');
  await phone.tapRow('Choose an event');
  await phone.page.getByRole('radio', { name: 'Noche Eléctrica' }).click();
  await phone.sees('0/100 sold');
  await phone.screenshot('following');

  await phone.tab('Team');
  await event.sell({ quantity: 2 });
  await phone.sees('New sale: 2 × General — €30.00');

  await phone.open('profile');
  await phone.sees('2/100 · €30.00');
  await phone.assertAccessible();
  await phone.screenshot('profile-following');
  await phone.tapRow('2/100');
  await phone.tapRow('Stop following');
  await phone.sees('Follow an event in the app');
});
