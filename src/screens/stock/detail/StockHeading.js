import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/display/Badge';
import { BadgeRow } from '../../../components/display/BadgeRow';
import { formatFibreShare } from '../../../domain/composition';
import { getTypeEntryId } from '../../../domain/stock/itemKinds';
import { joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectDirectoryEntryName } from '../../../store/directories/directorySelectors';
import { spacing } from '../../../theme/layout';
import { LowStockBadge } from '../LowStockBadge';

export function StockHeading({ stockItem }) {
  const { record } = stockItem;
  const { formatWidth } = useFormatters();
  const typeName = useSelector((state) => selectDirectoryEntryName(state, getTypeEntryId(record)));
  const details = joinDetails([
    record.articleNo,
    typeName,
    record.widthCm && formatWidth(record.widthCm),
    record.sizeLabel,
    record.storagePlace,
  ]);

  return (
    <View style={styles.heading}>
      <View>
        <AppText variant="title" role="heading">
          {record.name}
        </AppText>
        {details !== '' && (
          <AppText color="textSecondary" selectable>
            {details}
          </AppText>
        )}
      </View>
      <BadgeRow>
        <LowStockBadge stockItem={stockItem} />
        {stockItem.isUsedUp && <Badge label="Used up" tone="neutral" />}
        {record.composition?.map((share) => (
          <Badge key={share.fibre} label={formatFibreShare(share)} />
        ))}
        {record.prewashed && <Badge label="Prewashed" tone="success" />}
      </BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
