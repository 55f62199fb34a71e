import { createStore, del, get, set } from 'idb-keyval';

/** AsyncStorage's interface on IndexedDB, which unlike localStorage holds a large stash. */
export function createPreviewStorage(databaseName) {
  const database = createStore(databaseName, 'items');
  return {
    getItem: async (key) => (await get(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    removeItem: (key) => del(key, database),
  };
}
