import { QuantityField } from '../../components/form/QuantityField';

const QUANTITY_LABELS = { metres: 'Length to use', pieces: 'Amount to use' };

export function MaterialQuantityField({ unit, ...fieldProps }) {
  return (
    <QuantityField name="quantity" label={QUANTITY_LABELS[unit]} unit={unit} {...fieldProps} />
  );
}
