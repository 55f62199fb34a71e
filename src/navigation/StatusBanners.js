import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Banner } from '../components/display/Banner';
import { FirstSyncBanner } from '../screens/sync/FirstSyncBanner';
import { useSlowFirstSyncProgress } from '../screens/sync/useSlowFirstSyncProgress';
import { selectHasStorageError } from '../store/device/deviceSlice';
import { selectIsSignedOut, selectIsSyncPaused } from '../store/sync/syncStatusSlice';

export function StatusBanners() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasStorageError = useSelector(selectHasStorageError);
  const isSignedOut = useSelector(selectIsSignedOut);
  const isSyncPaused = useSelector(selectIsSyncPaused);
  const firstSyncProgress = useSlowFirstSyncProgress();

  if (!hasStorageError && !isSignedOut && !isSyncPaused && !firstSyncProgress) {
    return null;
  }
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      {hasStorageError && (
        <Banner
          tone="error"
          icon="content-save-alert-outline"
          message="Changes not saved yet — free up some storage"
        />
      )}
      {isSignedOut && (
        <Banner tone="warning" icon="cloud-off-outline" message="Sync off — sign in to iCloud" />
      )}
      {isSyncPaused && (
        <Banner tone="warning" icon="cloud-lock-outline" message="Sync paused — see Settings" />
      )}
      {firstSyncProgress && <FirstSyncBanner progress={firstSyncProgress} />}
    </View>
  );
}
