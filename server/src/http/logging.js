import pg from 'pg';

// PostgreSQL's messages quote the values at fault, which may be someone's address.
function describeError(error) {
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, constraint } = error;
    return { type: 'DatabaseError', code, routine, table, constraint };
  }
  return { type: error.name, code: error.code, stack: error.stack };
}

// The log may be on the disk that has just filled up, which must not end the server.
process.stdout.on('error', () => {});

/** Logs name routes and faults, never a header, a body, a query string or a caller's address. */
export const loggerOptions = ({ logLevel }) => ({
  level: logLevel,
  stream: process.stdout,
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
