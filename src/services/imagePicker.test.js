import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const SOURCES = ['camera', 'library'];
const IMAGES = [{ uri: 'file:///cache/ImagePicker/a.heic' }];
// iOS reports a camera that Screen Time restricts as denied too.
const DENIED_PERMISSION = { status: 'denied', granted: false };

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  setPickerResult({ canceled: false, assets: IMAGES });
});

function setPickerResult(result) {
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
}

test.each(SOURCES)('returns the images from the %s', async (source) => {
  const result = await imagePicker.pickImages({ source, maxCount: 1 });

  expect(result).toEqual({ isDenied: false, images: IMAGES });
});

test.each(SOURCES)('returns no images when the %s is cancelled', async (source) => {
  setPickerResult({ canceled: true, assets: null });

  const result = await imagePicker.pickImages({ source, maxCount: 1 });

  expect(result).toEqual({ isDenied: false, images: [] });
});

test('reports a denied camera without opening it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);

  const result = await imagePicker.pickImages({ source: 'camera', maxCount: 1 });

  expect(result).toEqual({ isDenied: true, images: [] });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [1, false],
  [5, true],
])('limits the library selection to %i', async (maxCount, allowsMultipleSelection) => {
  await imagePicker.pickImages({ source: 'library', maxCount });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection, selectionLimit: maxCount }),
  );
});
