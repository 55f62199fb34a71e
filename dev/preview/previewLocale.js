/** A browser exposes no currency, so the preview always starts in euros. */
export const previewLocale = {
  getLocale: () => ({
    languageTag: navigator.language,
    decimalSeparator: (1.5).toLocaleString(navigator.language).includes(',') ? ',' : '.',
    currencyCode: 'EUR',
  }),
};
