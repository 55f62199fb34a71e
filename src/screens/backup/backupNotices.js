import {
  CorruptBackupError,
  NewerBackupVersionError,
  NotABackupError,
} from '../../domain/backup/backupErrors';
import { formatCount, formatNameList } from '../../domain/text';

export const RESTORED_NOTICE = { tone: 'success', message: 'Your backup has been restored.' };

export function getSharedNotice({ fileName, omittedPhotos: { photoCount, recordNames } }) {
  if (photoCount === 0) {
    // iOS does not report whether the share sheet saved the file or was dismissed.
    return {
      tone: 'success',
      message: `Backup made. Check that you saved ${fileName} somewhere safe.`,
    };
  }
  const namesText = recordNames.length > 0 ? ` (${formatNameList(recordNames)})` : '';
  return {
    tone: 'warning',
    message: `Backup made, but ${formatCount(photoCount, 'photo')} could not be included${namesText}. Let sync finish, then back up again.`,
  };
}

export function getBackupErrorMessage() {
  return 'The backup could not be made. Check that this device has free storage, then try again.';
}

function describeRestoreError(error) {
  if (error instanceof NotABackupError) {
    return 'That file is not a Pintuck backup. Choose the zip file that Pintuck made.';
  }
  if (error instanceof NewerBackupVersionError) {
    return 'That backup was made by a newer version of Pintuck. Update the app, then try again.';
  }
  if (error instanceof CorruptBackupError) {
    return 'That backup is damaged or incomplete. Try another copy of it.';
  }
  return 'The backup could not be restored. Check that this device has free storage, then try again.';
}

export function getRestoreErrorMessage(error) {
  return `${describeRestoreError(error)} Nothing has been changed.`;
}
