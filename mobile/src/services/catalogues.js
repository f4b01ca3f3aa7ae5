// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

/** A catalogue is read only once its language is chosen. */
export const catalogues = {
  es: async () => require('@event-sales/core/catalogues/es/app'),
};
