/** `files` maps each relative path to its bytes. An imported file holds the text of its source URI. */
export function createFakePhotoFiles({
  directoryUri = 'file:///documents/photos',
  files = new Map(),
} = {}) {
  return {
    files,
    getUri: (path) => `${directoryUri}/${path}`,
    hasFile: (path) => files.has(path),
    async readBytes(path) {
      if (!files.has(path)) {
        throw new Error(`No photo file exists at path "${path}"`);
      }
      return files.get(path);
    },
    async writeBytes(path, bytes) {
      files.set(path, bytes);
    },
    async importFile(sourceUri, path) {
      files.set(path, Uint8Array.from(Buffer.from(sourceUri)));
    },
    async deleteFile(path) {
      files.delete(path);
    },
  };
}
