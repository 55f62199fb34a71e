import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { buildProject } from '../../../dev/testing/recordBuilders';
import { runLaunchTasks } from '../launchThunks';
import { openStore } from '../persistence/openStore';
import { STORAGE_KEY } from '../persistence/storedState';
import { recordsPulled } from '../records/recordActions';
import { preferencesChanged, selectPreference } from '../settings/preferencesSlice';
import legacyState from './fixtures/legacyState.json';
import { selectPatternSummaries } from './patternSelectors';

const EXPECTED_SUMMARIES = [
  { pattern: { name: 'Harbour tote' }, projectCount: 1 },
  { pattern: { name: 'Marlow Dress' }, projectCount: 2 },
];

function createLegacyStorage() {
  return createFakeStorage({ [STORAGE_KEY]: JSON.stringify(legacyState) });
}

async function launchStore(storage) {
  const openedStore = await openStore(createFakeServices({ storage }));
  await openedStore.store.dispatch(runLaunchTasks());
  return openedStore;
}

/** Launches on `storage`, dispatches `action`, and returns the state of the launch after that. */
async function relaunchAfterAction(storage, action) {
  const firstLaunch = await launchStore(storage);
  firstLaunch.store.dispatch(action);
  await firstLaunch.flushStore();
  const secondLaunch = await launchStore(storage);
  return secondLaunch.store.getState();
}

function pullLegacyProject(patternText) {
  const entries = [{ type: 'project', record: buildProject({ patternText }) }];
  return recordsPulled({ entries, cursor: null });
}

// With fake timers, the state reaches storage only through `flushStore`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first launch links the projects to one pattern per distinct text', async () => {
  const { store } = await launchStore(createLegacyStorage());

  expect(selectPatternSummaries(store.getState())).toMatchObject(EXPECTED_SUMMARIES);
});

test('the first launch queues the migrated records for sync', async () => {
  const { store } = await launchStore(createLegacyStorage());

  const pendingTypes = Object.values(store.getState().sync.pendingIds);
  expect(pendingTypes.filter((type) => type === 'pattern')).toHaveLength(2);
  expect(pendingTypes.filter((type) => type === 'project')).toHaveLength(3);
});

test('the first launch persists migrationDone', async () => {
  const storage = createLegacyStorage();
  const { flushStore } = await launchStore(storage);

  await flushStore();

  const storedState = JSON.parse(await storage.getItem(STORAGE_KEY));
  expect(selectPreference(storedState, 'migrationDone')).toBe(true);
});

test('a launch with migrationDone set migrates nothing', async () => {
  const state = await relaunchAfterAction(createLegacyStorage(), pullLegacyProject('Moor cape'));

  expect(selectPatternSummaries(state)).toMatchObject(EXPECTED_SUMMARIES);
});

test('a launch that was interrupted before any write is repeated identically', async () => {
  const storage = createLegacyStorage();
  const interruptedLaunch = await launchStore(storage);

  const { store } = await launchStore(storage);

  expect(JSON.parse(await storage.getItem(STORAGE_KEY))).toEqual(legacyState);
  expect(store.getState().records).toEqual(interruptedLaunch.store.getState().records);
});

test('a second run, after the records were stored without the flag, changes no record', async () => {
  const { store } = await launchStore(createLegacyStorage());

  const state = await relaunchAfterAction(
    createLegacyStorage(),
    preferencesChanged({ migrationDone: false }),
  );

  expect(state.records).toEqual(store.getState().records);
});

test('a new device migrates the projects of its first sync at the next launch', async () => {
  const state = await relaunchAfterAction(createFakeStorage(), pullLegacyProject('Moor cape'));

  expect(selectPatternSummaries(state)).toMatchObject([
    { pattern: { name: 'Moor cape' }, projectCount: 1 },
  ]);
});
