/** The longest edge of a stored image, in pixels. */
export const MAX_IMAGE_DIMENSIONS = { photo: 1600, receipt: 2400, thumbnail: 400 };

export const RECORD_TYPES_WITH_PHOTOS = ['fabric', 'notion', 'restock', 'project', 'pattern'];

/** Returns the file names of a photo, relative to the photo directory. */
export function getPhotoPaths(photoId) {
  return { localPath: `${photoId}.jpg`, thumbnailPath: `${photoId}-thumbnail.jpg` };
}

export function listPhotoIds(record) {
  return [
    ...(record.photoIds ?? []),
    ...(record.receiptPhotoIds ?? []),
    record.photoId,
    record.envelopeBackPhotoId,
  ].filter(Boolean);
}
