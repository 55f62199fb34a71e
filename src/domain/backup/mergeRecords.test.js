import { RECORD_TYPES } from '../records';
import { compareRecords, listRestoreWrites } from './mergeRecords';

const TIMESTAMPS = {
  older: '2026-01-01T00:00:00.000Z',
  equal: '2026-02-01T00:00:00.000Z',
  newer: '2026-03-01T00:00:00.000Z',
};

function compareFabric({ backup, stored, storedAge }) {
  const record = { deleted: backup === 'deleted', updatedAt: TIMESTAMPS.equal };
  const storedRecord = { deleted: stored === 'deleted', updatedAt: TIMESTAMPS[storedAge] };
  const records = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, type === 'fabric' ? [record] : []]),
  );
  return compareRecords(records, () => (stored === 'absent' ? undefined : storedRecord));
}

describe.each`
  backup       | stored       | storedAge  | outcome           | writeCount
  ${'active'}  | ${'absent'}  | ${null}    | ${'added'}        | ${1}
  ${'active'}  | ${'active'}  | ${'older'} | ${'updated'}      | ${1}
  ${'active'}  | ${'active'}  | ${'equal'} | ${'none'}         | ${0}
  ${'active'}  | ${'active'}  | ${'newer'} | ${'editedSince'}  | ${0}
  ${'active'}  | ${'deleted'} | ${'older'} | ${'added'}        | ${1}
  ${'active'}  | ${'deleted'} | ${'newer'} | ${'deletedSince'} | ${0}
  ${'deleted'} | ${'absent'}  | ${null}    | ${'none'}         | ${1}
  ${'deleted'} | ${'active'}  | ${'older'} | ${'removed'}      | ${1}
  ${'deleted'} | ${'active'}  | ${'newer'} | ${'editedSince'}  | ${0}
  ${'deleted'} | ${'deleted'} | ${'newer'} | ${'none'}         | ${0}
`('a record that is $backup in the backup and $stored ($storedAge) in the store', (testCase) => {
  test(`has the outcome ${testCase.outcome}`, () => {
    expect(compareFabric(testCase)[0].outcome).toBe(testCase.outcome);
  });

  test(`has a write count of ${testCase.writeCount}`, () => {
    expect(listRestoreWrites(compareFabric(testCase), [])).toHaveLength(testCase.writeCount);
  });
});
