import { TextField } from '../../components/form/TextField';
import { WIDTH_SYMBOLS } from '../../domain/units';
import { formatWidthInput } from '../../domain/width';
import { useFormatSettings } from '../../hooks/useFormatters';

export function WidthField(fieldProps) {
  const settings = useFormatSettings();

  return (
    <TextField
      keyboardType="decimal-pad"
      suffix={WIDTH_SYMBOLS[settings.lengthUnit]}
      formatValue={(input) => formatWidthInput(input, settings)}
      {...fieldProps}
    />
  );
}
