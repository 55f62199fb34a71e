import { deriveDirectoryEntryId } from '../directories';
import { isActiveRecord } from '../records';
import { normalizeName } from '../text';

function getEntryKey({ type, name }) {
  return `${type}:${normalizeName(name)}`;
}

/**
 * Returns `getEntryId(type, name)`, which appends to `newEntries` when no entry has that name.
 *
 * @param {Record<string, object>} entriesById The stored directory entries, tombstones included.
 */
export function createDirectoryResolver(entriesById) {
  const activeEntries = Object.values(entriesById).filter(isActiveRecord);
  const idsByKey = new Map(activeEntries.map((entry) => [getEntryKey(entry), entry.id]));
  const newEntries = [];

  // The id derived from a name may belong to an entry that has since been renamed or deleted.
  function deriveUnusedId(type, seed) {
    const id = deriveDirectoryEntryId(type, seed);
    return entriesById[id] ? deriveUnusedId(type, id) : id;
  }

  function getEntryId(type, name) {
    const key = getEntryKey({ type, name });
    if (!idsByKey.has(key)) {
      const entry = { id: deriveUnusedId(type, name), type, name };
      newEntries.push(entry);
      idsByKey.set(key, entry.id);
    }
    return idsByKey.get(key);
  }

  return { getEntryId, newEntries };
}
