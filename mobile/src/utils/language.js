import { ENGLISH, takeLocaleFrom } from '@event-sales/core/language';

import { sharedValue } from './sharedValue';

export const locale = sharedValue(ENGLISH);
takeLocaleFrom(locale.get);

/** "es-MX": the app's language, in the device's country. */
export const languageTag = () =>
  locale.get().region.replace(/^[a-z]+(-[a-z]{4})?/i, locale.get().language);

/** Gives the locale, and draws the component again when it changes. */
export const useLanguage = () => locale.use();

/** Every screen has this. Below one, only what is in a `memo` needs it. */
export const withLanguage = (Component) =>
  function InLanguage(props) {
    useLanguage();
    return <Component {...props} />;
  };
