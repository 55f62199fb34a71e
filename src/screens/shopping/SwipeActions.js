import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAnimatedReaction } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import { MAX_FONT_SCALES } from '../../theme/typography';

/**
 * The buttons behind a swiped row. Swipeable passes its `translation` to these alone, so they copy
 * it to the shared value `swipeDistance`, which the row reads.
 *
 * @param {{ actions: { name: string, label: string, icon: string, fillColor: string }[] }} props
 */
export function SwipeActions({ actions, isOpen, translation, swipeDistance, onAction }) {
  const { colors } = useTheme();

  useAnimatedReaction(
    () => -translation.get(),
    (distance) => swipeDistance.set(distance),
  );

  return (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({ name, label, icon, fillColor }) => (
        <Touchable
          key={name}
          onPress={() => onAction(name)}
          style={[styles.action, { backgroundColor: colors[fillColor] }]}
        >
          <Icon name={icon} size={20} color="onPrimary" />
          <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { alignItems: 'center', justifyContent: 'center', gap: 2, width: 78 },
});
