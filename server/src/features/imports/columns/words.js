const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
// How spreadsheets are told that a cell is text: ="00123", or '=not a formula.
const GUARDED = /^="(.*)"$|^'([=+\-@].*)$/;

const CLEAN = /^(?![ ='])(?!.* {2})[ -~À-ÿ]*(?<! )$/;

/** A cell as clean text of at most `length` characters. */
export function tidy(cell = '', length = 1000) {
  const text = String(cell);
  if (text.length <= length && CLEAN.test(text)) return text;
  return text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(GUARDED, '$1$2')
    .normalize()
    .slice(0, length)
    .toWellFormed();
}

const unaccented = (text) => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');

/** What names share when they differ only in case, accents or spaces. */
export const nameKey = (name) => unaccented(name).toLowerCase().replace(/\s/g, '');

/** Lower-case words with no accents or punctuation: "Nº_de Pedido" → "no de pedido". */
export const wordsOf = (text) =>
  unaccented(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** The same with no spaces either, so that "orderId" and "Order ID" meet. */
export const termKey = (text) => wordsOf(text).replaceAll(' ', '');

/** The keys of a comma-separated list of terms. */
export const terms = (list) => list.split(',').map(termKey);

/** A column has few different values, so each is worked out once. */
export function once(read) {
  const known = new Map();
  return (value) => {
    if (!known.has(value)) known.set(value, read(value));
    return known.get(value);
  };
}
