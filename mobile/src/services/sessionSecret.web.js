/** The header asks the server to keep the refresh token in a cookie that scripts cannot read. */
export const sessionSecret = {
  headers: { 'X-Session-Cookie': '1' },
  read: async () => ({}),
  save: async () => {},
  // The cookie outlives a sign-out with no network, and ends the session itself.
  signOutKey: async () => undefined,
  clear: async () => {},
};
