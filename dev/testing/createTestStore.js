import { createStore } from '../../src/store/createStore';
import { recordsPulled } from '../../src/store/records/recordActions';
import { createFakeServices } from '../fakes/createFakeServices';

/**
 * Returns `{ store, services }`: the real store on fake services.
 *
 * @param {object} [options.records] Record type → the already synced records to start with.
 * @param {object} [options.services] Replacements for the default fakes.
 */
export function createTestStore({ records = {}, services: overrides } = {}) {
  const services = createFakeServices(overrides);
  const store = createStore(services);
  const entries = Object.entries(records).flatMap(([type, recordsOfType]) =>
    recordsOfType.map((record) => ({ type, record })),
  );
  store.dispatch(recordsPulled({ entries, cursor: null }));
  return { store, services };
}
