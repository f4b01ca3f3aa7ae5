import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { describeSchema, differences, readCatalog } from '../../../scripts/schema/catalog.js';
import { nextMigration } from '../../../scripts/schema/next-migration.js';
import { onEmptyDatabase } from '../../../scripts/schema/scratch.js';
import { loadSchema, schemaFolder } from '../../../scripts/schema/source.js';
import { migrate, migrationNames } from '../../src/database/migrate.js';

const sqlOf = (name) =>
  readFileSync(new URL(`../../migrations/${name}.sql`, import.meta.url), 'utf8');

test('the migrations and server/schema give the same database', () =>
  onEmptyDatabase(async (connection) => {
    const { catalog } = await describeSchema(connection);
    await migrate(connection);
    assert.deepEqual(differences(await readCatalog(connection), catalog), []);
    assert.ok(catalog.has('policy member_select on app.sales'));
    assert.ok(catalog.has('select (quantity) on app.sales to event_sales_member'));
  }));

test('released migrations never change', () => {
  const released = migrationNames().filter((name) => name < '0211');
  const digest = createHash('md5').update(released.map((name) => name + sqlOf(name)).join(''));
  assert.equal(digest.digest('hex'), '0eb339d7af134159373c23d25a87ab0d');
});

test('no migration drops with CASCADE', () => {
  const cascades = (name) => /\bdrop\s[^;]*(?<!on (delete|update) )cascade/i.test(sqlOf(name));
  assert.deepEqual(migrationNames().filter(cascades), []);
});

const NOTES = `
  create policy readable on app.notes using (app.is_short(body));
  create view app.short_notes as select id from app.notes where app.is_short(body);
  grant select on app.short_notes to event_sales_member;
  create function app.is_short(body text) returns boolean language sql return length(body) < 10;
  create table app.notes (id int primary key, body text);
  grant select on app.notes to event_sales_member;
  create trigger check_zone before insert on app.notes execute function app.check_timezone();`;

test('the next migration is written from what changed', async (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'event-sales-schema-'));
  t.after(() => rmSync(folder, { recursive: true }));
  cpSync(path.join(schemaFolder, 'foundation.sql'), path.join(folder, 'foundation.sql'));
  const write = (sql) => writeFileSync(path.join(folder, 'notes.sql'), sql);

  await onEmptyDatabase(async (connection) => {
    async function migrationAfter(from, to) {
      write(NOTES.replace(from, to));
      const schema = await describeSchema(connection, folder);
      write(NOTES);
      await connection.query('begin');
      await loadSchema(connection, folder);
      const sql = await nextMigration(connection, schema).finally(() =>
        connection.query('rollback'),
      );
      return sql.split('\n').filter(Boolean);
    }

    assert.deepEqual(await migrationAfter('create view', '-- A comment.\ncreate view'), []);
    assert.deepEqual(await migrationAfter('< 10', '< 20'), [
      'create or replace function app.is_short(body text) returns boolean language sql return length(body) < 20;',
    ]);
    assert.deepEqual(await migrationAfter('before insert', 'before update'), [
      'drop trigger check_zone on app.notes;',
      'create trigger check_zone before update on app.notes execute function app.check_timezone();',
    ]);
    assert.deepEqual(await migrationAfter('select on app.notes', 'select (id) on app.notes'), [
      'revoke select on app.notes from event_sales_member;',
      'grant select (id) on app.notes to event_sales_member;',
    ]);
    const reshaped = await migrationAfter('(body text)', '(body text, spare int default 0)');
    assert.deepEqual(
      reshaped.map((statement) => statement.split(' ', 2).join(' ')),
      [
        ...['drop policy', 'drop view', 'drop function'],
        ...['create function', 'create policy', 'create view', 'grant select'],
      ],
    );
    await assert.rejects(migrationAfter('key, body text', 'key, body text not null'), {
      message: /by hand[^]*column app\.notes\.body/,
    });
    await assert.rejects(migrationAfter('select id', 'select missing'), {
      message: /notes\.sql: create view app\.short_notes[^]*"missing" does not exist/,
    });
    await assert.rejects(migrationAfter(/^/, 'create view app.short_notes as select 1;'), {
      message: 'The schema defines view app.short_notes twice.',
    });
  });
});
