import { importFields } from '#core/imports';
import * as is from '../../http/schemas.js';

const each = (names, schema) => Object.fromEntries(names.map((name) => [name, schema]));
const mapOf = (schema, rules) => ({ type: 'object', additionalProperties: schema, ...rules });
const mappingOf = (header) => is.object({}, each(Object.keys(importFields), is.nullable(header)));

const question = {
  id: is.string,
  label: is.string,
  message: is.string,
  options: is.listOf(is.object({ value: is.string, label: is.string }, { detail: is.string })),
};

const preview = is.object({
  sold: is.described(is.integer, 'The change to the tickets sold'),
  revenueCents: is.described(is.integer, 'The change to the revenue'),
  ...each(['newTickets', 'newCents', 'alreadyRefundedTickets', 'knownTickets'], is.integer),
  ...each(['refundedTickets', 'refundedCents', 'missingRows', 'missingTickets'], is.integer),
  ...each(['skippedRows', 'unpaidRows', 'appRows'], is.integer),
  ...each(['repeatedRows', 'totalsRows', 'unreadRows'], is.integer),
  newTicketTypes: is.listOf(is.string),
  ...each(['firstSaleAt', 'lastSaleAt'], is.nullable(is.instant)),
});

const summaryFields = {
  id: is.uuid,
  eventId: is.uuid,
  name: is.string,
  status: { ...is.string, enum: ['draft', 'running', 'done', 'failed', 'undone'] },
  undoing: is.described(is.boolean, 'Whether it is running to take its sales back'),
  percent: is.described(is.integer, 'How far it has run'),
  ...each(['importedBy', 'undoneBy'], is.nullable(is.string)),
  ...each(['importedAt', 'undoneAt'], is.nullable(is.instant)),
  preview,
};

export const summary = is.object(summaryFields);

export const details = is.object({
  ...summaryFields,
  columns: is.described(is.listOf(is.string), 'The headers'),
  samples: is.described(mapOf(is.listOf(is.string)), "A draft's first values under each header"),
  mapping: mappingOf(is.string),
  questions: is.described(is.listOf(is.object(question)), 'Those that must be answered'),
  choices: is.described(
    is.listOf(is.object({ ...question, answer: is.string })),
    'Answers given or assumed, which can be changed',
  ),
  problems: is.described(
    is.listOf(is.object({ row: is.integer, message: is.string })),
    'The first 100 rows that cannot be read. The answer `problems: "skip"` leaves them all out',
  ),
  ready: is.described(is.boolean, 'Whether it can be confirmed'),
});

export const upload = is.object({}, { name: { ...is.text(255), default: 'Sales' } });

export const corrections = is.object(
  {},
  {
    mapping: is.described(mappingOf(is.text(300)), "Each field's header, or null for none"),
    answers: is.described(
      mapOf(is.text(300, 0), { maxProperties: 500, propertyNames: { maxLength: 300 } }),
      "The `value` of an option, by its question's or choice's id",
    ),
  },
);
