import nodemailer from 'nodemailer';

// Someone is waiting on an invitation's reply, so a silent mail server is given up on quickly.
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000 };

/** Sends through the operator's SMTP server. `send` resolves to whether the message was taken. */
export function createMailer({ smtpUrl, mailFrom }, log) {
  const transport = smtpUrl && nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS });

  async function send(address, message) {
    if (!transport) return false;
    try {
      await transport.sendMail({ from: mailFrom, to: { address }, ...message });
      return true;
    } catch ({ code, responseCode }) {
      // The error's own text quotes the recipient.
      log.error({ code, responseCode }, 'A mail could not be sent. Check SMTP_URL');
      return false;
    }
  }

  return { enabled: Boolean(transport), send };
}
