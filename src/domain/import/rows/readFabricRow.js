import { createFabricValues, parseFabricValues } from '../../stock/fabricForm';
import { parseCompositionCell, parseStretchCell, parseWeightCell } from '../cells/fabricCells';
import { parseBooleanCell, parseDirectoryNameCell } from '../cells/textCells';
import { parseWidthCell } from '../cells/widthCell';
import { readItemRow } from './readItemRow';

const DEFAULT_VALUES = createFabricValues({ purchaseDate: null });

export function readFabricRow(rowReader) {
  const { readOptionalCell } = rowReader;
  return readItemRow(rowReader, {
    kind: 'fabric',
    kindValues: {
      composition: readOptionalCell('composition', parseCompositionCell).value,
      widthCm: readOptionalCell('widthCm', parseWidthCell).value,
      weightGsm: readOptionalCell('weightGsm', parseWeightCell).value,
      stretchPercent: readOptionalCell('stretchPercent', parseStretchCell).value,
      prewashed: readOptionalCell('prewashed', parseBooleanCell).value,
    },
    directoryNames: {
      materialType: readOptionalCell('materialType', parseDirectoryNameCell).value,
    },
    defaultValues: DEFAULT_VALUES,
    parseValues: parseFabricValues,
  });
}
