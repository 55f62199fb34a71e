import { buildDirectoryEntry } from '../../dev/testing/recordBuilders';
import { deriveDirectoryEntryId, listDefaultDirectoryEntries, parseEntryName } from './directories';

const millEnd = buildDirectoryEntry({ name: 'Mill End' });
const market = buildDirectoryEntry({ name: 'Market' });
const entries = [millEnd, market];

test('derives one id for names that differ in case or spacing', () => {
  expect(deriveDirectoryEntryId('shop', ' MILL  end')).toBe(
    deriveDirectoryEntryId('shop', 'Mill End'),
  );
});

test('derives different ids for one name in different directories', () => {
  expect(deriveDirectoryEntryId('materialType', 'Lace')).not.toBe(
    deriveDirectoryEntryId('notionCategory', 'Lace'),
  );
});

test('has default material types and notion categories, but no default shops', () => {
  const types = new Set(listDefaultDirectoryEntries().map(({ type }) => type));

  expect([...types]).toEqual(['materialType', 'notionCategory']);
});

test.each([
  [' Wool Hall ', { value: 'Wool Hall' }],
  ['MILL END', { error: '“Mill End” is already in this list' }],
  [' mill  end ', { error: '“Mill End” is already in this list' }],
  [' ', { error: 'Enter a name' }],
  ['a'.repeat(81), { error: 'Use 80 characters or fewer' }],
])('parses the new entry name %j to %j', (text, expectedResult) => {
  expect(parseEntryName(text, entries)).toEqual(expectedResult);
});

test('allows an entry to change the case of its own name', () => {
  expect(parseEntryName('MILL END', entries, millEnd.id)).toEqual({ value: 'MILL END' });
});

test('rejects renaming an entry to the name of another', () => {
  expect(parseEntryName('market', entries, millEnd.id)).toEqual({
    error: '“Market” is already in this list',
  });
});
