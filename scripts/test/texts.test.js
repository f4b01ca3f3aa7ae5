import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { catalogueProblems } from '../texts/catalogue.js';
import { readServerTexts, readSqlTexts } from '../texts/server.js';
import { readTexts } from '../texts/source.js';

const folder = mkdtempSync(path.join(tmpdir(), 'texts-'));
after(() => rmSync(folder, { recursive: true }));

function fileOf(source) {
  const file = path.join(folder, 'source');
  writeFileSync(file, source);
  return file;
}

function problemsOf({ uses }, catalogue) {
  const entries = Object.entries(catalogue).map(([text, wording]) => ({ text, wording }));
  return catalogueProblems(uses, entries, 'es').map(({ problem, text }) => `${problem}: ${text}`);
}

test('a text that bypasses t is found, and a screen’s name is not', () => {
  const { bare, misuses } = readTexts(
    fileOf(`
    const EARLY = t('Early');
    const A = () => <B label="tickets" onPress={() => navigate('Prices')}>Sold {\`\${n} left\`}{t(x)}</B>;`),
  );
  assert.deepEqual(
    bare.map(({ text }) => text),
    ['tickets', 'Sold', '${} left'],
  );
  assert.equal(misuses.length, 2);
});

test('missing and unused entries, and placeholders that differ, are found', () => {
  const texts = readTexts(
    fileOf(`() => [t('New'), t('{n} left', { n }), t('Hi {name}', { nom })]`),
  );
  const catalogue = { Old: 'Viejo', '{n} left': 'Quedan {m}', 'Hi {name}': 'Hola, {name}' };
  assert.deepEqual(problemsOf(texts, catalogue), [
    'unused: Old',
    'other placeholders: {n} left',
    'missing in es: New',
    'other values: Hi {name}',
  ]);
});

test('the server’s and SQL’s English needs its entry too', () => {
  const route = readServerTexts(fileOf('notFound("Cat"); invalidField("a", `Over ${most} cats`)'));
  assert.deepEqual(problemsOf(route, { 'Over {most} cats': 'Más de {most} gatos' }), [
    'missing in es: Cat not found',
  ]);
  const sql = readSqlTexts(fileOf(`app.refuse(409, 'late', format('It''s %s late', days));`));
  assert.deepEqual(problemsOf(sql, {}), ["missing in es: It's {} late"]);
});
