import { getStatusChangeFields } from '../../domain/projects/status';
import { getChangedFields } from '../../domain/records';
import { getCurrentDate } from '../device/deviceSlice';
import { selectRecord } from '../records/recordSelectors';
import { getQueueEndTimestamp } from './queueThunks';

/**
 * Thunk that returns the RecordWrite for the project `fields`, with the fields that follow from a
 * changed status. Without `fields.id`, the write creates a project.
 */
export function createProjectWrite(fields) {
  return (dispatch, getState, { crypto }) => {
    const storedProject = selectRecord(getState(), 'project', fields.id);
    const record = fields.id
      ? fields
      : { id: crypto.generateUuid(), sold: false, photoIds: [], ...fields };
    if (!fields.status || fields.status === storedProject?.status) {
      return { type: 'project', record };
    }

    const project = { ...storedProject, ...fields, status: storedProject?.status };
    const statusFields = getStatusChangeFields(project, fields.status, {
      today: dispatch(getCurrentDate()),
      queuedAt: dispatch(getQueueEndTimestamp()),
    });
    return { type: 'project', record: { ...record, ...getChangedFields(project, statusFields) } };
  };
}
