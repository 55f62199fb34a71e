import { createSelector } from '@reduxjs/toolkit';

import { getYear } from '../../domain/calendarDate';
import { createFormatters, getCurrencyDecimals } from '../../domain/formatters';
import { SETTING_IDS } from '../../domain/settings';
import { selectLocale, selectToday } from '../device/deviceSlice';
import { selectActiveRecord } from '../records/recordSelectors';

// For a region without a currency of its own, such as "Europe" or "World".
const DEFAULT_CURRENCY = 'EUR';
const CURRENCY_CODE = /^[A-Z]{3}$/;

function selectSettingValue(state, key) {
  return selectActiveRecord(state, 'setting', SETTING_IDS[key])?.value;
}

export function selectCurrency(state) {
  const currency = selectSettingValue(state, 'currency') ?? selectLocale(state).currencyCode;
  return CURRENCY_CODE.test(currency) ? currency : DEFAULT_CURRENCY;
}

export function selectLengthUnit(state) {
  return selectSettingValue(state, 'lengthUnit') === 'yards' ? 'yards' : 'metres';
}

export const selectCurrencyDecimals = createSelector([selectCurrency], getCurrencyDecimals);

export const selectFormatSettings = createSelector(
  [
    (state) => selectLocale(state).languageTag,
    (state) => selectLocale(state).decimalSeparator,
    selectCurrency,
    selectCurrencyDecimals,
    selectLengthUnit,
  ],
  (languageTag, decimalSeparator, currency, currencyDecimals, lengthUnit) => ({
    languageTag,
    decimalSeparator,
    currency,
    currencyDecimals,
    lengthUnit,
  }),
);

export const selectFormatters = createSelector(
  [selectFormatSettings, (state) => getYear(selectToday(state))],
  createFormatters,
);
