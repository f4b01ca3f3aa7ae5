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
import { role } from '../auth/schemas.js';

export const PAGE_SIZE = 50;
export const pageQuery = object({}, { cursor });

export const quota = described(
  nullable(between(0, limits.capacity)),
  'The tickets and invitations that a seller may generate for one event',
);

const figures = { sold: integer, revenueCents: integer, generated: integer };

export const member = object({
  id: uuid,
  organizationId: uuid,
  displayName: described(nullable(string), 'Null once the account is deleted'),
  email: nullable(string),
  role,
  active: boolean,
  left: described(boolean, 'They left by their own choice, so only an invitation brings them back'),
  generationQuota: quota,
  sellerCode: string,
  currency: string,
  currencyDigits: integer,
  ...figures,
});

export const memberEvent = object({
  eventId: uuid,
  name: string,
  startsAt: instant,
  timezone: string,
  assigned: described(boolean, 'False for an event where only their past sales remain'),
  quota,
  quotaInForce: described(quota, "This event's quota, or else the member's own. Null is no limit"),
  ...figures,
});

export const assignableEvent = object({
  id: uuid,
  name: string,
  startsAt: instant,
  timezone: string,
});
