import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { tones } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { Icon } from './Icon';

export function IconCircle({ name, tone = 'primary', size = 30 }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
