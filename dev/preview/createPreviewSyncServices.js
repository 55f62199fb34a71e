import { createApiClient } from '../../src/api/createApiClient';
import { createFakeApi } from '../fakes/createFakeApi';
import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeCloudAccount, createFakeCloudStore } from '../fakes/createFakeCloudStore';
import { deriveTestKey } from '../fakes/testIdentity';
import { previewNetwork } from './previewNetwork';

/** The key derives from the account name, by default the profile, so all its devices share it. */
export function createPreviewSyncServices(options) {
  const account = createFakeCloudAccount([deriveTestKey(options.cloudAccount ?? options.profile)]);
  return {
    api: options.usesFakeBackend
      ? createFakeApi({ backend: createFakeBackend(), network: previewNetwork })
      : createApiClient({ apiUrl: options.apiUrl }),
    cloudStore: createFakeCloudStore(options.isSignedOut ? null : account),
    network: previewNetwork,
  };
}
