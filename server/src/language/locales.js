import Negotiator from 'negotiator';
import { createLocale, ENGLISH, LANGUAGES, takeLocaleFrom } from '#core/language';

export const catalogues = {};
for (const language of Object.keys(LANGUAGES).filter((code) => code !== 'en')) {
  catalogues[language] = (await import(`#core/catalogues/${language}/server`)).default;
}

const TAG = /^([a-z]+)(?:[-_]([a-z]{2}|\d{3})\b)?/;
const locales = new Map();

/** The locale that an `Accept-Language` header asks for. English has one form, whatever the region. */
export function localeFor(header) {
  const tags = header ? new Negotiator({ headers: { 'accept-language': header } }).languages() : [];
  const [, language, country] =
    tags
      .map((tag) => TAG.exec(tag.toLowerCase()))
      .find((parts) => Object.hasOwn(LANGUAGES, parts?.[1])) ?? [];
  const catalogue = catalogues[language];
  if (!catalogue) return ENGLISH;
  const region = [language, country].filter(Boolean).join('-');
  if (!locales.has(region)) locales.set(region, createLocale({ language, region, catalogue }));
  return locales.get(region);
}

export const localeOf = (request) => localeFor(request.headers['accept-language']);

let current = ENGLISH;
takeLocaleFrom(() => current);

/** Runs `write` with `t` and core's formats in a locale. That lasts only until its first `await`. */
export function inLocale(locale, write) {
  const outer = current;
  current = locale ?? ENGLISH;
  try {
    return write();
  } finally {
    current = outer;
  }
}
