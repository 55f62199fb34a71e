import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { Input } from '../../components/controls/Input';
import { SuggestionChips } from '../../components/controls/SuggestionChips';
import { spacing } from '../../theme/layout';

const PERCENT_FIELD_WIDTH = 84;

/** `onFibreEntered` is called when the fibre text is complete: pasted, or typed and then left. */
export function CompositionRow({
  row,
  rowNumber,
  suggestions,
  invalidField,
  onChange,
  onFibreEntered,
  onRemove,
}) {
  const { fontScale } = useWindowDimensions();

  function changeFibre(fibre) {
    const isPasted = fibre.length > row.fibre.length + 1;
    const handleRow = isPasted ? onFibreEntered : onChange;
    handleRow({ ...row, fibre });
  }

  return (
    <View>
      <View style={styles.row}>
        <Input
          aria-label={`Fibre ${rowNumber}`}
          placeholder="Fibre or label text"
          value={row.fibre}
          hasError={invalidField === 'fibre'}
          autoCorrect={false}
          onChangeText={changeFibre}
          onBlur={() => onFibreEntered(row)}
          style={styles.fibre}
        />
        <Input
          aria-label={`Percentage ${rowNumber}`}
          value={row.percent}
          hasError={invalidField === 'percent'}
          keyboardType="number-pad"
          selectTextOnFocus
          onChangeText={(percent) => onChange({ ...row, percent })}
          trailing={<AppText color="textSecondary">%</AppText>}
          style={{ width: PERCENT_FIELD_WIDTH * Math.min(Math.max(fontScale, 1), 1.5) }}
        />
        <IconButton
          icon="minus-circle-outline"
          label={`Remove fibre ${rowNumber}`}
          size={22}
          color="textSecondary"
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      <SuggestionChips suggestions={suggestions} onPress={(fibre) => onChange({ ...row, fibre })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fibre: { flex: 1 },
  removeButton: { marginHorizontal: -spacing.sm },
});
