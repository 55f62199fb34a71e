import { normalizeSearchText } from '../search';
import { normalizeName } from '../text';

const MAX_SUGGESTION_COUNT = 8;

/** Lists the storage places of `items`, most used first. Names that differ in case count as one. */
export function listStoragePlaces(items) {
  const usageByKey = new Map();
  for (const { storagePlace } of items.filter((item) => item.storagePlace)) {
    const key = normalizeName(storagePlace);
    const { name = storagePlace, itemCount = 0 } = usageByKey.get(key) ?? {};
    usageByKey.set(key, { name, itemCount: itemCount + 1 });
  }
  return [...usageByKey.values()]
    .sort((first, second) => second.itemCount - first.itemCount)
    .map(({ name }) => name);
}

export function suggestStoragePlaces(storagePlaces, typedText) {
  const query = normalizeSearchText(typedText);
  return storagePlaces
    .filter((name) => name !== typedText && normalizeSearchText(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
