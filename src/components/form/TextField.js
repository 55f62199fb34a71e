import { AppText } from '../AppText';
import { Input } from '../controls/Input';
import { FieldContainer } from './FieldContainer';
import { useFormField } from './useFormField';

/** `formatValue` converts a form value that is not text. `suffix` is a unit shown in the frame. */
export function TextField({
  name,
  label,
  isRequired,
  hint,
  suffix,
  formatValue = String,
  ...inputProps
}) {
  const { value, onChange, error, containerRef } = useFormField(name);

  return (
    <FieldContainer
      ref={containerRef}
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
    >
      <Input
        aria-label={label}
        accessibilityHint={isRequired ? 'Required' : undefined}
        value={formatValue(value)}
        onChangeText={onChange}
        hasError={Boolean(error)}
        trailing={suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
        {...inputProps}
      />
    </FieldContainer>
  );
}
