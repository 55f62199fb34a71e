import { unescapeCellText } from '../../export/textEscaping';
import { parseNotes } from '../../validation';
import { createQuestion } from '../questions';

const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;

/** Returns the error that `text` is in every field, or `undefined`. */
function getTextError(text) {
  return SPREADSHEET_ERROR.test(text)
    ? 'The spreadsheet shows an error here'
    : parseNotes(text).error;
}

/**
 * Returns `parseCell({ column, rowNumber, rawText }, parser, parserOptions)` for one pass over a
 * file, and `questionsByKey`, which collects the questions that its cells raise.
 *
 * Columns repeat their values, so results are cached. The values of `parserOptions` must be
 * primitives, because they are part of the cache key.
 */
export function createCellParser(conventions, answers) {
  const questionsByKey = {};
  const cachesByParser = new Map();

  function runParser({ column, rowNumber, rawText }, parser, parserOptions) {
    const text = unescapeCellText(rawText);
    const error = getTextError(text);
    if (error) {
      return { error };
    }
    function requestAnswer(questionKey) {
      questionsByKey[questionKey] ??= createQuestion(questionKey, {
        rowNumber,
        header: column.header,
        text,
      });
      return answers[questionKey];
    }
    return parser(text, { column, conventions, requestAnswer }, parserOptions);
  }

  function parseCell(cell, parser, parserOptions) {
    if (!cachesByParser.has(parser)) {
      cachesByParser.set(parser, new Map());
    }
    const cache = cachesByParser.get(parser);
    const optionsKey = parserOptions ? Object.values(parserOptions).join() : '';
    const cacheKey = `${cell.column.cellIndex}:${optionsKey}:${cell.rawText}`;
    if (!cache.has(cacheKey)) {
      cache.set(cacheKey, runParser(cell, parser, parserOptions));
    }
    return cache.get(cacheKey);
  }

  return { parseCell, questionsByKey };
}
