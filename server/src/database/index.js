import pg from 'pg';
import { requireNoUnfinishedRestore } from './backup/unfinished.js';
import { onCopy } from './embedded/copy.js';
import { requireRoom } from './embedded/folder.js';
import { scheduleUpkeep } from './embedded/upkeep.js';
import { openEngine } from './engine.js';
import { DatabaseUnavailable } from './errors.js';
import { createHealth } from './health.js';
import { CHANNEL, keepListening } from './listener.js';
import { migrate } from './migrate.js';
import { createPool } from './pool.js';
import { requireFitDatabase, requireNotifications } from './requirements.js';
import { createWatchdog } from './watchdog.js';
import { loadZoneRules } from './zone-rules.js';

export { isUnavailable } from './errors.js';

const SNAPSHOT = 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY';
const AS_GATEWAY = 'SET ROLE event_sales_gateway';

function createSubscribers(log) {
  const subscribers = new Set();
  let isListening = true;
  const tell = (notify) => {
    for (const subscriber of subscribers) {
      // One subscriber's fault, or a stranger's NOTIFY, must not take the connection down.
      (async () => notify(subscriber))().catch((err) =>
        log?.error({ err }, 'A database notification could not be handled'),
      );
    }
  };
  return {
    onPayload: (payload) => tell(({ onMessage }) => onMessage?.(JSON.parse(payload))),
    onLost() {
      isListening = false;
      tell(({ onLost }) => onLost?.());
    },
    onResume() {
      isListening = true;
      tell(({ onResume }) => onResume?.());
    },
    assertListening() {
      if (!isListening) throw new DatabaseUnavailable(new Error('its notifications are cut off'));
    },
    listen(subscriber) {
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    },
  };
}

function connectToServer({ config }, subscribers, { onFault, log }) {
  const { enrol, watch, outage, stop: stopWatching } = createWatchdog(config);
  const setUp = (client) => enrol(client).then(() => client.query(AS_GATEWAY));
  return {
    pool: createPool(config, { setUp, watch, outage, onFault }),
    async start() {
      await requireNotifications(config);
      const stopListening = await keepListening(config, { ...subscribers, log });
      return () => Promise.all([stopListening(), stopWatching()]);
    },
  };
}

// The embedded database has one connection, which therefore does the listening too.
function connectToEmbedded({ config, outage }, { onPayload }, { onFault, log }) {
  function setUp(client) {
    client.on('notification', ({ payload }) => onPayload(payload));
    return client.query(`${AS_GATEWAY}; LISTEN ${CHANNEL}`);
  }
  const pool = createPool(config, { setUp, outage, onFault });
  return { pool, start: () => scheduleUpkeep(pool, log) };
}

function upgrade({ config, outage }) {
  const pool = createPool(config, { outage });
  async function checkAndMigrate(owner) {
    await requireFitDatabase(owner);
    await requireNoUnfinishedRestore(owner);
    await migrate(owner);
    await loadZoneRules(owner);
  }
  return pool.withConnection(checkAndMigrate).finally(pool.close);
}

async function open({ databaseUrl, dataDir, log }, subscribers, { onFault }) {
  const engine = await openEngine({ databaseUrl, dataDir }, subscribers);
  const connect = databaseUrl ? connectToServer : connectToEmbedded;
  const { pool, start } = connect(engine, subscribers, { onFault, log });
  const stop = await upgrade(engine)
    .then(start)
    .catch(async (error) => {
      await engine.close();
      throw error;
    });

  async function close() {
    await stop();
    await pool.close();
    await engine.close();
  }
  return { pool, close };
}

/**
 * Begins to open and migrate PostgreSQL at `databaseUrl`, or else the embedded database in
 * `dataDir`. Until `opened` resolves, only `listen` may be called.
 *
 * Inside a transaction use only the `query` it hands you: the embedded database has a single
 * connection, so a call on the database itself would wait for that very transaction.
 * A `lane` says how urgent the work is: see queue.js.
 */
export function startDatabase({ databaseUrl, dataDir, log }) {
  const subscribers = createSubscribers(log);
  const health = createHealth(log);
  let pool, close, closing;
  const opened = open({ databaseUrl, dataDir, log }, subscribers, health).then((parts) => {
    ({ pool, close } = parts);
  });

  return {
    opened,
    query: (statement, values, { lane } = {}) =>
      pool.withConnection(({ query }) => query(statement, values), { lane }),
    asMember: (sessionId, work, { snapshot, lane } = {}) =>
      pool.inTransaction(
        `${snapshot ? SNAPSHOT : 'BEGIN'}; SET LOCAL ROLE event_sales_member;
         SET LOCAL app.session_id = ${pg.escapeLiteral(String(sessionId ?? ''))}`,
        work,
        lane,
      ),
    asOwner: (work, { lane } = {}) => pool.inTransaction('BEGIN; SET LOCAL ROLE NONE', work, lane),
    /** A long read of everything at one instant, as the owner, that does not hold up sales. */
    survey(work) {
      const read = (source) => source.inTransaction(`${SNAPSHOT}; SET LOCAL ROLE NONE`, work);
      return databaseUrl ? read(pool) : onCopy(pool, dataDir, read);
    },
    listen: subscribers.listen,
    assertListening: subscribers.assertListening,
    /** Throws DatabaseUnavailable unless a sale could be stored and announced now. */
    async checkHealth() {
      if (!databaseUrl) await requireRoom(dataDir);
      await health.check(pool);
      subscribers.assertListening();
    },
    close: () => (closing ??= close?.()),
  };
}

/** The same, once it is open. */
export async function openDatabase(options) {
  const database = startDatabase(options);
  await database.opened;
  return database;
}
