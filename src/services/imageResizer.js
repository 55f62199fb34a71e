import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

/** Returns whole pixels: iOS would draw a fractional edge partly transparent, as a line in the JPEG. */
function scaleToFit({ width, height }, maxDimension) {
  const scale = maxDimension / Math.max(width, height);
  const scaleEdge = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/**
 * Re-encodes the image at `uri`, HEIC and PNG included, as an upright JPEG without the source's
 * metadata, whose longest edge is at most `maxDimension`. Returns the URI of a temporary file.
 */
async function resizeToJpeg(uri, maxDimension) {
  const context = ImageManipulator.manipulate(uri);
  let originalImage;
  let resizedImage;
  try {
    // The size is read after rendering, which applies the EXIF orientation.
    originalImage = await context.renderAsync();
    if (Math.max(originalImage.width, originalImage.height) > maxDimension) {
      resizedImage = await context.resize(scaleToFit(originalImage, maxDimension)).renderAsync();
    }
    const savedImage = await (resizedImage ?? originalImage).saveAsync(SAVE_OPTIONS);
    return savedImage.uri;
  } finally {
    // A decoded camera image holds about 50 MB of native memory until it is released.
    [context, originalImage, resizedImage].forEach((sharedObject) => sharedObject?.release());
  }
}

export const imageResizer = { resizeToJpeg };
