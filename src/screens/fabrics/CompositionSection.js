import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/form/FieldError';
import { useFormField } from '../../components/form/useFormField';
import { SectionCard } from '../../components/layout/SectionCard';
import {
  appendRemainderRow,
  expandLabelRows,
  parseCompositionRows,
  suggestFibres,
  sumPercentages,
} from '../../domain/stock/compositionForm';
import { spacing } from '../../theme/layout';
import { CompositionRow } from './CompositionRow';

export function CompositionSection() {
  const { value: rows, onChange, error, containerRef } = useFormField('composition');
  const total = sumPercentages(rows);
  const totalColor = total === 100 ? 'success' : 'textSecondary';
  const replaceRow = (index, changedRow) =>
    rows.map((row, rowIndex) => (rowIndex === index ? changedRow : row));

  return (
    <SectionCard
      icon="chart-donut"
      title="Composition"
      action={{ label: 'Add fibre', onPress: () => onChange(appendRemainderRow(rows)) }}
    >
      <View ref={containerRef} collapsable={false} style={styles.rows}>
        {rows.map((row, index) => (
          <CompositionRow
            key={index}
            row={row}
            rowNumber={index + 1}
            suggestions={suggestFibres(row.fibre, rows)}
            invalidField={error && parseCompositionRows(rows).invalidField}
            onChange={(changedRow) => onChange(replaceRow(index, changedRow))}
            onFibreEntered={(changedRow) =>
              onChange(expandLabelRows(replaceRow(index, changedRow)))
            }
            onRemove={() => onChange(rows.filter((otherRow) => otherRow !== row))}
          />
        ))}
        {rows.length === 0 ? (
          <AppText variant="secondary">
            Add the fibres one by one, or paste a whole label, such as “70% wool 30% nylon”.
          </AppText>
        ) : (
          <View style={styles.footer}>
            {error && <FieldError message={error} style={styles.error} />}
            <AppText
              variant="secondaryStrong"
              color={error ? 'error' : totalColor}
              aria-label={`Total ${total}%`}
            >
              {`${total}%`}
            </AppText>
          </View>
        )}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  error: { flex: 1 },
});
