import {
  buildMaterialUse,
  buildProject,
  buildShoppingItem,
} from '../../dev/testing/recordBuilders';
import {
  createSyncedDevices,
  setUpFakeTimers,
  waitForPropagation,
} from '../../dev/testing/syncDevices';
import { listDefaultDirectoryEntries } from '../domain/directories';
import { migrateLegacyPatterns } from '../store/patterns/migrationThunks';
import { deleteProject, updateProject } from '../store/projects/projectThunks';
import { selectQueuedProjects } from '../store/projects/queueSelectors';
import { saveQueueOrder } from '../store/projects/queueThunks';
import { selectActiveRecords } from '../store/records/recordSelectors';
import { saveRecord } from '../store/records/saveRecords';
import { preferencesChanged } from '../store/settings/preferencesSlice';
import { toggleBought } from '../store/shopping/shoppingThunks';
import { selectStockItem } from '../store/stock/stockSelectors';
import { selectIsSignedOut } from '../store/sync/syncStatusSlice';

const HOUR_MS = 3_600_000;

function getRemainingLength(device, fabric) {
  return selectStockItem(device.getState(), 'fabric', fabric.id).remaining;
}

function addMaterialUse(device, project, fabric) {
  const materialUse = buildMaterialUse({ projectId: project.id, itemId: fabric.id, quantity: '1' });
  device.dispatch(saveRecord('materialUse', materialUse));
}

async function createDevicesWithProject() {
  const { phone, tablet } = await createSyncedDevices();
  const fabric = phone.addFabric({ purchasedM: '3' });
  const project = phone.dispatch(saveRecord('project', buildProject()));
  await waitForPropagation();
  return { phone, tablet, fabric, project };
}

setUpFakeTimers();

test('keeps two items ticked when the second is ticked during the first one’s push', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const firstItem = phone.dispatch(saveRecord('shoppingItem', buildShoppingItem()));
  const secondItem = phone.dispatch(saveRecord('shoppingItem', buildShoppingItem()));
  await waitForPropagation();
  phone.api.addFault({ operation: 'pushRecords', requestDelayMs: 3000, count: 1 });

  phone.dispatch(toggleBought(firstItem));
  await waitForPropagation();
  phone.dispatch(toggleBought(secondItem));
  await jest.advanceTimersByTimeAsync(5000);

  for (const device of [phone, tablet]) {
    const shoppingItems = selectActiveRecords(device.getState(), 'shoppingItem');
    expect(shoppingItems).toMatchObject([{ bought: true }, { bought: true }]);
  }
});

test('keeps one of each default directory entry that two devices created', async () => {
  const { tablet } = await createSyncedDevices();

  const entries = selectActiveRecords(tablet.getState(), 'directoryEntry');

  expect(entries).toHaveLength(listDefaultDirectoryEntries().length);
});

test('does not let a new device revive a deleted default directory entry', async () => {
  const { phone, addDevice } = await createSyncedDevices();
  const [{ id }] = listDefaultDirectoryEntries();
  phone.dispatch(saveRecord('directoryEntry', { id, deleted: true }));
  await waitForPropagation();

  const newDevice = await addDevice();

  expect(newDevice.getState().records.directoryEntry[id].deleted).toBe(true);
});

test('keeps one pattern when two devices migrate the same pattern text', async () => {
  const { phone, tablet } = await createSyncedDevices();
  phone.dispatch(saveRecord('project', buildProject({ patternText: 'Harbour tote' })));
  tablet.dispatch(saveRecord('project', buildProject({ patternText: ' harbour TOTE' })));

  for (const device of [phone, tablet]) {
    device.dispatch(preferencesChanged({ migrationDone: false }));
    device.dispatch(migrateLegacyPatterns());
  }
  await waitForPropagation();

  expect(selectActiveRecords(phone.getState(), 'pattern')).toHaveLength(1);
  expect(tablet.getState().records.pattern).toEqual(phone.getState().records.pattern);
});

test('lets a device whose clock is an hour slow win with its edit, and shows no banner', async () => {
  const { phone, addDevice } = await createSyncedDevices();
  const { id } = phone.addFabric();
  await waitForPropagation();
  const slowDevice = await addDevice({ skewMs: -HOUR_MS });

  slowDevice.editFabric(id, { name: 'Edited on the slow device' });
  await waitForPropagation();

  expect(phone.getFabric(id).name).toBe('Edited on the slow device');
  expect(selectIsSignedOut(slowDevice.getState())).toBe(false);
});

test('delivers an offline edit that is older than the other device’s last pull', async () => {
  const { phone, tablet } = await createSyncedDevices();
  phone.network.setOnline(false);
  const offlineFabric = phone.addFabric();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  tablet.addFabric();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  phone.network.setOnline(true);
  await waitForPropagation();

  expect(tablet.getFabric(offlineFabric.id)).toEqual(offlineFabric);
});

test('keeps both a queue reorder and another device’s sale of a project', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const [skirt, cape] = ['2026-01-01', '2026-01-02'].map((date) =>
    phone.dispatch(
      saveRecord('project', buildProject({ status: 'want', queuedAt: `${date}T00:00:00.000Z` })),
    ),
  );
  await waitForPropagation();

  phone.dispatch(saveQueueOrder([cape.id, skirt.id]));
  tablet.dispatch(updateProject(skirt.id, { sold: true }));
  await waitForPropagation();

  const expectedQueue = [{ id: cape.id }, { id: skirt.id, sold: true }];
  expect(selectQueuedProjects(phone.getState())).toMatchObject(expectedQueue);
  expect(selectQueuedProjects(tablet.getState())).toMatchObject(expectedQueue);
});

test('returns a material to stock when the other device deleted its project', async () => {
  const { phone, tablet, fabric, project } = await createDevicesWithProject();

  phone.dispatch(deleteProject(project));
  addMaterialUse(tablet, project, fabric);
  await waitForPropagation();

  expect(getRemainingLength(phone, fabric)).toBe('3');
  expect(getRemainingLength(tablet, fabric)).toBe('3');
});

test('subtracts the uses that two offline devices made of one fabric', async () => {
  const { phone, tablet, fabric, project } = await createDevicesWithProject();
  for (const device of [phone, tablet]) {
    device.network.setOnline(false);
    addMaterialUse(device, project, fabric);
  }
  await waitForPropagation();

  phone.network.setOnline(true);
  tablet.network.setOnline(true);
  await waitForPropagation();

  expect(getRemainingLength(phone, fabric)).toBe('1');
  expect(getRemainingLength(tablet, fabric)).toBe('1');
});
