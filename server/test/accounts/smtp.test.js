import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import * as mail from '../../src/mail/mailer.js';
import { loadSettings } from '../../src/settings.js';
import { freePort } from '../support/cluster.js';
import { scratchDeployment } from '../support/deployment.js';
import { createOrganization } from '../support/world.js';

const PASSWORD = 'p#ss/w@rd';
const LOGIN = `sales%40example.com:${encodeURIComponent(PASSWORD)}`;
const ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';

const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test' }], {
  keySize: 2048,
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

/** An SMTP server that wants a login. `seen` lists each login and recipient that reached it. */
async function startSmtp(t, options) {
  const seen = [];
  const smtp = new SMTPServer({
    key,
    cert,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, done) {
      seen.push({ username, secure });
      done(password === PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo({ address }, _session, done) {
      seen.push(address);
      done(address.endsWith('@bounce.example') ? new Error(`<${address}> is unknown`) : null);
    },
    onData: (stream, _session, done) => stream.on('end', done).resume(),
    ...options,
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  return { seen, host: `127.0.0.1:${smtp.server.address().port}` };
}

async function trySending(env, address = 'ana@example.com') {
  const logged = [];
  const settings = loadSettings({ OPERATOR_TOKEN: 'x'.repeat(32), ...env });
  const mailer = mail.createMailer(settings, { error: (...entry) => logged.push(entry) });
  const sent = await mailer.send(address, { subject: 'Hello', text: 'Hello' });
  return { sent, log: JSON.stringify(logged) };
}

for (const scheme of ['smtps', 'smtp']) {
  test(`the server mails an invitation through ${scheme}:// with TLS and a login`, async (t) => {
    const { host, seen } = await startSmtp(t, { secure: scheme === 'smtps' });
    const { env, start } = await scratchDeployment(t, { migrated: true });
    const NODE_EXTRA_CA_CERTS = path.join(env.DATA_DIR, 'authority.pem');
    writeFileSync(NODE_EXTRA_CA_CERTS, cert);

    const server = await start({ SMTP_URL: `${scheme}://${LOGIN}@${host}`, NODE_EXTRA_CA_CERTS });
    const { organizer } = await createOrganization(server);
    assert.deepEqual(seen, [{ username: 'sales@example.com', secure: true }, organizer.email]);
  });
}

test('a login is never sent without TLS, whatever the URL asks', async (t) => {
  const plain = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };
  const { host, seen } = await startSmtp(t, plain);
  for (const query of ['', '?requireTLS=false', '?ignoreTLS=true']) {
    const { sent, log } = await trySending({ SMTP_URL: `smtp://${LOGIN}@${host}${query}` });
    assert.deepEqual([sent, seen], [false, []]);
    assert.match(log, /does not offer TLS/);
  }
});

test('each failure is logged with its cause, and without the recipient or password', async (t) => {
  const { host } = await startSmtp(t);
  const mute = await startSmtp(t, { onConnect() {} });
  const failures = [
    [/self.signed certificate/, { SMTP_URL: `smtp://${LOGIN}@${host}` }],
    [/refused the user or password/, { SMTP_URL: `smtp://a:hunter2@${host}${ANY_CERTIFICATE}` }],
    [/refused the recipient/, { SMTP_URL: `smtp://${LOGIN}@${host}${ANY_CERTIFICATE}` }],
    [/ECONNREFUSED/, { SMTP_URL: `smtp://127.0.0.1:${await freePort()}` }],
    [/SMTP_TIMEOUT_SECONDS/, { SMTP_URL: `smtp://${mute.host}`, SMTP_TIMEOUT_SECONDS: '1' }],
  ];
  for (const [cause, env] of failures) {
    const { sent, log } = await trySending(env, 'ana@bounce.example');
    assert.equal(sent, false);
    assert.match(log, cause);
    assert.doesNotMatch(log, /bounce|hunter2/);
  }
});

test('a greeting after 25 seconds still gets the mail, and no reply waits for it', async (t) => {
  let connected;
  const greeting = new Promise((resolve) => (connected = resolve));
  const onConnect = (_session, greet) => connected(greet);
  const { host } = await startSmtp(t, { authOptional: true, hideSTARTTLS: true, onConnect });

  // Timers of a few seconds are run by hand, as if 25 had passed.
  const timers = t.mock.method(globalThis, 'setTimeout');
  const sending = trySending({ SMTP_URL: `smtp://${host}` });
  const greet = await greeting;
  const reply = mail.briefly?.(sending);
  for (const {
    arguments: [fire, ms],
  } of timers.mock.calls)
    if (ms > 1000 && ms <= 25_000) fire();

  greet();
  assert.equal((await sending).sent, true);
  assert.equal(await reply, null);
});
