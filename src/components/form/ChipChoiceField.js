import { Chip } from '../controls/Chip';
import { ChipGroup } from '../controls/ChipGroup';
import { FieldContainer } from './FieldContainer';
import { useMultiChoiceField } from './useMultiChoiceField';

/** Edits an array of values from `options` (`{ value, label }`). Renders nothing without options. */
export function ChipChoiceField({ name, label, options }) {
  const { selectedValues, toggleValue } = useMultiChoiceField(name);

  if (options.length === 0) {
    return null;
  }
  return (
    <FieldContainer label={label}>
      <ChipGroup role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldContainer>
  );
}
