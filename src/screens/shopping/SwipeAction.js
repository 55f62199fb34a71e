import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import { MAX_FONT_SCALES } from '../../theme/typography';

/** A button behind a swiped row. `fillColor` is the name of a theme color. */
export function SwipeAction({ label, icon, fillColor, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: colors[fillColor] }]}>
      <Icon name={icon} size={20} color="onPrimary" />
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: 2, width: 78 },
});
