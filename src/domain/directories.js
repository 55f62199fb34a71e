import { deriveRecordId } from './records';
import { normalizeName } from './text';
import { parseName } from './validation';

/** @typedef {'materialType' | 'notionCategory' | 'shop'} DirectoryType */

export const DIRECTORY_ENTRY_NOUNS = {
  materialType: 'material type',
  notionCategory: 'notion category',
  shop: 'shop',
};

const DEFAULT_ENTRY_NAMES = {
  materialType: [
    'Canvas',
    'Coating',
    'Corduroy',
    'Denim',
    'Fleece',
    'Interfacing',
    'Jersey',
    'Lace',
    'Lining',
    'Quilting cotton',
    'Rib knit',
    'Satin',
    'Sweatshirting',
    'Woven',
  ],
  notionCategory: [
    'Bias binding',
    'Buttons',
    'Elastic',
    'Fasteners',
    'Labels',
    'Needles and pins',
    'Ribbons and trims',
    'Thread',
    'Zips',
  ],
};

export function deriveDirectoryEntryId(type, name) {
  return deriveRecordId('directoryEntry', type, normalizeName(name));
}

export function listDefaultDirectoryEntries() {
  return Object.entries(DEFAULT_ENTRY_NAMES).flatMap(([type, names]) =>
    names.map((name) => ({ id: deriveDirectoryEntryId(type, name), type, name })),
  );
}

/** Finds the entry called `name`, ignoring case and spacing. */
export function findEntryByName(entries, name) {
  const normalizedName = normalizeName(name);
  return entries.find((entry) => normalizeName(entry.name) === normalizedName);
}

/**
 * Parses the name of the entry `entryId`, or of a new entry when `entryId` is omitted.
 *
 * @returns {import('./validation').ParseResult} An error if another of `entries` has that name.
 */
export function parseEntryName(text, entries, entryId) {
  const otherEntries = entries.filter(({ id }) => id !== entryId);
  const duplicateEntry = findEntryByName(otherEntries, text);
  return duplicateEntry
    ? { error: `“${duplicateEntry.name}” is already in this list` }
    : parseName(text);
}

/**
 * Returns a Map from each entry id in use to the Set of ids of the fabrics, notions and shopping
 * items that use it. The shop of a restock counts for the restocked item.
 */
export function groupItemIdsByEntry({ fabrics, notions, restocks, shoppingItems }) {
  const items = [...fabrics, ...notions, ...shoppingItems];
  const itemIds = new Set(items.map(({ id }) => id));
  const itemIdsByEntryId = new Map();

  function addReference(entryId, itemId) {
    if (entryId && itemIds.has(itemId)) {
      const entryItemIds = itemIdsByEntryId.get(entryId) ?? new Set();
      itemIdsByEntryId.set(entryId, entryItemIds.add(itemId));
    }
  }

  for (const item of items) {
    addReference(item.materialTypeId, item.id);
    addReference(item.categoryId, item.id);
    addReference(item.shopId, item.id);
  }
  for (const restock of restocks) {
    addReference(restock.shopId, restock.itemId);
  }
  return itemIdsByEntryId;
}
