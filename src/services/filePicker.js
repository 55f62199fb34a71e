import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

function readByteRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * Resolves to `{ name, size, readBytes(offset, length) }`, or to `null` if the picker is cancelled.
 * It offers every file type, because file providers disagree on the type of a CSV file.
 */
async function pickFile() {
  // iOS may delete its own copy of the file while an import is still being reviewed.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) {
    return null;
  }
  const [{ name, size, uri }] = assets;
  return {
    name,
    size,
    readBytes: async (offset = 0, length = size) => readByteRange(new File(uri), offset, length),
  };
}

export const filePicker = { pickFile };
