import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return { isDenied: true, images: [] };
  }
  const { assets } = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  return { isDenied: false, images: assets ?? [] };
}

/** The system photo picker runs outside the app, so it needs no library permission. */
async function chooseFromLibrary(maxCount) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return { isDenied: false, images: assets ?? [] };
}

export const imagePicker = {
  pickImages: ({ source, maxCount }) =>
    source === 'camera' ? takePhoto() : chooseFromLibrary(maxCount),
};
