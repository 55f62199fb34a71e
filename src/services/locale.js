import { getLocales } from 'expo-localization';

/** `decimalSeparator` and `currencyCode` follow the device's region. `currencyCode` may be null. */
function getLocale() {
  const [{ languageTag, decimalSeparator, currencyCode }] = getLocales();
  // The number parser knows two separators, and iOS also reports others, such as the Arabic one.
  return { languageTag, decimalSeparator: decimalSeparator === ',' ? ',' : '.', currencyCode };
}

export const locale = { getLocale };
