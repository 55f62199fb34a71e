import { useFormContext } from 'react-hook-form';

import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { useFormField } from '../../../components/form/useFormField';
import { isRemeasurement } from '../../../domain/stock/adjustmentForm';
import { ADJUSTMENT_REASON_LABELS } from '../../../domain/stock/adjustmentReasons';

export function AdjustmentReasonField() {
  const { setValue, formState } = useFormContext();
  const { value: selectedReason, onChange } = useFormField('reason');
  // "Used up" has its own action, so it is offered only when such an adjustment is corrected.
  const reasons = Object.keys(ADJUSTMENT_REASON_LABELS).filter(
    (reason) => reason !== 'usedUp' || formState.defaultValues.reason === 'usedUp',
  );

  function selectReason(reason) {
    // A measured quantity must not be reused as a quantity to take out, nor the reverse.
    if (isRemeasurement(reason) !== isRemeasurement(selectedReason)) {
      setValue('quantity', '');
    }
    onChange(reason);
  }

  return (
    <ChipGroup role="radiogroup" aria-label="Reason">
      {reasons.map((reason) => (
        <Chip
          key={reason}
          role="radio"
          label={ADJUSTMENT_REASON_LABELS[reason]}
          isSelected={reason === selectedReason}
          onPress={() => selectReason(reason)}
        />
      ))}
    </ChipGroup>
  );
}
