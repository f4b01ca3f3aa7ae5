import { randomUUID } from 'node:crypto';
import { importLimits } from '#core/imports';
import { limits } from '#core/limits';
import { formatCount } from '#core/money';
import { nameKey, once, tidy } from '../columns/words.js';
import { groupBy } from './groups.js';
import { columnQuestion } from './sheet.js';

// Matches the names in a file to the event's ticket types and to the organization's sellers.

const FIRST_TYPE = 'General';
const STRANGERS_OFFERED = 30;

function usualPrice(rows) {
  const byPrice = groupBy(rows, ({ amount, quantity }) => String(Math.round(amount / quantity)));
  const [[price]] = [...byPrice].sort((a, b) => b[1].length - a[1].length || a[0] - b[0]);
  return Math.min(Number(price), limits.priceCents);
}

function chooseType(name, key, types, interview) {
  const options = types.map(({ id, name: label }) => ({ value: id, label }));
  if (types.length === 0) return 'new';
  if (name) {
    return interview.ask({
      id: `ticketType.${key}`,
      label: `Ticket type “${name}”`,
      message: `This event has no ticket type “${name}”. Which is it?`,
      options: [{ value: 'new', label: 'A new type' }, ...options],
      assumed: 'new',
      // Next week's event has ticket types of the same names, under other ids.
      remember: 'label',
    });
  }
  if (types.length === 1) return types[0].id;
  return interview.ask({
    id: 'ticketType',
    label: 'Rows with no ticket type',
    message:
      'Some rows name no ticket type. Which are they? If they are mixed, export your shop’s report of tickets or attendees instead.',
    options,
    remember: false,
  });
}

/** A Map from each `typeKey` to its type, `{id, name, priceCents}`, marked `isNew` if it is. */
export function matchTypes(rows, { sheet, event, interview }) {
  const groups = groupBy(rows, ({ typeKey }) => `:${typeKey}`);
  if (groups.size > importLimits.ticketTypes) {
    const message = `“${sheet.mapping.ticketType}” has ${formatCount(groups.size)} different values. Which column names the ticket type?`;
    interview.ask(columnQuestion(sheet, 'ticketType', message, 'None'));
    return new Map();
  }
  const named = groupBy(event.ticketTypes, ({ name }) => nameKey(name));
  const matched = new Map();
  for (const alike of groups.values()) {
    const [{ type, typeKey }] = alike;
    const name = tidy(type, limits.nameLength).trim();
    const id =
      named.get(nameKey(name))?.[0].id ??
      chooseType(name, nameKey(name), event.ticketTypes, interview);
    matched.set(
      typeKey,
      event.ticketTypes.find((one) => one.id === id) ?? {
        id: randomUUID(),
        name: name || FIRST_TYPE,
        priceCents: usualPrice(alike),
        isNew: true,
      },
    );
  }
  return matched;
}

function findSeller(text, sellers) {
  for (const field of ['code', 'email', 'name']) {
    const found = sellers[field].get(nameKey(text))?.filter(({ wasOnEvent }) => wasOnEvent);
    if (found?.length) return found;
  }
  return [];
}

/**
 * Gives each row a `seller`: `{id, isChosen}`, or none. One who is merely matched gets the sale only
 * if a link of theirs would have. A code that is nobody's, such as a discount, stays Online.
 */
export function matchSellers(rows, { event, interview }) {
  if (event.sellers.length === 0) return;
  const by = (field) => [field, groupBy(event.sellers, (seller) => nameKey(seller[field] ?? ''))];
  const sellers = Object.fromEntries(['code', 'email', 'name'].map(by));
  const keyOf = once(nameKey);
  const mentions = [
    ...groupBy(
      rows.flatMap((row) => row.sellers),
      keyOf,
    ),
  ];
  const options = [
    { value: 'none', label: 'Nobody: Online' },
    ...event.sellers.map(({ id, name, email }) => ({ value: id, label: name, detail: email })),
  ];

  const matched = new Map();
  let offered = 0;
  for (const [key, [text]] of mentions.sort((a, b) => b[1].length - a[1].length)) {
    const [first, second] = findSeller(text, sellers);
    const id = `seller.${key.slice(0, limits.emailLength)}`;
    if (first && !second) matched.set(key, { id: first.id, isChosen: false });
    else if (second || offered++ < STRANGERS_OFFERED || interview.answerTo(id)) {
      const name = tidy(text, limits.nameLength);
      const answer = interview.ask({
        id,
        label: `Sold by “${name}”`,
        message: `Whose sales are those marked “${name}”?`,
        options,
        assumed: second ? undefined : 'none',
      });
      if (answer && answer !== 'none') matched.set(key, { id: answer, isChosen: true });
    }
  }
  for (const row of rows)
    row.seller = row.sellers.map((one) => matched.get(keyOf(one))).find(Boolean);
}
