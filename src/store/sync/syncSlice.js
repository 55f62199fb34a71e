import { recordsPulled, recordsSaved } from '../records/recordActions';
import { serverClockOffsetChanged, syncReset, syncSucceeded } from './syncActions';

const INITIAL_STATE = {
  /** Record id → record type, for each edit that the server has not returned yet. */
  pendingIds: {},
  cursor: null,
  ownerId: null,
  /** The account's other keys whose records and photos this device has already pulled. */
  mergedOwnerIds: [],
  lastSyncAt: null,
  /** Server time minus device time, in milliseconds. */
  serverClockOffset: 0,
};

const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

function addPendingIds(state, { entries }) {
  const pendingIds = { ...state.pendingIds };
  for (const { type, record } of entries) {
    pendingIds[record.id] = type;
  }
  return { ...state, pendingIds };
}

/** `unchangedIds` are the page's records that equal the local ones, and so are not in `entries`. */
function acknowledgePage(state, { entries, unchangedIds = [], cursor }) {
  const pulledIds = [...entries.map(({ record }) => record.id), ...unchangedIds];
  const acknowledgedIds = pulledIds.filter((id) => id in state.pendingIds);
  if (acknowledgedIds.length === 0) {
    return cursor === state.cursor ? state : { ...state, cursor };
  }
  const pendingIds = { ...state.pendingIds };
  for (const id of acknowledgedIds) {
    delete pendingIds[id];
  }
  return { ...state, pendingIds, cursor };
}

function resetState(state, payload) {
  const lastSyncAt = payload.ownerId === state.ownerId ? state.lastSyncAt : null;
  return { ...state, ...payload, cursor: null, lastSyncAt };
}

/** Settings shows whole minutes, and each change to this slice rewrites the stored state. */
function setLastSyncAt(state, timestamp) {
  const isSameMinute = state.lastSyncAt?.startsWith(timestamp.slice(0, MINUTE_PREFIX_LENGTH));
  return isSameMinute ? state : { ...state, lastSyncAt: timestamp };
}

function syncReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case recordsSaved.type:
      return addPendingIds(state, payload);
    case recordsPulled.type:
      return acknowledgePage(state, payload);
    case syncReset.type:
      return resetState(state, payload);
    case syncSucceeded.type:
      return setLastSyncAt(state, payload);
    case serverClockOffsetChanged.type:
      return { ...state, serverClockOffset: payload };
    default:
      return state;
  }
}

/**
 * The sync state that is persisted together with the records. It has a plain reducer because
 * Immer would traverse every pending id on each edit.
 */
export const syncSlice = { reducerPath: 'sync', reducer: syncReducer };
