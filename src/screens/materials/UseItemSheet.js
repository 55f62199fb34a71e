import { useDispatch, useSelector } from 'react-redux';

import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { FormSheet } from '../../components/form/FormSheet';
import { isPositive } from '../../domain/decimal';
import { createNumericInput } from '../../domain/numericInput';
import { createItemUseValues, parseItemUseValues } from '../../domain/projects/materialForms';
import { useFormatters } from '../../hooks/useFormatters';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { addMaterial, addMaterialToNewProject } from '../../store/projects/materialThunks';
import {
  selectOrderedProjects,
  selectPlannedProjectCount,
} from '../../store/projects/queueSelectors';
import { MaterialQuantityField } from './MaterialQuantityField';
import { OveruseWarning } from './OveruseWarning';
import { ProjectChoiceFields } from './ProjectChoiceFields';

export function UseItemSheet({ stockItem, onClose }) {
  const { unit, remaining } = stockItem;
  const dispatch = useDispatch();
  const { formatQuantity } = useFormatters();
  const projects = useSelector(selectOrderedProjects);
  const plannedProjectCount = useSelector(selectPlannedProjectCount);
  const form = useValidatedForm({
    defaultValues: createItemUseValues(projects),
    parseValues: (values, settings) =>
      parseItemUseValues(values, { ...settings, unit, plannedProjectCount }),
  });

  function fillRemainingQuantity() {
    form.setValue('quantity', createNumericInput(remaining), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function saveMaterial(fields) {
    const addToProject = fields.projectId ? addMaterial : addMaterialToNewProject;
    dispatch(addToProject(stockItem, fields));
  }

  return (
    <FormSheet
      form={form}
      title="Use in a project"
      saveLabel="Add to project"
      onSave={saveMaterial}
      onClose={onClose}
    >
      <ProjectChoiceFields projects={projects} />
      <MaterialQuantityField unit={unit} />
      <OveruseWarning stockItem={stockItem} />
      {isPositive(remaining) && (
        <ChipGroup>
          <Chip
            label={`All that is left · ${formatQuantity(remaining, unit)}`}
            onPress={fillRemainingQuantity}
          />
        </ChipGroup>
      )}
    </FormSheet>
  );
}
