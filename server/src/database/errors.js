const FAULT_BY_CODE = { 53100: 'full', ENOSPC: 'full', EDQUOT: 'full', 25006: 'readOnly' };
const OPENINGS = {
  full: "The database's disk is full",
  readOnly: 'The database is read-only',
  unreachable: 'The database is unavailable',
};

/**
 * The database cannot serve a request that is in order, so the same request may work later.
 * `fault` is `full`, `readOnly` or `unreachable`.
 */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    const fault = FAULT_BY_CODE[cause.code] ?? 'unreachable';
    super(`${OPENINGS[fault]}: ${cause.message || cause.code}`, { cause });
    this.name = 'DatabaseUnavailable';
    this.fault = fault;
  }
}

export const isUnavailable = (error) => error instanceof DatabaseUnavailable;
