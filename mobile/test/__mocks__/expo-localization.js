const ENGLISH = [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }];

export const useLocales = jest.fn(() => ENGLISH);
