import { toCalendarDate } from '../../../src/domain/calendarDate';
import { getStockFields } from '../../../src/domain/stock/itemFields';
import {
  generateBaseFields,
  generateName,
  generateNotes,
  generateQuantity,
  generateShopId,
  generateTimestamp,
  generateUnitPrice,
} from './generateFields';
import {
  CLOTH_NAMES,
  GARMENT_NAMES,
  NOTION_TYPES,
  PATTERN_NAMES,
  PATTERN_SOURCES,
  SHADE_NAMES,
  SIZE_RANGES,
} from './vocabulary';

// One project in six is planned, which keeps 2,000 projects under MAX_PLANNED_PROJECT_COUNT.
const STATUS_CYCLE = ['want', 'inProgress', 'completed', 'completed', 'completed', 'completed'];

export function generatePattern(context, index) {
  return {
    ...generateBaseFields(context, 'pattern', index),
    name: `${generateName(context, PATTERN_NAMES, GARMENT_NAMES)} ${100 + index}`,
    source: context.random.pickElement(PATTERN_SOURCES),
    sizes: context.random.pickElement(SIZE_RANGES),
    photoId: null,
    notes: generateNotes(context),
  };
}

export function generateProject(context, index, pattern) {
  const { random } = context;
  const baseFields = generateBaseFields(context, 'project', index);
  const { createdAt } = baseFields;
  const status = STATUS_CYCLE[index % STATUS_CYCLE.length];
  const isCompleted = status === 'completed';
  const hasPattern = random.getBoolean(0.8);
  const sold = isCompleted && random.getBoolean(0.3);
  return {
    ...baseFields,
    name: generateName(context, SHADE_NAMES, CLOTH_NAMES, GARMENT_NAMES),
    status,
    queuedAt: status === 'want' ? createdAt : null,
    patternId: hasPattern ? pattern.id : null,
    size: hasPattern ? random.pickElement(pattern.sizes) : null,
    startDate: status === 'want' ? null : toCalendarDate(createdAt),
    finishDate: isCompleted ? toCalendarDate(generateTimestamp(context, createdAt)) : null,
    sold,
    salePrice: sold ? String(random.getInteger(40, 300)) : null,
    photoIds: [],
    notes: generateNotes(context),
  };
}

export function generateMaterialUse(context, index, project, { kind, item }) {
  const { unit, unitPrice } = getStockFields(item);
  const earliestTimestamp = item.createdAt > project.createdAt ? item.createdAt : project.createdAt;
  return {
    ...generateBaseFields(context, 'materialUse', index, earliestTimestamp),
    projectId: project.id,
    itemKind: kind,
    itemId: item.id,
    quantity: generateQuantity(context, unit, 2, 18),
    unitPriceAtUse: unitPrice,
  };
}

export function generateShoppingItem(context, index, project) {
  const { random } = context;
  const baseFields = generateBaseFields(context, 'shoppingItem', index, project.createdAt);
  const kind = random.pickElement(['fabric', 'notion']);
  const { noun, unit } =
    kind === 'fabric'
      ? { noun: random.pickElement(CLOTH_NAMES), unit: 'metres' }
      : random.pickElement(NOTION_TYPES);
  const bought = random.getBoolean(0.25);
  return {
    ...baseFields,
    name: generateName(context, SHADE_NAMES, [noun]),
    kind,
    amount: generateQuantity(context, unit, 2, 30),
    unit,
    estUnitPrice: generateUnitPrice(context, kind),
    shopId: generateShopId(context),
    projectId: random.getBoolean(0.8) ? project.id : null,
    bought,
    boughtAt: bought ? generateTimestamp(context, baseFields.createdAt) : null,
  };
}
