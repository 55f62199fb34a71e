import { createNotionValues, parseNotionValues } from '../../domain/stock/notionForm';
import { ItemEditor } from '../stock/form/ItemEditor';
import { NotionSections } from './NotionSections';

export function NotionFormScreen() {
  return (
    <ItemEditor
      kind="notion"
      createValues={createNotionValues}
      parseValues={parseNotionValues}
      KindSections={NotionSections}
    />
  );
}
