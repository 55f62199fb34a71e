import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Re-encodes the image at `uri` as an upright JPEG without metadata, whose longest edge is at most
 * `maxDimension`. Returns the URI of a temporary file.
 */
async function resizeToJpeg(uri, maxDimension) {
  const context = ImageManipulator.manipulate(uri);
  // The size is read after rendering, which applies the EXIF orientation.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > maxDimension) {
    context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
  }
  const resizedImage = await context.renderAsync();
  try {
    const result = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return result.uri;
  } finally {
    // A decoded camera image holds about 50 MB of native memory until it is released.
    [context, originalImage, resizedImage].forEach((sharedObject) => sharedObject.release());
  }
}

export const imageResizer = { resizeToJpeg };
