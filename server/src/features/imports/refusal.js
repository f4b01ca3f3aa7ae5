import { formatCount } from '#core/money';

/** Why a whole file cannot be imported. The reading thread hands it to the route as plain data. */
export class FileRefusal extends Error {
  constructor(status, code, message) {
    super(message);
    Object.assign(this, { status, code });
  }
}

export const unreadable = (message) => new FileRefusal(400, 'unreadable_file', message);
export const tooLarge = (message) => new FileRefusal(413, 'too_large', message);
export const tooManyRows = (most) =>
  tooLarge(`This file has over ${formatCount(most)} rows. Export it in parts, and import each`);
export const tooManyCells = () => tooLarge('This file has too many cells. Export it in parts');
