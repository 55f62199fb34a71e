export const METRIC_SETTINGS = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  currency: 'EUR',
  currencyDecimals: 2,
  lengthUnit: 'metres',
};

export const YARD_SETTINGS = { ...METRIC_SETTINGS, lengthUnit: 'yards' };
