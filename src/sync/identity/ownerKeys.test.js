import { deriveTestKey } from '../../../dev/fakes/testIdentity';
import { deriveOwnerKey, parseOwnerKeys, serializeOwnerKey } from './ownerKeys';

const KEY = deriveTestKey('owner', '2026-02-01T00:00:00.000Z');

test('derives the thumbprint that RFC 8037 gives for its example key', () => {
  const seed = Buffer.from('nWGxne_9WmC6hEr0kuwsxERJxWl7MmkZcDusAxyuf2A', 'base64url');

  const { ownerId } = deriveOwnerKey(Uint8Array.from(seed), KEY.createdAt);

  expect(ownerId).toBe('kPrK_qmxVWaYVA9wwBF6Iuo3vVzz7TxHCTwXBygrS4k');
});

test('parses stored keys, oldest first', () => {
  const olderKey = deriveTestKey('older', '2026-01-01T00:00:00.000Z');
  const items = {
    [KEY.ownerId]: serializeOwnerKey(KEY),
    [olderKey.ownerId]: serializeOwnerKey(olderKey),
  };

  expect(parseOwnerKeys(items)).toEqual([olderKey, KEY]);
});

test.each([
  ['invalid JSON', KEY.ownerId, '{'],
  ['a short seed', KEY.ownerId, JSON.stringify({ seed: 'AAAA', createdAt: KEY.createdAt })],
  ['no createdAt', KEY.ownerId, serializeOwnerKey({ seed: KEY.seed })],
  ['a name that is not its thumbprint', 'name', serializeOwnerKey(KEY)],
])('ignores an item with %s', (description, name, value) => {
  expect(parseOwnerKeys({ [name]: value })).toEqual([]);
});
