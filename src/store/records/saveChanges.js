import { getChangedFields } from '../../domain/records';
import { saveRecord } from './saveRecords';

/**
 * Saves those `fields` that differ from `originalRecord`, the record as its form opened, so that
 * changes synced meanwhile survive. Writes nothing when no field differs.
 */
export function saveChangedFields(type, originalRecord, fields) {
  return (dispatch) => {
    const changedFields = getChangedFields(originalRecord, fields);
    if (Object.keys(changedFields).length > 0) {
      dispatch(saveRecord(type, { id: originalRecord.id, ...changedFields }));
    }
  };
}
