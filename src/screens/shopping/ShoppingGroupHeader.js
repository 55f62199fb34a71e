import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/layout';

export const ShoppingGroupHeader = memo(function ShoppingGroupHeader({ name, subtotal }) {
  const subtotalText = useFormatters().formatMoney(subtotal);

  return (
    <View accessible role="heading" aria-label={`${name}: ${subtotalText}`} style={styles.header}>
      <AppText variant="groupTitle" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="bodyStrong" color="textSecondary">
        {subtotalText}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  name: { flex: 1 },
});
