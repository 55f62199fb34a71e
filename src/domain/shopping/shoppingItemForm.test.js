import { METRIC_SETTINGS, YARD_SETTINGS } from '../../../dev/testing/formatSettings';
import { buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { getChangedFields } from '../records';
import {
  createShoppingItemValues,
  parseShoppingItemValues,
  previewEstimatedPrice,
  resolveLinkedItemId,
} from './shoppingItemForm';

function buildValues(overrides) {
  return { ...createShoppingItemValues({}), name: 'Cupro lining', amount: '2', ...overrides };
}

test('needs only a name and an amount', () => {
  expect(parseShoppingItemValues(buildValues(), METRIC_SETTINGS).fields).toEqual({
    name: 'Cupro lining',
    kind: 'fabric',
    unit: 'metres',
    amount: '2',
    estUnitPrice: '0',
    shopId: null,
    projectId: null,
  });
});

test.each([
  { kind: 'fabric', notionUnit: 'pieces', expected: 'metres' },
  { kind: 'notion', notionUnit: 'pieces', expected: 'pieces' },
  { kind: 'notion', notionUnit: 'metres', expected: 'metres' },
])('stores a $kind in $expected when notionUnit is $notionUnit', ({ expected, ...values }) => {
  expect(parseShoppingItemValues(buildValues(values), METRIC_SETTINGS).fields.unit).toBe(expected);
});

test.each([
  [{ name: ' ' }, { name: 'Enter a name' }],
  [{ name: 'x'.repeat(81) }, { name: 'Use 80 characters or fewer' }],
  [{ amount: '' }, { amount: 'Enter an amount' }],
  [{ amount: '0' }, { amount: 'Amount must be more than 0' }],
  [{ amount: '1.234' }, { amount: 'Use at most 2 decimal places' }],
  [{ kind: 'notion', amount: '2.5' }, { amount: 'Pieces must be a whole number' }],
  [{ estUnitPrice: '-1' }, { estUnitPrice: 'Price must be 0 or more' }],
])('refuses %j', (values, expectedErrors) => {
  expect(parseShoppingItemValues(buildValues(values), METRIC_SETTINGS).errors).toEqual(
    expectedErrors,
  );
});

test('stores typed yards as metres', () => {
  const { fields } = parseShoppingItemValues(buildValues({ amount: '1½' }), YARD_SETTINGS);

  expect(fields.amount).toBe('1.3716');
});

test('changes nothing when an item in metres is reopened and saved in yards', () => {
  const shoppingItem = buildShoppingItem({ kind: 'notion', amount: '2', estUnitPrice: '11.5' });

  const { fields } = parseShoppingItemValues(createShoppingItemValues(shoppingItem), YARD_SETTINGS);

  expect(getChangedFields(shoppingItem, fields)).toEqual({});
});

test('previews the price of typed yards at a price per yard', () => {
  const values = buildValues({ amount: '3', estUnitPrice: '12' });

  expect(previewEstimatedPrice(values, YARD_SETTINGS)).toBe('36');
});

test('previews no price while the amount is invalid', () => {
  const values = buildValues({ amount: 'abc', estUnitPrice: '12' });

  expect(previewEstimatedPrice(values, METRIC_SETTINGS)).toBeNull();
});

test.each([
  { kind: 'notion', unit: 'metres', expected: 'elastic-id' },
  { kind: 'notion', unit: 'pieces', expected: null },
  { kind: 'fabric', unit: 'metres', expected: null },
])('links a notion in metres saved as $kind in $unit to $expected', ({ expected, ...fields }) => {
  const shoppingItem = buildShoppingItem({ kind: 'notion', unit: 'metres', itemId: 'elastic-id' });

  expect(resolveLinkedItemId(shoppingItem, fields)).toBe(expected);
});
