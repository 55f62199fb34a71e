import { useFormField } from './useFormField';

export function useMultiChoiceField(name) {
  const { value: selectedValues, onChange } = useFormField(name);

  function toggleValue(value) {
    const isSelected = selectedValues.includes(value);
    onChange(
      isSelected ? selectedValues.filter((other) => other !== value) : [...selectedValues, value],
    );
  }

  return { selectedValues, toggleValue };
}
