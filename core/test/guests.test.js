import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseGuests } from '../src/guests.js';

const read = (list) => parseGuests(list).guests.map(({ name, quantity }) => `${name}=${quantity}`);

test('a list is read as it comes from a chat', () => {
  const lines = {
    'Carla +2': 'Carla=3',
    '•\u2060  \u2060Iván Soto': 'Iván Soto=1',
    "- Seán O'Brien (+1)": "Seán O'Brien=2",
    '12. Ana-María + 3': 'Ana-María=4',
    '3) Vega, Lucía,': 'Vega, Lucía=1',
    '4.- Pau más 1': 'Pau=2',
    '1️⃣ Noa 🎉+1': 'Noa=2',
    '*Max* x3': 'Max=3',
    '[9/1/27, 21:03:11] Ana: Leo+1': 'Leo=2',
    '9/1/27, 9:03 pm - Ana: 王芳': '王芳=1',
    'Eva\t+4': 'Eva=5',
  };
  const list = `*Friday's list:*\r\n\r\n${Object.keys(lines).join('\n \n')}\n-----\n13.`;
  assert.deepEqual(read(list), Object.values(lines));
  assert.deepEqual(parseGuests(list).problems, []);
});

test('bare numbers are numbering only when they count up', () => {
  assert.deepEqual(read('1 Ana\n2 Ben +1\n3 Cy'), ['Ana=1', 'Ben=2', 'Cy=1']);
  assert.equal(parseGuests('2 Ana\n4 Ben').problems.length, 2);
});

test('an unclear line is named, and never guessed at', () => {
  const unclear = [
    'Carla 2',
    'Carla (3)',
    'Ana + Ben',
    '+2',
    'Leo +20',
    'Leo +34 600 111 222',
    'Ana, Ben, Cy',
    'a'.repeat(81),
  ];
  const { guests, problems } = parseGuests(unclear.join('\n'));
  assert.deepEqual(guests, []);
  assert.deepEqual(
    problems.map(({ text }) => text),
    unclear,
  );
});
