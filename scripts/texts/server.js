import { readFileSync } from 'node:fs';
import { readTexts } from './source.js';

const FOR_PROGRAMMERS =
  /^(summary|described|description|about|\w+Route|query|sql|error|warn|debug|close|Error|map)$/;
const ALWAYS_SHOWN = /^(ApiError|invalidField|tooManyRequests|atMost|decorateRequest|fileName)$/;
const MADE_ELSEWHERE = /^(\$\{\} not found|1 second|General)$/;
const REFUSAL_IN_SQL = /'([A-Z][a-z]*(?:''s|,)? (?:[^']|'')*|%s [a-z]+ (?:[^']|'')*)'/g;

/** What is left of a text without its values, by which the server's English finds its entry. */
export const shapeOf = (text) =>
  text.replace(/\{\w+(, number)?\}|%s( %s)?|\$\{\}( \$\{\})?/g, '{}');

/** The server writes most texts in plain English, and translates them on their way out. */
export function readServerTexts(file) {
  const { uses, bare, misuses } = readTexts(file);
  for (const { place, text, within } of bare) {
    const inner = within.findLast(Boolean);
    if (within.some((name) => FOR_PROGRAMMERS.test(name) && (name === inner || name === 'summary')))
      continue;
    if (/^(notFound|oneRow)$/.test(inner)) uses.push({ place, shape: `${text} not found` });
    else if (!MADE_ELSEWHERE.test(text) && (ALWAYS_SHOWN.test(inner) || /^[A-Z“]/.test(text)))
      uses.push({ place, shape: shapeOf(text) });
  }
  return { uses, bare: [], misuses };
}

export function readSqlTexts(file) {
  const sql = readFileSync(file, 'utf8').replace(/--.*|raise exception[^;]*/g, '');
  const uses = [...sql.matchAll(REFUSAL_IN_SQL)].map(([, text]) => ({
    place: file,
    shape: shapeOf(text.replaceAll("''", "'")),
  }));
  return { uses, bare: [], misuses: [] };
}
