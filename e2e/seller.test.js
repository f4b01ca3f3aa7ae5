import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pay, settleLedger } from '../server/test/settlement/support.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('a seller’s screen opens on their three ways to sell, and keeps their money live', async () => {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const { event, ana } = await settleLedger(organization);
  await organizer.ok.patch(`/events/${event.id}`, { shopUrl: 'https://shop.example.com/noche' });
  const phone = await openPhone(ana, { path: `events/${event.id}` });
  const stands = (words) => phone.role('button', words).waitFor();
  await stands('You have earned €9.00. You must hand in €16.00');
  await phone.sees('5 tickets left to generate');
  await phone.screenshot('seller');
  await phone.assertAccessible();

  await phone.tap('Show my link');
  await phone.role('img', 'QR code of your link').waitFor();
  await phone.sees(`https://shop.example.com/noche?sellerCode=${ana.sellerCode}`);
  await phone.screenshot('seller-link');
  await phone.tap('Close');
  await event.sell({ amountCents: 2000, sellerCode: ana.sellerCode });
  await stands('You have earned €11.00. You must hand in €14.00');

  await phone.tap('Add a guest');
  assert.ok(await phone.role('radio', 'Invitation').isChecked());
  await phone.tap('Back');

  await event.generate(ana, { kind: 'invitation', quantity: 5 });
  await phone.sees('You have no quota left. Your link still sells.');
  assert.ok(await phone.role('button', 'Generate ticket').isDisabled());

  await pay(organizer, event, ana, 1400);
  await organizer.ok.patch(`/events/${event.id}`, { status: 'closed' });
  await stands('You have earned €11.00. Settled');
  await phone.lacks('Show my link');
  await phone.screenshot('seller-closed');
});
