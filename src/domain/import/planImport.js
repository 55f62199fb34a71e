import { isActiveRecord } from '../records';
import { normalizeName } from '../text';
import { createQuestion } from './questions';

/**
 * @typedef {import('./readRows').ImportRow & {
 *   id: string, status: 'new' | 'existing' | 'pending' | 'invalid',
 * }} PlannedRow
 */

/** Returns the names of the stored records that did not come from the rows of this file. */
function listOtherNames(recordsById, rowIds) {
  const fileIds = new Set(rowIds);
  return new Set(
    Object.values(recordsById)
      .filter((record) => isActiveRecord(record) && !fileIds.has(record.id))
      .map((record) => normalizeName(record.name)),
  );
}

/**
 * Compares the result of `readRows` with `recordsById`, the stored records of the same kind.
 *
 * @returns The same result with PlannedRows, the `newRows` to save, `invalidRowCount` and
 *   `openQuestionCount`.
 */
export function planImport(readResult, { rowIds, recordsById, answers }) {
  const otherNames = listOtherNames(recordsById, rowIds);
  let nameQuestion;

  function getStatus({ rowNumber, name, errors, isPending }, id) {
    if (isActiveRecord(recordsById[id])) {
      return 'existing';
    }
    if (errors) {
      return 'invalid';
    }
    if (otherNames.has(normalizeName(name))) {
      nameQuestion ??= createQuestion('existingNames', { rowNumber, header: 'Name', text: name });
      if (answers.existingNames !== 'add') {
        return answers.existingNames === 'skip' ? 'existing' : 'pending';
      }
    }
    return isPending ? 'pending' : 'new';
  }

  const rows = readResult.rows.map((row, index) => ({
    id: rowIds[index],
    status: getStatus(row, rowIds[index]),
    ...row,
  }));
  const questions = nameQuestion ? [...readResult.questions, nameQuestion] : readResult.questions;
  // An open question that only concerns skipped rows needs no answer.
  const hasPendingRows = rows.some(({ status }) => status === 'pending');
  const relevantQuestions = questions.filter(({ key }) => hasPendingRows || answers[key]);

  return {
    ...readResult,
    rows,
    newRows: rows.filter(({ status }) => status === 'new'),
    invalidRowCount: rows.filter(({ status }) => status === 'invalid').length,
    questions: relevantQuestions,
    openQuestionCount: relevantQuestions.filter(({ key }) => !answers[key]).length,
  };
}

/** @param {PlannedRow} row */
export function hasProblem({ status, warnings }) {
  return status === 'invalid' || (status !== 'existing' && warnings.length > 0);
}
