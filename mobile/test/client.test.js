import { createClient } from '../src/api/client';
import { sessionSecret } from '../src/services/sessionSecret';
import { withServer } from './support/server';

const server = withServer();
const realFetch = fetch;

afterEach(() => jest.restoreAllMocks());

/** A signed-in client whose access token the server no longer accepts. */
const expiredClient = async () => {
  const { organizer } = await server.createOrganization();
  const onSessionEnded = jest.fn();
  const client = createClient({
    secret: sessionSecret,
    serverUrl: () => server.url,
    isSignedIn: () => true,
    onSessionEnded,
  });
  const { refreshToken } = await client.request({
    method: 'POST',
    url: '/auth/login',
    data: { email: organizer.email, password: organizer.password },
    anonymous: true,
  });
  await client.tokens.start({ accessToken: 'expired', refreshToken });
  return {
    client,
    organizer,
    onSessionEnded,
    getProfile: () => client.request({ url: '/profile' }),
  };
};

/** Runs `afterReply` once the server has answered a refresh, and before the client sees it. */
const onRefresh = (afterReply) =>
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    const response = await realFetch(request, options);
    if (response.url.endsWith('/auth/refresh')) await afterReply();
    return response;
  });

test('twenty requests that meet an expired token cause one refresh', async () => {
  const { getProfile, organizer } = await expiredClient();
  const refreshed = jest.fn();
  onRefresh(refreshed);
  const profiles = await Promise.all(Array.from({ length: 20 }, getProfile));
  expect(profiles.map(({ email }) => email)).toEqual(Array(20).fill(organizer.email));
  expect(refreshed).toHaveBeenCalledTimes(1);
});

test('a refresh whose reply is lost does not end the session', async () => {
  const { getProfile, organizer, onSessionEnded } = await expiredClient();
  onRefresh(jest.fn().mockRejectedValueOnce(new TypeError('fetch failed')));
  await expect(getProfile()).rejects.toMatchObject({ code: 'unreachable' });
  await expect(getProfile()).resolves.toMatchObject({ email: organizer.email });
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const { getProfile, organizer, onSessionEnded } = await expiredClient();
  await server.call(organizer.token, 'DELETE', '/profile/devices');
  await expect(getProfile()).rejects.toMatchObject({ status: 401 });
  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});

test('a refresh that is answered after sign-out stores nothing', async () => {
  const { client, getProfile } = await expiredClient();
  onRefresh(client.tokens.end);
  await expect(getProfile()).rejects.toMatchObject({ code: 'signed_out' });
  expect(await sessionSecret.read()).toBeNull();
});
