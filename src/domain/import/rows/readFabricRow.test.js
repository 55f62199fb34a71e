import { readCsvRow } from '../../../../dev/testing/readCsv';

function readFabric(cells, options) {
  return readCsvRow({ Metres: '2', ...cells }, options);
}

test.each([
  [{ Width: '58"' }, { widthCm: 147.32 }],
  [{ Width: '44/45"' }, { widthCm: 111.76 }],
  [{ Width: '58”-60” wide' }, { widthCm: 147.32 }],
  [{ Width: '44 1/2 in' }, { widthCm: 113.03 }],
  [{ Width: '150 cm (59")' }, { widthCm: 150 }],
  [{ Width: '1,4 m' }, { widthCm: 140 }],
  [{ Width: '150' }, { widthCm: 150 }],
  [{ 'Width (in)': '44/45' }, { widthCm: 111.76 }],
  [{ Weight: '200 g/m²' }, { weightGsm: 200 }],
  [{ Weight: '6 oz' }, { weightGsm: 203 }],
  [{ Stretch: '30%' }, { stretchPercent: 30 }],
  [{ Washed: 'Y' }, { prewashed: true }],
  [{ Washed: 'FALSE' }, { prewashed: false }],
  [{ Color: 'Gray & navy blue' }, { colors: ['grey', 'navy'], notes: null }],
  [{ Colour: 'Sage green' }, { colors: ['green'], notes: 'Colour: Sage green' }],
  [{ SKU: '0042' }, { articleNo: '0042' }],
  [
    { Content: 'Wool 70, nylon 30' },
    {
      composition: [
        { fibre: 'wool', percent: 70 },
        { fibre: 'nylon', percent: 30 },
      ],
    },
  ],
])('reads %j as %j', (cells, expectedFields) => {
  expect(readFabric(cells)).toMatchObject({ fields: expectedFields, warnings: [], status: 'new' });
});

test.each([
  ['Content', '60% cotton 30% linen', 'Composition must total 100%'],
  ['Content', 'cotton blend', 'Give each fibre a percentage'],
  ['Width', '20 m', 'Width must be 1,000 cm or less'],
  ['Weight', 'medium', 'Not a number'],
  ['Weight', '6', 'Add gsm or oz'],
  ['Stretch', '900%', 'Enter a whole number from 0 to 500'],
  ['Washed', 'maybe', 'Use yes or no'],
  ['SKU', '4.00638E+12', 'The spreadsheet has rounded this number'],
  ['Shop', 'x'.repeat(81), 'Use 80 characters or fewer'],
])('moves the %s %j into the notes', (header, text, expectedCause) => {
  expect(readFabric({ [header]: text })).toMatchObject({
    status: 'new',
    fields: { notes: `${header}: ${text}` },
    warnings: [expect.stringContaining(expectedCause)],
  });
});

test('asks for the unit of a width that could be in inches', () => {
  expect(readFabric({ Width: '110' }).questionKeys).toEqual(['widthUnit']);
});

test('applies the answered width unit', () => {
  expect(readFabric({ Width: '60' }, { answers: { widthUnit: 'inches' } }).fields.widthCm).toBe(
    152.4,
  );
});

test('appends the filled unmatched columns to the notes', () => {
  const { fields } = readFabric({ Drape: 'Fluid', Season: '', Notes: 'For a dress' });

  expect(fields.notes).toBe('For a dress\nDrape: Fluid');
});

test.each([
  ['no name', { Name: '' }, 'Enter a name'],
  ['a name past the limit', { Name: 'x'.repeat(81) }, 'Use 80 characters or fewer'],
  ['notes past the limit', { Drape: 'x'.repeat(5000) }, 'Use 5,000 characters or fewer'],
])('rejects a row with %s', (description, cells, expectedCause) => {
  expect(readFabric(cells).errors).toEqual([expect.stringContaining(expectedCause)]);
});
