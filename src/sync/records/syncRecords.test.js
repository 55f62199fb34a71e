import { randomUUID } from 'node:crypto';

import { createFakeBackend } from '../../../dev/fakes/createFakeBackend';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import {
  createSyncedDevices,
  OWNER_KEY,
  setUpFakeTimers,
  waitForPropagation,
} from '../../../dev/testing/syncDevices';
import { RECORD_TYPES } from '../../domain/records';
import { saveRecords } from '../../store/records/saveRecords';
import { signToken } from '../identity/tokens';

setUpFakeTimers();

describe('push and pull', () => {
  test('delivers a saved record, unknown fields included, to the other device', async () => {
    const { phone, tablet } = await createSyncedDevices();

    const fabric = phone.addFabric({ futureField: { drape: 3 } });
    await waitForPropagation();

    expect(tablet.getFabric(fabric.id)).toEqual(fabric);
    expect(phone.listPendingIds()).toEqual([]);
  });

  test('delivers a delete as a tombstone that keeps its fields', async () => {
    const { phone, tablet } = await createSyncedDevices();
    const { id, name } = phone.addFabric();
    await waitForPropagation();

    phone.editFabric(id, { deleted: true });
    await waitForPropagation();

    expect(tablet.getFabric(id)).toMatchObject({ name, deleted: true });
  });

  test('transfers 1,200 records in batches of at most 500', async () => {
    const { phone, tablet } = await createSyncedDevices();
    const writes = Array.from({ length: 1200 }, () => ({ type: 'fabric', record: buildFabric() }));

    phone.dispatch(saveRecords(writes));
    await waitForPropagation();

    const batchSizes = phone.listRequests('pushRecords').map(([records]) => records.length);
    expect(batchSizes).toEqual([500, 500, 200]);
    expect(tablet.getState().records).toEqual(phone.getState().records);
  });

  test('keeps a pushed record pending until a pull returns it', async () => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault({ operation: 'pullRecords', status: 500 });

    const { id } = phone.addFabric();
    await phone.controller.syncNow();

    expect(phone.listPendingIds()).toEqual([id]);
  });

  test('acknowledges a record whose push response was lost', async () => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault({ operation: 'pushRecords', dropsResponse: true });

    phone.addFabric();
    await phone.controller.syncNow();

    expect(phone.listPendingIds()).toEqual([]);
  });

  test('keeps an edit that is made while the previous version is being pushed', async () => {
    const { phone, tablet } = await createSyncedDevices();
    phone.api.addFault({ operation: 'pushRecords', responseDelayMs: 2000, count: 1 });
    const { id } = phone.addFabric({ name: 'Linen' });
    await waitForPropagation();

    phone.editFabric(id, { name: 'Washed linen' });
    await jest.advanceTimersByTimeAsync(5000);

    expect(tablet.getFabric(id).name).toBe('Washed linen');
  });
});

describe('conflicts', () => {
  test('keeps the later of two edits, even if it was pushed first', async () => {
    const { phone, tablet } = await createSyncedDevices();
    const { id } = phone.addFabric();
    await waitForPropagation();
    phone.editFabric(id, { name: 'Earlier' });
    await jest.advanceTimersByTimeAsync(1);
    tablet.editFabric(id, { name: 'Later' });

    await tablet.controller.syncNow();
    await waitForPropagation();

    expect([phone.getFabric(id).name, tablet.getFabric(id).name]).toEqual(['Later', 'Later']);
  });

  test('keeps the server’s copy when two edits have the same updatedAt', async () => {
    const { phone, tablet } = await createSyncedDevices();
    const { id } = phone.addFabric();
    await waitForPropagation();
    phone.editFabric(id, { name: 'Second' });
    tablet.editFabric(id, { name: 'First' });

    await tablet.controller.syncNow();
    await waitForPropagation();

    expect([phone.getFabric(id).name, tablet.getFabric(id).name]).toEqual(['First', 'First']);
  });
});

describe('stored state', () => {
  test('leaves state.records identical when the pull only acknowledges an edit', async () => {
    const { phone } = await createSyncedDevices();
    phone.addFabric({ notes: undefined });
    const { records } = phone.getState();

    await waitForPropagation();

    expect(phone.getState().records).toBe(records);
  });

  test('writes nothing to storage for a sync that changes nothing', async () => {
    const { phone } = await createSyncedDevices();
    await phone.flushStore();
    const setItem = jest.spyOn(phone.storage, 'setItem');

    await phone.controller.syncNow();
    await phone.flushStore();

    expect(setItem).not.toHaveBeenCalled();
  });

  test('keeps a record of an unknown type across a restart', async () => {
    const backend = createFakeBackend({ recordTypes: [...RECORD_TYPES, 'machine'] });
    const { phone } = await createSyncedDevices({ backend });
    const envelope = { id: randomUUID(), updatedAt: new Date().toISOString(), deleted: false };
    const wireRecord = { ...envelope, type: 'machine', data: { name: 'Overlocker' } };

    backend.handleRequest('pushRecords', signToken(OWNER_KEY, Date.now()), [wireRecord]);
    await waitForPropagation();
    const restartedPhone = await phone.restart();

    expect(restartedPhone.getState().records.machine).toEqual({
      [envelope.id]: { ...envelope, name: 'Overlocker' },
    });
  });
});

describe('a restored server', () => {
  test('receives again the records and photos that its backup lacks', async () => {
    const { backend, phone, tablet } = await createSyncedDevices();
    tablet.controller.stop();
    const backup = backend.createBackup();
    const photoId = await phone.importPhoto();
    const fabric = phone.addFabric({ photoIds: [photoId] });
    await waitForPropagation();

    backend.restoreBackup(backup);
    await phone.controller.syncNow();
    await waitForPropagation();

    expect(backend.listRecords(OWNER_KEY.ownerId).map(({ id }) => id)).toContain(fabric.id);
    expect(backend.listPhotoIds(OWNER_KEY.ownerId)).toEqual([photoId]);
  });
});
