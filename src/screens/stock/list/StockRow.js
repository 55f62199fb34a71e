import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/display/Badge';
import { Card } from '../../../components/layout/Card';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/layout';
import { LowStockBadge } from '../LowStockBadge';
import { getPlaceholderIcon } from '../placeholderIcon';
import { StockMeter } from '../StockMeter';
import { useStockItemTexts } from './useStockItemTexts';
import { useUsedUpStyles } from './useUsedUpStyles';

export const StockRow = memo(function StockRow({ stockItem, width, onPress }) {
  const { name, record, isOverused, isUsedUp } = stockItem;
  const { remainingText, priceText, plannedText, accessibilityLabel } =
    useStockItemTexts(stockItem);
  const usedUpStyles = useUsedUpStyles(isUsedUp);

  return (
    <Card
      aria-label={accessibilityLabel}
      onPress={() => onPress(stockItem)}
      style={[styles.card, usedUpStyles.card, { width }]}
    >
      <View style={usedUpStyles.photo}>
        <Thumbnail photoId={record.photoIds?.[0]} placeholderIcon={getPlaceholderIcon(stockItem)} />
      </View>
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={2} style={[styles.grow, usedUpStyles.text]}>
            {name}
          </AppText>
          <AppText variant="rowTitle" color={isOverused ? 'error' : 'text'}>
            {remainingText}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" numberOfLines={1} style={styles.grow}>
            {joinDetails([record.articleNo, record.storagePlace])}
          </AppText>
          <AppText variant="secondary">{priceText}</AppText>
        </View>
        <View style={styles.meterLine}>
          <StockMeter stockItem={stockItem} style={styles.meter} />
          {plannedText && <Badge label={plannedText} />}
          <LowStockBadge stockItem={stockItem} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1 },
  meterLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 22,
    marginTop: spacing.xs,
  },
  meter: { flexGrow: 1, minWidth: 32 },
});
