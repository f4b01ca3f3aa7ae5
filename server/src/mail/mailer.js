import { LRUCache } from 'lru-cache';
import nodemailer from 'nodemailer';

const REPLY_WAITS_MS = 8000;
const CHECK_HOLDS_MS = 5000;

const REFUSALS = {
  STARTTLS: 'The mail server does not offer TLS, and a login is never sent without it.',
  'MAIL FROM': 'The mail server refused the sender. Check MAIL_FROM and the login in SMTP_URL.',
  'RCPT TO': 'The mail server refused the recipient.',
  DATA: 'The mail server refused the message.',
};

// The mail server's own answer may quote the recipient, so it stays out of the log.
function causeOf({ code, command, message, response }) {
  if (code === 'EAUTH') return 'The mail server refused the user or password in SMTP_URL.';
  if (code === 'ETIMEDOUT') {
    return 'The mail server did not answer within SMTP_TIMEOUT_SECONDS. Check its host and port.';
  }
  if (response) return REFUSALS[command] ?? 'The mail server refused the connection.';
  if (code === 'EENVELOPE') return 'The address of the sender or the recipient cannot be used.';
  if (message.includes('wrong version number')) {
    return 'The mail server does not start with TLS on this port. Use smtp:// in SMTP_URL.';
  }
  return `The connection to the mail server failed: ${message}`;
}

function createTransport({ smtpUrl, smtpTimeoutSeconds }) {
  const timeout = smtpTimeoutSeconds * 1000;
  return nodemailer.createTransport({
    url: smtpUrl,
    // Otherwise anyone on the way could hide the offer of TLS, and read the login.
    requireTLS: Boolean(new URL(smtpUrl).username),
    dnsTimeout: timeout,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
}

/**
 * Sends through the operator's SMTP server. `send` resolves to whether the message was taken, and
 * `check` to whether the server accepts a connection and the login. Both log why not.
 */
export function createMailer(settings, log) {
  const transport = settings.smtpUrl && createTransport(settings);

  async function succeeds(attempt) {
    if (!transport) return false;
    try {
      await attempt();
      return true;
    } catch (error) {
      const { code, responseCode } = error;
      log.error({ code, responseCode, cause: causeOf(error) }, 'A mail could not be sent');
      return false;
    }
  }

  const checks = new LRUCache({
    max: 1,
    ttl: CHECK_HOLDS_MS,
    fetchMethod: () => succeeds(() => transport.verify()),
  });

  return {
    enabled: Boolean(transport),
    check: () => checks.fetch('server'),
    send: (address, message) =>
      succeeds(() => transport.sendMail({ from: settings.mailFrom, to: { address }, ...message })),
  };
}

/**
 * For a reply that waits on `send` or `check`, since a mail server may take longer than the app
 * waits. Resolves to their outcome, or to null if they are still going on after a few seconds.
 */
export function briefly(outcome) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(() => resolve(null), REPLY_WAITS_MS)));
  return Promise.race([outcome, late]).finally(() => clearTimeout(timer));
}
