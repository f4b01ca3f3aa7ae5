import { limits } from '#core/limits';
import {
  between,
  boolean,
  cursor,
  described,
  instant,
  integer,
  nullable,
  object,
  string,
  uuid,
} from '../../http/schemas.js';
import { role } from '../auth/index.js';

export const PAGE_SIZE = 50;
export const pageQuery = object({}, { cursor });

export const quota = described(
  nullable(between(0, limits.capacity)),
  'The tickets and invitations that a seller may generate for one event',
);

/** What can be set about someone's place in an event. */
export const place = {
  quota,
  guestQuota: described(quota, 'How many of those may be invitations. Null: any'),
  door: described(boolean, 'Door duty: a seller who has it admits people'),
};

const HIDDEN = 'Null for a promoter, unless this seller is on one of their events';

export const person = {
  id: uuid,
  displayName: described(nullable(string), 'Null once the account is deleted'),
  email: described(nullable(string), HIDDEN),
  photoPath: nullable(string),
  joinedAt: instant,
};

const event = {
  name: string,
  status: string,
  startsAt: instant,
  endsAt: instant,
  timezone: string,
};
const figures = { sold: integer, revenueCents: integer, generated: integer };

export const member = object({
  ...person,
  organizationId: uuid,
  role,
  active: boolean,
  left: described(boolean, 'They left by their own choice, so only an invitation brings them back'),
  generationQuota: quota,
  sellerCode: described(nullable(string), HIDDEN),
  currency: string,
  currencyDigits: integer,
  ...figures,
  balanceCents: described(integer, 'The sum of their open balances. Dates do not narrow it'),
  openBalances: integer,
});

export const memberEvent = object({
  eventId: uuid,
  ...event,
  assigned: described(boolean, 'False for an event where only their past sales remain'),
  ...place,
  quotaInForce: described(quota, "This event's quota, or else the member's own. Null is no limit"),
  ...figures,
  balanceCents: described(nullable(integer), 'Null with no cash, commission or payment'),
});

export const assignableEvent = object({ id: uuid, ...event });
