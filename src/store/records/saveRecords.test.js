import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { EPOCH_TIMESTAMP } from '../../domain/records';
import { SETTING_IDS } from '../../domain/settings';
import { selectCurrency } from '../settings/settingSelectors';
import { saveSetting } from '../settings/settingThunks';
import { selectSnackbar } from '../snackbar/snackbarSlice';
import { selectRecord } from './recordSelectors';
import { saveChangedFields } from './saveChanges';
import { saveRecord, saveRecords } from './saveRecords';
import { deleteRecordWithUndo } from './undoableWrites';

function createStoreWithFabric(fields) {
  const fabric = buildFabric(fields);
  const { store } = createTestStore({ records: { fabric: [fabric] } });
  return { store, fabric, getFabric: () => selectRecord(store.getState(), 'fabric', fabric.id) };
}

test('marks a saved record as pending', () => {
  const { store } = createTestStore();

  const pattern = store.dispatch(saveRecord('pattern', { name: 'Tote', sizes: [] }));

  expect(store.getState().sync.pendingIds).toEqual({ [pattern.id]: 'pattern' });
});

test('saves several records in one state change', () => {
  const { store } = createTestStore();
  const listener = jest.fn();
  store.subscribe(listener);

  store.dispatch(
    saveRecords([buildFabric(), buildFabric()].map((record) => ({ type: 'fabric', record }))),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});

test('keeps fields that this version does not know', () => {
  const { store, fabric, getFabric } = createStoreWithFabric({ futureField: 7 });

  store.dispatch(saveRecord('fabric', { id: fabric.id, name: 'Renamed' }));

  expect(getFabric()).toMatchObject({ name: 'Renamed', futureField: 7 });
});

test('dates an edit 1 ms after a version from a faster clock', () => {
  const { store, fabric, getFabric } = createStoreWithFabric({
    updatedAt: '2030-01-01T00:00:00.000Z',
  });

  store.dispatch(saveRecord('fabric', { id: fabric.id, name: 'Renamed' }));

  expect(getFabric().updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test.each([
  [EPOCH_TIMESTAMP, 'Stored'],
  ['2026-01-01T00:00:00.000Z', 'Stored'],
  ['2026-01-01T00:00:00.001Z', 'Incoming'],
])('a write with its own updatedAt %s leaves the name %s', (updatedAt, expectedName) => {
  const { store, fabric, getFabric } = createStoreWithFabric({
    name: 'Stored',
    updatedAt: '2026-01-01T00:00:00.000Z',
  });

  store.dispatch(
    saveRecords([{ type: 'fabric', record: { ...fabric, name: 'Incoming' }, updatedAt }]),
  );

  expect(getFabric().name).toBe(expectedName);
});

test("stores the locale's currency with the first item", () => {
  const { store } = createTestStore();

  store.dispatch(saveRecord('fabric', buildFabric()));

  expect(selectRecord(store.getState(), 'setting', SETTING_IDS.currency).value).toBe('EUR');
});

test('keeps a chosen currency when an item is saved', () => {
  const { store } = createTestStore();
  store.dispatch(saveSetting('currency', 'JPY'));

  store.dispatch(saveRecord('fabric', buildFabric()));

  expect(selectCurrency(store.getState())).toBe('JPY');
});

test('a form keeps a change that arrived while it was open', () => {
  const { store, fabric, getFabric } = createStoreWithFabric();
  store.dispatch(saveRecord('fabric', { id: fabric.id, notes: 'From the iPad' }));

  store.dispatch(saveChangedFields('fabric', fabric, { name: 'Renamed', notes: null }));

  expect(getFabric()).toMatchObject({ name: 'Renamed', notes: 'From the iPad' });
});

test('an unchanged form writes nothing', () => {
  const { store, fabric, getFabric } = createStoreWithFabric();

  store.dispatch(saveChangedFields('fabric', fabric, { name: fabric.name, notes: null }));

  expect(getFabric()).toBe(fabric);
});

test('undoing a delete keeps a change made since', () => {
  const { store, fabric, getFabric } = createStoreWithFabric();
  store.dispatch(deleteRecordWithUndo('fabric', fabric.id, 'Deleted'));
  store.dispatch(saveRecord('fabric', { id: fabric.id, name: 'Renamed' }));

  store.dispatch(saveRecords(selectSnackbar(store.getState()).undoWrites));

  expect(getFabric()).toMatchObject({ name: 'Renamed', deleted: false });
});
