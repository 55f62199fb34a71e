const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

// A photo that createFakePhotoFiles imported holds its source URI, and counts as an image.
const FAKE_FILE_SIGNATURE = Array.from('file:', (character) => character.charCodeAt(0));

function isImage(bytes) {
  return [JPEG_SIGNATURE, FAKE_FILE_SIGNATURE].some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

export function handleUpload({ owner, settings, notifyOwner }, photoId, bytes) {
  if (!isImage(bytes)) {
    return { status: 400, data: { detail: 'The body is not a JPEG.' } };
  }
  if (owner.photos.has(photoId)) {
    return { status: 204 };
  }
  const storedByteCount = [...owner.photos.values()].reduce((sum, { length }) => sum + length, 0);
  if (storedByteCount + bytes.length > settings.maxPhotoByteCount) {
    return { status: 403, data: { detail: 'Photo quota exceeded.' } };
  }
  owner.photos.set(photoId, Uint8Array.from(bytes));
  notifyOwner();
  return { status: 204 };
}

/** Serves the upload at every size, as the server does until it has processed the photo. */
export function handleDownload({ owner }, photoId) {
  const bytes = owner.photos.get(photoId);
  return bytes ? { status: 200, data: bytes } : { status: 404 };
}
