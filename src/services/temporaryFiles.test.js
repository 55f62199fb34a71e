import { clearFileSystem, createCacheFile } from '../../dev/testing/fileSystem';
import { deleteTemporaryFiles } from './temporaryFiles';

afterEach(clearFileSystem);

test.each([
  'DocumentPicker/stash.csv',
  'ImageManipulator/resized.jpg',
  'ImagePicker/original.heic',
  'Sharing/backup.zip',
])('deletes the cache file %s', (path) => {
  const file = createCacheFile(path);

  deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

test('keeps the cache files of other modules', () => {
  const file = createCacheFile('com.crashlytics.data/report');

  deleteTemporaryFiles();

  expect(file.exists).toBe(true);
});
