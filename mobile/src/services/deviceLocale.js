import { useLocales } from 'expo-localization';

/** The languages that the device prefers, best first, and the tag that it writes numbers by. */
export const useDeviceLocale = () => {
  const locales = useLocales();
  // On an iPhone the region is a setting of its own, which the language's tag does not show.
  const [{ languageCode, regionCode }] = locales;
  return {
    languages: locales.map(({ languageTag }) => languageTag),
    region: [languageCode ?? 'en', regionCode].filter(Boolean).join('-'),
  };
};

export const declareLanguage = () => {};
