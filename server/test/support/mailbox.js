import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { until } from './until.js';

/**
 * A real SMTP server on loopback, as `{url, to(address), next(address), close()}`. `to` lists what
 * has arrived, and `next` waits for a mail not yet read. It refuses addresses at bounce.example.
 */
export async function startMailbox() {
  const received = [];
  const read = new Set();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@bounce.example') ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const to = (address) => received.filter(({ recipients }) => recipients.includes(address));
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to,
    async next(address) {
      const unread = () => to(address).find((mail) => !read.has(mail));
      await until(unread);
      const mail = unread();
      read.add(mail);
      return mail;
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
