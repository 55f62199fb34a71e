import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { base64urlnopad } from '@scure/base';

import { compareStrings } from '../../domain/ordering';

/**
 * @typedef {object} OwnerKey
 * @property {string} ownerId The RFC 7638 thumbprint of `jwk`.
 * @property {object} jwk The public key.
 * @property {Uint8Array} seed The Ed25519 private key.
 * @property {string} createdAt
 */

export const SEED_BYTE_COUNT = 32;

/** @returns {OwnerKey} */
export function deriveOwnerKey(seed, createdAt) {
  // RFC 7638 hashes exactly these members, in this order.
  const jwk = { crv: 'Ed25519', kty: 'OKP', x: base64urlnopad.encode(ed25519.getPublicKey(seed)) };
  const ownerId = base64urlnopad.encode(sha256(utf8ToBytes(JSON.stringify(jwk))));
  return { ownerId, jwk, seed, createdAt };
}

/** Returns the value of the key's iCloud item, whose name is its `ownerId`. */
export function serializeOwnerKey({ seed, createdAt }) {
  return JSON.stringify({ seed: base64urlnopad.encode(seed), createdAt });
}

// Every sync run reads the keys, and deriving one takes milliseconds without a JIT.
const parseOwnerKey = lruMemoize(
  (name, value) => {
    try {
      const { seed, createdAt } = JSON.parse(value);
      const key = deriveOwnerKey(base64urlnopad.decode(seed), createdAt);
      return key.ownerId === name && typeof createdAt === 'string' ? key : null;
    } catch {
      return null;
    }
  },
  { maxSize: 8 },
);

/** Returns the valid keys among the iCloud `items`, oldest first, in one order on every device. */
export function parseOwnerKeys(items) {
  return Object.entries(items)
    .map(([name, value]) => parseOwnerKey(name, value))
    .filter(Boolean)
    .sort(
      (first, second) =>
        compareStrings(first.createdAt, second.createdAt) ||
        compareStrings(first.ownerId, second.ownerId),
    );
}
