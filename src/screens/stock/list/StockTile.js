import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/display/Badge';
import { BadgeRow } from '../../../components/display/BadgeRow';
import { Card } from '../../../components/layout/Card';
import { PhotoImage } from '../../../components/photos/PhotoImage';
import { spacing } from '../../../theme/layout';
import { LowStockBadge } from '../LowStockBadge';
import { getPlaceholderIcon } from '../placeholderIcon';
import { useStockItemTexts } from './useStockItemTexts';
import { useUsedUpStyles } from './useUsedUpStyles';

export const StockTile = memo(function StockTile({ stockItem, width, onPress }) {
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
      <PhotoImage
        photoId={record.photoIds?.[0]}
        placeholderIcon={getPlaceholderIcon(stockItem)}
        placeholderIconSize={40}
        style={[styles.photo, usedUpStyles.photo]}
      />
      <View style={styles.badges}>
        <BadgeRow>
          <LowStockBadge stockItem={stockItem} />
          {plannedText && <Badge label={plannedText} />}
        </BadgeRow>
      </View>
      <View style={styles.caption}>
        <AppText variant="bodyStrong" numberOfLines={2} style={usedUpStyles.text}>
          {name}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="secondaryStrong" color={isOverused ? 'error' : 'text'}>
            {remainingText}
          </AppText>
          <AppText variant="secondary">{priceText}</AppText>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 1.25 },
  badges: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
