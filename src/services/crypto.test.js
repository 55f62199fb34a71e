import { getRandomValues, randomUUID } from 'expo-crypto';

import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: jest.fn() }));

test('fills byteCount bytes from the secure generator', () => {
  getRandomValues.mockImplementation((bytes) => bytes.fill(7));

  expect(crypto.generateRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

test('returns the UUID of the secure generator', () => {
  randomUUID.mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(crypto.generateUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
