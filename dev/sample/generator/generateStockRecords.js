import { toCalendarDate } from '../../../src/domain/calendarDate';
import { COMMON_FIBRES } from '../../../src/domain/composition';
import {
  deriveDirectoryEntryId,
  listDefaultDirectoryEntries,
} from '../../../src/domain/directories';
import { ADJUSTMENT_REASON_LABELS } from '../../../src/domain/stock/adjustmentReasons';
import { COLOR_LABELS } from '../../../src/domain/stock/colorNames';
import { getStockFields, toRecordFields } from '../../../src/domain/stock/itemFields';
import {
  generateBaseFields,
  generateName,
  generateNotes,
  generateQuantity,
  generateShopId,
  generateUnitPrice,
} from './generateFields';
import { CLOTH_NAMES, NOTION_TYPES, PRINT_NAMES, SHADE_NAMES, STORAGE_NAMES } from './vocabulary';

const MATERIAL_TYPES = listDefaultDirectoryEntries().filter(({ type }) => type === 'materialType');

function generateItem(context, kind, index, unit) {
  const { random } = context;
  const baseFields = generateBaseFields(context, kind, index);
  const articlePrefix = random.pickElement(['LN', 'VS', 'JR', 'BT', 'ZP']);
  return {
    ...baseFields,
    ...toRecordFields(kind, {
      unit,
      quantity: generateQuantity(context, unit, 15, 70),
      unitPrice: generateUnitPrice(context, kind),
      lowThreshold: generateQuantity(context, unit, 0, 5),
    }),
    articleNo: random.getBoolean(0.8) ? `${articlePrefix}-${1000 + index}` : null,
    colors: [random.pickElement(Object.keys(COLOR_LABELS))],
    shopId: generateShopId(context),
    purchaseDate: toCalendarDate(baseFields.createdAt),
    excludedFromSpending: random.getBoolean(0.1),
    storagePlace: `${random.pickElement(STORAGE_NAMES)} ${random.getInteger(1, 6)}`,
    photoIds: [],
    receiptPhotoIds: [],
    notes: generateNotes(context),
  };
}

function generateComposition({ random }) {
  const fibre = random.pickElement(COMMON_FIBRES);
  const percent = random.pickElement([100, 100, 95, 70, 55]);
  const secondFibre = random.pickElement(COMMON_FIBRES.filter((name) => name !== fibre));
  return [
    { fibre, percent },
    { fibre: secondFibre, percent: 100 - percent },
  ].filter((share) => share.percent > 0);
}

export function generateFabric(context, index) {
  const { random } = context;
  return {
    ...generateItem(context, 'fabric', index, 'metres'),
    name: generateName(context, SHADE_NAMES, PRINT_NAMES, CLOTH_NAMES),
    materialTypeId: random.pickElement(MATERIAL_TYPES).id,
    composition: random.getBoolean(0.9) ? generateComposition(context) : [],
    widthCm: random.pickElement([112, 140, 145, 150, null]),
    weightGsm: random.getBoolean(0.5) ? random.getInteger(60, 450) : null,
    stretchPercent: random.getBoolean(0.2) ? random.getInteger(5, 80) : null,
    prewashed: random.getBoolean(0.4),
  };
}

export function generateNotion(context, index) {
  const { random } = context;
  const { noun, category, unit } = random.pickElement(NOTION_TYPES);
  return {
    ...generateItem(context, 'notion', index, unit),
    name: generateName(context, SHADE_NAMES, [noun]),
    categoryId: deriveDirectoryEntryId('notionCategory', category),
    sizeLabel: random.getBoolean(0.6) ? `${random.getInteger(6, 40)} mm` : null,
  };
}

export function generateRestock(context, index, { kind, item }) {
  const baseFields = generateBaseFields(context, 'restock', index, item.createdAt);
  return {
    ...baseFields,
    itemKind: kind,
    itemId: item.id,
    quantity: generateQuantity(context, getStockFields(item).unit, 5, 30),
    unitPrice: generateUnitPrice(context, kind),
    shopId: generateShopId(context),
    purchaseDate: toCalendarDate(baseFields.createdAt),
    receiptPhotoIds: [],
  };
}

export function generateAdjustment(context, index, { kind, item }) {
  const baseFields = generateBaseFields(context, 'stockAdjustment', index, item.createdAt);
  return {
    ...baseFields,
    itemKind: kind,
    itemId: item.id,
    quantity: generateQuantity(context, getStockFields(item).unit, -5, -1),
    reason: context.random.pickElement(Object.keys(ADJUSTMENT_REASON_LABELS)),
    adjustmentDate: toCalendarDate(baseFields.createdAt),
    notes: generateNotes(context),
  };
}
