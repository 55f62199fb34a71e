import { assertBackupIntegrity } from '../backupErrors';

/** Caps each allocation, because every length comes from the file. */
export const MAX_RANGE_BYTES = 256 * 1024 * 1024;

/**
 * @typedef {object} PickedFile
 * @property {number} size
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes
 */

/** @param {PickedFile} file */
export async function readRange(file, offset, length) {
  assertBackupIntegrity(
    offset >= 0 && offset + length <= file.size && length <= MAX_RANGE_BYTES,
    `Cannot read length ${length} at offset ${offset} of a file of size ${file.size}`,
  );
  return file.readBytes(offset, length);
}

/** Decodes a little-endian unsigned integer. Returns NaN if it extends past the end of `bytes`. */
export function readInteger(bytes, offset, byteCount) {
  let value = 0;
  for (let index = offset + byteCount - 1; index >= offset; index -= 1) {
    value = value * 256 + bytes[index];
  }
  return value;
}
