import { memoizeByIdentity } from '../memoizeByIdentity';
import { compareStrings } from '../ordering';
import { normalizeSearchText } from '../search';

export const SORT_ORDER_LABELS = {
  newest: 'Newest',
  name: 'Name',
  remaining: 'Most left',
  price: 'Cheapest',
};

/** Pads numbers, so that "Zip 9 cm" sorts before "Zip 20 cm". */
function getNameKey(name) {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

// Each key sorts ascending.
const SORT_KEY_GETTERS = {
  newest: memoizeByIdentity(({ record }) => -Date.parse(record.createdAt)),
  name: memoizeByIdentity(({ name }) => getNameKey(name)),
  remaining: ({ remaining }) => -Number(remaining),
  price: ({ unitPrice }) => Number(unitPrice),
};

/** Sorts `stockItems` by `sortOrder`, with used-up items last. */
export function sortStockItems(stockItems, sortOrder) {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  const sortedItems = stockItems
    .map((stockItem) => ({ stockItem, key: getSortKey(stockItem) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ stockItem }) => stockItem);
  return [
    ...sortedItems.filter(({ isUsedUp }) => !isUsedUp),
    ...sortedItems.filter(({ isUsedUp }) => isUsedUp),
  ];
}
