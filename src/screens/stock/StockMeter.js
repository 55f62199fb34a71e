import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/layout';

/** Decorative: the remaining quantity is always shown as text beside it. */
export function StockMeter({ stockItem, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          stockItem.isLowStock && styles.lowFill,
          { width: `${stockItem.remainingRatio * 100}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.meterTrack,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.meterFill },
  lowFill: { backgroundColor: colors.warning },
}));
