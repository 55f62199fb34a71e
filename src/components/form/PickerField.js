import { useDisclosure } from '../../hooks/useDisclosure';
import { SelectButton } from '../controls/SelectButton';
import { PickerSheet } from '../overlays/PickerSheet';
import { FieldContainer } from './FieldContainer';
import { useFormField } from './useFormField';

/**
 * Chooses one of `options` (`{ value, label }`), or `null`, which is shown as `emptyLabel`.
 * `addAction` is an optional `{ label, onPress }` that closes the picker to create an option.
 */
export function PickerField({
  name,
  label,
  options,
  emptyLabel = 'None',
  hint,
  disabled,
  addAction,
}) {
  const { value, onChange, error, containerRef } = useFormField(name);
  const picker = useDisclosure();

  function startAdding() {
    picker.close();
    addAction.onPress();
  }

  return (
    <FieldContainer ref={containerRef} label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={emptyLabel}
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <PickerSheet
          title={label}
          options={[{ value: null, label: emptyLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={picker.close}
          secondaryAction={
            addAction && { label: addAction.label, icon: 'plus', onPress: startAdding }
          }
        />
      )}
    </FieldContainer>
  );
}
