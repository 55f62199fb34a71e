import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { SectionCard } from '../../components/layout/SectionCard';
import { useServices } from '../../hooks/useServices';
import { openBackup, restoreBackup } from '../../store/backup/restoreThunks';
import { getRestoreErrorMessage, RESTORED_NOTICE } from './backupNotices';
import { RestoreSheet } from './RestoreSheet';
import { TaskProgress } from './TaskProgress';
import { useCancellableTask } from './useCancellableTask';

export function RestoreCard() {
  const dispatch = useDispatch();
  const { filePicker } = useServices();
  const { progress, notice, runTask, cancelTask } = useCancellableTask(getRestoreErrorMessage);
  const [progressLabel, setProgressLabel] = useState('');
  const [openedBackup, setOpenedBackup] = useState(null);

  async function chooseBackup(taskOptions) {
    const file = await filePicker.pickFile();
    if (file) {
      setProgressLabel('Checking the backup');
      setOpenedBackup(await dispatch(openBackup(file, taskOptions)));
    }
  }

  function confirmRestore(undeleteTypes) {
    setOpenedBackup(null);
    setProgressLabel('Restoring');
    runTask(async (taskOptions) => {
      await dispatch(restoreBackup(openedBackup.backup, undeleteTypes, taskOptions));
      return RESTORED_NOTICE;
    });
  }

  return (
    <SectionCard icon="backup-restore" title="Restore">
      <AppText color="textSecondary">
        Merges a backup into your stash and keeps anything newer. You see what will change first.
      </AppText>
      {notice && <Notice {...notice} />}
      {progress === null ? (
        <Button
          variant="secondary"
          icon="folder-zip-outline"
          label="Choose a backup"
          onPress={() => runTask(chooseBackup)}
        />
      ) : (
        <TaskProgress label={progressLabel} progress={progress} onCancel={cancelTask} />
      )}
      {openedBackup && (
        <RestoreSheet
          {...openedBackup}
          onConfirm={confirmRestore}
          onClose={() => setOpenedBackup(null)}
        />
      )}
    </SectionCard>
  );
}
