import { randomUUID } from 'node:crypto';

import { createTestStore } from '../../dev/testing/createTestStore';
import { buildFabric } from '../../dev/testing/recordBuilders';
import {
  createSyncedDevices,
  setUpFakeTimers,
  waitForPropagation,
} from '../../dev/testing/syncDevices';
import { saveRecord } from '../store/records/saveRecords';
import { selectIsSignedOut, selectSyncStatus } from '../store/sync/syncStatusSlice';
import { createSyncController } from './createSyncController';

function getErrorKind(device) {
  return selectSyncStatus(device.getState()).errorKind;
}

setUpFakeTimers();

describe('lifecycle', () => {
  test('sends no request and starts no timer before start', async () => {
    const { store, services } = createTestStore();
    const controller = createSyncController({ store, services });
    store.dispatch(saveRecord('fabric', buildFabric()));

    await controller.syncNow();
    controller.requestPhoto(randomUUID());

    expect(services.api.requests).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaves no timer after stop', async () => {
    const { store, services } = createTestStore();
    const controller = createSyncController({ store, services });
    controller.start();
    store.dispatch(saveRecord('fabric', buildFabric({ photoIds: [randomUUID()] })));
    await waitForPropagation();
    services.api.dropSockets();
    store.dispatch(saveRecord('fabric', buildFabric()));

    controller.stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('syncs again when it is started after stop', async () => {
    const { phone } = await createSyncedDevices();
    phone.controller.stop();
    phone.addFabric();

    phone.controller.start();
    await waitForPropagation();

    expect(phone.listPendingIds()).toEqual([]);
  });
});

describe('triggers', () => {
  test('sends a burst of edits in one push', async () => {
    const { phone } = await createSyncedDevices();

    phone.addFabric();
    await jest.advanceTimersByTimeAsync(300);
    phone.addFabric();
    await waitForPropagation();

    expect(phone.listRequests('pushRecords')).toHaveLength(1);
  });

  test('syncs on reconnection without waiting for the backoff', async () => {
    const { phone } = await createSyncedDevices();
    phone.network.setOnline(false);
    phone.addFabric();
    await jest.advanceTimersByTimeAsync(600_000);

    phone.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.listPendingIds()).toEqual([]);
  });

  test('sends no request while nothing changes', async () => {
    const { phone } = await createSyncedDevices();

    await jest.advanceTimersByTimeAsync(300_000);

    expect(phone.api.requests).toEqual([]);
  });
});

describe('live updates', () => {
  test('reconnects, and pulls a change that was made while the socket was closed', async () => {
    const { phone, tablet } = await createSyncedDevices();
    tablet.api.dropSockets();

    const fabric = phone.addFabric();
    await jest.advanceTimersByTimeAsync(3000);

    expect(tablet.getFabric(fabric.id)).toEqual(fabric);
  });

  test('backs off while the socket is refused', async () => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault({ operation: 'openEventSocket', status: 503 });

    phone.api.dropSockets();
    await jest.advanceTimersByTimeAsync(62_000);

    expect(phone.listRequests('openEventSocket')).toHaveLength(5);
  });
});

describe('failures', () => {
  test.each([
    ['server', { status: 503 }],
    ['throttled', { status: 429 }],
    ['unauthorized', { status: 401 }],
    ['unreachable', { dropsRequest: true }],
  ])('resolves syncNow with errorKind %s and sends no crash report', async (errorKind, fault) => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault(fault);

    await phone.controller.syncNow();

    expect(getErrorKind(phone)).toBe(errorKind);
    expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
  });

  test('reports an unexpected error to the crash reporter', async () => {
    const { phone } = await createSyncedDevices();
    const error = new Error('Read failed');
    jest.spyOn(phone.cloudStore, 'readItems').mockRejectedValue(error);

    await phone.controller.syncNow();

    expect(phone.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  test('clears the error when a retry succeeds', async () => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault({ status: 500, count: 1 });
    await phone.controller.syncNow();

    await jest.advanceTimersByTimeAsync(2000);

    expect(getErrorKind(phone)).toBeNull();
  });

  test('holds back an edit until Retry-After has elapsed', async () => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault({ status: 429, retryAfterMs: 40_000, count: 1 });
    await phone.controller.syncNow();

    phone.addFabric();
    await jest.advanceTimersByTimeAsync(39_000);

    expect(phone.listRequests('pushRecords')).toEqual([]);
  });

  test.each([
    [1, false],
    [2, true],
  ])('after %i consecutive 401 responses, signed out is %s', async (count, expected) => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault({ status: 401, count });

    await phone.controller.syncNow();

    expect(selectIsSignedOut(phone.getState())).toBe(expected);
  });
});
