import { strFromU8 } from 'fflate';

import { assertBackupIntegrity, CorruptBackupError } from '../backupErrors';
import { readInteger, readRange } from './byteRanges';

// Signatures, sizes and field offsets are those of the ZIP file format specification.
const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentLength: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };

/**
 * @typedef {object} ZipEntry
 * @property {number} compressionMethod
 * @property {number} crc
 * @property {number} size
 * @property {number} compressedSize
 * @property {number} headerOffset
 */

function findEndRecordOffset(tail) {
  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset -= 1) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new CorruptBackupError('Zip file has no end of central directory record');
}

async function readDirectoryBytes(file) {
  const maxTailLength = ZIP64_LOCATOR.size + END_RECORD.size + END_RECORD.maxCommentLength;
  const tailLength = Math.min(file.size, maxTailLength);
  const tail = await readRange(file, file.size - tailLength, tailLength);
  const endOffset = findEndRecordOffset(tail);
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;

  if (readInteger(tail, locatorOffset, 4) === ZIP64_LOCATOR.signature) {
    const recordOffset = readInteger(tail, locatorOffset + 8, 8);
    const record = await readRange(file, recordOffset, ZIP64_END_RECORD_SIZE);
    return readRange(file, readInteger(record, 48, 8), readInteger(record, 40, 8));
  }
  return readRange(
    file,
    readInteger(tail, endOffset + 16, 4),
    readInteger(tail, endOffset + 12, 4),
  );
}

function findZip64Field(extraFields) {
  let offset = 0;
  while (offset < extraFields.length) {
    if (readInteger(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
      return extraFields.subarray(offset + 4);
    }
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
  throw new CorruptBackupError('Zip entry has a Zip64 placeholder but no Zip64 extra field');
}

function parseEntry(header, extraFields) {
  const entry = {
    compressionMethod: readInteger(header, 10, 2),
    crc: readInteger(header, 16, 4),
    compressedSize: readInteger(header, 20, 4),
    size: readInteger(header, 24, 4),
    headerOffset: readInteger(header, 42, 4),
  };
  // Past 4 GiB, the Zip64 extra field holds the values that do not fit, in this order.
  ['size', 'compressedSize', 'headerOffset']
    .filter((fieldName) => entry[fieldName] === ZIP64_PLACEHOLDER)
    .forEach((fieldName, index) => {
      entry[fieldName] = readInteger(findZip64Field(extraFields), index * 8, 8);
    });
  return entry;
}

/**
 * Returns a Map from entry name to ZipEntry, read from the central directory of `file`.
 *
 * Neither of fflate's readers fits: `unzipSync` needs the whole file in memory, and `Unzip` ends a
 * streamed entry at the first four bytes that equal a zip signature, which a JPEG can contain.
 */
export async function readZipDirectory(file) {
  const entries = new Map();
  let bytes = await readDirectoryBytes(file);
  while (bytes.length > 0) {
    const nameEnd = DIRECTORY_HEADER.size + readInteger(bytes, 28, 2);
    const extraFieldsEnd = nameEnd + readInteger(bytes, 30, 2);
    const headerEnd = extraFieldsEnd + readInteger(bytes, 32, 2);
    assertBackupIntegrity(
      readInteger(bytes, 0, 4) === DIRECTORY_HEADER.signature && headerEnd <= bytes.length,
      `Central directory header at index ${entries.size} is invalid`,
    );
    const name = strFromU8(bytes.subarray(DIRECTORY_HEADER.size, nameEnd));
    entries.set(name, parseEntry(bytes, bytes.subarray(nameEnd, extraFieldsEnd)));
    bytes = bytes.subarray(headerEnd);
  }
  return entries;
}
