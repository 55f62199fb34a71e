import { createStore, del, entries, get, set } from 'idb-keyval';

const MISSING_FILE_URI = 'data:,';

/** Stores photo files as IndexedDB blobs. Object URLs are created up front, since `getUri` is synchronous. */
export async function createPreviewPhotoFiles(databaseName) {
  const database = createStore(databaseName, 'files');
  const storedFiles = await entries(database);
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function writeBytes(path, bytes) {
    const blob = new Blob([bytes], { type: 'image/jpeg' });
    await set(path, blob, database);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    hasFile: (path) => urisByPath.has(path),
    writeBytes,
    async readBytes(path) {
      const blob = await get(path, database);
      return new Uint8Array(await blob.arrayBuffer());
    },
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeBytes(path, await response.arrayBuffer());
    },
    async deleteFile(path) {
      urisByPath.delete(path);
      await del(path, database);
    },
  };
}
