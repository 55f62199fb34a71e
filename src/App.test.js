import { renderAsync, screen } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createFakeStorage } from '../dev/fakes/createFakeStorage';
import { pressAlertButton, pressButton } from '../dev/testing/interactions';
import { App } from './App';
import { STORAGE_KEY, STORE_VERSION } from './store/persistence/storedState';

const CORRUPT_JSON = '{"records":';

beforeEach(() => jest.useFakeTimers());

async function launchWithStoredText(json) {
  const services = createFakeServices({ storage: createFakeStorage({ [STORAGE_KEY]: json }) });
  await renderAsync(<App services={services} />);
  return services;
}

test('opens on the empty fabric list at first launch', async () => {
  await renderAsync(<App services={createFakeServices()} />);

  expect(await screen.findByText('No fabrics yet')).toBeOnTheScreen();
});

test('asks for an update when a newer version wrote the store', async () => {
  await launchWithStoredText(`{"_persist":{"version":${STORE_VERSION + 1}}}`);

  expect(await screen.findByText('Update Pintuck')).toBeOnTheScreen();
});

test('opens after "Try again" when the first read failed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderAsync(<App services={services} />);

  await pressButton('Try again');

  expect(await screen.findByText('No fabrics yet')).toBeOnTheScreen();
});

test('shares the raw text of a corrupt store', async () => {
  const services = await launchWithStoredText(CORRUPT_JSON);

  await pressButton('Share the raw data');

  expect(Buffer.from(services.sharing.sharedFiles[0].bytes).toString()).toBe(CORRUPT_JSON);
});

test('keeps a corrupt store under another key when starting again', async () => {
  const services = await launchWithStoredText(CORRUPT_JSON);

  await pressButton('Start again from my synced copy');
  await pressAlertButton(services, 'Start again');
  await screen.findByText('No fabrics yet');

  expect([...services.storage.items]).toContainEqual([
    expect.stringContaining('archived'),
    CORRUPT_JSON,
  ]);
});
