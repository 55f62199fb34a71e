/** Returns `bytes` in the shape that `filePicker.pickFile` resolves to. */
export function createPickedFile(name, bytes) {
  return {
    name,
    size: bytes.length,
    readBytes: async (offset = 0, length = bytes.length) => bytes.slice(offset, offset + length),
  };
}

/** Resolves to `pickedFile`; `null` is a cancelled picker. */
export function createFakeFilePicker(pickedFile = null) {
  return { pickFile: async () => pickedFile };
}
