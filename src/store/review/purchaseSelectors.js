import { createSelector } from '@reduxjs/toolkit';

import { getYear } from '../../domain/calendarDate';
import {
  createItemPurchase,
  createRestockPurchase,
  listCountedItems,
  listCountedRestocks,
} from '../../domain/review/purchases';
import { memoizeByRecord } from '../records/memoizeByRecord';
import { selectActiveRecords, selectRecordTable } from '../records/recordSelectors';
import { selectCurrencyDecimals } from '../settings/settingSelectors';

const getItemPurchase = memoizeByRecord(createItemPurchase);
const getRestockPurchase = memoizeByRecord(createRestockPurchase);

const selectItemTables = createSelector(
  [(state) => selectRecordTable(state, 'fabric'), (state) => selectRecordTable(state, 'notion')],
  (fabric, notion) => ({ fabric, notion }),
);

const selectCountedRecords = createSelector(
  [
    (state) => selectActiveRecords(state, 'fabric'),
    (state) => selectActiveRecords(state, 'notion'),
    (state) => selectActiveRecords(state, 'restock'),
    selectItemTables,
  ],
  (fabrics, notions, restocks, itemTables) => ({
    fabrics: listCountedItems(fabrics),
    notions: listCountedItems(notions),
    restocks: listCountedRestocks(restocks, itemTables),
  }),
);

/** Returns the Set of years that have a purchase. */
export const selectPurchaseYears = createSelector(
  [selectCountedRecords],
  ({ fabrics, notions, restocks }) =>
    new Set([...fabrics, ...notions, ...restocks].map(({ purchaseDate }) => getYear(purchaseDate))),
);

/** `(state, year)` → the Purchases of `year`, unsorted. Those of other years are not priced. */
export const selectPurchasesOfYear = createSelector(
  [selectCountedRecords, selectItemTables, selectCurrencyDecimals, (state, year) => year],
  ({ fabrics, notions, restocks }, itemTables, currencyDecimals, year) => {
    const isInYear = ({ purchaseDate }) => getYear(purchaseDate) === year;
    const getItem = ({ itemKind, itemId }) => itemTables[itemKind][itemId];
    return [
      ...fabrics.filter(isInYear).map((item) => getItemPurchase(item, 'fabric', currencyDecimals)),
      ...notions.filter(isInYear).map((item) => getItemPurchase(item, 'notion', currencyDecimals)),
      ...restocks
        .filter(isInYear)
        .map((restock) => getRestockPurchase(restock, getItem(restock), currencyDecimals)),
    ];
  },
);
