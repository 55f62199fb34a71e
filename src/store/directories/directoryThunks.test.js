import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildDirectoryEntry } from '../../../dev/testing/recordBuilders';
import { deriveDirectoryEntryId } from '../../domain/directories';
import { EPOCH_TIMESTAMP } from '../../domain/records';
import { selectRecord } from '../records/recordSelectors';
import { selectDirectoryEntries } from './directorySelectors';
import { createDefaultDirectoryEntries, getOrCreateDirectoryEntry } from './directoryThunks';

const DENIM_ID = deriveDirectoryEntryId('materialType', 'Denim');

function createStoreWithEntry(entry) {
  return createTestStore({ records: { directoryEntry: [entry] } }).store;
}

test('creates a default entry with an id and a timestamp that are the same on every device', () => {
  const { store } = createTestStore();

  store.dispatch(createDefaultDirectoryEntries());

  expect(selectRecord(store.getState(), 'directoryEntry', DENIM_ID)).toMatchObject({
    name: 'Denim',
    updatedAt: EPOCH_TIMESTAMP,
  });
});

test.each([
  ['renamed', { name: 'Jeans' }],
  ['deleted', { name: 'Denim', deleted: true }],
])('does not restore a default entry that was %s', (description, fields) => {
  const entry = buildDirectoryEntry({ id: DENIM_ID, type: 'materialType', ...fields });
  const store = createStoreWithEntry(entry);

  store.dispatch(createDefaultDirectoryEntries());

  expect(selectRecord(store.getState(), 'directoryEntry', DENIM_ID)).toEqual(entry);
});

test('returns the existing entry for a name in another case', () => {
  const entry = buildDirectoryEntry({ name: 'Mill End' });
  const store = createStoreWithEntry(entry);

  expect(store.dispatch(getOrCreateDirectoryEntry('shop', 'MILL END'))).toEqual(entry);
});

test('creates a new entry for the name of a deleted one', () => {
  const tombstone = buildDirectoryEntry({ name: 'Mill End', deleted: true });
  const store = createStoreWithEntry(tombstone);

  const entry = store.dispatch(getOrCreateDirectoryEntry('shop', 'Mill End'));

  expect(entry.id).not.toBe(tombstone.id);
  expect(selectDirectoryEntries(store.getState(), 'shop')).toEqual([entry]);
});
