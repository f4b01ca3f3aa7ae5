import { limits } from '#core/limits';
import { described, object, oneOf, string, text } from '../../http/schemas.js';

export const open = { access: 'public' };
export const role = oneOf(['organizer', 'promoter', 'seller']);
export const token = text(200);

// A password is never trimmed: its spaces are part of it.
export const password = { type: 'string', minLength: 1, maxLength: limits.passwordMaxLength };
export const newPassword = { ...password, minLength: limits.passwordMinLength };

export const deviceName = described(text(limits.nameLength, 0), 'Shown in the list of devices');

export const signedIn = object(
  { accessToken: string },
  { refreshToken: described(string, 'In a cookie instead if `X-Session-Cookie: 1` was sent') },
);
