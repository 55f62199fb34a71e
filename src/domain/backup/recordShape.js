import { DIRECTORY_ENTRY_NOUNS } from '../directories';
import { PROJECT_STATUS_LABELS } from '../projects/statusLabels';
import {
  isArrayOf,
  isBoolean,
  isCalendarDate,
  isDecimal,
  isOneOf,
  isSignedDecimal,
  isString,
  isTimestamp,
  isUuid,
} from './valueTypes';

/** Field name → type predicate. A field name has the same type in every record type. */
const FIELD_TYPES = new Map(
  Object.entries({
    adjustmentDate: isCalendarDate,
    amount: isDecimal,
    articleNo: isString,
    bought: isBoolean,
    boughtAt: isTimestamp,
    categoryId: isUuid,
    colors: isArrayOf(isString),
    composition: isArrayOf((share) => isString(share?.fibre) && Number.isFinite(share.percent)),
    createdAt: isTimestamp,
    deleted: isBoolean,
    envelopeBackPhotoId: isUuid,
    estUnitPrice: isDecimal,
    excludedFromSpending: isBoolean,
    finishDate: isCalendarDate,
    id: isUuid,
    itemId: isUuid,
    itemKind: isOneOf(['fabric', 'notion']),
    key: isString,
    kind: isOneOf(['fabric', 'notion']),
    lowThreshold: isDecimal,
    lowThresholdM: isDecimal,
    materialTypeId: isUuid,
    name: isString,
    notes: isString,
    patternId: isUuid,
    patternText: isString,
    photoId: isUuid,
    photoIds: isArrayOf(isUuid),
    prewashed: isBoolean,
    pricePerM: isDecimal,
    projectId: isUuid,
    projectIds: isArrayOf(isUuid),
    purchaseDate: isCalendarDate,
    purchasedM: isDecimal,
    purchasedQty: isDecimal,
    quantity: isSignedDecimal,
    queuedAt: isTimestamp,
    reason: isString,
    receiptPhotoIds: isArrayOf(isUuid),
    salePrice: isDecimal,
    shopId: isUuid,
    size: isString,
    sizeLabel: isString,
    sizes: isArrayOf(isString),
    sold: isBoolean,
    source: isString,
    startDate: isCalendarDate,
    status: isOneOf(Object.keys(PROJECT_STATUS_LABELS)),
    storagePlace: isString,
    stretchPercent: Number.isFinite,
    type: isOneOf(Object.keys(DIRECTORY_ENTRY_NOUNS)),
    unit: isOneOf(['metres', 'pieces']),
    unitPrice: isDecimal,
    unitPriceAtUse: isDecimal,
    updatedAt: isTimestamp,
    value: isString,
    weightGsm: Number.isFinite,
    widthCm: Number.isFinite,
  }),
);

const BASE_FIELDS = ['id', 'updatedAt', 'deleted'];

/** Record type → the fields without which an active record cannot be shown or counted. */
const REQUIRED_FIELDS = {
  fabric: ['name', 'purchasedM', 'pricePerM', 'purchaseDate'],
  notion: ['name', 'unit', 'purchasedQty', 'unitPrice', 'purchaseDate'],
  restock: ['itemKind', 'quantity', 'unitPrice', 'purchaseDate'],
  stockAdjustment: ['itemKind', 'quantity', 'adjustmentDate'],
  project: ['name', 'status'],
  projectQueue: [],
  materialUse: ['itemKind', 'quantity', 'unitPriceAtUse'],
  pattern: ['name', 'sizes'],
  shoppingItem: ['name', 'kind', 'amount', 'unit', 'estUnitPrice'],
  directoryEntry: ['type', 'name'],
  setting: ['key', 'value'],
};

function isAbsent(value) {
  return value === undefined || value === null;
}

function hasWrongType(fieldName, value) {
  const isValid = FIELD_TYPES.get(fieldName);
  return isValid !== undefined && !isAbsent(value) && !isValid(value);
}

/**
 * Returns the name of a field of `record` that is missing or has the wrong type, if there is one.
 * Unknown fields and values past a limit pass, so that the app can restore whatever it can store.
 */
export function findInvalidField(type, record) {
  const requiredFields = record?.deleted
    ? BASE_FIELDS
    : [...BASE_FIELDS, 'createdAt', ...REQUIRED_FIELDS[type]];
  return (
    requiredFields.find((fieldName) => isAbsent(record?.[fieldName])) ??
    Object.keys(record).find((fieldName) => hasWrongType(fieldName, record[fieldName]))
  );
}
