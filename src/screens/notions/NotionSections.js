import { useSelector } from 'react-redux';

import { Notice } from '../../components/display/Notice';
import { DirectoryField } from '../../components/form/DirectoryField';
import { FieldRow } from '../../components/form/FieldRow';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { SectionCard } from '../../components/layout/SectionCard';
import { capitalizeFirstLetter } from '../../domain/text';
import { getDisplayUnit } from '../../domain/units';
import { useFormatSettings } from '../../hooks/useFormatters';
import { selectStockHistory } from '../../store/stock/historySelectors';
import { ColorField } from '../stock/ColorField';
import { AmountAndPriceFields } from '../stock/form/AmountAndPriceFields';
import { ArticleNoField } from '../stock/form/ArticleNoField';

export function NotionSections({ item, onRestock }) {
  const { lengthUnit } = useFormatSettings();
  const hasHistory = useSelector(
    (state) => Boolean(item) && selectStockHistory(state, item).length > 1,
  );
  const unitOptions = [
    { value: 'pieces', label: 'Pieces' },
    { value: 'metres', label: capitalizeFirstLetter(lengthUnit) },
  ];

  return (
    <>
      <SectionCard icon="tag-outline" title="Notion">
        <TextField name="name" label="Name" isRequired />
        {hasHistory ? (
          <Notice
            tone="neutral"
            message={`Counted in ${getDisplayUnit(item.unit, lengthUnit)}. This cannot change, because its stock history is counted the same way.`}
          />
        ) : (
          <SegmentedField name="unit" label="Counted in" options={unitOptions} />
        )}
        <AmountAndPriceFields kind="notion" />
      </SectionCard>
      <SectionCard icon="palette-swatch-outline" title="Details">
        <ArticleNoField kind="notion" onRestock={onRestock} />
        <FieldRow>
          <DirectoryField name="categoryId" label="Category" directoryType="notionCategory" />
          <TextField
            name="sizeLabel"
            label="Size"
            placeholder="Such as 15 mm"
            autoCapitalize="none"
          />
        </FieldRow>
        <ColorField />
      </SectionCard>
    </>
  );
}
