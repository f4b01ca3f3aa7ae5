import {
  boolean,
  described,
  instant,
  integer,
  listOf,
  nullable,
  object,
  string,
  uuid,
} from '../../http/schemas.js';
import { role } from '../auth/schemas.js';

const membership = object({
  id: uuid,
  organizationId: uuid,
  organizationName: string,
  currency: string,
  currencyDigits: integer,
  timezone: string,
  role,
  sellerCode: string,
});

export const profile = object({
  id: uuid,
  displayName: string,
  email: string,
  pendingEmail: described(nullable(string), 'A new address that is not confirmed yet'),
  followedEventId: nullable(uuid),
  notifySales: boolean,
  rightsVersion: described(integer, 'Changes when you lose a role or an event'),
  memberships: listOf(membership),
});

export const device = object({
  id: uuid,
  deviceName: nullable(string),
  createdAt: instant,
  lastUsedAt: instant,
  current: boolean,
});

const pastOrPresentMembership = object({
  organizationName: string,
  role,
  active: boolean,
  generationQuota: nullable(integer),
  sellerCode: string,
  joinedAt: instant,
  leftAt: nullable(instant),
  currency: string,
  sales: listOf(
    object({ eventName: string, sold: integer, revenueCents: integer, generated: integer }),
  ),
});

export const personalData = object({
  exportedAt: instant,
  account: object({
    displayName: string,
    email: string,
    pendingEmail: nullable(string),
    createdAt: instant,
    followedEventId: nullable(uuid),
    notifySales: boolean,
    pushToken: nullable(string),
  }),
  memberships: listOf(pastOrPresentMembership),
  devices: listOf(device),
});
