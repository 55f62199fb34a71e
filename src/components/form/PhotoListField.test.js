import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  pressAlertButton,
  pressButton,
  selectMenuItem,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { getPhotoPaths } from '../../domain/photos';
import { selectActiveRecords } from '../../store/records/recordSelectors';

function createImagePicker(...uris) {
  return { pickImages: async () => ({ isDenied: false, images: uris.map((uri) => ({ uri })) }) };
}

async function renderFabricForm(overrides) {
  const { store, services } = await renderApp({
    services: { imagePicker: createImagePicker('first'), ...overrides },
    route: { name: 'FabricForm' },
  });
  await fillField('Name', 'Linen');
  await fillField('Length bought', '3');
  return {
    services,
    getFabric: () => selectActiveRecords(store.getState(), 'fabric')[0],
    // The fakes store `<source URI>#<maximum dimension>` as a photo's content.
    readPhoto: (photoId) =>
      Buffer.from(services.photoFiles.files.get(getPhotoPaths(photoId).localPath)).toString(),
  };
}

test('stores several picked photos at 1,600 px', async () => {
  const { getFabric, readPhoto } = await renderFabricForm({
    imagePicker: createImagePicker('first', 'second'),
  });

  await pressButton('Add photo from library');
  await pressButton('Save fabric');

  expect(getFabric().photoIds.map(readPhoto)).toEqual(['first#1600', 'second#1600']);
});

test('moves the chosen cover to the front', async () => {
  const { getFabric, readPhoto } = await renderFabricForm({
    imagePicker: createImagePicker('first', 'second'),
  });
  await pressButton('Add photo from library');

  await selectMenuItem('Photo 2', 'Use as cover');
  await pressButton('Save fabric');

  expect(readPhoto(getFabric().photoIds[0])).toBe('second#1600');
});

test('the list shows the thumbnail from the current photo directory', async () => {
  const { services, getFabric } = await renderFabricForm();
  await pressButton('Add photo from camera');
  services.photoFiles.getUri = (path) => `file:///moved/${path}`;

  await pressButton('Save fabric');

  expect(screen.getByTestId('photo')).toHaveProp('source', [
    { uri: `file:///moved/${getFabric().photoIds[0]}-thumbnail.jpg` },
  ]);
});

test('saving waits for a photo that is still being stored', async () => {
  let resolveResize;
  const resizePromise = new Promise((resolve) => (resolveResize = resolve));
  const { getFabric } = await renderFabricForm({
    imageResizer: { resizeToJpeg: () => resizePromise },
  });
  await pressButton('Add photo from library');

  fireEvent.press(screen.getByRole('button', { name: 'Save fabric' }));
  await act(async () => resolveResize('resized'));

  expect(getFabric().photoIds).toHaveLength(1);
});

test('a cancelled form leaves no files', async () => {
  const { services } = await renderFabricForm();
  await pressButton('Add photo from library');

  await pressButton('Cancel');
  await pressAlertButton(services, 'Discard');

  expect(services.photoFiles.files.size).toBe(0);
});

test('the first fabric keeps its receipt when the next form is cancelled', async () => {
  const { getFabric, readPhoto } = await renderFabricForm();
  await pressButton('Add receipt from camera');
  await pressButton('Save and add another');
  await screen.findByRole('button', { name: 'Receipt 1' });

  await pressButton('Cancel');

  expect(getFabric().receiptPhotoIds.map(readPhoto)).toEqual(['first#2400']);
});

test.each(['camera', 'library'])(
  'a denied %s permission points to the system settings',
  async (source) => {
    const { services } = await renderFabricForm({
      imagePicker: { pickImages: async () => ({ isDenied: true, images: [] }) },
    });

    await pressButton(`Add photo from ${source}`);

    expect(services.alerts.currentAlert.message).toContain('open Settings, choose Pintuck');
  },
);

test('reports a photo that cannot be stored', async () => {
  const { services } = await renderFabricForm({
    imageResizer: { resizeToJpeg: () => Promise.reject(new Error('Decoding failed')) },
  });

  await pressButton('Add photo from library');

  expect(services.alerts.currentAlert.title).toBe('A photo could not be added');
});
