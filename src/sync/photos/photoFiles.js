import { getPhotoPaths } from '../../domain/photos';
import { selectPhoto, selectPhotoTable } from '../../store/photos/photoSelectors';
import { photosUpserted } from '../../store/photos/photosSlice';
import { splitIntoBatches } from '../batches';

const PATH_FIELDS = { thumbnail: 'thumbnailPath', full: 'localPath' };

// `hasFile` is a synchronous native call, so a large stash is checked between frames.
const FILE_CHECK_BATCH_SIZE = 50;

/** Returns the sizes of `photo` that have no file on this device, thumbnail first. */
export function listMissingSizes(photo) {
  return Object.keys(PATH_FIELDS).filter((size) => !photo?.[PATH_FIELDS[size]]);
}

/** Downloads `sizes` of a photo to their files. Returns `id` and the paths, for `photosUpserted`. */
export async function downloadPhotoFiles({ services }, session, photoId, sizes) {
  const paths = getPhotoPaths(photoId);
  const photo = { id: photoId };
  for (const size of sizes) {
    const field = PATH_FIELDS[size];
    await services.photoFiles.writeBytes(paths[field], await session.downloadPhoto(photoId, size));
    photo[field] = paths[field];
  }
  return photo;
}

/** Makes the stored paths of `photoIds` match the files that exist, so that a lost one is fetched. */
export function verifyPhotoFiles({ store, services }, photoIds) {
  const photos = photoIds.map((photoId) => selectPhoto(store.getState(), photoId)).filter(Boolean);
  const corrections = [];
  for (const photo of photos) {
    for (const [field, path] of Object.entries(getPhotoPaths(photo.id))) {
      const hasFile = services.photoFiles.hasFile(photo[field] ?? path);
      if (hasFile !== Boolean(photo[field])) {
        corrections.push({ id: photo.id, [field]: hasFile ? path : undefined });
      }
    }
  }
  if (corrections.length > 0) {
    store.dispatch(photosUpserted(corrections));
  }
}

export async function verifyAllPhotoFiles(context) {
  const photoIds = Object.keys(selectPhotoTable(context.store.getState()));
  for (const batch of splitIntoBatches(photoIds, FILE_CHECK_BATCH_SIZE)) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (context.isStopped()) {
      return;
    }
    verifyPhotoFiles(context, batch);
  }
}
