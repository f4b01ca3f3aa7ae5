const firstMatch = (names) =>
  Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];

const browser = firstMatch({ Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' });
const system = firstMatch({
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  Windows: 'Windows',
  Mac: 'Mac',
  Linux: 'Linux',
});

export const device = {
  noun: 'browser',
  name: [browser ?? 'Browser', system].filter(Boolean).join(' on '),
  defaultServer: window.location.origin,
  choosesServer: false,
  openPhoneApp: (path) => window.location.assign(`eventsales://${path}`),
};
