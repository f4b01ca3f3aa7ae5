import { limits } from './limits.js';

const countFormat = new Intl.NumberFormat('en');
const prefixes = new Map();

/** What precedes an amount: "€", "¥", "CHF ". */
export function currencyPrefix(currency) {
  if (!prefixes.has(currency)) {
    const zero = new Intl.NumberFormat('en', { style: 'currency', currency }).format(0);
    prefixes.set(currency, zero.replace(/0(\.0+)?$/, ''));
  }
  return prefixes.get(currency);
}

/** 1248 → "1,248" */
export const formatCount = (count) => countFormat.format(count);

/** 1 → "1 ticket", 1248 → "1,248 tickets" */
export const formatTickets = (count) => `${formatCount(count)} ticket${count === 1 ? '' : 's'}`;

/** 12.5 → "12.5%" */
export const formatRate = (percent) => `${formatCount(percent)}%`;

/** 1550 → "15.50", for fields and spreadsheets. Cut as text, because dividing would round. */
export function formatDecimal(cents, { currencyDigits }) {
  const digits = String(Math.abs(cents)).padStart(currencyDigits + 1, '0');
  const point = digits.length - currencyDigits;
  const fraction = currencyDigits ? `.${digits.slice(point)}` : '';
  return `${cents < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

/** 1234567890 → "€12,345,678.90". Any event or organization serves as `money`. */
export function formatMoney(cents, money) {
  const amount = formatDecimal(Math.abs(cents), money).replace(/^\d+/, (whole) =>
    formatCount(Number(whole)),
  );
  return `${cents < 0 ? '−' : ''}${currencyPrefix(money.currency)}${amount}`;
}

function withoutCurrency(text, currency) {
  const prefix = currencyPrefix(currency).trim().toUpperCase();
  // People type "$" for "MX$".
  const signs = [currency, prefix, prefix.replace(/^[A-Z]+/, '')];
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
  missing: 'Enter a price',
  tooLow: 'A price cannot be negative',
  tooHigh: (most) => `The highest price is ${most}`,
  unreadable: (currency, example) => `Enter a price in ${currency}, such as ${example}`,
};
const AMOUNT = {
  range: [1, limits.paymentCents],
  missing: 'Enter an amount',
  tooLow: 'Enter an amount above 0',
  tooHigh: (most) => `The highest amount is ${most}`,
  unreadable: (currency, example) => `Enter an amount in ${currency}, such as ${example}`,
};

function parseMoney(text, money, { range: [least, most], ...errors }) {
  const { currency, currencyDigits } = money;
  const typed = withoutCurrency(text.normalize('NFKC').trim().toUpperCase(), currency);
  if (!typed) return { error: errors.missing };
  if (/^[-−]/.test(typed)) return { error: errors.tooLow };

  const oneSeparator = /^[1-9]\d{0,2}[.,]\d{3}$/.test(typed) && currencyDigits > 0;
  // With three decimals, "1.500" is how the app itself writes one and a half.
  if (oneSeparator && !(currencyDigits >= 3 && typed.includes('.'))) {
    const [thousands, decimal] = [typed.replace(/\D/, ''), Number(typed.replace(',', '.'))];
    if (typed.slice(-3).replace(/0+$/, '').length > currencyDigits) {
      return {
        error: `Prices in ${currency} have at most ${currencyDigits} decimals. If you mean ${thousands}, type it with no separator`,
      };
    }
    return { error: `${typed} could mean ${thousands} or ${decimal}. Type the one you mean` };
  }

  const number = splitNumber(
    THOUSANDS.test(typed) && !oneSeparator ? typed.replace(/\D/g, '') : typed,
  );
  if (!number) {
    const example = formatDecimal(15 * 10 ** currencyDigits, money);
    return { error: errors.unreadable(currency, example) };
  }

  const fraction = number.fraction.replace(/0+$/, '');
  if (fraction.length > currencyDigits) {
    const allowed = currencyDigits ? `at most ${currencyDigits}` : 'no';
    return { error: `Prices in ${currency} have ${allowed} decimals` };
  }
  const cents = Number(number.whole + fraction.padEnd(currencyDigits, '0'));
  if (cents > most) return { error: errors.tooHigh(formatMoney(most, money)) };
  return cents < least ? { error: errors.tooLow } : { cents };
}

/** Reads a typed price. Gives `{ cents }`, or `{ error }` to show beside the field. */
export const parsePrice = (text, money) => parseMoney(text, money, PRICE);

/** The same for money that changes hands, which is never 0 and may be more than any price. */
export const parseAmount = (text, money) => parseMoney(text, money, AMOUNT);
