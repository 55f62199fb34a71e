import { createPatternValues, parsePatternValues } from '../../patterns/patternForm';
import { parseSizeText } from '../../patterns/patternSizes';
import { parseLineCell } from '../cells/textCells';
import { parseWithForm } from './parseWithForm';

const DEFAULT_VALUES = createPatternValues({});
const SIZE_RUN_SEPARATOR = /\s*[/|–-]\s*|\s+/;
const SIMPLE_SIZE = /^(\d+|(\dx|x*)[sl]|m|\dx)$/i;
// Two parts are one size or a range, such as `S/M` or `6-24`.
const MIN_SIZE_RUN_LENGTH = 3;

/** Reads a list as the pattern form does, and also a run as on an envelope: `8-10-12`, `S/M/L`. */
function parseSizesCell(text) {
  const parts = text.split(SIZE_RUN_SEPARATOR);
  const separators = new Set(
    text.match(new RegExp(SIZE_RUN_SEPARATOR, 'g'))?.map((separator) => separator.trim()),
  );
  const isRun =
    parts.length >= MIN_SIZE_RUN_LENGTH &&
    separators.size === 1 &&
    parts.every((part) => SIMPLE_SIZE.test(part));
  return parseSizeText(isRun ? parts.join(',') : text);
}

export function readPatternRow(rowReader) {
  return parseWithForm(rowReader, {
    values: {
      source: rowReader.readOptionalCell('source', parseLineCell).value,
      sizes: rowReader.readOptionalCell('sizes', parseSizesCell).value,
    },
    defaultValues: DEFAULT_VALUES,
    parseValues: parsePatternValues,
  });
}
