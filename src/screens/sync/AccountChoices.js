import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/controls/Button';
import { formatCount } from '../../domain/text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSyncController } from '../../hooks/useSyncController';
import { selectUnsyncedChangeCount } from '../../store/sync/progressSelectors';
import { selectAccountState } from '../../store/sync/syncStatusSlice';
import { spacing } from '../../theme/layout';

function describeSwitch(unsyncedCount) {
  const effect =
    'The stash on this device will be replaced. What has already synced stays in the previous account.';
  return unsyncedCount > 0
    ? `${formatCount(unsyncedCount, 'change')} never synced and will be lost. ${effect}`
    : effect;
}

export function AccountChoices() {
  const syncController = useSyncController();
  const { confirmAction } = useConfirmation();
  const canSwitch = useSelector(selectAccountState) === 'otherAccount';
  const unsyncedCount = useSelector(selectUnsyncedChangeCount);

  async function handleCopy() {
    const isConfirmed = await confirmAction({
      title: 'Copy this stash to this iCloud account?',
      message: 'Everything on this device, photos included, will appear on all of its devices.',
      confirmLabel: 'Copy',
    });
    if (isConfirmed) {
      await syncController.copyStashToAccount();
    }
  }

  async function handleSwitch() {
    const isConfirmed = await confirmAction({
      title: 'Switch to this account’s stash?',
      message: describeSwitch(unsyncedCount),
      confirmLabel: 'Switch',
      isDestructive: true,
    });
    if (isConfirmed) {
      await syncController.switchToAccountStash();
    }
  }

  return (
    <View style={styles.buttons}>
      <Button variant="secondary" label="Copy this stash to this account" onPress={handleCopy} />
      {canSwitch && (
        <Button variant="secondary" label="Switch to this account’s stash" onPress={handleSwitch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
