import { selectPushableEntries } from '../../store/sync/syncSelectors';
import { recordsRejected } from '../../store/sync/syncStatusSlice';
import { splitIntoBatches } from '../batches';
import { toWireRecord } from './wireFormat';

const MAX_PUSH_RECORD_COUNT = 500;

/** Returns the rejected records. A body that is too large is halved, down to the record at fault. */
async function pushBatch(session, records) {
  try {
    return (await session.pushRecords(records)).rejectedRecords;
  } catch (error) {
    if (error.kind !== 'tooLarge') {
      throw error;
    }
    if (records.length === 1) {
      return [{ id: records[0].id, errors: {} }];
    }
    const [firstHalf, secondHalf] = splitIntoBatches(records, Math.ceil(records.length / 2));
    return [...(await pushBatch(session, firstHalf)), ...(await pushBatch(session, secondHalf))];
  }
}

function createRejections(records, rejectedRecords) {
  const errorsById = new Map(rejectedRecords.map(({ id, errors }) => [id, errors]));
  const isOverQuota = (id) => 'quota' in errorsById.get(id);
  return Object.fromEntries(
    records
      .filter(({ id }) => errorsById.has(id))
      .map(({ id, updatedAt }) => [id, { updatedAt, isOverQuota: isOverQuota(id) }]),
  );
}

/** Sends the pending records. They stay pending until a pull returns them. */
export async function pushRecords(store, session) {
  const entries = selectPushableEntries(store.getState());
  for (const batch of splitIntoBatches(entries, MAX_PUSH_RECORD_COUNT)) {
    const records = batch.map(toWireRecord);
    const rejectedRecords = await pushBatch(session, records);
    if (rejectedRecords.length > 0) {
      store.dispatch(recordsRejected(createRejections(records, rejectedRecords)));
    }
  }
}
