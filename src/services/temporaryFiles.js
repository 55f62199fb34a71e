import { Directory, Paths } from 'expo-file-system';

export const SHARING_DIRECTORY_NAME = 'Sharing';

// These Expo modules write to a cache directory of their own name and never delete from it.
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Deletes the copies of picked and shared files. Call it only at launch, when none is in use. */
export function deleteTemporaryFiles() {
  for (const directoryName of [SHARING_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) {
      directory.delete();
    }
  }
}
