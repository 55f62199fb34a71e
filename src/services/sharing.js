import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { SHARING_DIRECTORY_NAME } from './temporaryFiles';

async function writeChunks(file, chunks) {
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) {
      handle.writeBytes(chunk);
    }
  } finally {
    handle.close();
  }
}

/**
 * Streams `chunks` to a cache file and resolves when the share sheet closes. The file stays until
 * the next launch, because AirDrop or the receiving app may still be reading it.
 *
 * @param {{ fileName: string, chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array> }} content
 */
async function shareFile({ fileName, chunks }) {
  const file = new File(Paths.cache, SHARING_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  try {
    await writeChunks(file, chunks);
    // Without `anchor`, an iPad anchors the popover to the middle of the window's bottom edge.
    await shareAsync(file.uri);
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function shareText(text) {
  // Without `anchor`, an iPad centers the popover in the window.
  await Share.share({ message: text });
}

export const sharing = { shareFile, shareText };
