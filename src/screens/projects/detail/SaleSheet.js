import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { DateField } from '../../../components/form/DateField';
import { FormSheet } from '../../../components/form/FormSheet';
import { PriceField } from '../../../components/form/PriceField';
import { createSaleValues, parseSaleValues } from '../../../domain/projects/projectForm';
import { getChangedFields } from '../../../domain/records';
import { useToday } from '../../../hooks/useToday';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { updateProject } from '../../../store/projects/projectThunks';

export function SaleSheet({ project, onClose }) {
  const dispatch = useDispatch();
  const [initialProject] = useState(project);
  const today = useToday();
  const form = useValidatedForm({
    defaultValues: createSaleValues(initialProject, today),
    parseValues: (values, settings) => parseSaleValues(values, settings, project),
  });

  function saveSale(fields) {
    dispatch(updateProject(project.id, getChangedFields(initialProject, fields)));
  }

  function removeSale() {
    saveSale({ sold: false });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={initialProject.sold ? 'Edit sale' : 'Mark as sold'}
      saveLabel="Save sale"
      destructiveAction={initialProject.sold && { label: 'Not sold', onPress: removeSale }}
      onSave={saveSale}
      onClose={onClose}
    >
      <PriceField name="salePrice" label="Sale price" />
      <DateField
        name="finishDate"
        label="Finish date"
        hint="Year in review counts the sale on this date."
      />
    </FormSheet>
  );
}
