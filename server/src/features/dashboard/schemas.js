import { CHANNELS } from '#core/channels';
import { TARGET_MEASURES } from '#core/target';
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

export const summary = object({
  eventId: uuid,
  status: string,
  ...heading,
  ...figures,
  capacity: integer,
  hideAmounts: described(boolean, 'The reader wants no money on their widget'),
});

const saleFields = {
  id: uuid,
  channel,
  ticketTypeName: string,
  sellerName: nullable(string),
  quantity: described(integer, 'What remains after refunds and voids'),
  amountCents: integer,
  reversedQuantity: integer,
  createdAt: instant,
};
export const sale = object(saleFields);

export const saleDetail = object({
  ...heading,
  ...saleFields,
  sellerEmail: described(nullable(string), 'Only if another member has the same name'),
  originalAmountCents: integer,
  reference: described(nullable(string), "The shop's"),
  tickets: listOf(
    object({
      status: string,
      code: described(nullable(string), 'Only of a ticket made in the app'),
      holderName: nullable(string),
    }),
  ),
  reversals: listOf(
    object({
      kind: string,
      quantity: integer,
      amountCents: integer,
      at: instant,
      byName: nullable(string),
    }),
  ),
});

export const step = { type: 'string', enum: Object.keys(STEPS) };
export const runningTotals = described(
  listOf(object({ at: instant, ...figures })),
  'For each step with sales: when it starts, and the totals at its end',
);
export const channelBuckets = listOf(object({ at: instant, channel, ...figures }));

export const priceChange = object({
  at: instant,
  ticketTypeId: uuid,
  ticketTypeName: string,
  priceCents: integer,
});

export const timeline = object({
  id: uuid,
  seq: integer,
  timezone: string,
  updatedAt: instant,
  days: channelBuckets,
  hours: described(channelBuckets, 'The week up to the latest sale'),
  dayAgo: described(
    object({ from: instant, until: instant, minutes: channelBuckets }),
    'The minutes in which the last 24 hours start, now and for the next hour',
  ),
  priceChanges: described(listOf(priceChange), 'Past and scheduled; none for a seller'),
});

const milestone = object({
  kind: oneOf(['share', 'type_sold_out', 'ticket_target', 'revenue_target', 'sold_out']),
  value: described(nullable(integer), 'The percentage of a share, or the amount of a target'),
  ticketTypeId: nullable(uuid),
  reachedAt: instant,
});

export const rankedMember = {
  id: uuid,
  name: string,
  email: described(
    nullable(string),
    'Only for those who share their name with another in the list',
  ),
  photoPath: nullable(string),
  active: boolean,
};

const breakdown = {
  ticketTypes: listOf(
    object({ id: uuid, name: string, capacity: nullable(integer), active: boolean, ...figures }),
  ),
  cumulativeStep: step,
  cumulative: runningTotals,
};

export const dashboardFields = {
  ...heading,
  ...breakdown,
  channels,
  minutes: described(channelBuckets, 'The last hour'),
  days: described(listOf(object({ date: string, channel, ...figures })), 'Today'),
  latestSales: listOf(sale),
  news: described(object(figures), 'All that was reported as it sold, with no refund taken off'),
  door: described(boolean, 'Whether you may admit people'),
  guestQuota: described(nullable(integer), "How much of a seller's quota may be invitations"),
  milestones: described(listOf(milestone), 'None for a seller'),
  target: described(
    nullable(object({ measure: { type: 'string', enum: TARGET_MEASURES }, amount: integer })),
    'Null for a seller',
  ),
};

export const channelDetail = object({
  id: uuid,
  seq: integer,
  channel,
  ...heading,
  ...figures,
  ...breakdown,
  sellers: listOf(object({ ...rankedMember, ...figures })),
});
