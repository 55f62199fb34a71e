import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { tones } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { Icon } from '../icons/Icon';

const TONE_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message. `action` is an optional `{ label, onPress }`. */
export function Notice({ message, tone = 'primary', action }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={TONE_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.content}>
        <AppText variant="secondary" color={foreground}>
          {message}
        </AppText>
        {action && <TextButton {...action} color={foreground} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -10 },
});
