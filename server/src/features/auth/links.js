import { newToken } from '../../http/tokens.js';

/** A new token and the address of the screen that takes it. A fragment never reaches a log. */
export function newLink(app, screen) {
  const { token, tokenHash } = newToken();
  return { token, tokenHash, link: `${app.publicUrl()}/app/${screen}#token=${token}` };
}
