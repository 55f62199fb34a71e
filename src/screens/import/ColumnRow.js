import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SelectButton } from '../../components/controls/SelectButton';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/layout';

/** One column of the file, with a picker for the field that it is read into. */
export function ColumnRow({ column, fieldName, options, onChange }) {
  const picker = useDisclosure();
  const { label } = options.find(({ value }) => value === fieldName);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {column.header}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {column.sampleText || 'Empty'}
        </AppText>
      </View>
      <View style={styles.field}>
        <SelectButton
          label={column.header}
          valueText={fieldName ? label : undefined}
          placeholder={label}
          onPress={picker.open}
        />
      </View>
      {picker.isOpen && (
        <PickerSheet
          title={column.header}
          options={options}
          value={fieldName}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  header: { flex: 2 },
  field: { flex: 3, minWidth: 164 },
});
