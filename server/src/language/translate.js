import { catalogues } from './locales.js';

const LONGEST_TEXT = 600;
const PLACEHOLDER = /\{(\w+)(, number)?\}/g;
const DURATION = /^(\d+) (second|minute|hour)s?$/;

function patternOf(text) {
  const literal = text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
  const source = literal.replace(PLACEHOLDER, (_all, _name, isNumber) =>
    isNumber ? '(\\d[\\d,.\\s]*)' : '(.*?)',
  );
  return {
    text,
    matcher: new RegExp(`^${source}$`, 's'),
    placeholders: [...text.matchAll(PLACEHOLDER)],
    fixedLength: text.replace(PLACEHOLDER, '').length,
  };
}

// Every catalogue has the same keys. The wordiest pattern is the likeliest.
const patterns = Object.keys(Object.values(catalogues)[0])
  .filter((text) => text.includes('{') && !/, (plural|select),/.test(text))
  .map(patternOf)
  .sort((a, b) => b.fixedLength - a.fixedLength);

function valueIn(locale, [, name, isNumber], written) {
  if (isNumber) return Number(written.replace(/\D/g, ''));
  if (name === 'reason') return translate(locale, written);
  const [, count, unit] = (name === 'wait' && DURATION.exec(written)) || [];
  if (!unit) return written;
  return Number(count).toLocaleString(locale.language, {
    style: 'unit',
    unit,
    unitDisplay: 'long',
  });
}

/**
 * A finished English text in a locale. Refusals come from SQL and from threads, serve grouped
 * requests and are stored for later readers, so they are translated only on their way out.
 * A value named `reason` is a text itself, and one named `wait` is a duration.
 */
export function translate(locale, english) {
  const catalogue = catalogues[locale.language];
  if (!catalogue || !english || english.length > LONGEST_TEXT) return english;
  if (Object.hasOwn(catalogue, english) && !english.includes('{')) return locale.write(english);
  for (const { text, matcher, placeholders } of patterns) {
    const found = matcher.exec(english);
    if (!found) continue;
    const values = placeholders.map((one, index) => [
      one[1],
      valueIn(locale, one, found[index + 1]),
    ]);
    return locale.write(text, Object.fromEntries(values));
  }
  return english;
}

/** A copy of a refusal, with its `message` and any `fields` in a locale. */
export function translateRefusal(locale, { message, fields, ...refusal }) {
  const atFields = Object.entries(fields ?? {}).map(([field, text]) => [
    field,
    translate(locale, text),
  ]);
  return {
    ...refusal,
    message: translate(locale, message),
    ...(fields && { fields: Object.fromEntries(atFields) }),
  };
}
