import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { readNumber, toCents } from '../../src/features/imports/columns/amounts.js';
import { instantOf, readDate, readTime } from '../../src/features/imports/columns/dates.js';
import { FileRefusal } from '../../src/features/imports/refusal.js';
import { review } from './files.js';

const SEED = 20_260_314;
const check = (property, numRuns = 1000) => fc.assert(property, { seed: SEED, numRuns });
const madeOf = (pieces, maxLength) =>
  fc.array(fc.constantFrom(...pieces.split('|')), { maxLength }).map((some) => some.join(''));
const scraps = madeOf(
  '0|1|2|13|500|2026|999999|.|,|:|/|-|+| |€|$|(|e|T|Z|pm|mar|UTC|×| x |ñ|😀|\u00a0',
  9,
);

test(`any amount, written for any region, is read back to the cent (seed ${SEED})`, () => {
  const regions = {
    'en-US': 'point',
    'en-IN': 'point',
    'de-CH': 'point',
    es: 'comma',
    fr: 'comma',
  };
  const region = fc.constantFrom(...Object.entries(regions));
  check(
    fc.property(fc.nat(2_000_000_000), region, (cents, [locale, mark]) => {
      const written = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
      assert.equal(toCents(readNumber(written)[mark], 2), cents);
    }),
  );
});

test('any instant, written in any of these ways, is read back', () => {
  const form = fc.constantFrom(
    ['DD/MM/YYYY HH:mm Z', 'dmy'],
    ['M/D/YY h:mm A ZZ', 'mdy'],
    ['ddd, MMM Do YYYY h:mma z', 'dmy'],
    ['D MMMM YYYY, H:mm:ss [GMT]Z', 'mdy'],
    ['YYYY-MM-DDTHH:mm:ss.SSSZ', 'mdy'],
  );
  const zone = fc.constantFrom('Europe/Madrid', 'America/New_York', 'Asia/Kolkata');
  check(
    fc.property(fc.nat(15_000_000), form, zone, (minutes, [format, order], name) => {
      const instant = Date.UTC(2000, 0, 2, 0, minutes);
      const date = readDate(moment.tz(instant, name).format(format));
      assert.equal(instantOf(date[order], date, name), instant);
    }),
  );
});

test('scraps of numbers and dates give a real value or none', () => {
  check(
    fc.property(scraps, (text) => {
      const read = { ...readNumber(text), ...readDate(text), time: readTime(text)?.clock };
      assert.ok(!Object.values(read).some(Number.isNaN));
    }),
    5000,
  );
});

test('any table is refused, asked about or read into sales that the books can hold', async () => {
  const extra = `Order,Ticket ID,Ticket,Qty,Price,Fee,Refund,Refunded tickets,Status,Time,Barcode,
    Add-on to position ID,__proto__,constructor,`.split(',');
  const cell = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('', '0', '1', '2', '15') },
    fc.constantFrom('Paid', 'Refunded', 'Cancelled', '2× A, 1× B', '12:30'),
    scraps,
  );
  const date = fc.oneof({ weight: 5, arbitrary: fc.constant('2026-03-13') }, scraps);
  const row = fc.tuple(date, fc.array(cell, { minLength: 6, maxLength: 6 }));
  const table = [fc.shuffledSubarray(extra, { maxLength: 5 }), fc.array(row, { maxLength: 6 })];
  const answers = { problems: 'skip', amountCovers: 'order', tickets: 'byPrice' };
  let sales = 0;
  await check(
    fc.asyncProperty(...table, async (more, rows) => {
      const headers = ['Date', 'Total', ...more.map((header) => header.trim())];
      const file = [headers, ...rows].map((cells) =>
        cells.flat().slice(0, headers.length).join(';'),
      );
      const { added = [] } = await review(file.join('\n'), { answers, types: [] }).catch(
        (error) => {
          if (error instanceof FileRefusal) return {};
          throw error;
        },
      );
      for (const { quantity, refundedTickets, amount, refund, fee, at } of added) {
        assert.ok([quantity, refundedTickets, amount, refund, fee, at].every(Number.isSafeInteger));
        assert.ok(quantity >= 1 && quantity <= 1000 && refundedTickets <= quantity);
        assert.ok(refund >= 0 && refund <= amount && fee >= 0);
      }
      sales += added.length;
    }),
    400,
  );
  assert.ok(sales > 100, `only ${sales} rows were read`);
});
