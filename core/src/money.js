import { currentLocale, t } from './language.js';
import { limits } from './limits.js';

const frames = new Map();

/** What the region writes before and after a number in some style: `["€", ""]` or `["", " €"]`. */
function frameOf(style, currency, tag = currentLocale().numberTag) {
  const key = `${tag}:${currency ?? style}`;
  if (!frames.has(key)) {
    // In English only the yen is "¥", though some regions would write "JP¥" or "JPY".
    const written = currency === 'JPY' && tag.startsWith('en-') ? 'en' : tag;
    const zero = new Intl.NumberFormat(written, { style, ...(currency && { currency }) }).format(0);
    frames.set(key, zero.split(/0(?:\D0+)?/));
  }
  return frames.get(key);
}

/** 1248 → "1,248", and in Spain 12480 → "12.480" */
export const formatCount = (count) => currentLocale().numbers.format(count);

/** 1 → "1 ticket", 1248 → "1,248 tickets" */
export const formatTickets = (count) =>
  t('{count, plural, one {# ticket} other {# tickets}}', { count });

const withDecimalMark = (number) => String(number).replace('.', currentLocale().decimalMark);

/** 12.5 → "12.5%", and in Spain "12,5 %". Given as text, "20.0", it keeps its decimals. */
export const formatRate = (percent) =>
  frameOf('percent').join(
    typeof percent === 'string' ? withDecimalMark(percent) : formatCount(percent),
  );

/** 1550 → "15.50", for spreadsheets. Cut as text, because dividing would round. */
export function formatDecimal(cents, { currencyDigits }) {
  const digits = String(Math.abs(cents)).padStart(currencyDigits + 1, '0');
  const point = digits.length - currencyDigits;
  const fraction = currencyDigits ? `.${digits.slice(point)}` : '';
  return `${cents < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

/** The same as the region would type it, for a field: "15,50". */
export const formatTyped = (cents, money) => withDecimalMark(formatDecimal(cents, money));

/** 1234550 → "€12,345.50" or "12.345,50 €". Any event or organization serves as `money`. */
export function formatMoney(cents, money) {
  const amount = formatTyped(Math.abs(cents), money).replace(/^\d+/, (whole) =>
    formatCount(Number(whole)),
  );
  return `${cents < 0 ? '−' : ''}${frameOf('currency', money.currency).join(amount)}`;
}

function withoutCurrency(text, currency) {
  const [english, local] = ['en', currentLocale().numberTag].map((tag) =>
    frameOf('currency', currency, tag).join('').trim().toUpperCase(),
  );
  // People type "$" for "MX$".
  const signs = [currency, english, local, english.replace(/^[A-Z]+/, '')];
  const sign = signs.find((one) => one && (text.startsWith(one) || text.endsWith(one)));
  return sign ? text.replace(sign, '').trim() : text;
}

const THOUSANDS = /^[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$/;

/** Splits "1.500,00" into whole "1500" and fraction "00"; null if it is no number. */
function splitNumber(text) {
  const [, whole = text, point, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (/^\d*$/.test(whole)) return whole || fraction ? { whole, fraction } : null;
  if (!THOUSANDS.test(whole) || whole.includes(point)) return null;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

const PRICE = {
  range: [0, limits.priceCents],
  missing: () => t('Enter a price'),
  tooLow: () => t('A price cannot be negative'),
  tooHigh: (most) => t('The highest price is {most}', { most }),
  unreadable: (currency, example) =>
    t('Enter a price in {currency}, such as {example}', { currency, example }),
};
const AMOUNT = {
  range: [1, limits.paymentCents],
  missing: () => t('Enter an amount'),
  tooLow: () => t('Enter an amount above 0'),
  tooHigh: (most) => t('The highest amount is {most}', { most }),
  unreadable: (currency, example) =>
    t('Enter an amount in {currency}, such as {example}', { currency, example }),
};

function parseMoney(text, money, { range: [least, most], ...errors }) {
  const { currency, currencyDigits } = money;
  const typed = withoutCurrency(text.normalize('NFKC').trim().toUpperCase(), currency);
  if (!typed) return { error: errors.missing() };
  if (/^[-−]/.test(typed)) return { error: errors.tooLow() };

  const oneSeparator = /^[1-9]\d{0,2}[.,]\d{3}$/.test(typed) && currencyDigits > 0;
  // With three decimals, "1.500" is how the app itself writes one and a half.
  if (oneSeparator && !(currencyDigits >= 3 && typed.includes(currentLocale().decimalMark))) {
    const thousands = typed.replace(/\D/, '');
    const decimal = withDecimalMark(Number(typed.replace(',', '.')));
    if (typed.slice(-3).replace(/0+$/, '').length > currencyDigits) {
      return {
        error: t(
          'Prices in {currency} have at most {digits} decimals. If you mean {thousands}, type it with no separator',
          { currency, digits: currencyDigits, thousands },
        ),
      };
    }
    return {
      error: t('{typed} could mean {thousands} or {decimal}. Type the one you mean', {
        typed,
        thousands,
        decimal,
      }),
    };
  }

  const number = splitNumber(
    THOUSANDS.test(typed) && !oneSeparator ? typed.replace(/\D/g, '') : typed,
  );
  if (!number) {
    const example = formatTyped(15 * 10 ** currencyDigits, money);
    return { error: errors.unreadable(currency, example) };
  }

  const fraction = number.fraction.replace(/0+$/, '');
  if (fraction.length > currencyDigits) {
    const error = currencyDigits
      ? t('Prices in {currency} have at most {digits} decimals', {
          currency,
          digits: currencyDigits,
        })
      : t('Prices in {currency} have no decimals', { currency });
    return { error };
  }
  const cents = Number(number.whole + fraction.padEnd(currencyDigits, '0'));
  if (cents > most) return { error: errors.tooHigh(formatMoney(most, money)) };
  return cents < least ? { error: errors.tooLow() } : { cents };
}

/** Reads a typed price. Gives `{ cents }`, or `{ error }` to show beside the field. */
export const parsePrice = (text, money) => parseMoney(text, money, PRICE);

/** The same for money that changes hands, which is never 0 and may be more than any price. */
export const parseAmount = (text, money) => parseMoney(text, money, AMOUNT);
