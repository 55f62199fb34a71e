import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/a.heic';
const CAMERA_SIZE = { width: 4032, height: 3024 };

/** Models the native context. The URI of a saved image states its size and format. */
function mockNativeContext(uprightSize) {
  const retainedObjects = new Set();
  let size = uprightSize;

  function retainObject(sharedObject) {
    retainedObjects.add(sharedObject);
    return Object.assign(sharedObject, { release: () => retainedObjects.delete(sharedObject) });
  }

  function createImage({ width, height }) {
    const saveAsync = async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` });
    return retainObject({ width, height, saveAsync });
  }

  const context = retainObject({
    renderAsync: jest.fn(async () => createImage(size)),
    resize(targetSize) {
      size = targetSize;
      return context;
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, retainedObjects };
}

test.each([
  [4032, 3024, '1600x1200'],
  [3024, 4032, '1200x1600'],
  [1179, 2556, '738x1600'],
  [16000, 2, '1600x1'],
  [800, 600, '800x600'],
])('saves a %i by %i image as a JPEG of %s', async (width, height, expectedSize) => {
  mockNativeContext({ width, height });

  expect(await imageResizer.resizeToJpeg(SOURCE_URI, 1600)).toBe(`file:///${expectedSize}.jpeg`);
});

test('releases every native object after saving', async () => {
  const { retainedObjects } = mockNativeContext(CAMERA_SIZE);

  await imageResizer.resizeToJpeg(SOURCE_URI, 1600);

  expect(retainedObjects.size).toBe(0);
});

test('releases the context when the image cannot be decoded', async () => {
  const { context, retainedObjects } = mockNativeContext(CAMERA_SIZE);
  context.renderAsync.mockRejectedValue(new Error('File is not readable'));

  await expect(imageResizer.resizeToJpeg(SOURCE_URI, 1600)).rejects.toThrow('not readable');

  expect(retainedObjects.size).toBe(0);
});
