import { t } from './language.js';
import { limits } from './limits.js';

const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\u200d|\ufe0f/g;
const KEYCAP = /\d\u20e3/g;
const SYMBOL = /[\u2190-\u2bff\u{1f000}-\u{1faff}•·‣*_~]/gu;
// "[9/1/27, 21:03] Ana: " and "9/1/27, 21:03 - Ana: ", which come with copied messages.
const CHAT_STAMP = /^(\[[^\]]*\d:\d\d[^\]]*\]|\d[\d/.-]+,? \d+:\d\d[^-]{0,9}-) [^:]+:/;
const BULLET = /^([-–—>]|\[[ x]?\]|\+(?= ?\p{L})|\s)+/u;
const NUMBERING = /^(#\d+[.):]?|\(?\d+ ?[.):º°–-]+)/;
const BARE_NUMBER = /^(\d+) /;
const COMPANIONS = /\(? ?(?:\+|\b(?:plus|más|mas) ) ?(\d+)\)?/i;
const PARTY = /(?:[ (]+[x×]|×) ?(\d+)\)?$/i;
const LOOSE_NUMBER = /(?:^|[\s(,;])(\d+)(?:$|[\s),;x])/;

const tidy = (text) => text.replace(/\s+/g, ' ').trim();

const withoutDecoration = (line) =>
  tidy(line.replace(INVISIBLE, '').replace(KEYCAP, '').replace(SYMBOL, ' '))
    .replace(CHAT_STAMP, '')
    .replace(BULLET, '')
    .replace(NUMBERING, '')
    .trim();

function problemOf(name, quantity) {
  if (!/\p{L}/u.test(name)) return t('This line has no name.');
  if (name.length > limits.nameLength)
    return t('This is too long for a name. Put one name on each line.');
  if (quantity < 1 || quantity > limits.generatedAtOnce) {
    return t('A party is from 1 to {most, number} people.', { most: limits.generatedAtOnce });
  }
  if (name.includes('+') || LOOSE_NUMBER.test(name)) {
    return t('It is not clear how many people this is. Write “Carla +2” for Carla and two more.');
  }
  return name.split(/[,;]/).length > 2 ? t('Put one name on each line.') : null;
}

function readGuest(text) {
  // On a whole page with no line break, the patterns below could take seconds.
  if (text.length > 10 * limits.nameLength) return { problem: problemOf(text) };
  const companions = COMPANIONS.exec(text);
  const party = !companions && PARTY.exec(text);
  const quantity = companions ? Number(companions[1]) + 1 : Number(party?.[1] ?? 1);
  const name = tidy(text.replace(companions ? COMPANIONS : PARTY, ' ')).replace(/[\s,;:–-]+$/, '');
  return { name, quantity, problem: problemOf(name, quantity) };
}

/**
 * Reads a list as it comes from a chat, one name a line. Gives `guests: [{ name, quantity }]`, and
 * `problems: [{ text, message }]` for lines that are unclear. A heading ends in a colon.
 */
export function parseGuests(list) {
  const lines = list
    .split(/[\r\n\u2028]+/)
    .map(withoutDecoration)
    .filter((text) => /[\p{L}\d]/u.test(text) && !text.endsWith(':'));
  // "2 Carla" may be a party of two, unless the lines count up.
  const numbers = lines.flatMap((text) => BARE_NUMBER.exec(text)?.[1] ?? []);
  const isNumbered = numbers.every((number, place) => Number(number) === place + 1);

  const guests = [];
  const problems = [];
  for (const text of lines) {
    const { problem, ...guest } = readGuest(isNumbered ? text.replace(BARE_NUMBER, '') : text);
    if (problem) problems.push({ text, message: problem });
    else guests.push(guest);
  }
  return { guests, problems };
}
