import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  figuresOf,
  historyOf,
  pay,
  refundLinkSale,
  settleLedger,
} from '../server/test/settlement/support.js';
import { sellLedger } from '../server/test/support/ledger.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const openSettlement = (person, event) =>
  openPhone(person, { path: `events/${event.id}/settlement` });

async function shows(phone, name, ...texts) {
  for (const text of texts)
    await phone.role('group', name).getByText(text, { exact: true }).waitFor();
}

test('the ledger is settled on the organizer’s screen, and each seller sees their own', async () => {
  const organization = await createOrganization(server);
  const { event, ana, ben } = await sellLedger(organization);
  const own = (seller) =>
    openPhone(seller, { path: `events/${event.id}/settlement/${seller.membershipId}` });
  const [phone, anas, bens] = [
    await openSettlement(organization.organizer, event),
    await own(ana),
    await own(ben),
  ];

  await phone.tapRow('Commission No commission');
  await phone.fill({ 'Share of revenue (%)': '10 %' });
  await phone.sees('Commission on the sales so far changes from €0.00 to €19.00.');
  await phone.screenshot('settle-terms');
  await phone.tap('Save');
  await phone.tapRow('Ben Owes €10.00');
  await phone.tapRow("The event's terms");
  await phone.fill({ 'Share of revenue (%)': '20', 'Per ticket (EUR)': '1,50' });
  await phone.tap('Save');
  await phone.sees('20% of €100.00 + 3 tickets × €1.50');
  await phone.tap('Back');
  await phone.tap('Settle with Ana');
  assert.equal(await phone.field('Amount (EUR)').inputValue(), '36.00');
  await phone.fill({ 'Amount (EUR)': '€20', Note: 'At the bar' });
  await phone.sees('They will then owe €16.00.');
  await phone.screenshot('settle-payment');
  await phone.tap('Record payment');

  await shows(phone, 'Ana', '€45.00', '€9.00', '€20.00', 'Owes €16.00');
  await shows(phone, 'Ben', '€20.00', '€24.50', '€0.00', 'Is owed €4.50');
  await shows(phone, 'Totals', '€16.00', '€4.50', '€65.00', '€33.50', '€20.00');
  await anas.role('group', 'You must hand in €16.00').waitFor();
  await anas.sees(/At the bar.*Recorded by Marta Ruiz/s);
  assert.equal(await anas.role('button', 'Record a payment').count(), 0);
  await bens.role('group', 'You are owed €4.50').waitFor();
  await phone.screenshot('settle-list');
  await anas.screenshot('settle-own');
  for (const screen of [phone, anas]) await screen.assertAccessible();

  await refundLinkSale(server, organization, ben);
  await shows(phone, 'Ben', '€5.50', 'Owes €14.50');
  await bens.role('group', 'You must hand in €14.50').waitFor();

  await anas.tap('Share as text');
  await anas.sees('Copied');
  assert.match(
    await anas.page.evaluate(() => navigator.clipboard.readText()),
    /^Ana\nNoche Eléctrica.*Commission: −€9.00 \(10% of €90.00\).*Owes €16.00\n\nHanded in €20.00/s,
  );
});

test('two taps settle a balance, a refund reopens it, and a mistake is corrected', async () => {
  const organization = await createOrganization(server);
  const { event, ben } = await settleLedger(organization);
  const phone = await openPhone(organization.organizer, { path: 'team' });
  await phone.role('group', 'To pay out: €4.50').waitFor();
  await phone.screenshot('team-balances');
  await phone.tapRow('Open balances');
  await phone.sees('2 open');
  await phone.screenshot('settle-events');
  await phone.tapRow('Noche Eléctrica');

  await phone.tap('Settle with Ben');
  await phone.tap('Record payment');
  await shows(phone, 'Ben', 'Settled');
  await refundLinkSale(server, organization, ben);
  await shows(phone, 'Ben', 'Reopened', 'Owes €19.00');

  await phone.tapRow('Ben Owes');
  await phone.sees('Was paid €4.50');
  await phone.screenshot('settle-person');
  await phone.tap('Undo the payment of €4.50');
  await phone.tap('Record the opposite');
  await phone.sees('Undone');
  assert.deepEqual(await figuresOf(ben, event, ben), [2000, 550, 0, 1450]);

  await phone.role('group', 'Owes €14.50').waitFor();
  await phone.setOffline(true);
  await phone.sees(/^Offline/);
  assert.ok(await phone.role('button', 'Record a payment').isDisabled());
});

test('neither a colleague who is quicker nor a lost reply doubles a payment', async () => {
  const organization = await createOrganization(server);
  const { event, ana, ben } = await settleLedger(organization);
  const phone = await openSettlement(organization.organizer, event);
  await phone.tap('Settle with Ana');
  await pay(await organization.invite('organizer'), event, ana, 1000);
  await phone.sees(/^A payment has just been recorded/);
  assert.equal(await phone.role('button', 'Record payment').count(), 0);
  await phone.tap('Record another payment');
  assert.equal(await phone.field('Amount (EUR)').inputValue(), '6.00');
  await phone.tap('Close');

  await phone.loseReply('**/payments');
  await phone.tap('Settle with Ben');
  await phone.tap('Record payment');
  await phone.tap('Done');
  await phone.sees('This went through after all.');
  await shows(phone, 'Ben', 'Settled');
  assert.equal((await historyOf(ben, event, ben)).payments.length, 1);
});

test('a sum above any price is settled on a narrow phone, and exported', async () => {
  const organization = await createOrganization(server, { currency: 'COP' });
  const event = await organization.createEvent({
    ticketTypes: [{ name: 'General', priceCents: 99_000_000 }],
  });
  const displayName = 'María del Carmen Fernández-Villaverde de la Torre';
  const maria = await organization.invite('seller', { events: [event], displayName });
  await event.generate(maria, { quantity: 20 });
  const phone = await openPhone(organization.organizer, {
    path: `events/${event.id}/settlement`,
    viewport: { width: 320, height: 800 },
  });

  await phone.tapRow('Commission No commission');
  await phone.fill({ 'Share of revenue (%)': '7,5', 'Per ticket (COP)': '5000' });
  await phone.tap('Save');
  await phone.sees(/^7\.5% of revenue plus COP.5,000\.00 a ticket$/);
  await phone.screenshot('settle-narrow');

  await phone.tapRow(`${displayName} Owes`);
  await phone.screenshot('settle-narrow-person');
  await phone.tap('Record a payment');
  await phone.tap('Record payment');
  await phone.role('group', 'Settled').waitFor();

  await phone.tap('Back');
  await phone.tap('Export');
  await phone.screenshot('settle-export');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Settlement: Excel');
  assert.match((await download).suggestedFilename(), /settlement\.xlsx$/);
});
