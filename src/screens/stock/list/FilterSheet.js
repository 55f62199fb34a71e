import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/controls/Button';
import { ChipChoiceField } from '../../../components/form/ChipChoiceField';
import { FieldRow } from '../../../components/form/FieldRow';
import { QuantityField } from '../../../components/form/QuantityField';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { Sheet } from '../../../components/overlays/Sheet';
import { createFilterValues, parseFilterValues } from '../../../domain/stock/filterForm';
import { ITEM_KINDS } from '../../../domain/stock/itemKinds';
import { EMPTY_FILTERS } from '../../../domain/stock/stockFilters';
import { formatCount } from '../../../domain/text';
import { useFormatSettings } from '../../../hooks/useFormatters';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { selectFilterOptions } from '../../../store/stock/filterOptionSelectors';
import { spacing } from '../../../theme/layout';
import { ColorField } from '../ColorField';
import { WidthField } from '../WidthField';
import { SortOrderControl } from './SortOrderControl';

const PREWASHED_OPTIONS = [
  { value: null, label: 'Either' },
  { value: true, label: 'Prewashed' },
  { value: false, label: 'Not yet' },
];

export function FilterSheet({ kind, query, onClose }) {
  const settings = useFormatSettings();
  const options = useSelector((state) => selectFilterOptions(state, kind));
  const form = useValidatedForm({
    defaultValues: createFilterValues(query.filters),
    parseValues: parseFilterValues,
  });
  const { fields: draftFilters } = parseFilterValues(useWatch({ control: form.control }), settings);
  const applyLabel = draftFilters
    ? `Show ${formatCount(query.countMatches(draftFilters), kind)}`
    : `Show ${kind}s`;
  const isFabric = kind === 'fabric';

  function applyFilters(filters) {
    query.updateQuery({ filters });
    onClose();
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label="Clear"
        onPress={() => applyFilters(EMPTY_FILTERS)}
        style={styles.clearButton}
      />
      <Button
        label={applyLabel}
        onPress={() => form.handleSubmit(applyFilters)()}
        style={styles.applyButton}
      />
    </View>
  );

  return (
    <Sheet
      title="Sort and filter"
      footer={footer}
      onClose={() => applyFilters(draftFilters ?? query.filters)}
    >
      <FormProvider {...form}>
        <SortOrderControl kind={kind} />
        <FieldRow>
          <QuantityField name="minLength" label="At least this long" unit="metres" />
          {isFabric && <WidthField name="minWidthCm" label="At least this wide" />}
        </FieldRow>
        <ChipChoiceField
          name="typeIds"
          label={ITEM_KINDS[kind].typeLabel}
          options={options.typeIds}
        />
        <ColorField options={options.colors} />
        <ChipChoiceField name="fibres" label="Fibre" options={options.fibres} />
        <ChipChoiceField name="shopIds" label="Shop" options={options.shopIds} />
        <ChipChoiceField
          name="storagePlaces"
          label="Storage place"
          options={options.storagePlaces}
        />
        {isFabric && (
          <SegmentedField name="prewashed" label="Washing" options={PREWASHED_OPTIONS} />
        )}
      </FormProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { flex: 1 },
  applyButton: { flex: 2 },
});
