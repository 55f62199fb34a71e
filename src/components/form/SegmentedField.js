import { SegmentedControl } from '../controls/SegmentedControl';
import { FieldContainer } from './FieldContainer';
import { useFormField } from './useFormField';

export function SegmentedField({ name, label, hint, options }) {
  const { value, onChange, error, containerRef } = useFormField(name);

  return (
    <FieldContainer ref={containerRef} label={label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldContainer>
  );
}
