/**
 * A cell parser takes the non-empty text of a cell and a CellContext, and returns a CellResult.
 *
 * @typedef {object} CellContext
 * @property {import('../table/createTable').Column} column
 * @property {import('../conventions').Conventions} conventions
 * @property {(questionKey: string) => string | undefined} requestAnswer Adds a question to the
 *   preview, and returns its answer once the owner has given one.
 *
 * @typedef {object} CellResult
 * @property {*} [value]
 * @property {string} [error] Shown to the owner.
 * @property {boolean} [isPending] The cell cannot be read until a question is answered.
 * @property {boolean} [isKeptInNotes] The text says more than `value` does.
 */

export const PENDING_RESULT = { isPending: true };

export function hasValue(result) {
  return result.value !== undefined;
}
