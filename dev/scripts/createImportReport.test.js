import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createImportReport } from './createImportReport';

function reportFixture(fileName, options) {
  const path = join(__dirname, '../../src/domain/import/fixtures', fileName);
  return createImportReport(Uint8Array.from(readFileSync(path)), options);
}

test.each([
  [
    'fabrics.csv',
    { name: 'Sage washed linen', purchasedM: '2.5', remaining: '1.2', shop: 'Mill End' },
  ],
  [
    'notions.csv',
    { name: 'Corozo buttons', unit: 'pieces', purchasedQty: '12', unitPrice: '0.45' },
  ],
  ['patterns.csv', { name: 'Harbour shirt', sizes: ['8', '10', '12'] }],
])('reports the rows of %s under their record field names', (fileName, expectedRow) => {
  const { rows, issues } = reportFixture(fileName);

  expect(rows[0]).toMatchObject(expectedRow);
  expect(issues).toEqual([]);
});

test('reports a file from a European spreadsheet like its clean equivalent', () => {
  expect(reportFixture('fabrics-semicolons.csv')).toEqual(reportFixture('fabrics.csv'));
});

test('reports ambiguities, errors and warnings with their row numbers', () => {
  expect(reportFixture('fabrics-yards.csv').issues).toMatchObject([
    { type: 'ambiguity', row: 4, question: 'priceBasis', answers: ['unit', 'total'] },
    { type: 'ambiguity', row: 4, question: 'dateOrder' },
    { type: 'error', row: 7 },
    { type: 'warning', row: 8 },
  ]);
});

test('reports null for a field that awaits an answer', () => {
  expect(reportFixture('fabrics-yards.csv').rows[0]).toMatchObject({
    pricePerM: null,
    purchaseDate: null,
  });
});

test('applies the given answers', () => {
  const answers = { priceBasis: 'unit', dateOrder: 'monthFirst' };

  expect(reportFixture('fabrics-yards.csv', { answers }).rows[0]).toMatchObject({
    pricePerM: '15.3105861768',
    purchaseDate: '2024-03-04',
  });
});

test('reports a missing required column as a file error', () => {
  expect(reportFixture('patterns.csv', { kind: 'fabric' })).toEqual({
    rows: [],
    issues: [{ type: 'fileError', message: 'No column is matched to “Length bought”.' }],
  });
});
