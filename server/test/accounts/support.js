import assert from 'node:assert/strict';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';

export const tokenIn = (text) => /#token=([\w-]+)/.exec(text)[1];

export const tryLogin = (server, email, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });

/** Another session of the same person: a client, plus `refreshToken`. */
export async function signInAgain(server, { email }, deviceName) {
  const body = { email, password: PASSWORD, deviceName };
  const { accessToken, refreshToken } = await server.anonymous.ok.post('/auth/login', body);
  return { ...server.client(accessToken), refreshToken };
}

export const tryRefresh = (server, { refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });

export async function assertSignedOut(server, session) {
  assert.equal((await session.get('/profile')).status, 401);
  assert.equal((await tryRefresh(server, session)).status, 401);
}

export const tryInvite = (sender, organization, fields) =>
  sender.post(`/organizations/${organization.id}/invitations`, {
    email: uniqueEmail(),
    role: 'seller',
    ...fields,
  });

export async function invite(...request) {
  const { status, body } = await tryInvite(...request);
  assert.equal(status, 201, JSON.stringify(body));
  return body;
}

export const tryAccept = (server, { invitationToken }, fields) =>
  server.anonymous.post('/auth/accept-invitation', {
    token: invitationToken,
    password: PASSWORD,
    ...fields,
  });

export const statusesOf = async (replies) =>
  (await Promise.all(replies)).map(({ status }) => status).sort();

/** An organization with events named A and B. */
export async function twoEvents(server) {
  const organization = await createOrganization(server);
  const a = await organization.createEvent({ name: 'A' });
  const b = await organization.createEvent({ name: 'B' });
  return { organization, organizer: organization.organizer, a, b };
}

/** The quota in force for each event that a member is assigned to, by the event's name. */
export async function quotasOf(viewer, membershipId) {
  const { items } = await viewer.ok.get(`/memberships/${membershipId}/events`);
  const assigned = items.filter((event) => event.assigned);
  return Object.fromEntries(assigned.map((event) => [event.name, event.quotaInForce]));
}
