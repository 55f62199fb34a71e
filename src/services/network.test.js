import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetwork } from './network';

const WIFI_STATE = { type: 'wifi', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };

// NetInfo's own JavaScript runs on this native module.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI_STATE);

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function createSubscribedNetwork() {
  const network = createNetwork();
  const listener = jest.fn();
  network.subscribe(listener);
  await network.isOnline();
  return { network, listener };
}

test.each([
  [OFFLINE_STATE, false],
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'unknown', isConnected: null }, true],
])('for the state %j, isOnline is %s', async (state, expected) => {
  const { network } = await createSubscribedNetwork();

  emitNativeState(state);

  expect(await network.isOnline()).toBe(expected);
});

test('calls the listener on disconnection and on reconnection', async () => {
  const { listener } = await createSubscribedNetwork();

  emitNativeState(OFFLINE_STATE);
  emitNativeState(WIFI_STATE);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('does not call the listener for the initial state or a repetition of it', async () => {
  const { listener } = await createSubscribedNetwork();

  emitNativeState({ ...WIFI_STATE, details: { strength: 40 } });

  expect(listener).not.toHaveBeenCalled();
});

test('sends no reachability request', async () => {
  globalThis.fetch = jest.fn();

  await createSubscribedNetwork();

  expect(globalThis.fetch).not.toHaveBeenCalled();
});
