/** No connection could be had, or it was lost before the answer came. */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`The database is unavailable: ${cause.message || cause.code}`, { cause });
    this.name = 'DatabaseUnavailable';
  }
}

export const isUnavailable = (error) => error instanceof DatabaseUnavailable;
