import { DirectoryField } from '../../components/form/DirectoryField';
import { FieldRow } from '../../components/form/FieldRow';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { SectionCard } from '../../components/layout/SectionCard';
import { ColorField } from '../stock/ColorField';
import { AmountAndPriceFields } from '../stock/form/AmountAndPriceFields';
import { ArticleNoField } from '../stock/form/ArticleNoField';
import { WidthField } from '../stock/WidthField';
import { CompositionSection } from './CompositionSection';

export function FabricSections({ onRestock }) {
  return (
    <>
      <SectionCard icon="tag-outline" title="Fabric">
        <TextField name="name" label="Name" isRequired />
        <AmountAndPriceFields kind="fabric" />
      </SectionCard>
      <CompositionSection />
      <SectionCard icon="palette-swatch-outline" title="Details">
        <ArticleNoField kind="fabric" onRestock={onRestock} />
        <FieldRow>
          <DirectoryField
            name="materialTypeId"
            label="Material type"
            directoryType="materialType"
          />
          <WidthField name="widthCm" label="Width" />
        </FieldRow>
        <FieldRow>
          <TextField name="weightGsm" label="Weight" suffix="g/m²" keyboardType="number-pad" />
          <TextField name="stretchPercent" label="Stretch" suffix="%" keyboardType="number-pad" />
        </FieldRow>
        <ColorField />
        <SwitchField name="prewashed" label="Prewashed" />
      </SectionCard>
    </>
  );
}
