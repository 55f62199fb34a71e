import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { tones } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';

export function Banner({ icon, message, tone }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  useEffect(() => {
    if (tone === 'error') {
      // iOS has no live regions.
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        variant="secondaryStrong"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
});
