import { validate as isUuid } from 'uuid';

const MAX_RECORD_BYTE_COUNT = 32 * 1024;
const MAX_NESTING_DEPTH = 8;
const NAMED_RECORD_TYPES = [
  'fabric',
  'notion',
  'project',
  'pattern',
  'shoppingItem',
  'directoryEntry',
];

// PostgreSQL's jsonb refuses NUL and lone surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

function isStorable(value, depth) {
  if (typeof value === 'string') {
    return !UNSTORABLE_CHARACTER_PATTERN.test(value);
  }
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return (
    depth <= MAX_NESTING_DEPTH &&
    Object.entries(value)
      .flat()
      .every((keyOrValue) => isStorable(keyOrValue, depth + 1))
  );
}

/** Returns why the server rejects `record`, or `null`. Of a type's fields it checks only `name`. */
export function findRecordError(record, recordTypes) {
  const { id, type, updatedAt, deleted, data } = record;
  if (!isUuid(id) || !recordTypes.includes(type) || Number.isNaN(Date.parse(updatedAt))) {
    return 'id, type or updatedAt is invalid.';
  }
  if (new TextEncoder().encode(JSON.stringify(record)).length > MAX_RECORD_BYTE_COUNT) {
    return `Record exceeds ${MAX_RECORD_BYTE_COUNT} bytes.`;
  }
  if (!isStorable(record, 1)) {
    return 'Record is nested too deeply or contains a character that cannot be stored.';
  }
  if (!deleted && NAMED_RECORD_TYPES.includes(type) && typeof data.name !== 'string') {
    return 'data.name must be a string.';
  }
  return null;
}
