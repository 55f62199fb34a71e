import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

import { groupByField } from './grouping';
import { compareByName } from './ordering';
import { containsAllWords, normalizeSearchText, splitSearchWords } from './search';

/** @typedef {{ code: string, name: string, searchText: string }} Currency */

// ISO 4217 assigns these to countries, but they are accounting units and no shop accepts them.
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'USN', 'UYI'];
const SAMPLE_AMOUNT = 1250;

function createCurrency(code, countryNames) {
  const { name = code, symbolNative = '' } = currencies[code] ?? {};
  const searchText = normalizeSearchText([code, name, symbolNative, ...countryNames].join(' '));
  return { code, name, searchText };
}

/**
 * Returns the circulating currencies by name, after `pinnedCode`, which is listed even if it has
 * been withdrawn or is newer than this list.
 *
 * @returns {Currency[]}
 */
export function listCurrencies(pinnedCode) {
  const countriesByCode = groupByField(
    Object.values(countries).flatMap(({ name, currency }) =>
      currency.map((code) => ({ code, name })),
    ),
    'code',
  );
  const toCurrency = (code) =>
    createCurrency(code, countriesByCode.get(code)?.map(({ name }) => name) ?? []);
  const otherCodes = [...countriesByCode.keys()].filter(
    (code) => code !== pinnedCode && !FUND_CODES.includes(code),
  );
  return [toCurrency(pinnedCode), ...otherCodes.map(toCurrency).sort(compareByName)];
}

/** Matches `query` against each currency's code, name, symbol and countries. */
export function searchCurrencies(currencyList, query) {
  const words = splitSearchWords(query);
  return currencyList.filter(({ searchText }) => containsAllWords(searchText, words));
}

/** Shows the symbol and the decimals that amounts in the currency `code` have. */
export function formatSampleAmount(code, languageTag) {
  return SAMPLE_AMOUNT.toLocaleString(languageTag, { style: 'currency', currency: code });
}
