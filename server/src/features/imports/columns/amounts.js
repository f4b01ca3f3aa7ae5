import { limits } from '#core/limits';
import { importLimits } from '#core/imports';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const NOTHING = /^(free|gratis|gratuit[oa]?|\p{Sc}? ?[-–—] ?\p{Sc}?)$/iu;
const WRITTEN = /^([^\d.,]*(?:\p{L}\.)? ?)([.,]?\d(?:[\d.,' ’]*\d)?)[.,]?(\D*)$/u;
const UNDER_MARK = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,' ’]\d{2,3})*[,' ’]\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.' ’]\d{3})+)(?:,(\d+))?$/,
};
export const MOST_CENTS = limits.priceCents * importLimits.rowTickets;

function under(mark, digits) {
  const [, whole, fraction = '0'] = UNDER_MARK[mark].exec(digits) ?? [];
  return whole === undefined ? null : Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/**
 * What a cell is worth under each decimal mark, and the currency sign beside it:
 * "1.500 €" → `{point: 1.5, comma: 1500, sign: '€'}`. Null if it is no number.
 */
export function readNumber(cell) {
  if (typeof cell === 'number') return { point: cell, comma: cell, sign: '' };
  if (cell.length > 40) return null;
  if (/^\d(\.\d+)?e[+-]\d\d?$/i.test(cell)) return readNumber(Number(cell));
  if (NOTHING.test(cell)) return { point: 0, comma: 0, sign: '' };
  const [, before, digits, after] =
    WRITTEN.exec(cell.normalize('NFKC').replace(/[.,]-$/, '')) ?? [];
  if (!digits) return null;
  const [point, comma] = [under('point', digits), under('comma', digits)];
  if (point === null && comma === null) return null;
  const direction = /[-−(]/.test(before + after) ? -1 : 1;
  const signed = (value) => value && value * direction;
  const sign = (before + after).replace(/[-−+(). ]/g, '').toUpperCase();
  return { point: signed(point), comma: signed(comma), sign };
}

/** The decimal mark that these numbers prove, unless they prove neither or both. */
export function markShownBy(numbers) {
  const point = numbers.some((number) => number.comma === null);
  const comma = numbers.some((number) => number.point === null);
  if (point !== comma) return point ? 'point' : 'comma';
}

export const dependsOnMark = ({ point, comma }) =>
  point !== null && comma !== null && point !== comma;

/** Rounds half up, and ignores the noise of binary fractions: 1.005 is 101 cents. */
export const toCents = (value, currencyDigits) =>
  Math.round(Number((value * 10 ** currencyDigits).toPrecision(15)));

/** Whether a sign or code, in capitals, names any currency. */
export const isCurrency = (sign) =>
  CURRENCIES.has(sign) || /^\p{L}{0,3}\p{Sc}\p{L}{0,3}$/u.test(sign);

/** Every way to write one currency, in capitals: "EUR", "€", "EUROS". */
export function signsOf(currency) {
  const written = (locale, currencyDisplay, count) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay })
      .formatToParts(count)
      .find(({ type }) => type === 'currency')
      .value.normalize('NFKC')
      .replace(/[. ]/g, '')
      .toUpperCase();
  const narrow = written('en', 'narrowSymbol', 1);
  const name = written('en', 'name', 2);
  const country = currency.slice(0, 2);
  return new Set([
    ...['', currency, narrow, narrow + currency, currency + narrow, country + narrow],
    ...[written('en', 'symbol', 1), name, name.replace(/S$/, '')],
  ]);
}
