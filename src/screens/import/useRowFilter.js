import { useMemo, useState } from 'react';

import { hasProblem } from '../../domain/import/planImport';

/** Returns the `{ label, rows }` filters that match any of `rows`, and the one that is in use. */
export function useRowFilter(rows) {
  const [selectedLabel, setSelectedLabel] = useState(null);
  const filters = useMemo(
    () =>
      [
        { label: 'All', rows },
        { label: 'Problems', rows: rows.filter(hasProblem) },
        { label: 'Already added', rows: rows.filter(({ status }) => status === 'existing') },
      ].filter((filter) => filter.rows.length > 0),
    [rows],
  );

  return {
    filters,
    selectedFilter: filters.find(({ label }) => label === selectedLabel) ?? filters[0],
    selectFilter: ({ label }) => setSelectedLabel(label),
  };
}
