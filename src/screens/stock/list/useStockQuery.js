import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  EMPTY_FILTERS,
  filterStockItems,
  groupByStockStatus,
} from '../../../domain/stock/stockFilters';
import { searchStockItems } from '../../../domain/stock/stockSearch';
import { selectSortedStockItems } from '../../../store/stock/stockListSelectors';

const INITIAL_QUERY = { searchText: '', filters: EMPTY_FILTERS, stockStatus: 'all' };

/** Holds the search text, filters and count chip of a stock list, and applies them. */
export function useStockQuery(kind) {
  const allItems = useSelector((state) => selectSortedStockItems(state, kind));
  const [query, setQuery] = useState(INITIAL_QUERY);
  const searchMatches = useMemo(
    () => searchStockItems(allItems, query.searchText),
    [allItems, query.searchText],
  );
  const itemsByStatus = useMemo(
    () => groupByStockStatus(filterStockItems(searchMatches, query.filters)),
    [searchMatches, query.filters],
  );

  return {
    ...query,
    allItems,
    itemsByStatus,
    visibleItems: itemsByStatus[query.stockStatus],
    countMatches: (filters) =>
      groupByStockStatus(filterStockItems(searchMatches, filters))[query.stockStatus].length,
    updateQuery: (changes) => setQuery((currentQuery) => ({ ...currentQuery, ...changes })),
    resetQuery: () => setQuery(INITIAL_QUERY),
  };
}
