import { CHANNELS } from '#core/channels';
import { STEPS } from '#core/trend';
import {
  boolean,
  described,
  instant,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  string,
  uuid,
} from '../../http/schemas.js';

export const channel = oneOf(CHANNELS);
export const figures = { sold: integer, revenueCents: integer };
export const channels = object(Object.fromEntries(CHANNELS.map((key) => [key, object(figures)])));

/** What is needed to show any of an event's figures. */
export const heading = {
  name: string,
  currency: string,
  currencyDigits: integer,
  timezone: string,
  ownSales: described(boolean, 'The reader is a seller, so the figures are their own sales only'),
  updatedAt: described(instant, "The server's time of reading"),
};

export const summary = object({ ...heading, ...figures, capacity: integer });

export const sale = object({
  id: uuid,
  channel,
  ticketTypeName: string,
  sellerName: nullable(string),
  quantity: described(integer, 'What remains after refunds and voids'),
  amountCents: integer,
  reversedQuantity: integer,
  createdAt: instant,
});

const breakdown = {
  ticketTypes: listOf(
    object({ id: uuid, name: string, capacity: nullable(integer), active: boolean, ...figures }),
  ),
  cumulativeStep: { type: 'string', enum: Object.keys(STEPS) },
  cumulative: described(
    listOf(object({ at: instant, ...figures })),
    'For each step with sales: when it starts, and the totals at its end',
  ),
};

export const dashboardFields = {
  ...heading,
  ...breakdown,
  channels,
  minutes: described(listOf(object({ at: instant, channel, ...figures })), 'The last hour'),
  days: described(listOf(object({ date: string, channel, ...figures })), 'Today'),
  latestSales: listOf(sale),
};

export const channelDetail = object({
  id: uuid,
  seq: integer,
  channel,
  ...heading,
  ...figures,
  ...breakdown,
  sellers: listOf(object({ id: uuid, name: string, ...figures })),
});
