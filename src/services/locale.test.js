import { getLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('returns the first preferred locale', () => {
  getLocales.mockReturnValue([
    { languageTag: 'sv-SE', decimalSeparator: ',', currencyCode: 'SEK', regionCode: 'SE' },
    { languageTag: 'en-SE', decimalSeparator: ',', currencyCode: 'SEK', regionCode: 'SE' },
  ]);

  expect(locale.getLocale()).toEqual({
    languageTag: 'sv-SE',
    decimalSeparator: ',',
    currencyCode: 'SEK',
  });
});

test.each(['.', '٫', null])('reports the decimal separator %p as a period', (decimalSeparator) => {
  getLocales.mockReturnValue([{ languageTag: 'ar-EG', decimalSeparator, currencyCode: null }]);

  expect(locale.getLocale().decimalSeparator).toBe('.');
});
