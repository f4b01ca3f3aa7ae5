import { ALERT_STYLES } from '#core/alerts';
import { LANGUAGES } from '#core/language';
import {
  between,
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
import { role } from '../auth/index.js';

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

const clock = { type: 'string', format: 'clock' };

export const settings = {
  followedEventId: nullable(uuid),
  followNext: described(boolean, 'Follow your next event once the followed one is over'),
  notifySales: boolean,
  alertStyle: oneOf(ALERT_STYLES),
  summaryMinutes: described(between(1, 24 * 60), 'How often the `summary` style alerts'),
  quietHours: described(
    nullable(object({ from: clock, until: clock })),
    "On each device's own clock",
  ),
  hideAmounts: described(boolean, 'Keeps money out of alerts and the widget'),
  language: described(nullable(oneOf(Object.keys(LANGUAGES))), "Null: the device's"),
};

export const profile = object({
  id: uuid,
  displayName: string,
  email: string,
  pendingEmail: described(nullable(string), 'A new address that is not confirmed yet'),
  photoPath: nullable(string),
  ...settings,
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
