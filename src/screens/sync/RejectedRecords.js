import { useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { selectRejectedEntries } from '../../store/sync/syncSelectors';
import { UnsyncedRecordList } from './UnsyncedRecordList';

export function RejectedRecords() {
  const entries = useSelector(selectRejectedEntries);

  if (entries.length === 0) {
    return null;
  }
  const advice = entries.some((entry) => entry.isOverQuota)
    ? 'Your stash has reached the sync limit, so new items stay on this device.'
    : 'Nothing is lost: edit an item to send it again.';
  return (
    <UnsyncedRecordList
      message={`${formatCount(entries.length, 'item')} could not sync. ${advice}`}
      entries={entries}
    />
  );
}
