import { recordsPulled } from '../../store/records/recordActions';
import { selectLastSyncAt, selectSyncState } from '../../store/sync/syncSelectors';
import { firstSyncProgressed } from '../../store/sync/syncStatusSlice';
import { reconcileRecords } from './reconcileRecords';
import { fromWireRecord } from './wireFormat';

/** Calls `onPage(entries, cursor)` for each page of the changes after `initialCursor`. */
export async function pullPages(session, initialCursor, onPage) {
  let page = { cursor: initialCursor, hasMore: true };
  while (page.hasMore) {
    page = await session.pullRecords(page.cursor);
    onPage(page.records.map(fromWireRecord), page.cursor);
  }
}

/** Stores the server's changes, which also acknowledges the pending records among them. */
export function pullRecords(store, session) {
  return pullPages(session, selectSyncState(store.getState()).cursor, (pulledEntries, cursor) => {
    const { entries, unchangedIds } = reconcileRecords(store.getState().records, pulledEntries);
    store.dispatch(recordsPulled({ entries, unchangedIds, cursor }));
    if (entries.length > 0 && selectLastSyncAt(store.getState()) === null) {
      store.dispatch(firstSyncProgressed(entries.length));
    }
  });
}
