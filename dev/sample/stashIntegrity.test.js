import { findInvalidField } from '../../src/domain/backup/recordShape';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { listDefaultDirectoryEntries } from '../../src/domain/directories';
import { COLOR_LABELS } from '../../src/domain/stock/colorNames';
import { parseCompositionRows, toCompositionRows } from '../../src/domain/stock/compositionForm';
import { buildLargeStash } from './buildLargeStash';
import { buildSampleStash } from './buildSampleStash';
import { listSamplePhotos } from './listSamplePhotos';

const NOW_MS = new Date('2027-01-01T00:00:00').getTime();

function listRecords(stash) {
  return Object.values(stash).flat();
}

function listValues(stash, fieldNamePattern) {
  return listRecords(stash)
    .flatMap(Object.entries)
    .filter(([fieldName]) => fieldNamePattern.test(fieldName))
    .flatMap(([, value]) => value ?? []);
}

describe.each([
  ['sample', buildSampleStash],
  ['large', buildLargeStash],
])('the %s stash', (profile, buildStash) => {
  const stash = buildStash(NOW_MS);
  const recordsById = new Map(listRecords(stash).map((record) => [record.id, record]));

  test('has no invalid field', () => {
    const invalidFields = Object.entries(stash).flatMap(([type, records]) =>
      records.flatMap((record) => findInvalidField(type, record) ?? []),
    );

    expect(invalidFields).toEqual([]);
  });

  test('has no duplicate id', () => {
    expect(recordsById.size).toBe(listRecords(stash).length);
  });

  test('has the same ids on another day', () => {
    const laterStash = buildStash(Date.parse('2027-08-20T12:00:00.000Z'));

    expect(listValues(laterStash, /^id$/)).toEqual(listValues(stash, /^id$/));
  });

  test('has no dangling reference', () => {
    const targets = [
      ...listRecords(stash),
      ...listDefaultDirectoryEntries(),
      ...listSamplePhotos(NOW_MS),
    ];
    const targetIds = new Set(targets.map(({ id }) => id));

    expect(listValues(stash, /Ids?$/).filter((id) => !targetIds.has(id))).toEqual([]);
  });

  test('has no date in the future', () => {
    expect(listValues(stash, /Date$/).filter((date) => date > '2027-01-01')).toEqual([]);
  });

  test('has no timestamp in the future', () => {
    expect(listValues(stash, /At$/).filter((timestamp) => Date.parse(timestamp) > NOW_MS)).toEqual(
      [],
    );
  });

  test('has no stock movement before the purchase of its item', () => {
    const earlyMovements = [
      ...stash.materialUse,
      ...stash.restock,
      ...stash.stockAdjustment,
    ].filter(
      ({ createdAt, itemId }) => toCalendarDate(createdAt) < recordsById.get(itemId).purchaseDate,
    );

    expect(earlyMovements).toEqual([]);
  });

  test('has no project size that its pattern lacks', () => {
    const projects = stash.project.filter(
      ({ size, patternId }) => size && !recordsById.get(patternId).sizes.includes(size),
    );

    expect(projects).toEqual([]);
  });

  test('has no composition that the form would refuse', () => {
    const fabrics = stash.fabric.filter(
      ({ composition }) => parseCompositionRows(toCompositionRows(composition)).error,
    );

    expect(fabrics).toEqual([]);
  });

  test('has no unknown color', () => {
    expect(listValues(stash, /^colors$/).filter((color) => !COLOR_LABELS[color])).toEqual([]);
  });
});
