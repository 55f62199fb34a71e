import { normalizeName } from '../text';
import { getTypeEntryId } from './itemKinds';

/** An item must match every filter, and any one value of a list. `null` and `[]` match all. */
export const EMPTY_FILTERS = {
  typeIds: [],
  fibres: [],
  colors: [],
  shopIds: [],
  storagePlaces: [],
  prewashed: null,
  minLength: null,
  minWidthCm: null,
};

const PREDICATES = {
  typeIds: ({ record }, typeIds) => typeIds.includes(getTypeEntryId(record)),
  fibres: ({ record }, fibres) => record.composition?.some(({ fibre }) => fibres.includes(fibre)),
  colors: ({ record }, colors) => record.colors?.some((color) => colors.includes(color)),
  shopIds: (stockItem, shopIds) => stockItem.shopIds.some((shopId) => shopIds.includes(shopId)),
  storagePlaces: ({ record }, storagePlaces) =>
    storagePlaces.includes(normalizeName(record.storagePlace ?? '')),
  prewashed: ({ record }, isPrewashed) => Boolean(record.prewashed) === isPrewashed,
  minLength: ({ unit, remaining }, minLength) =>
    unit === 'metres' && Number(remaining) >= Number(minLength),
  minWidthCm: ({ record }, minWidthCm) => (record.widthCm ?? 0) >= minWidthCm,
};

export function listActiveFilterNames(filters) {
  return Object.keys(filters).filter(
    (name) => filters[name] !== null && filters[name].length !== 0,
  );
}

export function filterStockItems(stockItems, filters) {
  return listActiveFilterNames(filters).reduce(
    (matches, name) => matches.filter((stockItem) => PREDICATES[name](stockItem, filters[name])),
    stockItems,
  );
}

/** Returns the items under each count chip. A used-up item does not count as low stock. */
export function groupByStockStatus(stockItems) {
  return {
    all: stockItems,
    lowStock: stockItems.filter(({ isLowStock, isUsedUp }) => isLowStock && !isUsedUp),
    usedUp: stockItems.filter(({ isUsedUp }) => isUsedUp),
  };
}
