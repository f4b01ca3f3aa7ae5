import { useSyncExternalStore } from 'react';

const subscribe = (listener) => {
  window.addEventListener('languagechange', listener);
  return () => window.removeEventListener('languagechange', listener);
};

// Some systems add a suffix, as in "en-US@posix", which Intl refuses.
const LANGUAGE_AND_REGION = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?\b/i;

export const useDeviceLocale = () => {
  const languages = useSyncExternalStore(subscribe, () => navigator.languages.join()).split(',');
  return { languages, region: LANGUAGE_AND_REGION.exec(languages[0])?.[0] ?? 'en' };
};

/** A screen reader chooses its voice by this. */
export const declareLanguage = (language) => {
  document.documentElement.lang = language;
};
