import { createStore } from '../../src/store/createStore';
import { recordsPulled } from '../../src/store/records/recordActions';
import { createFakeServices } from '../fakes/createFakeServices';
import { listRecordEntries } from '../sample/listRecordEntries';

/**
 * Returns `{ store, services }`: the real store on fake services.
 *
 * @param {object} [options.records] Record type → the already synced records to start with.
 * @param {object} [options.services] Replacements for the default fakes.
 */
export function createTestStore({ records = {}, services: overrides } = {}) {
  const services = createFakeServices(overrides);
  const store = createStore(services);
  store.dispatch(recordsPulled({ entries: listRecordEntries(records), cursor: null }));
  return { store, services };
}
