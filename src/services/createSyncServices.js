import { createApiClient } from '../api/createApiClient';
import { cloudStore } from './cloudStore';
import { createNetwork } from './network';

export function createSyncServices({ apiUrl }) {
  return { api: createApiClient({ apiUrl }), cloudStore, network: createNetwork() };
}
