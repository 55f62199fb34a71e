import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { runLaunchTasks } from '../launchThunks';
import { selectStockItems } from '../stock/stockSelectors';
// Written by version 1.0.0. Devices hold such state, so it must never be regenerated.
import storedState from './fixtures/store-1.0.0.json';
import { openStore } from './openStore';
import { STORAGE_KEY } from './storedState';

jest.useFakeTimers();

async function launchFromFixture() {
  const storage = createFakeStorage({ [STORAGE_KEY]: JSON.stringify(storedState) });
  const { store } = await openStore(createFakeServices({ storage }));
  await store.dispatch(runLaunchTasks());
  return store.getState();
}

describe('the stored state of version 1.0.0', () => {
  test.each(['records', 'photos', 'sync', 'preferences'])(
    'opens with %s whole',
    async (sliceName) => {
      const state = await launchFromFixture();

      expect(state[sliceName]).toMatchObject(storedState[sliceName]);
    },
  );

  test('gives the stock figures that it had when it was written', async () => {
    const fabrics = selectStockItems(await launchFromFixture(), 'fabric');

    expect(fabrics).toContainEqual(
      expect.objectContaining({ name: 'Sage washed linen', remaining: '1.8', worth: '34.02' }),
    );
  });
});
