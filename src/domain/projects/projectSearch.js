import { memoizeByIdentity } from '../memoizeByIdentity';
import { containsAllWords, normalizeSearchText, splitSearchWords } from '../search';

const getSearchText = memoizeByIdentity(({ project, patternName }) =>
  normalizeSearchText([project.name, patternName].join(' ')),
);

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
