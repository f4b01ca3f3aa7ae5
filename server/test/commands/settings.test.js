import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import pg from 'pg';
import { loadSettings } from '../../src/settings.js';

let DATA_DIR;
const load = (env) => loadSettings({ DATA_DIR, ...env });
const tokenFile = () => path.join(DATA_DIR, 'operator-token');

beforeEach(() => (DATA_DIR = mkdtempSync(path.join(tmpdir(), 'event-sales-'))));
afterEach(() => rmSync(DATA_DIR, { recursive: true }));

test('by default the server is embedded, on loopback, and trusts no proxy', () => {
  const { port, host, databaseUrl, publicUrl, trustProxy } = load({ PORT: '', PUBLIC_URL: ' ' });
  assert.deepEqual(
    { port, host, databaseUrl, publicUrl, trustProxy },
    {
      port: 4000,
      host: '127.0.0.1',
      databaseUrl: undefined,
      publicUrl: undefined,
      trustProxy: false,
    },
  );
});

test('stray spaces, capitals and a closing slash give the clean value', () => {
  const settings = load({ PORT: ' 8080 ', PUBLIC_URL: 'https://Sales.Example.com/' });
  assert.equal(settings.port, 8080);
  assert.equal(settings.publicUrl, 'https://sales.example.com');
  assert.equal(settings.mailFrom, 'Event Sales <no-reply@sales.example.com>');
});

for (const [name, value] of [
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://root:hunter2@db/sales'],
  ['PUBLIC_URL', 'shop.example.org'],
  ['PUBLIC_URL', 'https://example.com/sales'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['OPERATOR_TOKEN', 'too-short'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
]) {
  test(`${name}=${value} is refused by name, without echoing it`, () => {
    assert.throws(
      () => load({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must be `) && !message.includes(value),
    );
  });
}

test('the operator token is made once and kept from other users', () => {
  const { operatorToken } = load();
  assert.ok(operatorToken.length >= 32);
  assert.equal(load().operatorToken, operatorToken);
  assert.equal(statSync(tokenFile()).mode & 0o777, 0o600);
});

test('a given operator token is not stored, and an emptied file is no token', () => {
  assert.equal(load({ OPERATOR_TOKEN: 'x'.repeat(32) }).operatorToken, 'x'.repeat(32));
  assert.equal(existsSync(tokenFile()), false);
  writeFileSync(tokenFile(), '\n');
  assert.throws(load, /at least 32 characters/);
});

test('a password that breaks its URL is named as the cause, without echoing it', () => {
  for (const [name, scheme] of Object.entries({ DATABASE_URL: 'postgres', SMTP_URL: 'smtps' })) {
    for (const password of ['hunter#2', '12#hunter', '12/hunter', 'hunter?2', '12?hunter']) {
      assert.throws(
        () => load({ [name]: `${scheme}://sales:${password}@localhost/sales` }),
        ({ message }) => message.includes(name) && /%23/.test(message) && !/hunter/.test(message),
      );
    }
  }
  for (const DATABASE_URL of [
    'postgres://sales:hunter%232@localhost/sales',
    'postgres://sales@example.com:hunter@2@localhost/sales',
    'postgres://sales@/sales?host=/var/run/postgresql',
    'postgres://localhost/sales?user=sales@example.com',
  ]) {
    assert.equal(load({ DATABASE_URL }).databaseUrl, DATABASE_URL);
  }
});

test('sslrootcert is a file that can be read, or `system`', () => {
  const withQuery = (query) => load({ DATABASE_URL: `postgres://localhost/sales?${query}` });
  assert.throws(
    () => withQuery(`sslrootcert=${DATA_DIR}/missing.pem`),
    /DATABASE_URL names the file .+missing\.pem, which cannot be read/,
  );
  for (const query of ['sslrootcert=system', 'sslrootcert=system&sslmode=verify-full']) {
    const client = new pg.Client({ connectionString: withQuery(query).databaseUrl });
    assert.deepEqual(client.ssl, {});
  }
});
