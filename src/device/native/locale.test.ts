import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'sr', scriptCode: 'Latn', countryCode: 'BA', languageTag: 'sr-Latn-BA' },
    { languageCode: 'en', countryCode: 'US', languageTag: 'en-US' },
  ],
}));

it('returns the language tags in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['sr-Latn-BA', 'en-US']);
});
