import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { FormSheet } from '../../../components/form/FormSheet';
import { createSizeValues, parseSizeValues } from '../../../domain/patterns/patternForm';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { saveChangedFields } from '../../../store/records/saveChanges';
import { SizesField } from './SizesField';

export function SizesSheet({ pattern, onClose }) {
  const dispatch = useDispatch();
  const [initialPattern] = useState(pattern);
  const form = useValidatedForm({
    defaultValues: createSizeValues(initialPattern),
    parseValues: parseSizeValues,
  });

  return (
    <FormSheet
      form={form}
      title="Sizes"
      saveLabel="Save sizes"
      onSave={(fields) => dispatch(saveChangedFields('pattern', initialPattern, fields))}
      onClose={onClose}
    >
      <SizesField />
    </FormSheet>
  );
}
