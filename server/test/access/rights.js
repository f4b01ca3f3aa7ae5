import { randomUUID } from 'node:crypto';
import { DAY } from '#core/time';
import { fromNow, PASSWORD, uniqueEmail } from '../support/world.js';

const ORGANIZER = ['organizer'];
const MANAGERS = [...ORGANIZER, 'promoter'];
const TEAM = [...MANAGERS, 'seller'];
const ANY_PERSON = [...TEAM, 'stranger'];

const currentPassword = PASSWORD;
const newEvent = ({ organizationId }) => ({
  organizationId,
  name: 'New',
  startsAt: fromNow(DAY),
  endsAt: fromNow(2 * DAY),
  capacity: 1,
});
const invitedList = ({ event }) => ({
  people: [{ email: uniqueEmail() }, { email: uniqueEmail(), name: 'Ana Soler' }],
  role: 'seller',
  assignments: [{ eventId: event.id }],
});

export const publicRoutes = [
  'get /openapi.json',
  'get /health',
  'get /auth/options',
  'post /auth/login',
  'post /auth/refresh',
  'post /auth/logout',
  'post /auth/account-status',
  'post /auth/link-preview',
  'post /auth/invitation-preview',
  'post /auth/accept-invitation',
  'post /auth/first-run',
  'post /auth/forgot-password',
  'post /auth/reset-password',
  'post /auth/confirm-email',
  'post /auth/export-data',
  'post /auth/delete-account',
];

/** Every other route: who may call it and, where it takes one, a valid body for the fixture. */
export const rights = {
  'post /operator/organizations': [['operator']],
  'get /operator/organizations': [['operator']],
  'post /operator/organizations/{id}/close': [['operator']],
  'post /operator/reset-links': [['operator']],
  'get /operator/statements': [['operator']],
  'patch /operator/statements/{id}': [['operator']],
  'get /operator/backup': [['operator']],
  'get /operator/verification': [['operator']],
  'post /operator/rebuilds': [['operator']],

  'get /shop/events': [['shop']],
  'post /shop/sales': [['shop']],
  'post /shop/sales/batch': [['shop']],
  'post /shop/refunds': [['shop']],
  'post /shop/withdrawals': [['shop']],
  'post /shop/tickets/{code}/use': [['shop']],

  'get /profile': [ANY_PERSON],
  'put /profile': [ANY_PERSON, () => ({ displayName: 'Renamed' })],
  'put /profile/password': [ANY_PERSON, () => ({ currentPassword, newPassword: 'a new password' })],
  'put /profile/email': [ANY_PERSON, () => ({ currentPassword, email: uniqueEmail() })],
  'put /profile/photo': [ANY_PERSON, ({ images }) => images[0]],
  'delete /profile/photo': [ANY_PERSON],
  'get /photos/{id}': [TEAM],
  'get /memberships/{id}/work': [['seller']],
  'delete /profile/pending-email': [ANY_PERSON],
  'post /profile/delete': [ANY_PERSON, () => ({ currentPassword })],
  'post /profile/widget-token': [ANY_PERSON],
  'get /profile/export': [ANY_PERSON],
  'get /profile/devices': [ANY_PERSON],
  'delete /profile/devices': [ANY_PERSON],
  'delete /profile/devices/{id}': [['seller']],

  'patch /organizations/{id}': [ORGANIZER, () => ({ name: 'Renamed' })],
  'post /organizations/{id}/leave': [TEAM],
  'get /organizations/{id}/shop-keys': [ORGANIZER],
  'post /organizations/{id}/shop-keys': [ORGANIZER, () => ({ name: 'Second' })],
  'post /shop-keys/{id}/resume': [ORGANIZER],
  'delete /shop-keys/{id}': [ORGANIZER],
  'get /organizations/{id}/statements': [ORGANIZER],
  'get /statements/{id}': [ORGANIZER],
  'get /statements/{id}/lines.csv': [ORGANIZER],
  'get /statements/{id}/lines.xlsx': [ORGANIZER],

  'get /organizations/{id}/members': [MANAGERS],
  'get /organizations/{id}/assignable-events': [MANAGERS],
  'get /organizations/{id}/invitations': [MANAGERS],
  'post /organizations/{id}/invitations': [
    MANAGERS,
    ({ event }) => ({ email: uniqueEmail(), role: 'seller', assignments: [{ eventId: event.id }] }),
  ],
  'post /organizations/{id}/invitations/batch': [MANAGERS, invitedList],
  'post /organizations/{id}/invitations/preview': [MANAGERS, invitedList],
  'post /invitations/{id}/links': [['promoter']],
  'delete /invitations/{id}': [MANAGERS],
  'get /memberships/{id}': [TEAM],
  'get /memberships/{id}/events': [TEAM],
  'get /memberships/{id}/tickets': [TEAM],
  'patch /memberships/{id}': [ORGANIZER, () => ({ active: false })],
  'put /memberships/{id}/assignments/{eventId}': [MANAGERS, () => ({ quota: 9 })],
  'delete /memberships/{id}/assignments/{eventId}': [MANAGERS],
  'get /events/{id}/team': [MANAGERS],
  'patch /events/{id}/team': [
    MANAGERS,
    ({ ids }) => ({ changes: [{ membershipId: ids.memberships, quota: null }] }),
  ],

  'get /balances': [ANY_PERSON],
  'get /events/{id}/settlement': [TEAM],
  'get /events/{id}/settlement/{membershipId}': [TEAM],
  'put /events/{id}/commission': [MANAGERS, () => ({ percent: 10, perTicketCents: 0 })],
  'delete /events/{id}/commission/{membershipId}': [MANAGERS],
  'post /events/{id}/payments': [
    MANAGERS,
    ({ ids }) => ({ membershipId: ids.memberships, amountCents: -100 }),
  ],

  'get /events': [ANY_PERSON],
  'post /events': [MANAGERS, newEvent],
  'get /events/{id}': [TEAM],
  'patch /events/{id}': [MANAGERS, () => ({ venue: 'Sala Norte' })],
  'delete /events/{id}': [MANAGERS],
  'put /events/{id}/images': [MANAGERS, () => ({ images: [] })],
  'get /events/{id}/images/{imageId}': [TEAM],
  'get /events/{id}/summary': [[...TEAM, 'widget']],
  'get /events/{id}/dashboard': [TEAM],
  'get /events/{id}/channels/{channel}': [TEAM],
  'get /events/{id}/sales': [TEAM],
  'get /events/{id}/sales/{saleId}': [TEAM],
  'get /events/{id}/timeline': [TEAM],
  'get /events/{id}/ranking': [MANAGERS],
  'get /events/{id}/comparison': [TEAM],
  'put /events/{id}/comparison': [TEAM, () => ({ with: null })],
  'get /events/{id}/comparison/options': [TEAM],
  'put /events/{id}/target': [MANAGERS, () => ({ measure: 'sold', amount: 50 })],
  'delete /events/{id}/target': [MANAGERS],
  'get /totals': [ANY_PERSON],
  'get /events/{id}/statistics': [TEAM],
  'get /events/{id}/sources': [TEAM],
  'get /events/{id}/report': [ORGANIZER],
  'get /events/{id}/report.csv': [ORGANIZER],
  'get /events/{id}/report.xlsx': [ORGANIZER],
  'get /events/{id}/sales.csv': [ORGANIZER],
  'get /events/{id}/sales.xlsx': [ORGANIZER],
  'get /events/{id}/shop-connection': [ORGANIZER],

  'get /events/{id}/imports': [ORGANIZER],
  'post /events/{id}/imports': [ORGANIZER, ({ salesFile }) => salesFile],
  'get /imports/{id}': [ORGANIZER],
  'patch /imports/{id}': [ORGANIZER, () => ({ mapping: {}, answers: { timezone: 'UTC' } })],
  'delete /imports/{id}': [ORGANIZER],
  'post /imports/{id}/confirm': [ORGANIZER],
  'post /imports/{id}/undo': [ORGANIZER],

  'get /events/{id}/ticket-types': [TEAM],
  'post /events/{id}/ticket-types': [MANAGERS, () => ({ name: randomUUID(), priceCents: 1 })],
  'patch /ticket-types/{id}': [MANAGERS, () => ({ priceCents: 1500 })],
  'delete /ticket-types/{id}': [MANAGERS],
  'put /events/{id}/ticket-type-order': [MANAGERS, ({ ids }) => ({ ids: [ids['ticket-types']] })],
  'get /ticket-types/{id}/price-changes': [MANAGERS],
  'post /ticket-types/{id}/price-changes': [
    MANAGERS,
    () => ({ newPriceCents: 1, effectiveAt: fromNow(DAY) }),
  ],
  'delete /price-changes/{id}': [MANAGERS],

  'get /events/{id}/tickets': [TEAM],
  'post /events/{id}/tickets': [TEAM, ({ event }) => event.order()],
  'post /tickets/{id}/void': [MANAGERS],
};
