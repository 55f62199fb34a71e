import { formatPriceInput } from '../../domain/numericInput';
import { useFormatSettings, useFormatters } from '../../hooks/useFormatters';
import { TextField } from './TextField';

/** Edits a NumericInput: a price per stored `unit`, or an amount of money when `unit` is omitted. */
export function PriceField({ unit, ...fieldProps }) {
  const settings = useFormatSettings();
  const { currencySymbol } = useFormatters();

  return (
    <TextField
      keyboardType="decimal-pad"
      suffix={currencySymbol}
      formatValue={(input) => formatPriceInput(input, { ...settings, unit })}
      {...fieldProps}
    />
  );
}
