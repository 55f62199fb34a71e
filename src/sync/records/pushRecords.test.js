import {
  createSyncedDevices,
  setUpFakeTimers,
  waitForPropagation,
} from '../../../dev/testing/syncDevices';
import { selectRejectedEntries } from '../../store/sync/syncSelectors';

const INVALID_FIELDS = { notes: 'NUL: \u0000' };

function listRejectedIds(device) {
  return selectRejectedEntries(device.getState()).map(({ record }) => record.id);
}

async function createRejectedFabric() {
  const devices = await createSyncedDevices();
  const { id } = devices.phone.addFabric(INVALID_FIELDS);
  await waitForPropagation();
  return { ...devices, id };
}

setUpFakeTimers();

test('rejects an invalid record alone', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const invalidFabric = phone.addFabric(INVALID_FIELDS);
  const validFabric = phone.addFabric();

  await waitForPropagation();

  expect(listRejectedIds(phone)).toEqual([invalidFabric.id]);
  expect(Object.keys(tablet.getState().records.fabric)).toEqual([validFabric.id]);
});

test('does not push a rejected record again at the next sync', async () => {
  const { phone } = await createRejectedFabric();

  await phone.controller.syncNow();

  expect(phone.listRequests('pushRecords')).toHaveLength(1);
});

test('pushes a rejected record again once it is edited', async () => {
  const { phone, tablet, id } = await createRejectedFabric();

  phone.editFabric(id, { notes: 'Prewashed' });
  await waitForPropagation();

  expect(tablet.getFabric(id).notes).toBe('Prewashed');
  expect(listRejectedIds(phone)).toEqual([]);
});

test('pushes a rejected record again at the next launch', async () => {
  const { phone } = await createRejectedFabric();

  const restartedPhone = await phone.restart();

  expect(restartedPhone.listRequests('pushRecords')).toHaveLength(2);
});

test('clears a rejection when the record is deleted', async () => {
  const { phone } = await createSyncedDevices();
  const { id } = phone.addFabric({ name: null });
  await waitForPropagation();

  phone.editFabric(id, { deleted: true });
  await waitForPropagation();

  expect(phone.listPendingIds()).toEqual([]);
});

test('marks a record that is rejected for the quota', async () => {
  const { backend, phone } = await createSyncedDevices();
  backend.settings.maxRecordCount = 1;

  phone.addFabric();
  await waitForPropagation();

  expect(selectRejectedEntries(phone.getState())).toMatchObject([{ isOverQuota: true }]);
});

test('splits a batch whose body is too large, and rejects only the record at fault', async () => {
  const { phone, tablet } = await createSyncedDevices();
  phone.api.addFault({ operation: 'pushRecords', status: 413, count: 2 });
  const oversizedFabric = phone.addFabric();
  const validFabric = phone.addFabric();

  await waitForPropagation();

  expect(listRejectedIds(phone)).toEqual([oversizedFabric.id]);
  expect(tablet.getFabric(validFabric.id)).toEqual(validFabric);
});
