import { randomUUID } from 'node:crypto';

const DEFAULT_TIMESTAMP = '2026-03-04T12:00:00.000Z';
const DEFAULT_DATE = '2026-03-04';

const ITEM_DEFAULTS = { purchaseDate: DEFAULT_DATE, photoIds: [], receiptPhotoIds: [] };

function createBuilder(defaultFields) {
  return (fields = {}) => ({
    id: randomUUID(),
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    deleted: false,
    ...defaultFields,
    ...fields,
  });
}

// Each builder sets only the required fields, so that tests also cover absent optional ones.

export const buildFabric = createBuilder({
  ...ITEM_DEFAULTS,
  name: 'Sage washed linen',
  composition: [],
  purchasedM: '3',
  pricePerM: '10',
  lowThresholdM: '0',
});

export const buildNotion = createBuilder({
  ...ITEM_DEFAULTS,
  name: 'Corozo buttons',
  unit: 'pieces',
  purchasedQty: '10',
  unitPrice: '0.5',
  lowThreshold: '0',
});

export const buildRestock = createBuilder({
  itemKind: 'fabric',
  quantity: '2',
  unitPrice: '10',
  purchaseDate: DEFAULT_DATE,
});

export const buildStockAdjustment = createBuilder({
  itemKind: 'fabric',
  quantity: '-0.2',
  reason: 'shrinkage',
  adjustmentDate: DEFAULT_DATE,
});

export const buildProject = createBuilder({
  name: 'Wrap skirt',
  status: 'inProgress',
  sold: false,
  photoIds: [],
});

export const buildMaterialUse = createBuilder({
  itemKind: 'fabric',
  quantity: '1',
  unitPriceAtUse: '10',
});

export const buildPattern = createBuilder({ name: 'Harbour tote', sizes: [] });

export const buildShoppingItem = createBuilder({
  name: 'Cupro lining',
  kind: 'fabric',
  amount: '2',
  unit: 'metres',
  estUnitPrice: '11.5',
  bought: false,
});

export const buildDirectoryEntry = createBuilder({ type: 'shop', name: 'Mill End' });
