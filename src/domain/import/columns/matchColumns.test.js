import { readCsvTable } from '../../../../dev/testing/readCsv';
import { assignColumn, getMappingError, IGNORED_COLUMN } from './columnMapping';
import { detectKind } from './detectKind';
import { matchColumns } from './matchColumns';
import { parseHeader } from './parseHeader';

function matchHeaders(headers, kind, sampleText = '') {
  return matchColumns(
    headers.map((header) => ({ ...parseHeader(header), header, sampleText })),
    kind,
  );
}

describe('matchColumns', () => {
  test.each([
    ['FABRIC  NAME', 'name'],
    ['Yardage', 'quantity'],
    ['Length in metres', 'quantity'],
    ['Total yards', 'quantity'],
    ['purchasedM', 'quantity'],
    ['Yards (approx)', 'quantity'],
    ['Length (remaining)', 'remaining'],
    ['Yards left', 'remaining'],
    ['In stock', 'remaining'],
    ['$/yd', 'unitPrice'],
    ['price_per_m', 'unitPrice'],
    ['Price (€)', 'price'],
    ['Amount (€)', null],
    ['Total cost', 'totalPrice'],
    ['Item #', 'articleNo'],
    ['Width (")', 'widthCm'],
    ['GSM', 'weightGsm'],
    ['Pre-washed? (Y/N)', 'prewashed'],
    ['Designer', null],
  ])('matches the fabric header %j to %j', (header, expectedFieldName) => {
    expect(matchHeaders([header], 'fabric')).toEqual([expectedFieldName]);
  });

  test('gives a field to its best header, wherever that is', () => {
    expect(matchHeaders(['Description', 'Qty', 'Yards', 'Name'], 'fabric')).toEqual([
      'notes',
      null,
      'quantity',
      'name',
    ]);
  });

  test.each([
    ['Jersey', 'materialType'],
    ['100% cotton', 'composition'],
  ])('matches a Material column of %j to %j', (sampleText, expectedFieldName) => {
    expect(matchHeaders(['Name', 'Material'], 'fabric', sampleText)[1]).toBe(expectedFieldName);
  });

  test.each(['Quantity', 'In stock'])(
    'reads the length of a notion as its size beside %j',
    (header) => {
      expect(matchHeaders(['Length (cm)', header], 'notion')[0]).toBe('sizeLabel');
    },
  );
});

describe('assignColumn', () => {
  test('moves the previous column of the field to the notes', () => {
    expect(assignColumn(['name', 'shop'], 1, 'name')).toEqual([null, 'name']);
  });

  test('ignores any number of columns', () => {
    expect(assignColumn([IGNORED_COLUMN, 'shop'], 1, IGNORED_COLUMN)).toEqual([
      IGNORED_COLUMN,
      IGNORED_COLUMN,
    ]);
  });
});

describe('getMappingError', () => {
  test.each([
    [['quantity'], 'fabric', 'No column is matched to “Name”.'],
    [['name'], 'notion', 'No column is matched to “Amount bought”.'],
    [['name', 'remaining'], 'fabric', null],
    [['name'], 'pattern', null],
  ])('checks the mapping %j of a %s file', (mapping, kind, expectedError) => {
    expect(getMappingError(mapping, kind)).toBe(expectedError);
  });
});

describe('detectKind', () => {
  test.each([
    ['Name,Yards,Width\nLinen,2,58', 'fabric'],
    ['Name,Yards,Size\nLinen,2,Remnant', 'fabric'],
    ['Name,Quantity,Unit\nLinen,2,m', 'fabric'],
    ['Name,Quantity,Unit\nButtons,12,pcs', 'notion'],
    ['Notion,Size,Qty\nZip,20 cm,3', 'notion'],
    ['Pattern,Designer,Sizes\nHarbour shirt,Self-drafted,10', 'pattern'],
  ])('detects %j as a %s file', (text, expectedKind) => {
    expect(detectKind(readCsvTable(text).table)).toBe(expectedKind);
  });
});
