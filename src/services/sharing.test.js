import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { clearFileSystem } from '../../dev/testing/fileSystem';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CHUNKS = [Uint8Array.of(1, 2), Uint8Array.of(), Uint8Array.of(3)];

const fileName = 'backup.zip';
const cacheFile = new File(Paths.cache, 'Sharing', fileName);

async function* generateChunks() {
  yield* CHUNKS;
}

async function* generateChunksThenFail() {
  yield* CHUNKS;
  throw new Error('Photo read failed');
}

afterEach(() => {
  clearFileSystem();
  shareAsync.mockReset();
});

test.each([
  ['an array', () => CHUNKS],
  ['an async generator', generateChunks],
])('shares a file that holds the chunks of %s', async (description, createChunks) => {
  await sharing.shareFile({ fileName, chunks: createChunks() });

  expect(shareAsync).toHaveBeenCalledWith(cacheFile.uri);
  expect(await cacheFile.bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('writes each chunk before it requests the next', async () => {
  const fileSizes = [];
  function* generateAndRecordSizes() {
    for (const chunk of CHUNKS) {
      yield chunk;
      fileSizes.push(cacheFile.size);
    }
  }

  await sharing.shareFile({ fileName, chunks: generateAndRecordSizes() });

  expect(fileSizes).toEqual([2, 2, 3]);
});

test('replaces a longer file of the same name', async () => {
  await sharing.shareFile({ fileName, chunks: CHUNKS });

  await sharing.shareFile({ fileName, chunks: [Uint8Array.of(9)] });

  expect(await cacheFile.bytes()).toEqual(Uint8Array.of(9));
});

test('discards the partial file when a chunk fails', async () => {
  const result = sharing.shareFile({ fileName, chunks: generateChunksThenFail() });

  await expect(result).rejects.toThrow('Photo read failed');
  expect(cacheFile.exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Linen, 2 m');

  expect(share).toHaveBeenCalledWith({ message: 'Linen, 2 m' });
});
