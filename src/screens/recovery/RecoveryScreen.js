import { strToU8 } from 'fflate';
import { useState } from 'react';

import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import {
  archiveStoredState,
  NewerStoreVersionError,
  STORAGE_KEY,
} from '../../store/persistence/storedState';
import { ErrorLayout } from './ErrorLayout';

const NEWER_VERSION_TEXT = {
  title: 'Update Pintuck',
  message:
    'Your stash was saved by a newer version of Pintuck. Update the app to open it. Nothing has been changed.',
};
const UNREADABLE_TEXT = {
  title: 'Your stash would not open',
  message:
    'Pintuck could not read what is saved on this device. Nothing has been changed or erased.',
};
const RESET_CONFIRMATION = {
  title: 'Start again from your synced copy?',
  message:
    'What is saved here is set aside, not erased. Changes that never synced will be missing from your stash.',
  confirmLabel: 'Start again',
  isDestructive: true,
};

export function RecoveryScreen({ error, onRetry }) {
  const services = useServices();
  const { confirmAction } = useConfirmation();
  const [hasActionFailed, setHasActionFailed] = useState(false);

  async function runAction(action) {
    try {
      await action();
    } catch (actionError) {
      services.crashReporter.recordError(actionError);
      setHasActionFailed(true);
    }
  }

  async function shareRawData() {
    const json = await services.storage.getItem(STORAGE_KEY);
    await services.sharing.shareFile({
      fileName: 'pintuck-raw-data.txt',
      chunks: [strToU8(json ?? '')],
    });
  }

  async function resetStore() {
    if (await confirmAction(RESET_CONFIRMATION)) {
      await archiveStoredState(services);
      onRetry();
    }
  }

  return (
    <ErrorLayout
      icon="lifebuoy"
      {...(error instanceof NewerStoreVersionError ? NEWER_VERSION_TEXT : UNREADABLE_TEXT)}
    >
      {hasActionFailed && (
        <Notice
          tone="error"
          message="That did not work either. Restart this device, then try again."
        />
      )}
      <Button label="Try again" onPress={onRetry} />
      <Button
        variant="secondary"
        label="Share the raw data"
        onPress={() => runAction(shareRawData)}
      />
      <Button
        variant="plain"
        label="Start again from my synced copy"
        onPress={() => runAction(resetStore)}
      />
    </ErrorLayout>
  );
}
