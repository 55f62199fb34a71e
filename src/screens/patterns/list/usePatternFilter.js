import { useMemo, useState } from 'react';

import { filterPatternSummaries } from '../../../domain/patterns/patternSearch';

/** Holds the search `query` and the selected `sizes`; `matches` is the `summaries` that pass both. */
export function usePatternFilter(summaries) {
  const [query, setQuery] = useState('');
  const [sizes, setSizes] = useState([]);
  const matches = useMemo(
    () => filterPatternSummaries(summaries, { query, sizes }),
    [summaries, query, sizes],
  );

  function toggleSize(size) {
    setSizes(
      sizes.includes(size) ? sizes.filter((otherSize) => otherSize !== size) : [...sizes, size],
    );
  }

  function clearSizes() {
    setSizes([]);
  }

  function resetFilter() {
    setQuery('');
    clearSizes();
  }

  return { query, sizes, matches, setQuery, toggleSize, clearSizes, resetFilter };
}
