import { createFakeFilePicker } from '../../../dev/fakes/createFakeFilePicker';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { importCsv } from '../../../dev/testing/readCsv';
import { buildDirectoryEntry } from '../../../dev/testing/recordBuilders';
import { deriveDirectoryEntryId } from '../../domain/directories';
import { MAX_FILE_BYTES } from '../../domain/import/table/fileLimits';
import { selectDirectoryEntryName } from '../directories/directorySelectors';
import { selectActiveRecords } from '../records/recordSelectors';
import { saveRecord, saveRecords } from '../records/saveRecords';
import { selectSnackbar } from '../snackbar/snackbarSlice';
import { selectStockItems } from '../stock/stockSelectors';
import { pickSpreadsheet } from './importThunks';

const CSV = 'Name,Metres,Left,Shop,Type\nLinen,3,1.2,Mill End,Woven\nSilk,2,2,mill  end,';

function listRecords(store, type) {
  return selectActiveRecords(store.getState(), type);
}

function undoImport(store) {
  store.dispatch(saveRecords(selectSnackbar(store.getState()).undoWrites));
}

describe('saveImportedRows', () => {
  test('saves a remaining amount as an adjustment', () => {
    const { store } = createTestStore();

    importCsv(store, CSV);

    expect(listRecords(store, 'stockAdjustment')).toMatchObject([
      { itemId: listRecords(store, 'fabric')[0].id, quantity: '-1.8' },
    ]);
  });

  test('dates an undated row today and keeps it out of spending', () => {
    const { store } = createTestStore();

    importCsv(store, CSV);

    expect(listRecords(store, 'fabric')[0]).toMatchObject({
      purchaseDate: '2026-06-15',
      excludedFromSpending: true,
    });
  });

  test('creates each missing shop and type once', () => {
    const { store } = createTestStore();

    importCsv(store, CSV);

    expect(listRecords(store, 'directoryEntry')).toMatchObject([
      { type: 'materialType', name: 'Woven' },
      { type: 'shop', name: 'Mill End' },
    ]);
  });

  test('links to the shop that has the name already', () => {
    const shop = buildDirectoryEntry({ name: 'MILL END' });
    const { store } = createTestStore({ records: { directoryEntry: [shop] } });

    importCsv(store, CSV);

    expect(listRecords(store, 'fabric')).toMatchObject([{ shopId: shop.id }, { shopId: shop.id }]);
  });

  test('leaves a renamed default type unchanged', () => {
    const id = deriveDirectoryEntryId('materialType', 'Woven');
    const entry = buildDirectoryEntry({ id, type: 'materialType', name: 'Shirting' });
    const { store } = createTestStore({ records: { directoryEntry: [entry] } });

    importCsv(store, CSV);

    expect(selectDirectoryEntryName(store.getState(), id)).toBe('Shirting');
  });

  test('saves two identical rows as two items', () => {
    const { store } = createTestStore();

    importCsv(store, 'Name,Metres\nLinen,2\nLinen,2');

    expect(listRecords(store, 'fabric')).toHaveLength(2);
  });

  test('changes nothing when the same file is imported after an edit', () => {
    const { store } = createTestStore();
    const { newRows } = importCsv(store, CSV);
    store.dispatch(saveRecord('fabric', { id: newRows[0].id, name: 'Sage linen' }));
    const expectedRecords = store.getState().records;

    importCsv(store, CSV);

    expect(store.getState().records).toBe(expectedRecords);
  });

  test.each(['fabric', 'stockAdjustment', 'directoryEntry'])('removes each %s on Undo', (type) => {
    const { store } = createTestStore();
    importCsv(store, CSV);

    undoImport(store);

    expect(listRecords(store, type)).toEqual([]);
  });

  test('imports the file again after Undo', () => {
    const { store } = createTestStore();
    importCsv(store, CSV);
    undoImport(store);

    importCsv(store, CSV);

    const [linen] = selectStockItems(store.getState(), 'fabric');
    expect(linen.remaining).toBe('1.2');
    expect(selectDirectoryEntryName(store.getState(), linen.record.shopId)).toBe('Mill End');
  });
});

describe('pickSpreadsheet', () => {
  function pickFile(file) {
    const { store } = createTestStore({ services: { filePicker: createFakeFilePicker(file) } });
    return store.dispatch(pickSpreadsheet());
  }

  test('resolves to null when the picker is cancelled', async () => {
    expect(await pickFile(null)).toBeNull();
  });

  test('refuses a file past the size limit without reading it', async () => {
    const readBytes = jest.fn();

    const { error } = await pickFile({ name: 'stash.csv', size: MAX_FILE_BYTES + 1, readBytes });

    expect(error).toContain('10 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    const readBytes = () => Promise.reject(new Error('Read failed'));

    expect((await pickFile({ name: 'stash.csv', size: 1, readBytes })).error).toContain(
      'couldn’t be opened',
    );
  });
});
