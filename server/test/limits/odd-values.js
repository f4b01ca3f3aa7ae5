import fc from 'fast-check';

const SEED = 20_270_106;
const asCursor = (...values) => Buffer.from(values.join('\n')).toString('base64url');
const NO_ID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [undefined, null, true, 7, 'seven', [], [null], {}, { toString: 1 }];
const TEXTS = [
  ...['', ' \t\u00a0', 'a\0b', 'a\r\nb\u0007\u001b\u007f', 'a\ud83d', '\udfffa', '\ufeff\u202e'],
  ...['👩‍👩‍👧 Ñandú', `O'Brien "Jr" \\ %_ {1,2} $1 \\u0000`, 'constructor', 'x'.repeat(6000)],
  ...fc.sample(fc.string({ unit: 'binary', minLength: 10 }), { seed: SEED, numRuns: 2 }),
];
const NUMBERS = [0, -1, 1.5, 1e-7, 2 ** 31, 2 ** 53, 1e21, -1e308, '12', '1,5'];
const BY_FORMAT = {
  uuid: [NO_ID, `{${NO_ID}}`, NO_ID.replaceAll('-', '')],
  email: ['ñandú@例え.jp', 'a@b', 'a@b.c, d@e.f', `${'İ'.repeat(120)}@example.com`],
  uri: ['example.com', 'http://', 'mailto:a@example.com', `http://example.com/${'ñ'.repeat(900)}`],
  'time-zone': ['+02:00', 'utc', 'CET', 'Etc/GMT-14', 'Factory', 'US/Pacific-New', 'Europe/Kyiv'],
  'date-time': [
    ...['0000-01-01T00:00Z', '99999-01-01T00:00Z', '2027-02-30T10:00Z', '2027-01-16T24:00Z'],
    ...['2016-12-31T23:59:60Z', '2000-01-01T00:00+23:59', '2999-12-31T23:59:59.9999999-23:59'],
    ...['2027-01-16', '2027-01-16T10:00', '16/01/2027 10:00', 'infinity', 1_800_000_000_000],
  ],
};

// Every list's cursor holds two or three of: an instant, a name, an id and a number.
const SORT_VALUES = [
  ...['', '\0', 'ñ', '1.5', '-1', '99999999999', '1e999999', '0000-01-01', '2027-02-30'],
  ...['294277-01-01', 'infinity', '2027-01-16 10:00+99', '2027-01-16 10:00 Mars/Base'],
];
const CURSORS = SORT_VALUES.flatMap((value) => [
  asCursor(value, NO_ID),
  asCursor(value, NO_ID, 1),
  asCursor(value, value, NO_ID),
  asCursor('2027-01-16', NO_ID, value),
]);

/** What people and programs might send in a field with this schema, its own bounds included. */
export function oddValuesFor(name, { type, format, minimum, maximum, maxLength, enum: choices }) {
  const values = [...WRONG_TYPES, ...(choices ?? []), ...(BY_FORMAT[format] ?? [])];
  if (type.includes('integer')) values.push(...NUMBERS, minimum, maximum, maximum + 1);
  if (type.includes('string')) values.push(...TEXTS);
  if (maxLength) values.push('🎟'.repeat(maxLength), 'ß'.repeat(maxLength));
  return name === 'cursor' ? [...values, ...CURSORS] : values;
}

/** `{path, schema}` for the value itself and each field inside it. A list gives its first entry. */
export function fieldsOf(schema, path = []) {
  const inside = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ path, schema }, ...inside.flatMap(([key, field]) => fieldsOf(field, [...path, key]))];
}

/** A copy of `whole` with `value` at `path`. */
export function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const inner = withValue(whole?.[key], rest, value);
  return key === 0 ? [inner] : { ...whole, [key]: inner };
}
