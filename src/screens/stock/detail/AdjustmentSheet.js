import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/controls/Button';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormSheet } from '../../../components/form/FormSheet';
import { QuantityField } from '../../../components/form/QuantityField';
import { TextField } from '../../../components/form/TextField';
import { isPositive, subtractDecimals, sumDecimals } from '../../../domain/decimal';
import {
  createAdjustmentValues,
  isRemeasurement,
  parseAdjustmentQuantity,
  parseAdjustmentValues,
} from '../../../domain/stock/adjustmentForm';
import { useFormatSettings, useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { saveChangedFields } from '../../../store/records/saveChanges';
import { saveRecord } from '../../../store/records/saveRecords';
import { deleteRecordWithUndo } from '../../../store/records/undoableWrites';
import { markUsedUp } from '../../../store/stock/stockThunks';
import { AdjustmentReasonField } from './AdjustmentReasonField';

/** Adds an adjustment, or corrects `adjustment`, before which `onHandBefore` was on the shelf. */
export function AdjustmentSheet({
  stockItem,
  adjustment,
  onHandBefore = stockItem.onHand,
  onClose,
}) {
  const { id: itemId, kind: itemKind, unit, remaining } = stockItem;
  const dispatch = useDispatch();
  const today = useToday();
  const { formatQuantity } = useFormatters();
  const options = { ...useFormatSettings(), unit, onHandBefore };
  const form = useValidatedForm({
    defaultValues: createAdjustmentValues(
      adjustment ?? {
        reason: unit === 'pieces' ? 'usedWithoutProject' : 'shrinkage',
        adjustmentDate: today,
      },
      onHandBefore,
    ),
    parseValues: (values) => parseAdjustmentValues(values, options),
  });
  const values = useWatch({ control: form.control });
  const { value: change = '0' } = parseAdjustmentQuantity(values, options);
  const nextRemaining = subtractDecimals(
    sumDecimals([remaining, change]),
    adjustment?.quantity ?? '0',
  );
  const isMeasured = isRemeasurement(values.reason);

  function saveAdjustment(fields) {
    dispatch(
      adjustment
        ? saveChangedFields('stockAdjustment', adjustment, fields)
        : saveRecord('stockAdjustment', { itemKind, itemId, ...fields }),
    );
  }

  function dispatchAndClose(action) {
    dispatch(action);
    onClose();
  }

  const removeAction = adjustment && {
    label: 'Remove',
    onPress: () =>
      dispatchAndClose(
        deleteRecordWithUndo('stockAdjustment', adjustment.id, 'Adjustment removed'),
      ),
  };

  return (
    <FormSheet
      form={form}
      title="Adjust stock"
      saveLabel="Save"
      onSave={saveAdjustment}
      onClose={onClose}
      destructiveAction={removeAction}
    >
      <AdjustmentReasonField />
      <FieldRow>
        <QuantityField
          name="quantity"
          unit={unit}
          label={isMeasured ? 'Really on the shelf' : 'Amount to take out'}
          hint={`Leaves ${formatQuantity(nextRemaining, unit)}`}
        />
        {!isMeasured && <DateField name="adjustmentDate" label="Date" />}
      </FieldRow>
      <TextField name="notes" label="Note" />
      {!adjustment && isPositive(stockItem.onHand) && (
        <Button
          variant="plain"
          label="Mark used up"
          onPress={() => dispatchAndClose(markUsedUp(stockItem))}
        />
      )}
    </FormSheet>
  );
}
