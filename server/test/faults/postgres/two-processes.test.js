import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_UNAUTHORIZED } from '#core/socket';
import { runSql } from '../../support/database.js';
import { scratchDeployment } from '../../support/deployment.js';
import { openDashboard } from '../../support/open-dashboard.js';
import { createRush } from '../../support/rush.js';
import { until } from '../../support/until.js';
import { createOrganization, fromNow } from '../../support/world.js';

test('two processes on one PostgreSQL', async (t) => {
  const deployment = await scratchDeployment(t);
  const sql = (statement) => runSql(deployment.env.DATABASE_URL, statement);
  // They start together, so they also race to migrate.
  const servers = await Promise.all([deployment.start(), deployment.start()]);
  const [one, other] = servers;
  const organization = await createOrganization(one);
  const { organizer, shop } = organization;

  await t.test('sales through either reach the sockets of both, in order', async (t) => {
    const event = await organization.createEvent({ capacity: 1_000_000 });
    const screens = await Promise.all(
      servers.map((server) => openDashboard(t, server, organizer, event)),
    );
    const rush = createRush(organization, event);
    const stopSelling = rush.start(one, other);
    await rush.sold(200).finally(stopSelling);

    const books = await rush.settle(other);
    for (const screen of screens) await screen.shows(books);
    assert.deepEqual(
      screens.map(({ fetches }) => fetches),
      [1, 1],
    );
  });

  await t.test('200 buyers across both get exactly the 100 seats', async () => {
    const event = await organization.createEvent({ capacity: 100 });
    const buy = (_, n) => servers[n % 2].client(shop.token).post('/shop/sales', event.sale());
    const statuses = (await Promise.all(Array.from({ length: 200 }, buy))).map((r) => r.status);
    assert.deepEqual(statuses.sort(), [...Array(100).fill(201), ...Array(100).fill(409)]);
  });

  await t.test('one reference sent to both at once counts once', async () => {
    const sale = (await organization.createEvent()).sale();
    const send = (_, n) => servers[n % 2].client(shop.token).post('/shop/sales', sale);
    const statuses = (await Promise.all(Array.from({ length: 20 }, send))).map((r) => r.status);
    assert.deepEqual(statuses.sort(), [...Array(19).fill(200), 201]);
  });

  await t.test('a scheduled price and a closing are each carried out once', async () => {
    const event = await organization.createEvent();
    await organizer.ok.post(`/ticket-types/${event.types.General.id}/price-changes`, {
      newPriceCents: 2000,
      effectiveAt: fromNow(3_600_000),
    });
    // The pause holds each job open for long enough that the other process meets it.
    await sql(`
      CREATE TABLE public.writes (name text);
      CREATE FUNCTION public.note_write() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER AS $$
        BEGIN INSERT INTO public.writes VALUES (TG_TABLE_NAME); PERFORM pg_sleep(1.5); RETURN NULL; END $$;
      CREATE TRIGGER note AFTER UPDATE OF price_cents ON app.ticket_types
        FOR EACH ROW EXECUTE FUNCTION public.note_write();
      CREATE TRIGGER note AFTER UPDATE OF status ON app.events
        FOR EACH ROW EXECUTE FUNCTION public.note_write();
      UPDATE app.scheduled_price_changes SET effective_at = now();
      UPDATE app.events SET starts_at = now() - interval '1 hour', ends_at = now()
        WHERE id = '${event.id}'`);

    const writes = async () => (await sql('SELECT name FROM public.writes ORDER BY name')).rows;
    await until(async () => (await writes()).length >= 2);
    await sql('DROP FUNCTION public.note_write CASCADE');
    assert.deepEqual(await writes(), [{ name: 'events' }, { name: 'ticket_types' }]);
  });

  await t.test('a deactivation through one closes the sockets of both', async (t) => {
    const event = await organization.createEvent();
    const seller = await organization.invite('seller', { events: [event] });
    const screens = await Promise.all(
      servers.map((server) => openDashboard(t, server, seller, event)),
    );
    await organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false });

    assert.equal((await other.client(seller.token).get(`/events/${event.id}/summary`)).status, 403);
    await until(() => screens.every(({ closeCodes }) => closeCodes[0] === CLOSE_UNAUTHORIZED));
  });

  await t.test('a shop key revoked through one is refused by the other at once', async () => {
    const event = await organization.createEvent();
    const sell = () => other.client(shop.token).post('/shop/sales', event.sale());
    assert.equal((await sell()).status, 201);
    await organizer.ok.delete(`/shop-keys/${shop.keyId}`);
    assert.equal((await sell()).status, 401);
  });

  await other.verify();
});
