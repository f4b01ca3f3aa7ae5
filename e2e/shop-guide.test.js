import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { useTestServer } from '../server/test/support/server.js';
import { createOrganization } from '../server/test/support/world.js';

const guide = readFileSync(new URL('../docs/shop.md', import.meta.url), 'utf8');
const examples = [...guide.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
const CURL_WITH_STATUS = `curl() { command curl -sS -w '\\n%{http_code}' "$@"; }\n`;

const server = useTestServer();

test("the shop guide's curl examples do what it says", async () => {
  const { organizer, shop, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const env = { PATH: process.env.PATH, SERVER: server.url, SHOP_KEY: shop.token };

  async function run(example, expectedStatus) {
    const { stdout } = await promisify(execFile)('sh', ['-c', CURL_WITH_STATUS + example], { env });
    const [body, status] = stdout.split('\n');
    assert.equal(Number(status), expectedStatus, body);
    return body && JSON.parse(body);
  }
  async function assertOnline(sold, revenueCents) {
    const { channels } = await organizer.ok.get(`/events/${event.id}/dashboard`);
    assert.deepEqual(channels.online, { sold, revenueCents });
  }

  const [catalogue, sale, use, refund, batch, withdrawal, ...untried] = examples;
  assert.deepEqual(untried, []);

  const [listed] = (await run(catalogue, 200)).items;
  Object.assign(env, { EVENT_ID: listed.id, TICKET_TYPE_ID: listed.ticketTypes[0].id });

  const sold = await run(sale, 201);
  assert.deepEqual(await run(sale, 200), sold);
  await assertOnline(2, 3000);

  env.CODE = sold.tickets[0].code;
  await run(use, 204);
  await run(use, 409);

  assert.deepEqual(await run(refund, 201), { codes: [sold.tickets[1].code] });
  await run(refund, 200);
  await assertOnline(1, 1500);

  await run(batch, 201);
  await run(batch, 200);
  await assertOnline(5, 6300);

  await run(withdrawal, 201);
  await run(withdrawal, 200);
  await assertOnline(2, 2700);
});
