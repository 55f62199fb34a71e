import { deriveRecordId } from './records';
import { normalizeName } from './text';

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
