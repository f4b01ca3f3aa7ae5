// A restore takes several transactions. This empty schema stands from its first to its last.
const MARK = 'event_sales_restoring';

export const markUnfinished = ({ query }) => query(`CREATE SCHEMA IF NOT EXISTS ${MARK}`);
export const markFinished = ({ query }) => query(`DROP SCHEMA ${MARK}`);

export async function isUnfinished({ query }) {
  return (await query('SELECT FROM pg_namespace WHERE nspname = $1', [MARK])).rowCount > 0;
}

export async function requireNoUnfinishedRestore(connection) {
  if (!(await isUnfinished(connection))) return;
  throw new Error(
    'A restore into this database did not finish. ' +
      'Unless it is still running, run `event-sales restore` again.',
  );
}
