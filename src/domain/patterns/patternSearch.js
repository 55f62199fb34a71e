import { containsAllWords, normalizeSearchText, splitSearchWords } from '../search';
import { sortSizes } from '../sizes';

export function createPatternSearchText({ name, source, notes }) {
  return normalizeSearchText([name, source, notes].join(' '));
}

/**
 * Returns the `summaries` that contain every word of `query` and cover at least one of `sizes`.
 * An empty `sizes` array does not filter.
 *
 * @param {{ pattern: object, searchText: string }[]} summaries
 */
export function filterPatternSummaries(summaries, { query, sizes }) {
  const words = splitSearchWords(query);
  const matchesSizes = (pattern) =>
    sizes.length === 0 || sizes.some((size) => pattern.sizes.includes(size));
  return summaries.filter(
    ({ pattern, searchText }) => matchesSizes(pattern) && containsAllWords(searchText, words),
  );
}

/** Returns each size that at least one of `patterns` covers, in natural order. */
export function listCoveredSizes(patterns) {
  return sortSizes([...new Set(patterns.flatMap((pattern) => pattern.sizes))]);
}
