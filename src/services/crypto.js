import { getRandomValues, randomUUID } from 'expo-crypto';

export const crypto = {
  generateUuid: () => randomUUID(),
  // Not `getRandomBytes`, which can fall back to Math.random.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
