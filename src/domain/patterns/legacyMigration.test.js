import { buildPattern, buildProject } from '../../../dev/testing/recordBuilders';
import { EPOCH_TIMESTAMP } from '../records';
import { deriveLegacyPatternId, listMigrationWrites } from './legacyMigration';

const MIGRATED_PATTERN_ID = deriveLegacyPatternId('Moor cape');
const project = buildProject({ patternText: 'Moor cape', updatedAt: '2024-05-01T10:00:00.000Z' });

function listCreatedPatterns(patternTexts) {
  const projects = patternTexts.map((patternText) => buildProject({ patternText }));
  return listMigrationWrites(projects, [])
    .filter(({ type }) => type === 'pattern')
    .map(({ record }) => record);
}

test('dates a new pattern at the epoch and its project 1 ms after the last edit', () => {
  expect(listMigrationWrites([project], [])).toEqual([
    {
      type: 'pattern',
      record: { id: MIGRATED_PATTERN_ID, name: 'Moor cape', sizes: [] },
      updatedAt: EPOCH_TIMESTAMP,
    },
    {
      type: 'project',
      record: { ...project, patternId: MIGRATED_PATTERN_ID, patternText: null },
      updatedAt: '2024-05-01T10:00:00.001Z',
    },
  ]);
});

test('creates one pattern for texts that differ in case or spacing', () => {
  expect(listCreatedPatterns(['Moor cape', ' MOOR CAPE ', 'moor\n cape'])).toHaveLength(1);
});

test.each([undefined, null, '', '  '])('ignores the pattern text %j', (patternText) => {
  expect(listMigrationWrites([buildProject({ patternText })], [])).toEqual([]);
});

test('leaves a project that already has a pattern', () => {
  expect(listMigrationWrites([{ ...project, patternId: 'other-pattern' }], [])).toEqual([]);
});

test('returns the same writes for any order of the projects', () => {
  const otherProject = buildProject({ patternText: 'MOOR CAPE' });

  expect(listMigrationWrites([project, otherProject], [])).toEqual(
    listMigrationWrites([otherProject, project], []),
  );
});

test.each([
  ['an existing pattern of the same name', buildPattern({ name: 'MOOR CAPE' })],
  ['a migrated pattern that was renamed', buildPattern({ id: MIGRATED_PATTERN_ID, name: 'Cloak' })],
])('links to %s without writing it', (description, pattern) => {
  expect(listMigrationWrites([project], [pattern])).toMatchObject([
    { type: 'project', record: { patternId: pattern.id } },
  ]);
});

test('writes nothing when the migrated pattern was deleted', () => {
  const tombstone = buildPattern({ id: MIGRATED_PATTERN_ID, name: 'Moor cape', deleted: true });

  expect(listMigrationWrites([project], [tombstone])).toEqual([]);
});

test('does not link to a deleted pattern that only shares the name', () => {
  const tombstone = buildPattern({ name: 'Moor cape', deleted: true });

  expect(listMigrationWrites([project], [tombstone])).toMatchObject([
    { type: 'pattern', record: { id: MIGRATED_PATTERN_ID } },
    { type: 'project', record: { patternId: MIGRATED_PATTERN_ID } },
  ]);
});

test('keeps a text of exactly 80 characters as the name', () => {
  const patternText = 'a'.repeat(80);

  expect(listCreatedPatterns([patternText])).toMatchObject([{ name: patternText }]);
});

test('truncates a longer text by code point and keeps all of it in the notes', () => {
  const patternText = '🧵'.repeat(81);

  expect(listCreatedPatterns([patternText])).toMatchObject([
    { name: `${'🧵'.repeat(79)}…`, notes: patternText },
  ]);
});

test('creates two patterns for texts that differ only after the name limit', () => {
  const prefix = 'a'.repeat(80);

  expect(listCreatedPatterns([`${prefix} view A`, `${prefix} view B`])).toHaveLength(2);
});
