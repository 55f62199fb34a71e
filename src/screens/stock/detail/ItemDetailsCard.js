import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/layout/SectionCard';
import { isPositive } from '../../../domain/decimal';
import { formatColors } from '../../../domain/stock/colorNames';
import { getStockFields } from '../../../domain/stock/itemFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectDirectoryEntryName } from '../../../store/directories/directorySelectors';
import { spacing } from '../../../theme/layout';

export function ItemDetailsCard({ stockItem }) {
  const { record, unit } = stockItem;
  const { formatQuantity } = useFormatters();
  const shopName = useSelector((state) => selectDirectoryEntryName(state, record.shopId));
  const { lowThreshold } = getStockFields(record);
  const details = [
    { label: 'Colour', text: formatColors(record.colors ?? []) },
    { label: 'Weight', text: record.weightGsm && `${record.weightGsm} g/m²` },
    {
      label: 'Stretch',
      text: Number.isFinite(record.stretchPercent) && `${record.stretchPercent}%`,
    },
    { label: 'Shop', text: shopName },
    {
      label: 'Low-stock level',
      text: isPositive(lowThreshold) && formatQuantity(lowThreshold, unit),
    },
  ].filter(({ text }) => text);

  if (details.length === 0) {
    return null;
  }
  return (
    <SectionCard icon="tag-outline" title="Details">
      {details.map(({ label, text }) => (
        <View key={label} accessible style={styles.row}>
          <AppText color="textSecondary">{label}</AppText>
          <AppText variant="bodyMedium" style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1, textAlign: 'right' },
});
