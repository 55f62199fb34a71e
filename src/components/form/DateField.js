import { formatCalendarDate } from '../../domain/calendarDate';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SelectButton } from '../controls/SelectButton';
import { DateSheet } from '../overlays/DateSheet';
import { FieldContainer } from './FieldContainer';
import { useFormField } from './useFormField';

/** Edits a `YYYY-MM-DD` string, which may be `null` when `isClearable`. */
export function DateField({ name, label, hint, isClearable }) {
  const { value, onChange, error, containerRef } = useFormField(name);
  const picker = useDisclosure();

  return (
    <FieldContainer ref={containerRef} label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        valueText={value ? formatCalendarDate(value) : undefined}
        placeholder="Not set"
        icon="calendar-blank-outline"
        hasError={Boolean(error)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateSheet
          title={label}
          value={value}
          isClearable={isClearable}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </FieldContainer>
  );
}
