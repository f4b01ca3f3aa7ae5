import { randomUUID } from 'node:crypto';
import { rights } from '../access/rights.js';
import { invite } from '../accounts/support.js';
import { PASSWORD, uniqueEmail } from '../support/world.js';

const password = PASSWORD;
const credentials = ({ callers }) => ({ email: callers.seller.email, password });
const refreshToken = ({ callers }) => ({ refreshToken: callers.seller.refreshToken });
const invitationToken = async ({ callers, organizationId: id }) =>
  (await invite(callers.organizer, { id })).invitationToken;
const resetToken = async ({ callers: { operator, seller } }) =>
  (await operator.ok.post('/operator/reset-links', { email: seller.email })).token;
const sale = ({ event }) => event.sale({ alreadyPaid: true });
const organization = { timezone: 'UTC' };

// The bodies that access/rights.js has no use for, or that must reach further here.
const bodies = {
  'post /auth/login': credentials,
  'post /auth/export-data': credentials,
  'post /auth/delete-account': credentials,
  'post /auth/refresh': refreshToken,
  'post /auth/logout': refreshToken,
  'post /auth/invitation-preview': async (fixture) => ({ token: await invitationToken(fixture) }),
  'post /auth/accept-invitation': async (fixture) => ({
    token: await invitationToken(fixture),
    password,
  }),
  'post /auth/first-run': () => ({
    ...organization,
    token: 'used',
    organizationName: 'Sur',
    email: uniqueEmail(),
    password,
  }),
  'post /auth/forgot-password': () => ({ email: uniqueEmail() }),
  'post /auth/reset-password': async (fixture) => ({ token: await resetToken(fixture), password }),
  'post /auth/link-preview': async (fixture) => ({
    token: await resetToken(fixture),
    kind: 'reset_password',
  }),
  'post /auth/account-status': ({ callers }) => ({ id: callers.seller.userId }),
  'post /auth/confirm-email': () => ({ token: 'used' }),
  'post /operator/organizations': () => ({
    ...organization,
    name: 'Sur',
    organizerEmail: uniqueEmail(),
  }),
  'post /operator/reset-links': ({ callers }) => ({ email: callers.seller.email }),
  'patch /operator/statements/{id}': () => ({ status: 'open' }),
  'post /shop/sales': sale,
  'post /shop/sales/batch': (fixture) => ({ sales: [sale(fixture)] }),
  'post /shop/refunds': async ({ event }) => ({
    reference: randomUUID(),
    saleReference: (await event.sell({ alreadyPaid: true })).reference,
  }),
  'post /shop/withdrawals': async ({ event }) => ({
    saleReference: (await event.sell({ alreadyPaid: true })).reference,
  }),
  'put /events/{id}/images': ({ images }) => ({ images }),
};

export const validBody = (route, fixture) => (bodies[route] ?? rights[route]?.[1])?.(fixture);

/** Who calls a route, and with what body. Ask again after a success, which may use the body up. */
export async function validRequest(route, fixture) {
  const [allowed] = rights[route] ?? [['nobody']];
  const name = allowed.includes('seller') ? 'seller' : allowed[0];
  return { caller: fixture.callers[name], body: await validBody(route, fixture) };
}
