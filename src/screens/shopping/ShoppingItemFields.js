import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { DirectoryField } from '../../components/form/DirectoryField';
import { FieldRow } from '../../components/form/FieldRow';
import { PickerField } from '../../components/form/PickerField';
import { PriceField } from '../../components/form/PriceField';
import { QuantityField } from '../../components/form/QuantityField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { isPositive } from '../../domain/decimal';
import { NO_PROJECT } from '../../domain/shopping/shoppingGroups';
import { getShoppingUnit, previewEstimatedPrice } from '../../domain/shopping/shoppingItemForm';
import { capitalizeFirstLetter } from '../../domain/text';
import { getDisplayUnit, UNIT_SINGULAR_NAMES } from '../../domain/units';
import { useFormatSettings, useFormatters } from '../../hooks/useFormatters';
import { selectAssignableProjects } from '../../store/shopping/shoppingSelectors';

const KIND_OPTIONS = [
  { value: 'fabric', label: 'Fabric' },
  { value: 'notion', label: 'Notion' },
];

/** The project of `initialProjectId` can be chosen even when it is completed. */
export function ShoppingItemFields({ initialProjectId }) {
  const values = useWatch();
  const settings = useFormatSettings();
  const { formatMoney } = useFormatters();
  const projects = useSelector((state) => selectAssignableProjects(state, initialProjectId));
  const unit = getShoppingUnit(values);
  const estimatedPrice = previewEstimatedPrice(values, settings);
  const unitOptions = [
    { value: 'pieces', label: 'Pieces' },
    { value: 'metres', label: capitalizeFirstLetter(settings.lengthUnit) },
  ];

  return (
    <>
      <TextField name="name" label="Name" isRequired />
      <FieldRow>
        <SegmentedField name="kind" label="Kind" options={KIND_OPTIONS} />
        {values.kind === 'notion' && (
          <SegmentedField name="notionUnit" label="Unit" options={unitOptions} />
        )}
      </FieldRow>
      <FieldRow>
        <QuantityField name="amount" label="Amount" unit={unit} isRequired />
        <PriceField
          name="estUnitPrice"
          label={`Price per ${UNIT_SINGULAR_NAMES[getDisplayUnit(unit, settings.lengthUnit)]}`}
          unit={unit}
          placeholder="Estimate"
          hint={isPositive(estimatedPrice) && `${formatMoney(estimatedPrice)} in total`}
        />
      </FieldRow>
      <FieldRow>
        <DirectoryField name="shopId" label="Shop" directoryType="shop" />
        <PickerField
          name="projectId"
          label="Project"
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
          emptyLabel={NO_PROJECT.name}
        />
      </FieldRow>
    </>
  );
}
