import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { deriveOwnerKey } from '../../src/sync/identity/ownerKeys';

/** Returns the OwnerKey of the test identity `name`. Anyone who knows the name can derive it. */
export function deriveTestKey(name, createdAt = '2026-01-01T00:00:00.000Z') {
  return deriveOwnerKey(sha256(utf8ToBytes(`pintuck-test-identity:${name}`)), createdAt);
}
