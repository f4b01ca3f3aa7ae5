import sharp from 'sharp';
import { encode } from 'uqr';
import { formatDateTime } from '#core/time';
import { ApiError, forbidden } from '../../http/errors.js';
import { inLocale } from '../../language/locales.js';
import { briefly } from '../../mail/mailer.js';
import { ticketsMail } from '../../mail/messages.js';

const PIXELS_A_SQUARE = 20;

export async function pictureOf(code) {
  const { data, size } = encode(code, { ecc: 'M', border: 4 });
  const squares = Buffer.from(data.flat().map((isDark) => (isDark ? 0 : 255)));
  const content = await sharp(squares, { raw: { width: size, height: size, channels: 1 } })
    .resize({ width: size * PIXELS_A_SQUARE, kernel: 'nearest' })
    .png()
    .toBuffer();
  return { filename: `${code}.png`, content };
}

function codesToMail(mailer, event, { channel, holderEmail, tickets }) {
  const codes = tickets.filter(({ status }) => status === 'valid').map(({ code }) => code);
  if (!channel) throw forbidden();
  if (!mailer.enabled) throw new ApiError(409, 'no_mail', 'This server cannot send mail');
  if (event.status === 'cancelled')
    throw new ApiError(409, 'event_cancelled', 'This event has been cancelled');
  if (!['generated', 'guest'].includes(channel) || codes.length === 0) {
    throw new ApiError(409, 'wrong_status', 'Only a valid ticket made in the app can be mailed');
  }
  if (!holderEmail) throw new ApiError(409, 'no_email', 'This order has no email address');
  return codes;
}

/** Resolves to whether the mail server took it, or to null while that is still trying. */
export async function mailOrder(mailer, event, order, locale) {
  const codes = codesToMail(mailer, event, order);
  const starts = inLocale(locale, () => formatDateTime(event.startsAt, event.timezone));
  const details = [starts, event.venue, order.ticketTypeName, order.holderName].filter(Boolean);
  const attachments = await Promise.all(codes.map(pictureOf));
  const message = ticketsMail({ eventName: event.name, details, codes }, locale);
  return briefly(mailer.send(order.holderEmail, { ...message, attachments }));
}
