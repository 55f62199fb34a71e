import { FormScreen } from '../../../components/form/FormScreen';
import { PhotoListField } from '../../../components/form/PhotoListField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { SectionCard } from '../../../components/layout/SectionCard';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { ExistingItemChoice } from './ExistingItemChoice';
import { PurchaseSection } from './PurchaseSection';
import { SavedItemNotice } from './SavedItemNotice';
import { StorageSection } from './StorageSection';

/**
 * The sections that the fabric and notion forms share, around the `KindSections` of one kind.
 * `onRestock(stockItem, values)` turns the form of a new item into a restock of an existing one.
 */
export function ItemForm({
  kind,
  KindSections,
  item,
  linkedItem,
  lastSavedItem,
  defaultValues,
  parseValues,
  onSave,
  onSaveAndContinue,
  onRestock,
}) {
  const form = useValidatedForm({ defaultValues, parseValues });
  const restockItem = (stockItem) => onRestock(stockItem, form.getValues());

  return (
    <FormScreen
      form={form}
      title={item ? `Edit ${kind}` : `New ${kind}`}
      saveLabel={`Save ${kind}`}
      onSave={onSave}
      secondaryAction={
        onSaveAndContinue && { label: 'Save and add another', onSave: onSaveAndContinue }
      }
    >
      {lastSavedItem && <SavedItemNotice kind={kind} savedItem={lastSavedItem} />}
      {linkedItem && <ExistingItemChoice stockItem={linkedItem} onRestock={restockItem} />}
      <SectionCard icon="camera-outline" title="Photos">
        <PhotoListField name="photoIds" />
      </SectionCard>
      <KindSections item={item} onRestock={item ? undefined : restockItem} />
      <StorageSection kind={kind} />
      <PurchaseSection>
        <SwitchField
          name="excludedFromSpending"
          label="Already in my stash"
          hint="Leaves it out of your spending"
        />
      </PurchaseSection>
      <SectionCard icon="note-text-outline" title="Notes">
        <TextField name="notes" label="Care, ideas, anything else" multiline />
      </SectionCard>
    </FormScreen>
  );
}
