import { Big } from 'big.js';

import { formatCalendarDate } from './calendarDate';
import { isNegative, isPositive } from './decimal';
import { convertToDisplayUnitPrice, TYPED_UNIT_PRICE_DECIMALS } from './money';
import { formatQuantityNumber } from './quantity';
import { getDisplayUnit, UNIT_SYMBOLS, WIDTH_SYMBOLS } from './units';
import { formatWidthNumber } from './width';

/**
 * @typedef {object} FormatSettings
 * @property {string} languageTag
 * @property {'.' | ','} decimalSeparator
 * @property {string} currency ISO 4217 code.
 * @property {number} currencyDecimals
 * @property {'metres' | 'yards'} lengthUnit
 */

const MINUS_SIGN = '−';

export function getCurrencyDecimals(currency) {
  const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
  return numberFormat.resolvedOptions().maximumFractionDigits;
}

function formatSign(value) {
  return isNegative(value) ? MINUS_SIGN : '';
}

/**
 * Returns the functions that format stored values for display. Each `unit` is a stored unit.
 *
 * @param {FormatSettings} settings
 * @param {number} currentYear Dates in this year are formatted without it.
 */
export function createFormatters(settings, currentYear) {
  const { languageTag, decimalSeparator, currency, currencyDecimals, lengthUnit } = settings;
  const createCurrencyFormat = (minimumFractionDigits, maximumFractionDigits) =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
  const standardFormat = createCurrencyFormat(currencyDecimals, currencyDecimals);
  const preciseFormat = createCurrencyFormat(currencyDecimals, TYPED_UNIT_PRICE_DECIMALS);
  const integerFormat = createCurrencyFormat(0, 0);

  function formatMoney(amount) {
    const magnitude = Big(amount).abs().round(currencyDecimals).toNumber();
    return `${formatSign(amount)}${standardFormat.format(magnitude)}`;
  }

  function formatQuantity(quantity, unit) {
    const displayUnit = getDisplayUnit(unit, lengthUnit);
    const numberText = formatQuantityNumber(quantity, { unit: displayUnit, decimalSeparator });
    const symbol = unit === 'pieces' && numberText === '1' ? 'pc' : UNIT_SYMBOLS[displayUnit];
    return `${formatSign(quantity)}${numberText} ${symbol}`;
  }

  /** A price under ten minor units, such as that of one pin, keeps its extra decimals. */
  function formatUnitPriceAmount(unitPrice, unit) {
    const price = convertToDisplayUnitPrice(unitPrice, getDisplayUnit(unit, lengthUnit));
    const minorUnitCount = Number(price) * 10 ** currencyDecimals;
    return minorUnitCount < 10 ? preciseFormat.format(Number(price)) : formatMoney(price);
  }

  function formatUnitPrice(unitPrice, unit) {
    const suffix = unit === 'pieces' ? ' each' : `/${UNIT_SYMBOLS[lengthUnit]}`;
    return `${formatUnitPriceAmount(unitPrice, unit)}${suffix}`;
  }

  function formatWidth(widthCm) {
    return `${formatWidthNumber(widthCm, settings)} ${WIDTH_SYMBOLS[lengthUnit]}`;
  }

  return {
    currencySymbol: integerFormat.format(0).replace(/[\p{Nd}\s]/gu, ''),
    formatMoney,
    formatWholeMoney: (amount) => integerFormat.format(Number(amount)),
    formatQuantity,
    formatSignedQuantity: (quantity, unit) =>
      `${isPositive(quantity) ? '+' : ''}${formatQuantity(quantity, unit)}`,
    formatUnitPriceAmount,
    formatUnitPrice,
    formatWidth,
    formatDate: (calendarDate) => formatCalendarDate(calendarDate, currentYear),
  };
}
