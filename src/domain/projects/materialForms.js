import { createNumericInput, parseQuantityInput, parseUnitPriceInput } from '../numericInput';
import { createZeroableInput } from '../stock/purchaseForm';
import { combineParseResults, parseName } from '../validation';
import { validateStatus } from './status';

// Each parser returns a FormResult. `options` holds the FormatSettings and the item's `unit`.

export const NEW_MATERIAL_VALUES = { quantity: '', shouldListShortfall: false };

function parseQuantityValues(values, options) {
  return {
    quantity: parseQuantityInput(values.quantity, options),
    shouldListShortfall: { value: values.shouldListShortfall },
  };
}

export function parseNewMaterialValues(values, options) {
  return combineParseResults(parseQuantityValues(values, options));
}

export function createMaterialUseValues(materialUse) {
  return {
    ...NEW_MATERIAL_VALUES,
    quantity: createNumericInput(materialUse.quantity),
    unitPriceAtUse: createZeroableInput(materialUse.unitPriceAtUse),
  };
}

export function parseMaterialUseValues(values, options) {
  return combineParseResults({
    ...parseQuantityValues(values, options),
    unitPriceAtUse: parseUnitPriceInput(values.unitPriceAtUse, options),
  });
}

/** Preselects the first of `projects` that is not completed, or else a new project. */
export function createItemUseValues(projects) {
  const openProject = projects.find(({ status }) => status !== 'completed');
  return {
    ...NEW_MATERIAL_VALUES,
    projectMode: openProject ? 'existing' : 'new',
    projectId: openProject?.id ?? null,
    projectName: '',
    projectStatus: 'inProgress',
  };
}

function parseProjectChoice(values, plannedProjectCount) {
  if (values.projectMode === 'new') {
    return {
      projectName: parseName(values.projectName),
      projectStatus: validateStatus(values.projectStatus, { plannedProjectCount }),
    };
  }
  return {
    projectId: values.projectId ? { value: values.projectId } : { error: 'Choose a project' },
  };
}

/** The fields have either `projectId`, or `projectName` and `projectStatus`. */
export function parseItemUseValues(values, { plannedProjectCount, ...options }) {
  return combineParseResults({
    ...parseProjectChoice(values, plannedProjectCount),
    ...parseQuantityValues(values, options),
  });
}
