import { File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that expo-file-system provides under Jest. */
export function clearFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function createCacheFile(path, bytes = [0]) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(bytes));
  return file;
}
