import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';

/** A row inside a card. `leading` and `trailing` are elements; the row is pressable with `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
