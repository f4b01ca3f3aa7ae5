import { readFileSync } from 'node:fs';
import { loadSchema } from './source.js';

const CATALOG = readFileSync(new URL('catalog.sql', import.meta.url), 'utf8');

/** The database's objects by name. */
export async function readCatalog({ query }) {
  const { rows } = await query(CATALOG);
  const catalog = new Map(rows.map((object) => [object.name, object]));
  const twice = rows.find((object) => catalog.get(object.name) !== object);
  if (twice) throw new Error(`The database has ${twice.name} twice.`);
  return catalog;
}

/** What the schema's files make of an empty database, which is left empty. */
export async function describeSchema(connection, folder) {
  await connection.query('begin');
  try {
    const statements = await loadSchema(connection, folder);
    return { statements, catalog: await readCatalog(connection) };
  } finally {
    await connection.query('rollback');
  }
}

/** Each object that the two catalogs disagree on, with either's definition if it has one. */
export const differences = (migrated, schema) =>
  [...new Map([...migrated, ...schema]).values()]
    .map(({ kind, name }) => ({
      kind,
      name,
      migrated: migrated.get(name)?.definition,
      schema: schema.get(name)?.definition,
    }))
    .filter((object) => object.migrated !== object.schema);
