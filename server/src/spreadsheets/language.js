import { ENGLISH } from '#core/language';
import { translate } from '../language/translate.js';

// These stand in for a name in columns that otherwise hold people's own text.
const STAND_INS = new Set(['Total', 'Former member']);

/** A sheet with its name, its headers and the product's own words in a locale. */
export function sheetIn(locale, sheet) {
  if (locale === ENGLISH) return sheet;
  const texts = sheet.columns.filter(({ kind }) => kind === 'text');
  async function* rows() {
    for await (const row of sheet.rows) {
      const copy = { ...row };
      for (const { key, isWord } of texts) {
        if (isWord || STAND_INS.has(row[key])) copy[key] = translate(locale, row[key]);
      }
      yield copy;
    }
  }
  return {
    name: translate(locale, sheet.name),
    columns: sheet.columns.map((one) => ({ ...one, header: translate(locale, one.header) })),
    rows: rows(),
  };
}
