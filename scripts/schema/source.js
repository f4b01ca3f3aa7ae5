import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'libpg-query';
import { root } from '../run.js';

export const schemaFolder = path.join(root, 'server/schema');
// It sets the default privileges, which hold only for what is created afterwards.
const FIRST = 'foundation.sql';

const relationName = ({ schemaname, relname }) => `${schemaname}.${relname}`;

// The kinds of object that hold no data, named as catalog.sql names them.
const NAMES = {
  CreateFunctionStmt: ({ funcname }) =>
    `function ${funcname.map((part) => part.String.sval).join('.')}`,
  ViewStmt: ({ view }) => `view ${relationName(view)}`,
  CreatePolicyStmt: ({ policy_name, table }) => `policy ${policy_name} on ${relationName(table)}`,
  CreateTrigStmt: ({ trigname, relation }) => `trigger ${trigname} on ${relationName(relation)}`,
};

async function statementsIn(folder, file) {
  const bytes = readFileSync(path.join(folder, file));
  const { stmts } = await parse(bytes.toString()).catch((cause) => {
    throw new Error(`${file}: ${cause.message}`, { cause });
  });
  return stmts.map(({ stmt, stmt_location: start = 0, stmt_len: length = Infinity }) => {
    const [[kind, tree]] = Object.entries(stmt);
    const sql = bytes.subarray(start, start + length).toString();
    return { file, sql, name: NAMES[kind]?.(tree) };
  });
}

async function readStatements(folder) {
  const others = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.sql') && file !== FIRST)
    .sort();
  const byFile = await Promise.all([FIRST, ...others].map((file) => statementsIn(folder, file)));
  const statements = byFile.flat();
  const names = statements.map(({ name }) => name);
  const twice = names.find((name, place) => name && names.indexOf(name) < place);
  if (twice) throw new Error(`The schema defines ${twice} twice.`);
  return statements;
}

/**
 * Builds the schema inside the caller's transaction, and gives its statements in the order that
 * worked. Files go by subject, so a statement that needs a later one waits for the next round.
 */
export async function loadSchema({ query }, folder = schemaFolder) {
  const loaded = [];
  let waiting = await readStatements(folder);
  while (waiting.length > 0) {
    const failed = [];
    for (const statement of waiting) {
      try {
        await query(`savepoint attempt; ${statement.sql}; release attempt`);
        loaded.push(statement);
      } catch (error) {
        await query('rollback to attempt; release attempt');
        failed.push({ ...statement, error });
      }
    }
    if (failed.length === waiting.length) {
      const describe = ({ file, sql, error }) =>
        `${file}: ${sql.split('\n')[0]}\n  ${error.message}`;
      throw new Error(`The schema does not load.\n${failed.map(describe).join('\n')}`);
    }
    waiting = failed;
  }
  return loaded;
}
