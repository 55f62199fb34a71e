import { isZero } from '../../domain/decimal';
import { createMaterialUse } from '../../domain/projects/materialUse';
import { createShortfallItem } from '../../domain/projects/overuse';
import { selectActiveRecords, selectRecord } from '../records/recordSelectors';
import { saveRecords } from '../records/saveRecords';
import { saveRecordsWithUndo } from '../records/undoableWrites';
import { selectStockItem } from '../stock/stockSelectors';
import { selectOveruse } from './materialSelectors';
import { createProjectWrite } from './projectWrites';

/** `state` must be the state before `materialUse` is saved. */
function listShortfallWrites(state, materialUse) {
  const { unlistedShortfall } = selectOveruse(state, materialUse);
  if (isZero(unlistedShortfall)) {
    return [];
  }
  const stockItem = selectStockItem(state, materialUse.itemKind, materialUse.itemId);
  const record = createShortfallItem(stockItem, {
    amount: unlistedShortfall,
    projectId: materialUse.projectId,
    shoppingItems: selectActiveRecords(state, 'shoppingItem'),
  });
  return [{ type: 'shoppingItem', record }];
}

function listNewUseWrites(state, stockItem, { shouldListShortfall, ...fields }) {
  const materialUse = createMaterialUse(stockItem, fields);
  return [
    { type: 'materialUse', record: materialUse },
    ...(shouldListShortfall ? listShortfallWrites(state, materialUse) : []),
  ];
}

/** `fields` is `{ projectId, quantity, shouldListShortfall }`. */
export function addMaterial(stockItem, fields) {
  return (dispatch, getState) => {
    const project = selectRecord(getState(), 'project', fields.projectId);
    const writes = listNewUseWrites(getState(), stockItem, fields);
    dispatch(saveRecordsWithUndo(writes, `Added to ${project.name}`));
  };
}

export function addMaterialToNewProject(stockItem, { projectName, projectStatus, ...fields }) {
  return (dispatch, getState) => {
    const projectWrite = dispatch(createProjectWrite({ name: projectName, status: projectStatus }));
    const projectId = projectWrite.record.id;
    const writes = listNewUseWrites(getState(), stockItem, { ...fields, projectId });
    dispatch(saveRecordsWithUndo([projectWrite, ...writes], `Added to ${projectName}`));
  };
}

export function updateMaterialUse(id, changedFields, { shouldListShortfall = false } = {}) {
  return (dispatch, getState) => {
    const materialUse = { ...selectRecord(getState(), 'materialUse', id), ...changedFields };
    const writes = shouldListShortfall ? listShortfallWrites(getState(), materialUse) : [];
    if (Object.keys(changedFields).length > 0) {
      writes.push({ type: 'materialUse', record: { id, ...changedFields } });
    }
    dispatch(saveRecords(writes));
  };
}
