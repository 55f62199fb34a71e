import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { calculateEstimatedPrice } from '../../domain/shopping/shoppingTotals';
import { joinDetails } from '../../domain/text';
import { useFormatSettings, useFormatters } from '../../hooks/useFormatters';
import { selectDirectoryEntryName } from '../../store/directories/directorySelectors';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/layout';
import { TickCircle } from './TickCircle';

/** `touchableProps`, such as `onPress`, apply to everything beside the tick circle. */
export function ShoppingItemRow({ shoppingItem, onToggle, style, ...touchableProps }) {
  const { name, amount, unit, shopId, bought } = shoppingItem;
  const { formatMoney, formatQuantity } = useFormatters();
  const { currencyDecimals } = useFormatSettings();
  const shopName = useSelector((state) => selectDirectoryEntryName(state, shopId));
  const details = joinDetails([formatQuantity(amount, unit), shopName]);
  const price = formatMoney(calculateEstimatedPrice(shoppingItem, currencyDecimals));
  const textProps = bought ? { color: 'textSecondary', style: styles.struckThrough } : {};

  return (
    <View style={[styles.row, style]}>
      <TickCircle label={name} isChecked={bought} onToggle={onToggle} />
      <Touchable
        aria-label={`${name}, ${details}, ${price}`}
        accessibilityHint="Edits this item"
        style={styles.content}
        {...touchableProps}
      >
        <View style={styles.description}>
          <AppText variant={bought ? 'body' : 'bodyMedium'} numberOfLines={2} {...textProps}>
            {name}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {details}
          </AppText>
        </View>
        <AppText variant={bought ? 'body' : 'bodyStrong'} {...textProps}>
          {price}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  description: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
