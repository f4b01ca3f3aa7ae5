import { newToken } from '../../http/tokens.js';

/** A new token and the address of the screen that takes it. A fragment never reaches a log. */
export function newLink(app, screen) {
  const { token, tokenHash } = newToken();
  return { token, tokenHash, link: `${app.publicUrl()}/app/${screen}#token=${token}` };
}

/** Resolves to whether the mail was taken. A link that was not sent counts against no limit. */
export async function mailLink(app, address, { link, tokenHash }, write) {
  if (await app.mailer.send(address, write(link))) return true;
  await app.database.query('select private.withdraw_link($1)', [tokenHash]);
  return false;
}
