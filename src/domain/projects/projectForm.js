import { createNumericInput, parseMoneyInput } from '../numericInput';
import { combineParseResults, parseName, parseNotes } from '../validation';
import { resolveFinishDate, validateStatus } from './status';

/** `project` may be a partial record. */
export function createProjectValues(project) {
  return {
    photoIds: project.photoIds ?? [],
    name: project.name ?? '',
    status: project.status ?? 'want',
    patternId: project.patternId ?? null,
    size: project.size ?? null,
    startDate: project.startDate ?? null,
    finishDate: project.finishDate ?? null,
    sold: project.sold ?? false,
    salePrice: createNumericInput(project.salePrice),
    notes: project.notes ?? '',
  };
}

function validateFinishDate({ startDate, finishDate, sold }) {
  if (!finishDate) {
    return sold
      ? { error: 'Add a finish date, so the sale counts in the right year' }
      : { value: null };
  }
  return startDate && finishDate < startDate
    ? { error: 'Finish date cannot be before the start date' }
    : { value: finishDate };
}

/** The price field is hidden while `sold` is off, so invalid text in it must not block the save. */
function parseSalePrice({ sold, salePrice }, settings) {
  const result = parseMoneyInput(salePrice, settings);
  return result.error && !sold ? { value: null } : result;
}

/**
 * @param {string} [context.previousStatus] Absent for a new project.
 * @param {string[]} context.allowedSizes A size left over from another pattern is cleared.
 * @returns {import('../validation').FormResult}
 */
export function parseProjectValues(values, settings, context) {
  const { previousStatus, allowedSizes, today } = context;
  const finishDate = resolveFinishDate({ ...values, status: previousStatus }, values.status, today);

  return combineParseResults({
    photoIds: { value: values.photoIds },
    name: parseName(values.name),
    status: validateStatus(values.status, context),
    patternId: { value: values.patternId },
    size: { value: allowedSizes.includes(values.size) ? values.size : null },
    startDate: { value: values.startDate },
    finishDate: validateFinishDate({ ...values, finishDate }),
    sold: { value: values.sold },
    salePrice: parseSalePrice(values, settings),
    notes: parseNotes(values.notes),
  });
}

export function createSaleValues(project, today) {
  return {
    salePrice: createNumericInput(project.salePrice),
    finishDate: project.finishDate ?? today,
  };
}

/** @returns {import('../validation').FormResult} */
export function parseSaleValues(values, settings, { startDate }) {
  return combineParseResults({
    sold: { value: true },
    salePrice: parseMoneyInput(values.salePrice, settings),
    finishDate: validateFinishDate({ startDate, finishDate: values.finishDate, sold: true }),
  });
}

/** Returns the initial fields for sewing `project` again. `pattern` is its active pattern, if any. */
export function createRepeatProjectFields(project, pattern) {
  return {
    name: project.name,
    status: 'want',
    patternId: pattern?.id ?? null,
    size: pattern?.sizes?.includes(project.size) ? project.size : null,
  };
}
