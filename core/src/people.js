import { limits } from './limits.js';

export const EMAIL = /^[^\s\p{C}@<>(),;:"\\[\]]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

// A quoted name, an address in angle brackets, a separator, or a word.
const PIECE = /"[^"@]*"|<[^<>]*>|[,;|\t、]|[^\s,;|、<>"]+/g;
const SEPARATOR = /^[,;|\t、]$/;
const MEANT_AS_ADDRESS = /^<|@|\p{L}\.\p{L}{2}/u;

const bareAddress = (piece) =>
  piece
    .replace(/^[\s<(['“‘]*(mailto:)?/i, '')
    .replace(/[\s>)\]'”’.:]{1,9}$/, '')
    .toLowerCase();

const nameFrom = (words) =>
  [...words.join(' ').replaceAll('"', '').trim()].slice(0, limits.nameLength).join('');

function readLine(line) {
  const entries = [];
  const loose = [];
  let words = [];
  for (const piece of [...(line.match(PIECE) ?? []), ',']) {
    const isAddress = !piece.startsWith('"') && MEANT_AS_ADDRESS.test(piece);
    if (!isAddress && !SEPARATOR.test(piece)) {
      if (words.length > 0 || /\p{L}/u.test(piece)) words.push(piece);
      continue;
    }
    const named = piece.startsWith('<');
    if (isAddress) entries.push({ email: bareAddress(piece), name: named ? nameFrom(words) : '' });
    if (!named && words.length > 0) loose.push(nameFrom(words));
    words = [];
  }
  // A row of a spreadsheet, or "Soler, Ana <ana@example.com>".
  if (entries.length === 1) return [{ ...entries[0], name: nameFrom([...loose, entries[0].name]) }];
  return [...entries, ...loose.map((text) => ({ email: text }))];
}

const isReadable = ({ email }) => email.length <= limits.emailLength && EMAIL.test(email);

/**
 * Reads a pasted list of addresses, however they are separated. Gives `people`, each once as
 * `{ email, name }`, and `unread`: whatever else was in it.
 */
export function parsePeople(text) {
  const plain = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const entries = plain.split(/[\r\n\u2028]+/).flatMap(readLine);
  const people = new Map();
  for (const { email, name } of entries.filter(isReadable)) {
    people.set(email, { email, name: people.get(email)?.name || name });
  }
  const unread = entries.filter((entry) => entry.email && !isReadable(entry));
  return { people: [...people.values()], unread: [...new Set(unread.map(({ email }) => email))] };
}

/** What a name is searched and compared by: no case, accents or extra spaces. */
export const plainName = (name) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Gives a test of whether one of `people` shares their name with another of them. */
export function namesakesAmong(people) {
  const keyOf = ({ displayName }) => plainName(displayName ?? '');
  const counts = new Map();
  for (const key of people.map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (person) => counts.get(keyOf(person)) > 1;
}
