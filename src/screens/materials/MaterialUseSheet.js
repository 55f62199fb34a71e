import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { FieldRow } from '../../components/form/FieldRow';
import { FormSheet } from '../../components/form/FormSheet';
import { PriceField } from '../../components/form/PriceField';
import {
  createMaterialUseValues,
  parseMaterialUseValues,
} from '../../domain/projects/materialForms';
import { getMaterialUnit } from '../../domain/projects/materialUse';
import { getChangedFields } from '../../domain/records';
import { getDisplayUnit, UNIT_SINGULAR_NAMES } from '../../domain/units';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatSettings } from '../../hooks/useFormatters';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { updateMaterialUse } from '../../store/projects/materialThunks';
import { deleteRecordWithUndo } from '../../store/records/undoableWrites';
import { selectStockItem } from '../../store/stock/stockSelectors';
import { CurrentPriceChip } from './CurrentPriceChip';
import { MaterialQuantityField } from './MaterialQuantityField';
import { MaterialUseLinks } from './MaterialUseLinks';
import { OveruseWarning } from './OveruseWarning';

export function MaterialUseSheet({ materialUse, onClose }) {
  const { id, projectId, itemKind, itemId } = materialUse;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const { confirmDiscard } = useConfirmation();
  const { lengthUnit } = useFormatSettings();
  const [initialUse] = useState(materialUse);
  const stockItem = useSelector((state) => selectStockItem(state, itemKind, itemId));
  const unit = getMaterialUnit(materialUse, stockItem);
  const form = useValidatedForm({
    defaultValues: createMaterialUseValues(initialUse),
    parseValues: (values, settings) => parseMaterialUseValues(values, { ...settings, unit }),
  });

  function saveChanges({ shouldListShortfall, ...fields }) {
    dispatch(updateMaterialUse(id, getChangedFields(initialUse, fields), { shouldListShortfall }));
  }

  function removeMaterial() {
    dispatch(deleteRecordWithUndo('materialUse', id, 'Material removed'));
    onClose();
  }

  async function closeAndNavigate(routeName, params) {
    if (!form.formState.isDirty || (await confirmDiscard())) {
      onClose();
      navigation.navigate(routeName, params);
    }
  }

  return (
    <FormSheet
      form={form}
      title="Edit material"
      saveLabel="Save"
      destructiveAction={{ label: 'Remove', onPress: removeMaterial }}
      onSave={saveChanges}
      onClose={onClose}
    >
      <MaterialUseLinks
        stockItem={stockItem}
        projectId={projectId}
        currentRouteName={route.name}
        onNavigate={closeAndNavigate}
      />
      <FieldRow>
        <MaterialQuantityField unit={unit} />
        <PriceField
          name="unitPriceAtUse"
          label={`Price per ${UNIT_SINGULAR_NAMES[getDisplayUnit(unit, lengthUnit)]}`}
          hint="For this project only"
          placeholder="No price"
          unit={unit}
        />
      </FieldRow>
      {stockItem && <CurrentPriceChip stockItem={stockItem} />}
      {stockItem && <OveruseWarning stockItem={stockItem} materialUseId={id} />}
    </FormSheet>
  );
}
