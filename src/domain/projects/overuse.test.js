import { buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { calculateOveruse, createShortfallItem } from './overuse';

const STOCK_ITEM = {
  id: 'gingham',
  kind: 'fabric',
  name: 'Honey gingham',
  unit: 'metres',
  unitPrice: '11.5',
  remaining: '0.4',
  record: { shopId: 'shop' },
};

const buildLinkedItem = (fields) =>
  buildShoppingItem({ itemId: 'gingham', projectId: 'tote', amount: '0.2', ...fields });

describe('calculateOveruse', () => {
  test.each([
    { remaining: '0.4', savedQuantity: '0', quantity: '0.6', expected: '0.2' },
    { remaining: '2.2', savedQuantity: '0', quantity: '2.2', expected: '0' },
    { remaining: '-1', savedQuantity: '0', quantity: '0.5', expected: '0.5' },
    { remaining: '0', savedQuantity: '3', quantity: '3', expected: '0' },
    { remaining: '-0.5', savedQuantity: '3.5', quantity: '4', expected: '1' },
  ])(
    'using $quantity in place of $savedQuantity with $remaining left is $expected short',
    ({ remaining, expected, ...quantities }) => {
      const overuse = calculateOveruse(
        { ...STOCK_ITEM, remaining },
        { ...quantities, shoppingItems: [] },
      );

      expect(overuse.shortfall).toBe(expected);
    },
  );

  test.each([
    { description: 'covers the shortfall', fields: {}, expected: '0' },
    { description: 'covers part of it', fields: { amount: '0.05' }, expected: '0.15' },
    { description: 'is bought but not in stock', fields: { bought: true }, expected: '0' },
    { description: 'is for another item', fields: { itemId: 'denim' }, expected: '0.2' },
    { description: 'has another unit', fields: { unit: 'pieces' }, expected: '0.2' },
  ])('leaves $expected unlisted when a shopping item $description', ({ fields, expected }) => {
    const shoppingItems = [buildLinkedItem(fields)];

    const overuse = calculateOveruse(STOCK_ITEM, { quantity: '0.6', shoppingItems });

    expect(overuse.unlistedShortfall).toBe(expected);
  });

  test('a shopping item that covers an earlier overuse does not cover a new one', () => {
    const stockItem = { ...STOCK_ITEM, remaining: '-0.2' };

    const overuse = calculateOveruse(stockItem, {
      quantity: '0.3',
      shoppingItems: [buildLinkedItem()],
    });

    expect(overuse.unlistedShortfall).toBe('0.3');
  });
});

describe('createShortfallItem', () => {
  const createItem = (shoppingItems) =>
    createShortfallItem(STOCK_ITEM, { amount: '0.3', projectId: 'tote', shoppingItems });

  test('links a new line to the item and project, with the price and shop of the item', () => {
    expect(createItem([])).toEqual({
      name: 'Honey gingham',
      kind: 'fabric',
      amount: '0.3',
      unit: 'metres',
      estUnitPrice: '11.5',
      shopId: 'shop',
      itemId: 'gingham',
      projectId: 'tote',
      bought: false,
    });
  });

  test('adds to the open line of the same item and project', () => {
    const openItem = buildLinkedItem();

    expect(createItem([openItem])).toEqual({ id: openItem.id, amount: '0.5' });
  });

  test.each([{ bought: true }, { projectId: 'dress' }, { amount: '1000000' }])(
    'does not add to a line with %j',
    (fields) => {
      expect(createItem([buildLinkedItem(fields)])).not.toHaveProperty('id');
    },
  );
});
