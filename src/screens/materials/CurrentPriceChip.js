import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { useFormField } from '../../components/form/useFormField';
import { isZero } from '../../domain/decimal';
import { createNumericInput, parseUnitPriceInput } from '../../domain/numericInput';
import { useFormatSettings, useFormatters } from '../../hooks/useFormatters';

/** Offers the price of `stockItem` while the form's `unitPriceAtUse` differs from it. */
export function CurrentPriceChip({ stockItem: { unit, unitPrice } }) {
  const settings = useFormatSettings();
  const { formatUnitPrice } = useFormatters();
  const { value: priceInput, onChange } = useFormField('unitPriceAtUse');
  const { value: draftPrice = '0' } = parseUnitPriceInput(priceInput, { ...settings, unit });
  const priceText = formatUnitPrice(unitPrice, unit);

  if (isZero(unitPrice) || formatUnitPrice(draftPrice, unit) === priceText) {
    return null;
  }
  return (
    <ChipGroup>
      <Chip
        label={`Use current price · ${priceText}`}
        onPress={() => onChange(createNumericInput(unitPrice))}
      />
    </ChipGroup>
  );
}
