import { createFakeApi } from './createFakeApi';
import { createFakeBackend } from './createFakeBackend';
import { createFakeCloudStore } from './createFakeCloudStore';
import { createFakeNetwork } from './createFakeNetwork';

/** One device's sync services. By default it is online, with a backend and an account of its own. */
export function createFakeSyncServices({
  backend = createFakeBackend(),
  cloudStore = createFakeCloudStore(),
} = {}) {
  const network = createFakeNetwork();
  return { api: createFakeApi({ backend, network }), cloudStore, network };
}
