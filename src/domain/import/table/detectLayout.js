import { isKnownHeader } from '../columns/matchColumns';
import { parseHeader } from '../columns/parseHeader';
import { isNumericCell } from './rowTypes';
import { splitRows } from './splitRows';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;
// A title or a data row can contain one column name by chance, such as "Fabric" or "Metres".
const MIN_KNOWN_HEADER_COUNT = 2;

/** Returns the first of the `candidates` with the highest score. */
function findBestCandidate(candidates) {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}

function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

function detectByHeaderNames(samples) {
  const { delimiter, rowNumber, score } = findBestCandidate(
    samples.flatMap((sample) =>
      sample.rows.map((row) => ({
        delimiter: sample.delimiter,
        rowNumber: row.rowNumber,
        score: row.cells.map(parseHeader).filter(isKnownHeader).length,
      })),
    ),
  );
  return score >= MIN_KNOWN_HEADER_COUNT ? { delimiter, headerRowNumber: rowNumber } : null;
}

/** Takes the delimiter that splits most rows, and the first row that is wider than a title. */
function detectByShape(samples) {
  const { delimiter, rows } = findBestCandidate(
    samples.map((sample) => ({
      ...sample,
      score: sample.rows.filter(({ cells }) => cells.length > 1).length,
    })),
  );
  const cellCounts = rows.map(countFilledCells).sort((first, second) => first - second);
  const medianCellCount = cellCounts[Math.floor(cellCounts.length / 2)];
  const { cells, rowNumber } = rows.find((row) => countFilledCells(row) > medianCellCount / 2);
  return { delimiter, headerRowNumber: cells.some(isNumericCell) ? 0 : rowNumber };
}

/**
 * Finds the delimiter and the header row together: a title, a `sep=` line or decimal commas
 * mislead a guess that only counts delimiters.
 *
 * @returns {{ delimiter: string, headerRowNumber: number } | null} `headerRowNumber` is 0 when
 *   there is no header. The result is `null` when `text` has no cells.
 */
export function detectLayout(text) {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: splitRows(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_LENGTH).rows.slice(
      0,
      SAMPLE_ROW_COUNT,
    ),
  }));
  if (samples.some(({ rows }) => rows.length === 0)) {
    return null;
  }
  return detectByHeaderNames(samples) ?? detectByShape(samples);
}
