import { RECORD_TYPES } from '../../domain/records';

export const STORAGE_KEY = 'pintuck-store';
export const STORE_VERSION = 1;
export const PERSISTED_SLICES = ['records', 'sync', 'photos', 'preferences'];

/** Store version → the function that converts the state of the version before it. */
const MIGRATIONS = {};

export class NewerStoreVersionError extends Error {
  constructor(version) {
    super(`Stored state has version ${version}; STORE_VERSION is ${STORE_VERSION}`);
    this.name = 'NewerStoreVersionError';
  }
}

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function migrateState(state) {
  const version = state?._persist?.version;
  if (!Number.isInteger(version) || version < 1) {
    throw new Error('Stored state has no valid _persist.version');
  }
  if (version > STORE_VERSION) {
    throw new NewerStoreVersionError(version);
  }
  let migratedState = state;
  for (let nextVersion = version + 1; nextVersion <= STORE_VERSION; nextVersion += 1) {
    migratedState = MIGRATIONS[nextVersion](migratedState);
  }
  return migratedState;
}

function assertStateShape(state) {
  const missingKey =
    PERSISTED_SLICES.find((sliceName) => !isObject(state[sliceName])) ??
    RECORD_TYPES.find((type) => !isObject(state.records[type]));
  if (missingKey) {
    throw new Error(`Stored state has no "${missingKey}" object`);
  }
}

/** Returns the state at `STORE_VERSION`, or `undefined` on first launch. Throws on any failure. */
export async function readStoredState(storage) {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) {
    return undefined;
  }
  const state = migrateState(JSON.parse(json));
  assertStateShape(state);
  return state;
}

/** Moves the stored state to a timestamped key, so that the next read is a first launch. */
export async function archiveStoredState({ storage, clock }) {
  const json = await storage.getItem(STORAGE_KEY);
  if (json !== null) {
    await storage.setItem(`${STORAGE_KEY}-archived-${clock.getTime()}`, json);
    await storage.removeItem(STORAGE_KEY);
  }
}
