import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { limits } from '../src/limits.js';
import { formatDecimal, formatMoney, formatTickets, parsePrice } from '../src/money.js';

const EUR = { currency: 'EUR', currencyDigits: 2 };
const JPY = { currency: 'JPY', currencyDigits: 0 };
const KWD = { currency: 'KWD', currencyDigits: 3 };
const MXN = { currency: 'MXN', currencyDigits: 2 };

test('amounts show in the minor unit of their currency, exactly', () => {
  assert.equal(formatMoney(1234567890, EUR), '€12,345,678.90');
  assert.equal(formatMoney(5, EUR), '€0.05');
  assert.equal(formatMoney(-0, EUR), '€0.00');
  assert.equal(formatMoney(-3000, EUR), '−€30.00');
  assert.equal(formatMoney(1500, JPY), '¥1,500');
  assert.equal(formatMoney(1500, KWD), 'KWD\u00a01.500');
  assert.equal(formatMoney(Number.MAX_SAFE_INTEGER, EUR), '€90,071,992,547,409.91');
});

test('the plain form has no symbol and no grouping', () => {
  assert.equal(formatDecimal(-123456, EUR), '-1234.56');
  assert.equal(formatDecimal(1500, JPY), '1500');
});

test('tickets are counted in words', () => {
  assert.deepEqual([0, 1, 1248].map(formatTickets), ['0 tickets', '1 ticket', '1,248 tickets']);
});

test('prices are read as people type them', () => {
  const cases = [
    [EUR, 1500, ['15', ' €15 ', '15 €', 'eur 15', '15.', '15,00', '１５']],
    [EUR, 1550, ['15.5', '15,50']],
    [EUR, 50, ['.5', '0,5', '0.500']],
    [EUR, 150000, ['1.500,00', '1,500.00', '1 500', '1\u00a0500,00', "1'500.00", '1500']],
    [EUR, 100000000, ['1.000.000', '1,000,000']],
    [JPY, 1500, ['1500', '¥1,500', '1.500', '￥1500', '1500.00']],
    [KWD, 1500, ['1.500', '1,5']],
    [MXN, 1500, ['$15', 'MX$15']],
  ];
  for (const [money, cents, texts] of cases) {
    for (const text of texts) assert.deepEqual(parsePrice(text, money), { cents }, text);
  }
});

test('a price that cannot be read says why', () => {
  const cases = [
    [EUR, '1.500 could mean 1500 or 1.5. Type the one you mean', ['1.500']],
    [KWD, '1,500 could mean 1500 or 1.5. Type the one you mean', ['1,500']],
    [
      EUR,
      'Prices in EUR have at most 2 decimals. If you mean 15555, type it with no separator',
      ['15.555', '15,555'],
    ],
    [EUR, 'Enter a price', ['', ' € ']],
    [EUR, 'A price cannot be negative', ['-5', '−€5']],
    [EUR, 'Enter a price in EUR, such as 15.00', ['$15', '1e3', '.', '1.2.3', '15 50', '1.500.00']],
    [EUR, 'Prices in EUR have at most 2 decimals', ['0.125', '1500.555']],
    [JPY, 'Prices in JPY have no decimals', ['15.5']],
    [EUR, 'The highest price is €1,000,000.00', ['1000000.01', '9'.repeat(400)]],
  ];
  for (const [money, error, texts] of cases) {
    for (const text of texts) assert.deepEqual(parsePrice(text, money), { error }, text);
  }
});

test('any price that the app writes reads back the same', () => {
  const price = fc.integer({ min: 0, max: limits.priceCents });
  const property = fc.property(price, fc.constantFrom(EUR, JPY, KWD, MXN), (cents, money) => {
    assert.deepEqual(parsePrice(formatMoney(cents, money), money), { cents });
    assert.deepEqual(parsePrice(formatDecimal(cents, money), money), { cents });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
