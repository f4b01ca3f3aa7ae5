import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { availability } from '../src/availability.js';
import spanish from '../src/catalogues/es/core.js';
import {
  createLocale,
  ENGLISH,
  languageAmong,
  t,
  takeLocaleFrom,
  worded,
} from '../src/language.js';
import { formatMoney, formatRate, formatTickets, formatTyped, parsePrice } from '../src/money.js';
import { periodLabel } from '../src/periods.js';
import { formatChange } from '../src/shares.js';
import { formatDateTime } from '../src/time.js';

const EUR = { currency: 'EUR', currencyDigits: 2 };
const MXN = { currency: 'MXN', currencyDigits: 2 };
const CLP = { currency: 'CLP', currencyDigits: 0 };
const KWD = { currency: 'KWD', currencyDigits: 3 };
const PEN = { currency: 'PEN', currencyDigits: 2 };

function speak(language, region) {
  const locale = createLocale({ language, region, catalogue: language === 'es' ? spanish : {} });
  takeLocaleFrom(() => locale);
}
after(() => takeLocaleFrom(() => ENGLISH));

test('money follows the region, whatever the language, and is never rounded', () => {
  speak('es', 'es-MX');
  assert.equal(formatMoney(1234550, MXN), '$12,345.50');
  speak('en', 'es-ES');
  assert.equal(formatMoney(1234550, EUR), '12.345,50\u00a0€');
  assert.equal(formatMoney(-Number.MAX_SAFE_INTEGER, EUR), '−90.071.992.547.409,91\u00a0€');
  assert.equal(formatRate(12.25), '12,25\u00a0%');
  assert.equal(formatChange(20), '+20,0\u00a0%');
});

test('1500 in JPY is ¥1,500 on any English phone', () => {
  for (const region of ['en', 'en-US', 'en-GB', 'en-AU', 'en-CA']) {
    speak('en', region);
    assert.equal(formatMoney(1500, { currency: 'JPY', currencyDigits: 0 }), '¥1,500', region);
  }
});

test('an amount that the app wrote reads back the same in every region', () => {
  for (const region of ['es-ES', 'es-MX', 'es-AR', 'es-PE', 'es-419', 'fr-FR', 'de-CH', 'en-US']) {
    speak('es', region);
    for (const money of [EUR, MXN, CLP, KWD, PEN]) {
      for (const cents of [0, 5, 1500, 1234550]) {
        for (const text of [formatTyped(cents, money), formatMoney(cents, money)]) {
          assert.deepEqual(parsePrice(text, money), { cents }, `${text} in ${region}`);
        }
      }
    }
  }
});

test('Spanish has its own plurals, dates and errors', () => {
  speak('es', 'es-ES');
  assert.deepEqual([0, 1, 12480, 1e6].map(formatTickets), [
    '0 entradas',
    '1 entrada',
    '12.480 entradas',
    '1.000.000 entradas',
  ]);
  assert.equal(availability({ capacity: 2, sold: 1 }).label, 'Queda 1');
  assert.equal(availability({ capacity: 3, sold: 1 }).label, 'Quedan 2');
  const at = '2027-01-16T23:30:00Z';
  assert.equal(formatDateTime(at, 'Europe/Madrid', at), 'dom 17 ene, 00:30');
  assert.equal(periodLabel('2026-09-01', 'month', 'long'), 'septiembre de 2026');
  assert.match(parsePrice('1.500', EUR).error, /^1.500 puede ser 1500 o 1,5\./);
});

test('a constant follows a change of language, and a hint is never shown', () => {
  const look = worded({ icon: 'lock', label: () => t('Sold out') });
  speak('es');
  assert.deepEqual({ ...look }, { icon: 'lock', label: 'Agotado' });
  speak('en');
  assert.equal(look.label, 'Sold out');
  assert.equal(t('Open|a balance'), 'Open');
  assert.equal(t('{name} sold out', { name: "{x} <b>'#" }), "{x} <b>'# sold out");
});

test('the first language with a catalogue is chosen', () => {
  assert.equal(languageAmong([null, 'ca-ES', 'ES_es', 'en']), 'es');
  assert.equal(languageAmong(['de', 'constructor']), 'en');
});
