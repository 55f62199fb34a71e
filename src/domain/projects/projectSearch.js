import { containsAllWords, normalizeSearchText, splitSearchWords } from '../search';

// Summaries are immutable, so their normalized text is computed once and not on each keystroke.
const searchTextBySummary = new WeakMap();

function getSearchText(summary) {
  if (!searchTextBySummary.has(summary)) {
    const text = [summary.project.name, summary.patternName].join(' ');
    searchTextBySummary.set(summary, normalizeSearchText(text));
  }
  return searchTextBySummary.get(summary);
}

/** `statusFilter` is a project status or `all`. */
export function filterProjectsByStatus(summaries, statusFilter) {
  return statusFilter === 'all'
    ? summaries
    : summaries.filter(({ project }) => project.status === statusFilter);
}

/** Returns the `summaries` whose project and pattern names contain every word of `query`. */
export function searchProjects(summaries, query) {
  const words = splitSearchWords(query);
  return words.length === 0
    ? summaries
    : summaries.filter((summary) => containsAllWords(getSearchText(summary), words));
}
