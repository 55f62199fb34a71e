import { Directory, File, Paths } from 'expo-file-system';

// Paths derive from the ids in synced and restored records, so they must not leave the directory.
const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

/** Stores photos by relative `path`, because iOS moves the documents directory on an update. */
export function createPhotoFiles(documentsDirectory = Paths.document) {
  const directory = new Directory(documentsDirectory, 'photos');
  const directoryUri = directory.uri.replace(/\/$/, '');

  function getFile(path) {
    if (!FILE_NAME_PATTERN.test(path)) {
      throw new Error(`Photo path "${path}" is not a plain file name`);
    }
    return new File(directory, path);
  }

  function createDirectory() {
    directory.create({ intermediates: true, idempotent: true });
  }

  return {
    // List rows call this as they render, so it creates no native object.
    getUri: (path) => `${directoryUri}/${path}`,
    hasFile: (path) => FILE_NAME_PATTERN.test(path) && getFile(path).exists,
    readBytes: async (path) => getFile(path).bytes(),

    async writeBytes(path, bytes) {
      // `write` is not atomic, and a truncated file at `path` would count as a stored photo.
      const partialFile = getFile(`${path}.partial`);
      createDirectory();
      partialFile.write(bytes);
      partialFile.moveSync(getFile(path), { overwrite: true });
    },

    /** Moves the temporary file at `sourceUri` to `path`. */
    async importFile(sourceUri, path) {
      createDirectory();
      await new File(sourceUri).move(getFile(path), { overwrite: true });
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) {
        file.delete();
      }
    },
  };
}
