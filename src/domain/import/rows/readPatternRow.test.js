import { readCsv, readCsvRow } from '../../../../dev/testing/readCsv';

test.each([
  ['12, Size 10; 8, 10', ['8', '10', '12']],
  ['8-10-12', ['8', '10', '12']],
  ['S / M / L', ['s', 'm', 'l']],
  ['XS S M', ['xs', 's', 'm']],
  ['S/M, L/XL', ['s/m', 'l/xl']],
  ['6-24', ['6-24']],
  ['One size only', ['one size only']],
])('reads the sizes %j as %j', (text, expectedSizes) => {
  expect(readCsvRow({ Sizes: text }, { kind: 'pattern' }).fields.sizes).toEqual(expectedSizes);
});

test('reads the designer as the source', () => {
  expect(readCsvRow({ Designer: 'Self-drafted' }, { kind: 'pattern' }).fields.source).toBe(
    'Self-drafted',
  );
});

test('reads a file with only a name column', () => {
  const { newRows } = readCsv('Pattern\nHarbour shirt\nOrchard pinafore', { kind: 'pattern' });

  expect(newRows.map(({ name }) => name)).toEqual(['Harbour shirt', 'Orchard pinafore']);
});
