import { inflateSync, ZipPassThrough } from 'fflate';

import { assertBackupIntegrity, CorruptBackupError } from '../backupErrors';
import { MAX_RANGE_BYTES, readInteger, readRange } from './byteRanges';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DEFLATE_METHOD = 8;

/** fflate exposes its CRC-32 only through the streams that write a zip entry. */
function calculateCrc(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function inflateBytes(compressedBytes, size) {
  assertBackupIntegrity(size <= MAX_RANGE_BYTES, `Entry size ${size} exceeds MAX_RANGE_BYTES`);
  try {
    // With `out`, fflate never allocates more than the declared size.
    return inflateSync(compressedBytes, { out: new Uint8Array(size) });
  } catch (cause) {
    throw new CorruptBackupError('Zip entry is not a valid DEFLATE stream', { cause });
  }
}

export async function hasZipSignature(file) {
  return readInteger(await file.readBytes(0, 4), 0, 4) === LOCAL_HEADER.signature;
}

/**
 * Returns the bytes of `entry` after verifying their CRC-32.
 *
 * @param {import('./readZipDirectory').ZipEntry} entry
 */
export async function readZipEntry(file, entry) {
  const { headerOffset, compressionMethod, compressedSize, size, crc } = entry;
  const header = await readRange(file, headerOffset, LOCAL_HEADER.size);
  const nameLength = readInteger(header, 26, 2);
  const extraFieldsLength = readInteger(header, 28, 2);
  const dataOffset = headerOffset + LOCAL_HEADER.size + nameLength + extraFieldsLength;

  const data = await readRange(file, dataOffset, compressedSize);
  const bytes = compressionMethod === DEFLATE_METHOD ? inflateBytes(data, size) : data;
  assertBackupIntegrity(
    bytes.length === size && calculateCrc(bytes) === crc,
    `Zip entry at headerOffset ${headerOffset} does not match its size or CRC-32`,
  );
  return bytes;
}
