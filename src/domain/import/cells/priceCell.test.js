import { readCsvRow } from '../../../../dev/testing/readCsv';

function readPriceRow(cells, options) {
  return readCsvRow({ Metres: '2', ...cells }, options);
}

describe('prices', () => {
  test.each([
    [{ 'Unit price': '€12.50' }, '12.5'],
    [{ 'Unit price': '12,50\u00a0€' }, '12.5'],
    [{ 'Unit price': 'EUR 1.234,50' }, '1234.5'],
    [{ 'Unit price': '1\u202f234,5' }, '1234.5'],
    [{ 'Unit price': '12,-' }, '12'],
    [{ 'Unit price': 'gift' }, '0'],
    [{ 'Unit price': '' }, '0'],
    [{ Price: '0.00' }, '0'],
    [{ Price: '12.50/m' }, '12.5'],
    [{ Price: '€9.1440 per yard' }, '10'],
    [{ 'Price per yard': '9.1440' }, '10'],
    [{ 'Total cost': '25' }, '12.5'],
    [{ 'Unit price': '12.50', 'Total cost': '25' }, '12.5'],
  ])('reads %j for 2 m as %s a metre', (cells, pricePerM) => {
    expect(readPriceRow(cells)).toMatchObject({
      fields: { pricePerM },
      warnings: [],
      questionKeys: [],
    });
  });

  test('reads a unit price beside centimetres as a price per metre', () => {
    expect(readCsvRow({ Length: '150 cm', 'Unit price': '10' }).fields.pricePerM).toBe('10');
  });

  test('prefers the total to a unit price that was rounded from it', () => {
    const cells = { Pieces: '300', 'Unit price': '0.0032', 'Total cost': '0.95' };

    expect(readCsvRow(cells, { kind: 'notion' }).fields.unitPrice).toBe('0.0031666667');
  });

  test('keeps a total that contradicts the unit price in the notes', () => {
    expect(readPriceRow({ 'Unit price': '10', 'Total cost': '25' }).fields).toMatchObject({
      pricePerM: '10',
      notes: 'Total cost: 25',
    });
  });

  test.each(['-5', '€-5', '(5.00)', '10-12', 'about 10', '5/pc', '2000000000'])(
    'keeps the price %j in the notes, with a warning',
    (text) => {
      expect(readPriceRow({ 'Unit price': text })).toMatchObject({
        fields: { pricePerM: '0', notes: `Unit price: ${text}` },
        warnings: [expect.stringContaining(text)],
      });
    },
  );
});

describe('a column named only Price', () => {
  test('asks what the prices are for', () => {
    expect(readPriceRow({ Price: '10' })).toMatchObject({
      status: 'pending',
      questionKeys: ['priceBasis'],
    });
  });

  test('asks together with the length unit', () => {
    expect(readCsvRow({ Length: '2', Price: '10' }).questionKeys).toEqual([
      'lengthUnit',
      'priceBasis',
    ]);
  });

  test.each([
    ['unit', '10'],
    ['total', '5'],
  ])('reads 10 for 2 m with the answer %j as %s a metre', (priceBasis, expectedPrice) => {
    expect(readPriceRow({ Price: '10' }, { answers: { priceBasis } }).fields.pricePerM).toBe(
      expectedPrice,
    );
  });
});

describe('another currency', () => {
  test.each([
    { 'Unit price': '$10' },
    { 'Unit price': '10 HUF' },
    { 'Unit price (£)': '10' },
    { 'Price per metre (HUF)': '10' },
    { 'Unit price': '10', Currency: 'usd' },
  ])('asks about %j in an app that uses euros', (cells) => {
    expect(readPriceRow(cells).questionKeys).toEqual(['foreignPrices']);
  });

  test('accepts a sign that several currencies share', () => {
    expect(readPriceRow({ 'Unit price': '$10' }, { currency: 'CAD' }).status).toBe('new');
  });

  test.each([
    ['keep', { pricePerM: '10', notes: null }],
    ['notes', { pricePerM: '0', notes: 'Unit price: $10' }],
  ])('applies the answer %j', (foreignPrices, expectedFields) => {
    expect(
      readPriceRow({ 'Unit price': '$10' }, { answers: { foreignPrices } }).fields,
    ).toMatchObject(expectedFields);
  });
});
