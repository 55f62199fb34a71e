import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/display/ListRow';
import { isNegative } from '../../../domain/decimal';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHistoryLineText } from './useHistoryLineText';

export function HistoryRow({ line, unit, onPress }) {
  const { formatQuantity, formatSignedQuantity } = useFormatters();
  const { title, subtitle } = useHistoryLineText(line);

  const figures = (
    <View style={styles.figures}>
      <AppText variant="bodyStrong">{formatSignedQuantity(line.quantity, unit)}</AppText>
      <AppText variant="secondary" color={isNegative(line.balance) ? 'error' : 'textSecondary'}>
        {`${formatQuantity(line.balance, unit)} left`}
      </AppText>
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={figures}
      accessibilityHint="Opens this line to correct it"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
