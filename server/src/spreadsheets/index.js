import contentDisposition from 'content-disposition';
import { localDate } from '#core/time';
import { described, idParams, object, string, text } from '../http/schemas.js';
import { localeOf } from '../language/locales.js';
import { translate } from '../language/translate.js';
import { decimalMarkOf, toCsv } from './csv.js';
import { sheetIn } from './language.js';
import { toWorkbook } from './workbook.js';

const ofKind = (kind) => (key, header) => ({ kind, key, header });

/** A sheet's columns. A row holds money in cents, and a time as an instant. */
export const column = {
  text: ofKind('text'),
  // One of the product's own words, which is translated.
  word: (key, header) => ({ kind: 'text', key, header, isWord: true }),
  count: ofKind('count'),
  money: ofKind('money'),
  time: ofKind('time'),
};

// File systems allow 255 bytes, and a character can take four.
const NAME_IN_FILE = 50;

/** A name that a person chose, fit to be part of a file's. */
export const inFileName = (name) =>
  [...name.replace(/[\p{C}/\\:*?"<>|#%]/gu, '-')].slice(0, NAME_IN_FILE).join('').trim();

/** "Noche Eléctrica 2027-01-16" */
export const eventInFileName = ({ name, startsAt, timezone }) =>
  `${inFileName(name)} ${localDate(startsAt, timezone)}`;

const FORMATS = {
  csv: { type: 'text/csv', charset: '; charset=utf-8', write: toCsv },
  xlsx: {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: toWorkbook,
  },
};

const querystring = object(
  {},
  { locale: described(text(100), "A CSV's separator and decimal mark. Unset: comma and point") },
);

/**
 * Serves `url`.csv and `url`.xlsx. `read(request)` checks the caller's rights and resolves to
 * `{fileName, currencyDigits, timezone, sheets: [{name, columns, rows}]}`. Rows may be an async
 * iterable, and sheets are read in order. A CSV holds the first sheet alone.
 */
export function addExport(app, { url, summary, read }) {
  for (const [extension, { type, charset = '', write }] of Object.entries(FORMATS)) {
    const response = { 200: { content: { [type]: { schema: string } } } };
    app.get(`${url}.${extension}`, {
      exposeHeadRoute: false,
      schema: { summary, params: idParams, querystring, response },
      async handler(request, reply) {
        const decimalMark = decimalMarkOf(request.query.locale);
        const { fileName, currencyDigits, timezone, sheets } = await read(request);
        const locale = localeOf(request);
        const translated = sheets.map((sheet) => sheetIn(locale, sheet));
        const body = await write(translated, { currencyDigits, timezone, decimalMark });
        const name = `${translate(locale, fileName)}.${extension}`;
        const fallback = name.replace(/[^ -~]/gu, '_');
        reply.header('content-disposition', contentDisposition(name, { fallback }));
        return reply.type(type + charset).send(body);
      },
    });
  }
}
