import { METRIC_SETTINGS, YARD_SETTINGS } from '../../../dev/testing/formatSettings';
import { calculateLineAmount } from '../money';
import { createFabricValues, parseFabricValues } from './fabricForm';

function buildValues(values) {
  return {
    ...createFabricValues({ purchaseDate: '2026-01-01' }),
    name: 'Linen',
    quantity: '3',
    ...values,
  };
}

test('defaults the price and the threshold to 0', () => {
  expect(parseFabricValues(buildValues(), METRIC_SETTINGS).fields).toMatchObject({
    pricePerM: '0',
    lowThresholdM: '0',
  });
});

test('3 yd at 12.00 a yard total 36.00', () => {
  const { fields } = parseFabricValues(buildValues({ unitPrice: '12.00' }), YARD_SETTINGS);

  expect(calculateLineAmount(fields.purchasedM, fields.pricePerM, 2)).toBe('36');
});

test.each([METRIC_SETTINGS, YARD_SETTINGS])(
  'reopening and saving in $lengthUnit changes no value typed in yards',
  (settings) => {
    const { fields } = parseFabricValues(
      buildValues({ unitPrice: '12', widthCm: '58', lowThreshold: '⅓' }),
      YARD_SETTINGS,
    );

    expect(parseFabricValues(createFabricValues(fields), settings).fields).toEqual(fields);
  },
);

test('derives the unit price from the total paid', () => {
  const values = buildValues({ priceMode: 'totalPrice', totalPrice: '10' });

  expect(parseFabricValues(values, METRIC_SETTINGS).fields.pricePerM).toBe('3.3333333334');
});

test('counts an emoji in a name as one character', () => {
  expect(
    parseFabricValues(buildValues({ name: '🧵'.repeat(80) }), METRIC_SETTINGS).errors,
  ).toBeUndefined();
});

test.each([
  { fieldName: 'name', text: ' ', error: 'Enter a name' },
  { fieldName: 'name', text: 'a'.repeat(81), error: 'Use 80 characters or fewer' },
  { fieldName: 'storagePlace', text: 'a'.repeat(201), error: 'Use 200 characters or fewer' },
  { fieldName: 'notes', text: 'a'.repeat(5001), error: 'Use 5,000 characters or fewer' },
  { fieldName: 'unitPrice', text: '-1', error: 'Price must be 0 or more' },
  { fieldName: 'lowThreshold', text: '-1', error: 'Amount must be 0 or more' },
  { fieldName: 'widthCm', text: 'wide', error: 'Width must be a number more than 0' },
  { fieldName: 'widthCm', text: '1400', error: 'Width must be 1,000 cm or less' },
  { fieldName: 'weightGsm', text: '1.5', error: 'Enter a whole number from 1 to 5,000' },
])('reports "$error" at $fieldName', ({ fieldName, text, error }) => {
  expect(parseFabricValues(buildValues({ [fieldName]: text }), METRIC_SETTINGS)).toEqual({
    errors: { [fieldName]: error },
  });
});
