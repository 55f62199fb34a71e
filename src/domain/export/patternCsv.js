import { formatSize, sortSizes } from '../sizes';
import { createNumberColumn, createTextColumn, formatCsv } from './formatCsv';

const COLUMNS = [
  createTextColumn('Name', ({ pattern }) => pattern.name),
  createTextColumn('Source', ({ pattern }) => pattern.source),
  createTextColumn('Sizes', ({ pattern }) =>
    sortSizes(pattern.sizes ?? [])
      .map(formatSize)
      .join(', '),
  ),
  createNumberColumn('Project count', ({ projectCount }) => projectCount),
  createTextColumn('Notes', ({ pattern }) => pattern.notes),
];

/** @param {{ pattern: object, projectCount: number }[]} patternSummaries */
export function formatPatternCsv(patternSummaries, settings) {
  return formatCsv(patternSummaries, COLUMNS, settings);
}
