import { shallowEqual, useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import {
  selectEntriesWithFailedPhotos,
  selectFailedPhotoIds,
} from '../../store/sync/photoSyncSelectors';
import { selectSyncStatus } from '../../store/sync/syncStatusSlice';
import { UnsyncedRecordList } from './UnsyncedRecordList';

export function FailedPhotos() {
  const photoCount = useSelector((state) => selectFailedPhotoIds(state).length);
  const entries = useSelector(selectEntriesWithFailedPhotos, shallowEqual);
  const isOverQuota = useSelector((state) => selectSyncStatus(state).isOverPhotoQuota);

  if (photoCount === 0) {
    return null;
  }
  const advice = isOverQuota
    ? 'Your space for synced photos is full, so new ones stay on this device.'
    : 'Pintuck will try again at the next sync.';
  return (
    <UnsyncedRecordList
      message={`${formatCount(photoCount, 'photo')} could not be uploaded. ${advice}`}
      entries={entries}
    />
  );
}
