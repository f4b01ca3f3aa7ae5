import { hash, randomBytes } from 'node:crypto';

/** Tokens are 256 random bits, so a fast hash is enough to store them by. */
export const hashToken = (token) => hash('sha256', token, 'buffer');

/** `{token, tokenHash}`: the token to hand out once, and what to store. */
export function newToken(prefix = '') {
  const token = prefix + randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

export const bearerToken = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
