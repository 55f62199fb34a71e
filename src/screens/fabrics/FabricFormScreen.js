import { createFabricValues, parseFabricValues } from '../../domain/stock/fabricForm';
import { ItemEditor } from '../stock/form/ItemEditor';
import { FabricSections } from './FabricSections';

export function FabricFormScreen() {
  return (
    <ItemEditor
      kind="fabric"
      createValues={createFabricValues}
      parseValues={parseFabricValues}
      KindSections={FabricSections}
    />
  );
}
