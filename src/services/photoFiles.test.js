import { Directory, File, Paths } from 'expo-file-system';

import { clearFileSystem, createCacheFile } from '../../dev/testing/fileSystem';
import { createPhotoFiles } from './photoFiles';

const BYTES = Uint8Array.of(1, 2, 3);

const photoFiles = createPhotoFiles();

afterEach(clearFileSystem);

test('reads back written bytes', async () => {
  await photoFiles.writeBytes('a.jpg', BYTES);

  expect(await photoFiles.readBytes('a.jpg')).toEqual(BYTES);
});

test('replaces an existing file', async () => {
  await photoFiles.writeBytes('a.jpg', Uint8Array.of(9));

  await photoFiles.writeBytes('a.jpg', BYTES);

  expect(await photoFiles.readBytes('a.jpg')).toEqual(BYTES);
});

test('keeps photos in the documents directory', () => {
  expect(photoFiles.getUri('a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test('resolves a path against the documents directory of the current launch', () => {
  const movedDirectory = new Directory('file:///moved/Documents');

  expect(createPhotoFiles(movedDirectory).getUri('a.jpg')).toBe(
    'file:///moved/Documents/photos/a.jpg',
  );
});

test('has no file after a write that fails part-way', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeTruncatedFile() {
    this.create();
    throw new Error('No space left on device');
  });

  await expect(photoFiles.writeBytes('a.jpg', BYTES)).rejects.toThrow('No space');

  expect(photoFiles.hasFile('a.jpg')).toBe(false);
});

test('moves an imported file out of the cache', async () => {
  const sourceFile = createCacheFile('ImageManipulator/resized.jpg', BYTES);

  await photoFiles.importFile(sourceFile.uri, 'a.jpg');

  expect(photoFiles.hasFile('a.jpg')).toBe(true);
  expect(sourceFile.exists).toBe(false);
});

test('rejects a read of a missing file', async () => {
  await expect(photoFiles.readBytes('missing.jpg')).rejects.toThrow('does not exist');
});

test('deletes a file', async () => {
  await photoFiles.writeBytes('a.jpg', BYTES);

  await photoFiles.deleteFile('a.jpg');

  expect(photoFiles.hasFile('a.jpg')).toBe(false);
});

test('accepts the deletion of a missing file', async () => {
  await expect(photoFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test.each(['../a.jpg', 'nested/a.jpg', '..', ''])(
  'refuses to write to the path %p',
  async (path) => {
    await expect(photoFiles.writeBytes(path, BYTES)).rejects.toThrow('is not a plain file name');
  },
);

test('reports no file for a path outside the directory', () => {
  new File(Paths.document, 'a.jpg').create();

  expect(photoFiles.hasFile('../a.jpg')).toBe(false);
});
