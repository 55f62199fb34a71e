import { getDocumentAsync } from 'expo-document-picker';

import { clearFileSystem, createCacheFile } from '../../dev/testing/fileSystem';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickFileWithBytes(bytes) {
  const { uri, size } = createCacheFile('DocumentPicker/6F1C.csv', bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'stash.csv', size, uri }],
  });
  return filePicker.pickFile();
}

afterEach(clearFileSystem);

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('reports the original name and the size', async () => {
  expect(await pickFileWithBytes([1, 2, 3])).toMatchObject({ name: 'stash.csv', size: 3 });
});

test.each([
  { offset: undefined, length: undefined, expectedBytes: [1, 2, 3, 4] },
  { offset: 1, length: 2, expectedBytes: [2, 3] },
  { offset: 2, length: undefined, expectedBytes: [3, 4] },
  { offset: 3, length: 10, expectedBytes: [4] },
  { offset: 4, length: 1, expectedBytes: [] },
])(
  'reads $expectedBytes at offset $offset with length $length',
  async ({ offset, length, expectedBytes }) => {
    const pickedFile = await pickFileWithBytes([1, 2, 3, 4]);

    expect([...(await pickedFile.readBytes(offset, length))]).toEqual(expectedBytes);
  },
);
