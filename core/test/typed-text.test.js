import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseGuests } from '../src/guests.js';
import { limits } from '../src/limits.js';
import { formatTyped, parseAmount, parsePrice } from '../src/money.js';
import { EMAIL, parsePeople } from '../src/people.js';
import { parsePercent } from '../src/settlement.js';
import { fromWallClock, toWallClock } from '../src/time.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 500 });

/** Texts of mostly these pieces, so that many come close to making sense. */
const scrapsOf = (pieces, maxLength) =>
  fc
    .array(fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...pieces) }, fc.fullUnicode()), {
      maxLength,
      size: 'max',
    })
    .map((scraps) => scraps.join(''));

const numbers = scrapsOf([..."0159.,' -−€$%e５", '000', '50', '999999', 'EUR'], 6);
const currencies = fc.constantFrom(
  { currency: 'EUR', currencyDigits: 2 },
  { currency: 'JPY', currencyDigits: 0 },
  { currency: 'KWD', currencyDigits: 3 },
);

for (const [name, parse, least, most] of [
  ['price', parsePrice, 0, limits.priceCents],
  ['amount', parseAmount, 1, limits.paymentCents],
]) {
  test(`any typed ${name} gives whole cents within its limits, or says why not`, () =>
    holds(numbers, currencies, (text, money) => {
      const { cents, error } = parse(text, money);
      if (error) return assert.equal(cents, undefined);
      assert.ok(Number.isSafeInteger(cents) && cents >= least && cents <= most);
      assert.deepEqual(parse(formatTyped(cents, money), money), { cents });
    }));
}

test('any typed percentage gives one from 0 to 100, or says why not', () =>
  holds(numbers, (text) => {
    const { percent, error } = parsePercent(text);
    assert.ok(error || (percent >= 0 && percent <= 100 && Number(percent.toFixed(2)) === percent));
  }));

test('any typed date and time gives the instant that shows as it, or says why not', () => {
  const part = (most) => fc.nat(most).map((number) => String(number).padStart(2, '0'));
  const nearMisses = fc
    .tuple(fc.integer({ min: 2020, max: 2030 }), part(13), part(32), part(25), part(61))
    .map(([year, month, day, hour, minute]) => `${year}-${month}-${day}T${hour}:${minute}`);
  const zones = fc.constantFrom('Europe/Madrid', 'America/Santiago', 'Australia/Lord_Howe');
  holds(
    fc.oneof(nearMisses, scrapsOf([...'-T: 0', '2027', '03', '28'], 9)),
    zones,
    (text, zone) => {
      const { instant, error } = fromWallClock(text, zone);
      if (!error) assert.equal(toWallClock(instant, zone), text);
    },
  );
});

test('any pasted list of emails gives each address once, and nothing else as an address', () => {
  const pieces = [
    ...'<>",;|\t\n @.(',
    'ana@example.com',
    'BEN@Example.com',
    'Ana Soler',
    'mailto:',
  ];
  holds(scrapsOf(pieces, 20), (text) => {
    const { people, unread } = parsePeople(text);
    const emails = people.map(({ email }) => email);
    assert.equal(new Set(emails).size, emails.length);
    for (const { email, name } of people) {
      assert.ok(EMAIL.test(email) && email === email.toLowerCase() && !unread.includes(email));
      assert.ok([...name].length <= limits.nameLength);
    }
  });
});

test('any pasted guest list gives parties that can be stored, at most one a line', () => {
  const pieces = [
    ...'+x×()#.:,- 0129•\n\n',
    'Carla',
    'Íñigo Ruiz',
    ' plus ',
    '[9/1/27, 21:03] Ana: ',
    '🎉',
  ];
  holds(scrapsOf(pieces, 20), (text) => {
    const { guests, problems } = parseGuests(text);
    assert.ok(guests.length + problems.length <= text.split(/[\r\n\u2028]/).length);
    for (const { name, quantity } of guests) {
      assert.ok(/\p{L}/u.test(name) && name === name.trim() && name.length <= limits.nameLength);
      assert.ok(Number.isInteger(quantity) && quantity >= 1 && quantity <= limits.generatedAtOnce);
    }
    for (const { message } of problems) assert.ok(message);
  });
});

test('a megabyte on one line is no guest', () => {
  for (const filler of [' (', ', ', '-']) {
    const page = `Carla${filler.repeat(500_000)}z`;
    assert.match(parseGuests(page).problems[0].message, /too long for a name/);
  }
});
