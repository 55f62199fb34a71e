import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';

export function TaskProgress({ label, progress, onCancel }) {
  const styles = useStyles();
  const percent = Math.floor(progress * 100);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="secondary">{`${label}… ${percent}%`}</AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      <TextButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 48 },
  progress: { flex: 1, gap: spacing.sm },
  track: { borderRadius: radii.pill, backgroundColor: colors.meterTrack },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.meterFill },
}));
