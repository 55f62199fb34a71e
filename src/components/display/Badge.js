import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { tones } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { AppText } from '../AppText';

export function Badge({ label, tone = 'primary', style }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <AppText variant="label" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
});
