/** What the keychain holds, by service. */
export const entries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const setGenericPassword = jest.fn(async (username, password, options) => {
  entries.set(options.service, { username, password, ...options });
  return { service: options.service };
});

export const getGenericPassword = jest.fn(async ({ service }) => entries.get(service) ?? false);

export const resetGenericPassword = jest.fn(async ({ service }) => entries.delete(service));

export const hasGenericPassword = jest.fn(async ({ service }) => entries.has(service));
