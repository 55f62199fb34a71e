import { openStore } from '../../src/store/persistence/openStore';
import { STORAGE_KEY } from '../../src/store/persistence/storedState';
import { selectActiveRecords } from '../../src/store/records/recordSelectors';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { seedProfile } from './seedProfile';

// Drawing needs a browser's canvas.
jest.mock('./photos/storeSamplePhoto', () => ({
  storeSamplePhoto: async ({ id }) => ({ id, syncState: 'local' }),
}));

// The store schedules a further flush after each save.
jest.useFakeTimers();

test.each([
  ['sample', 36],
  ['large', 500],
])('stores the stash of profile %s with %i fabrics', async (profile, fabricCount) => {
  const services = createFakeServices();

  await seedProfile({ profile, device: '1' }, services);

  const { store } = await openStore(services);
  expect(selectActiveRecords(store.getState(), 'fabric')).toHaveLength(fabricCount);
});

test.each([
  { profile: 'sample', device: '2' },
  { profile: 'other', device: '1' },
])('leaves device $device of profile $profile empty', async (options) => {
  const services = createFakeServices();

  await seedProfile(options, services);

  expect(services.storage.items.size).toBe(0);
});

test('leaves existing stored state unchanged', async () => {
  const storage = createFakeStorage({ [STORAGE_KEY]: 'existing state' });

  await seedProfile({ profile: 'sample', device: '1' }, createFakeServices({ storage }));

  expect(storage.items.get(STORAGE_KEY)).toBe('existing state');
});
