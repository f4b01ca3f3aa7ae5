import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namesakesAmong, parsePeople } from '../src/people.js';

const read = (text) => parsePeople(text).people.map(({ email, name }) => `${name}|${email}`);

test('addresses are found however they are separated', () => {
  for (const between of [
    ',',
    ', ',
    '; ',
    ' ',
    '\t',
    '\n',
    '\r\n\r\n',
    ' | ',
    ' / ',
    '，',
    '\u00a0',
  ]) {
    const text = ['Ana@Example.com', "o'neil@example.co.uk", 'ana@example.com '].join(between);
    assert.deepEqual(read(text), ['|ana@example.com', "|o'neil@example.co.uk"], between);
    assert.deepEqual(parsePeople(text).unread, []);
  }
});

test('names come from a mail header, a spreadsheet or a chat', () => {
  assert.deepEqual(read('"Soler, Ana" <ana@example.com>, Ben J. Castro <mailto:ben@example.com>'), [
    'Soler, Ana|ana@example.com',
    'Ben J. Castro|ben@example.com',
  ]);
  assert.deepEqual(read('Ana\tSoler\tana@example.com\t600 123 456\nben@example.com,Ben'), [
    'Ana Soler|ana@example.com',
    'Ben|ben@example.com',
  ]);
  assert.deepEqual(read('1. Íñigo (inigo@example.com)\n- "\u200bzoe@example.com".'), [
    'Íñigo|inigo@example.com',
    '|zoe@example.com',
  ]);
});

test('whatever is no address is reported, and costs no other', () => {
  const text = 'ana@example.com, ben@example, cris.example.com, Dani, eva@example.com\nFran Gil';
  assert.deepEqual(read(text), ['|ana@example.com', '|eva@example.com']);
  assert.deepEqual(parsePeople(text).unread, [
    'ben@example',
    'cris.example.com',
    'Dani',
    'Fran Gil',
  ]);
});

test('namesakes are found whatever their case, accents and spaces', () => {
  const people = ['Ána  Soler', 'ana soler', 'Ana Gil'].map((displayName) => ({ displayName }));
  assert.deepEqual(people.map(namesakesAmong(people)), [true, true, false]);
});
