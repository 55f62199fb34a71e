import { getPhotoPaths, listPhotoIds } from '../photos';
import { isActiveRecord } from '../records';

/**
 * One of a photo's two files.
 *
 * @typedef {object} PhotoEntry
 * @property {string} photoId
 * @property {'localPath' | 'thumbnailPath'} pathField The Photo field that holds `path`.
 * @property {string} path Relative to the photo directory.
 * @property {string} entryName The file's name in the archive.
 */

/**
 * Lists the files of each photo that `records` refer to. A path derives from a photo id and never
 * from an entry name, so an archive cannot choose where a file is written.
 *
 * @returns {PhotoEntry[]}
 */
export function listPhotoEntries(records) {
  return [...new Set(records.flatMap(listPhotoIds))].flatMap((photoId) =>
    Object.entries(getPhotoPaths(photoId)).map(([pathField, path]) => ({
      photoId,
      pathField,
      path,
      entryName: `photos/${path}`,
    })),
  );
}

/**
 * Counts the photos of active `records` whose full image is among `omittedEntries`, and names the
 * records that they belong to. A restock goes by the name of its item.
 */
export function summarizeOmittedPhotos(records, omittedEntries) {
  const omittedIds = new Set(
    omittedEntries
      .filter(({ pathField }) => pathField === 'localPath')
      .map(({ photoId }) => photoId),
  );
  const listOmittedIds = (record) => listPhotoIds(record).filter((id) => omittedIds.has(id));
  const namesById = new Map(records.map(({ id, name }) => [id, name]));
  const affectedRecords = records.filter(
    (record) => isActiveRecord(record) && listOmittedIds(record).length > 0,
  );
  const names = affectedRecords.map(({ name, itemId }) => name ?? namesById.get(itemId));

  return {
    photoCount: new Set(affectedRecords.flatMap(listOmittedIds)).size,
    recordNames: [...new Set(names)].filter(Boolean),
  };
}
