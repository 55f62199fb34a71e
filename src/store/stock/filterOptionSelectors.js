import { createSelector } from '@reduxjs/toolkit';

import { COLOR_LABELS } from '../../domain/stock/colorNames';
import { getTypeEntryId, ITEM_KINDS } from '../../domain/stock/itemKinds';
import { capitalizeFirstLetter, normalizeName } from '../../domain/text';
import { selectDirectoryEntries } from '../directories/directorySelectors';
import { selectStoragePlaces } from './stockListSelectors';
import { selectStockItems } from './stockSelectors';

function listEntryOptions(entries, usedIds) {
  return entries
    .filter(({ id }) => usedIds.has(id))
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** `(state, kind)` → for each list filter, the options that at least one item has. */
export const selectFilterOptions = createSelector(
  [
    selectStockItems,
    selectStoragePlaces,
    (state, kind) => selectDirectoryEntries(state, ITEM_KINDS[kind].typeDirectory),
    (state) => selectDirectoryEntries(state, 'shop'),
  ],
  (stockItems, storagePlaces, typeEntries, shopEntries) => {
    const records = stockItems.map(({ record }) => record);
    const fibres = new Set(
      records.flatMap((record) => record.composition ?? []).map(({ fibre }) => fibre),
    );
    const colors = new Set(records.flatMap((record) => record.colors ?? []));
    return {
      typeIds: listEntryOptions(typeEntries, new Set(records.map(getTypeEntryId))),
      shopIds: listEntryOptions(shopEntries, new Set(stockItems.flatMap(({ shopIds }) => shopIds))),
      fibres: [...fibres]
        .sort()
        .map((fibre) => ({ value: fibre, label: capitalizeFirstLetter(fibre) })),
      storagePlaces: storagePlaces.map((name) => ({ value: normalizeName(name), label: name })),
      colors: Object.keys(COLOR_LABELS).filter((color) => colors.has(color)),
    };
  },
);
