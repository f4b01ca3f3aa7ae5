import { IntlMessageFormat } from 'intl-messageformat';

/** Each language under its own name. */
export const LANGUAGES = {
  en: 'English',
  es: 'Español',
};

/** The first of some tags ("es-MX", "EN") that there is a catalogue for, or English. */
export const languageAmong = (tags) =>
  tags
    .map((tag) => tag?.toLowerCase().split(/[-_]/)[0])
    .find((code) => Object.hasOwn(LANGUAGES, code)) ?? 'en';

/**
 * How to write for someone: in a `language`, from its `catalogue`, with the numbers of a `region`
 * such as "es-MX".
 */
export function createLocale({ language, region = language, catalogue = {} }) {
  const numberTag = `${region}-u-nu-latn`;
  const numbers = new Intl.NumberFormat(numberTag);
  let plurals;
  const formatters = {
    getNumberFormat: () => numbers,
    getPluralRules: () => (plurals ??= new Intl.PluralRules(language)),
  };
  const messages = new Map();
  const write = (text, values) => {
    if (!messages.has(text)) {
      const wording = Object.hasOwn(catalogue, text) ? catalogue[text] : text.split('|')[0];
      const options = { formatters, ignoreTag: true };
      messages.set(text, new IntlMessageFormat(wording, language, undefined, options));
    }
    return messages.get(text).format(values);
  };
  return { language, region, numberTag, numbers, decimalMark: numbers.format(1.5)[1], write };
}

export const ENGLISH = createLocale({ language: 'en' });

let findLocale = () => ENGLISH;

/** The app has one locale at a time, and the server one for each request. */
export const takeLocaleFrom = (source) => {
  findLocale = source;
};

export const currentLocale = () => findLocale();

/**
 * An English text in the reader's language: `t('{name} sold out', { name })`. What follows a "|"
 * tells two meanings apart, and is never shown. docs/languages.md has the rules.
 */
export const t = (text, values) => currentLocale().write(text, values);

/** For a constant that holds texts: each of its functions is called when the key is read. */
export function worded(table) {
  const property = (value) => (typeof value === 'function' ? { get: value } : { value });
  return Object.entries(table).reduce(
    (all, [key, value]) =>
      Object.defineProperty(all, key, { enumerable: true, ...property(value) }),
    {},
  );
}
