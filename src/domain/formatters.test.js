import { METRIC_SETTINGS, YARD_SETTINGS } from '../../dev/testing/formatSettings';
import { createFormatters, getCurrencyDecimals } from './formatters';

const metricFormatters = createFormatters(METRIC_SETTINGS, 2026);
const yardFormatters = createFormatters(YARD_SETTINGS, 2026);

test('formats yen without decimals', () => {
  const settings = {
    ...METRIC_SETTINGS,
    languageTag: 'en-US',
    currency: 'JPY',
    currencyDecimals: getCurrencyDecimals('JPY'),
  };

  expect(createFormatters(settings, 2026).formatMoney('2950')).toBe('¥2,950');
});

test.each([
  ['1.8', 'metres', '1.8 m'],
  ['-0.2', 'metres', '−0.2 m'],
  ['1', 'pieces', '1 pc'],
  ['4', 'pieces', '4 pcs'],
])('formats %s %s as %s', (quantity, unit, expected) => {
  expect(metricFormatters.formatQuantity(quantity, unit)).toBe(expected);
});

test.each([
  ['18.9', 'metres', '€18.90/m'],
  ['3.3333333334', 'metres', '€3.33/m'],
  ['0.0031666667', 'pieces', '€0.0032 each'],
])('formats the unit price %s for %s as %s', (unitPrice, unit, expected) => {
  expect(metricFormatters.formatUnitPrice(unitPrice, unit)).toBe(expected);
});

test('formats a price per metre as a price per yard', () => {
  expect(yardFormatters.formatUnitPrice('13.1233595801', 'metres')).toBe('€12.00/yd');
});

test('formats a width in inches when lengths are in yards', () => {
  expect(yardFormatters.formatWidth(147.32)).toBe('58 in');
});

test.each([
  ['2026-03-04', '4 Mar'],
  ['2025-03-04', '4 Mar 2025'],
])('formats %s as %s in 2026', (calendarDate, expected) => {
  expect(metricFormatters.formatDate(calendarDate)).toBe(expected);
});
