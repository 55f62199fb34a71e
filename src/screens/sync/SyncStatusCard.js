import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { IconCircle } from '../../components/icons/IconCircle';
import { Card } from '../../components/layout/Card';
import { useSyncController } from '../../hooks/useSyncController';
import { selectIsSyncPaused, selectSyncStatus } from '../../store/sync/syncStatusSlice';
import { spacing } from '../../theme/layout';
import { AccountChoices } from './AccountChoices';
import { FailedPhotos } from './FailedPhotos';
import { RejectedRecords } from './RejectedRecords';
import { selectSyncSummary } from './selectSyncSummary';

export function SyncStatusCard() {
  const syncController = useSyncController();
  const summary = useSelector(selectSyncSummary, shallowEqual);
  const isSyncing = useSelector((state) => selectSyncStatus(state).isSyncing);
  const isPaused = useSelector(selectIsSyncPaused);

  return (
    <Card>
      <View style={styles.header}>
        <IconCircle name={summary.icon} tone={summary.tone} size={44} />
        <View accessible style={styles.status}>
          <AppText variant="rowTitle">{summary.title}</AppText>
          <AppText variant="secondary">{summary.detail}</AppText>
          {summary.waitingText && <AppText variant="secondary">{summary.waitingText}</AppText>}
        </View>
        <TextButton label="Sync now" disabled={isSyncing} onPress={syncController.syncNow} />
      </View>
      {summary.explanation && <AppText variant="secondary">{summary.explanation}</AppText>}
      {isPaused && <AccountChoices />}
      <RejectedRecords />
      <FailedPhotos />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
});
