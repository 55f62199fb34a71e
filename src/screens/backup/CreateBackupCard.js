import { useDispatch } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { SectionCard } from '../../components/layout/SectionCard';
import { shareBackup } from '../../store/backup/shareBackup';
import { getBackupErrorMessage, getSharedNotice } from './backupNotices';
import { StashFigures } from './StashFigures';
import { TaskProgress } from './TaskProgress';
import { useCancellableTask } from './useCancellableTask';

export function CreateBackupCard() {
  const dispatch = useDispatch();
  const { progress, notice, runTask, cancelTask } = useCancellableTask(getBackupErrorMessage);

  async function createBackup(taskOptions) {
    return getSharedNotice(await dispatch(shareBackup(taskOptions)));
  }

  return (
    <SectionCard icon="archive-arrow-up-outline" title="Back up">
      <StashFigures />
      <AppText color="textSecondary">
        Receipts and stock history go in too. Keep the file away from this device, such as in iCloud
        Drive.
      </AppText>
      {notice && <Notice {...notice} />}
      {progress === null ? (
        <Button icon="export-variant" label="Make a backup" onPress={() => runTask(createBackup)} />
      ) : (
        <TaskProgress label="Making the backup" progress={progress} onCancel={cancelTask} />
      )}
    </SectionCard>
  );
}
