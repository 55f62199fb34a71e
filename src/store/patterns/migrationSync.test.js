import { buildProject } from '../../../dev/testing/recordBuilders';
import {
  createSyncedDevices,
  setUpFakeTimers,
  waitForPropagation,
} from '../../../dev/testing/syncDevices';
import { deriveLegacyPatternId } from '../../domain/patterns/legacyMigration';
import { selectRecord } from '../records/recordSelectors';
import { saveRecord } from '../records/saveRecords';
import { selectPatternSummaries } from './patternSelectors';

const legacyProject = buildProject({ patternText: 'Moor cape' });
const patternId = deriveLegacyPatternId('Moor cape');

/** Both devices hold `legacyProject`. `phone` has migrated it; `tablet` is offline and has not. */
async function createPartlyMigratedDevices() {
  const { phone, tablet } = await createSyncedDevices();
  phone.dispatch(saveRecord('project', legacyProject));
  await waitForPropagation();
  await tablet.flushStore();
  tablet.network.setOnline(false);
  return { phone: await phone.restart(), tablet };
}

/** Restarts the offline `device`, which runs its migration, and then reconnects it. */
async function migrateAndSync(device) {
  await waitForPropagation();
  const restartedDevice = await device.restart();
  restartedDevice.network.setOnline(true);
  await waitForPropagation();
  return restartedDevice;
}

setUpFakeTimers();

test('two devices link all their projects to one pattern', async () => {
  const { phone, tablet } = await createPartlyMigratedDevices();
  tablet.dispatch(saveRecord('project', buildProject({ patternText: ' MOOR CAPE' })));

  const migratedTablet = await migrateAndSync(tablet);

  expect(selectPatternSummaries(phone.getState())).toMatchObject([{ projectCount: 2 }]);
  expect(migratedTablet.getState().records).toEqual(phone.getState().records);
});

test.each([
  ['an edit of the project', 'project', { id: legacyProject.id, name: 'Rain cape' }],
  ['the removal of the link', 'project', { id: legacyProject.id, patternId: null }],
  ['an edit of the pattern', 'pattern', { id: patternId, sizes: ['m'] }],
  ['the deletion of the pattern', 'pattern', { id: patternId, deleted: true }],
])('a later migration on another device keeps %s', async (description, type, changedFields) => {
  const { phone, tablet } = await createPartlyMigratedDevices();
  const editedRecord = phone.dispatch(saveRecord(type, changedFields));

  const migratedTablet = await migrateAndSync(tablet);

  expect(selectRecord(phone.getState(), type, editedRecord.id)).toEqual(editedRecord);
  expect(selectRecord(migratedTablet.getState(), type, editedRecord.id)).toEqual(editedRecord);
});
