import { differences, readCatalog } from './catalog.js';

const ofKind = (wanted) => (object) => object.kind === wanted;

function refuse(reason, objects) {
  if (objects.length === 0) return;
  const describe = ({ name, migrated = 'none', schema = 'none' }) =>
    `${name}\n  migrations: ${migrated}\n  schema:     ${schema}`;
  throw new Error([reason, ...objects.map(describe)].join('\n'));
}

// Each comes after whatever uses it, so that no drop needs CASCADE.
function withUsers(names, catalog, found = new Set()) {
  for (const name of names) {
    if (found.has(name)) continue;
    const users = [...catalog.keys()].filter((user) => catalog.get(user).uses.includes(name));
    withUsers(users, catalog, found).add(name);
  }
  return found;
}

function redefinitions(migrated, { catalog, statements }) {
  const changed = differences(migrated, catalog)
    .filter(ofKind('replaceable'))
    .map(({ name }) => name);
  const fitsInPlace = (name) => catalog.get(name)?.shape?.startsWith(migrated.get(name).shape);
  const dropped = withUsers(
    changed.filter((name) => migrated.has(name) && !fitsInPlace(name)),
    migrated,
  );
  const create = ({ name, sql }) =>
    migrated.has(name) && !dropped.has(name) ? sql.replace(/^create/i, 'create or replace') : sql;
  return [
    [...dropped].map((name) => `drop ${name};`).join('\n'),
    ...statements
      .filter(({ name }) => dropped.has(name) || changed.includes(name))
      .map((statement) => `${create(statement)};`),
  ];
}

const regrant = ({ name, schema }) =>
  schema ? `grant ${name};` : `revoke ${name.replace(/ to (\S+)$/, ' from $1')};`;

/**
 * The SQL that takes a migrated database to what `describeSchema` gave, or '' if it is there.
 * It is run on that database, which proves it.
 */
export async function nextMigration(connection, schema) {
  const parts = [];
  let current = await readCatalog(connection);
  const remaining = (kind) => differences(current, schema.catalog).filter(ofKind(kind));
  async function apply(blocks) {
    const sql = blocks.filter(Boolean).join('\n\n');
    if (!sql) return;
    await connection.query(sql);
    parts.push(sql);
    current = await readCatalog(connection);
  }

  refuse('Tables and types are migrated by hand. Write that migration first.', remaining('stored'));
  await apply(redefinitions(current, schema));
  // Revoking a table's privilege takes its columns' too, so grants are worked out afterwards.
  const surplus = remaining('grant').filter((grant) => !grant.schema);
  await apply([surplus.map(regrant).join('\n')]);
  await apply([remaining('grant').map(regrant).join('\n')]);
  refuse('These could not be migrated.', differences(current, schema.catalog));
  return parts.join('\n\n');
}
