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
  hasPausedKeys: described(boolean, 'For an organizer: a shop key waits to be resumed'),
  soleOrganizer: described(boolean, 'You cannot leave until someone else is an organizer'),
});

export const profile = object({
  id: uuid,
  displayName: string,
  email: string,
  pendingEmail: described(nullable(string), 'A new address that is not confirmed yet'),
  followedEventId: nullable(uuid),
  notifySales: boolean,
  rightsVersion: described(integer, 'Changes when you lose a role or an event'),
  signOutKey: described(uuid, 'Ends this session at `POST /auth/logout`, and opens nothing'),
  memberships: listOf(membership),
});

export const device = object({
  id: uuid,
  deviceName: nullable(string),
  createdAt: instant,
  lastUsedAt: instant,
  current: boolean,
});
