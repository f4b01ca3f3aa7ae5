import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailbox } from '../server/test/support/mailbox.js';
import { until } from '../server/test/support/until.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const mailbox = await startMailbox();
const { server, openPhone } = useApp({ env: { SMTP_URL: mailbox.url } });
after(() => mailbox.close());

const NEW_PASSWORDS = { 'Current password': PASSWORD, 'New password': 'a whole new password' };
const DELETED = 'Your account has been deleted.';

async function newSeller() {
  const { organizer, invite } = await createOrganization(server);
  return { organizer, seller: await invite('seller', { displayName: 'Ana Soler' }) };
}

test('the next person at a phone cannot export or delete an account that has no access', async () => {
  const { organizer, seller } = await newSeller();
  await organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false });
  const phone = await openPhone();
  await phone.submitSignIn(seller);
  await phone.sees('This account has no professional access');
  assert.equal(await phone.field('Password').inputValue(), '');

  await phone.tap('Export my data');
  await phone.fill({ 'Your password': 'a guess' });
  await phone.tap('Export');
  await phone.sees('Email or password incorrect');
  await phone.tap('Close');
  await phone.fill({ Email: uniqueEmail() });
  for (const gone of ['Export my data', 'Delete my account', /no professional access/]) {
    await phone.lacks(gone);
  }
});

test("a deleted account's other devices erase it, also one whose session had ended", async () => {
  const { seller } = await newSeller();
  const holds = async (phone) => new RegExp(`Ana Soler|${seller.email}`).test(await phone.stored());
  const expired = await openPhone(seller);
  await seller.ok.delete('/profile/devices');
  await expired.sees('Your session has ended. Sign in again.');
  const open = await openPhone(seller);
  await until(async () => (await holds(open)) && holds(expired));

  await seller.ok.post('/profile/delete', { currentPassword: PASSWORD });
  await expired.page.reload();
  for (const phone of [open, expired]) {
    await phone.sees(DELETED);
    assert.equal(await phone.field('Email').inputValue(), '');
    assert.equal(await holds(phone), false);
  }
});

test('deleting an account succeeds though its reply is lost', async () => {
  const phone = await openPhone((await newSeller()).seller, { path: 'profile/delete' });
  await phone.fill({ 'Current password': PASSWORD });
  await phone.loseReply('**/profile/delete');
  await phone.tap('Delete my account');
  await phone.tap('Delete');
  await phone.sees(DELETED);
});

test('a change of password succeeds when it is sent again after a lost reply', async () => {
  const phone = await openPhone((await newSeller()).seller, { path: 'profile/password' });
  await phone.fill(NEW_PASSWORDS);
  await phone.loseReply('**/profile/password', 'PUT');
  await phone.tap('Change password');
  await phone.sees(/Cannot reach the server/);
  await phone.tap('Change password');
  await phone.sees('Password changed');
});

test('a shop key that is asked for again after a lost reply is made once, and works', async () => {
  const { id, organizer } = await createOrganization(server);
  const path = `profile/organizations/${organizer.membershipId}`;
  const phone = await openPhone(organizer, { path });
  await phone.tap('New shop key');
  await phone.fill({ 'Key name': 'Box office' });
  await phone.loseReply('**/shop-keys');
  await phone.tap('Create the key');
  await phone.sees(/Cannot reach the server/);
  await phone.tap('Create the key');
  const key = await phone.text(/^shop_/).textContent();
  await server.client(key).ok.get('/shop/events');
  assert.equal((await organizer.ok.get(`/organizations/${id}/shop-keys`)).items.length, 2);
});

test('a pending change of email can be cancelled, and a new password says that it cancels one', async () => {
  const { seller } = await newSeller();
  const email = uniqueEmail();
  const ask = () => seller.ok.put('/profile/email', { email, currentPassword: PASSWORD });
  await ask();
  const phone = await openPhone(seller, { path: 'profile' });
  await phone.screenshot('pending-email');
  await phone.tap('Cancel the change');
  await phone.lacks(new RegExp(email));

  await ask();
  await phone.open('profile/password');
  await phone.sees(`This also cancels the change of your email to ${email}.`);
  await phone.fill(NEW_PASSWORDS);
  await phone.tap('Change password');
  await phone.sees('Password changed. The change of email is cancelled.');
  await phone.lacks(new RegExp(email));
});
