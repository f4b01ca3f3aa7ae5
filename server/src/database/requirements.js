import { once } from 'node:events';
import { createPool } from './pool.js';

const ECHO_MS = 5000;

async function requireUtf8({ query }) {
  const [{ server_encoding: encoding }] = (await query('SHOW server_encoding')).rows;
  if (encoding === 'UTF8') return;
  throw new Error(
    `This database's encoding is ${encoding}, which cannot hold every name. Use one made with ` +
      `CREATE DATABASE … TEMPLATE template0 ENCODING 'UTF8'. If this one holds data, back it up ` +
      'with the release that ran it, and restore that backup into the new one.',
  );
}

const OPEN_TO_ALL = `
  SELECT format('REVOKE CONNECT ON DATABASE %I FROM PUBLIC;', datname) AS "shutOut",
    format('GRANT CONNECT ON DATABASE %I TO %I;', datname, session_user) AS "letIn",
    pg_has_role(datdba, 'USAGE') AS "isOwner"
  FROM pg_database
  WHERE datname = current_database() AND has_database_privilege('public', oid, 'CONNECT')`;

// The two request roles belong to the whole cluster. Another installation's user holds them too,
// and could act as anyone here if it were able to connect.
async function shutOthersOut({ query }) {
  const [open] = (await query(OPEN_TO_ALL)).rows;
  if (!open) return;
  if (!open.isOwner) {
    throw new Error(
      'Every user of the cluster may connect to this database, and only its owner can change ' +
        `that. As an administrator, run: ${open.shutOut} ${open.letIn}`,
    );
  }
  await query(`SELECT pg_advisory_xact_lock(hashtextextended('connect', 0)); ${open.shutOut}`);
}

/** A pooler that shares sessions drops notifications, and screens would say Live but never move. */
export async function requireNotifications(config) {
  let listener;
  const pool = createPool(config, { setUp: (client) => (listener ??= client) });
  async function hearsEcho({ query }) {
    await query('LISTEN event_sales_echo');
    const signal = AbortSignal.timeout(ECHO_MS);
    const echo = once(listener, 'notification', { signal }).catch(() => false);
    await pool.withConnection((other) => other.query('NOTIFY event_sales_echo'));
    return echo;
  }
  if (await pool.withConnection(hearsEcho).finally(pool.close)) return;
  throw new Error(
    'Notifications do not get through DATABASE_URL, as with a pooler in transaction mode. ' +
      'Connect to PostgreSQL directly, or through a pooler in session mode.',
  );
}

/** What a start and a restore need of a database before they store anything in it. */
export async function requireFitDatabase(owner) {
  await requireUtf8(owner);
  await shutOthersOut(owner);
}
