import { t } from '@event-sales/core/language';

const firstMatch = (names) =>
  Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];

const known = firstMatch({ Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' });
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
  get name() {
    const browser = known ?? t('Browser');
    return system ? t('{browser} on {system}', { browser, system }) : browser;
  },
  defaultServer: window.location.origin,
  choosesServer: false,
  openPhoneApp: (path) => window.location.assign(`eventsales://${path}`),
};
