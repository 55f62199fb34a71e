import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads back a stored item', async () => {
  await storage.setItem('state', '{}');

  expect(await storage.getItem('state')).toBe('{}');
});

test('reads a removed item as null', async () => {
  await storage.setItem('state', '{}');

  await storage.removeItem('state');

  expect(await storage.getItem('state')).toBeNull();
});

test('rejects when a write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Failed to write value.'));

  await expect(storage.setItem('state', '{}')).rejects.toThrow('Failed to write value.');
});
