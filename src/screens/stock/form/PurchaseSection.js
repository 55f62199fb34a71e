import { DateField } from '../../../components/form/DateField';
import { DirectoryField } from '../../../components/form/DirectoryField';
import { FieldContainer } from '../../../components/form/FieldContainer';
import { PhotoListField } from '../../../components/form/PhotoListField';
import { SectionCard } from '../../../components/layout/SectionCard';

/** The shop, date and receipts of a purchase. `children` follow the date. */
export function PurchaseSection({ children }) {
  return (
    <SectionCard icon="storefront-outline" title="Purchase">
      <DirectoryField name="shopId" label="Shop" directoryType="shop" />
      <DateField name="purchaseDate" label="Purchase date" />
      {children}
      <FieldContainer label="Receipts">
        <PhotoListField name="receiptPhotoIds" purpose="receipt" />
      </FieldContainer>
    </SectionCard>
  );
}
