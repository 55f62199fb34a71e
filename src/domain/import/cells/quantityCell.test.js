import { readCsv, readCsvRow } from '../../../../dev/testing/readCsv';

describe('fabric lengths', () => {
  test.each([
    [{ Length: '2 3/4 yds' }, '2.5146'],
    [{ Yards: '1½' }, '1.3716'],
    [{ Yards: '1-1/2' }, '1.3716'],
    [{ Metres: '1½' }, '1.5'],
    [{ Metres: '1,5' }, '1.5'],
    [{ Metres: '2.50E+00' }, '2.5'],
    [{ Length: '150 cm' }, '1.5'],
    [{ Length: '18"' }, '0.4572'],
    [{ Length: '１５０ｃｍ' }, '1.5'],
    [{ Length: '2', Unit: 'Yds.' }, '1.8288'],
    [{ 'Length (yd)': '150cm' }, '1.5'],
    [{ 'Yardage (m)': '2' }, '2'],
    [{ 'Metres left': '2' }, '2'],
  ])('reads %j as %s m', (cells, expectedMetres) => {
    expect(readCsvRow(cells)).toMatchObject({
      fields: { purchasedM: expectedMetres },
      questionKeys: [],
    });
  });

  test.each([
    ['', 'Metres: Enter an amount.'],
    ['0', 'Metres “0”: Amount must be more than 0.'],
    ['-1', 'Metres “-1”: Amount must be more than 0.'],
    ['2000000', 'Metres “2000000”: Amount must be 1,000,000 or less.'],
    ['about 2', 'Metres “about 2”: Not a number.'],
    ['2-3', 'Metres “2-3”: Not a number.'],
    ['44/45', 'Metres “44/45”: Not a number.'],
    ['2 x 1.5 m', 'Metres “2 x 1.5 m”: Not a number.'],
    ['3 pcs', 'Metres “3 pcs”: A fabric needs a length, not a number of pieces.'],
    ['#REF!', 'Metres “#REF!”: The spreadsheet shows an error here.'],
  ])('rejects the row with the length %j', (text, expectedError) => {
    expect(readCsvRow({ Metres: text }).errors).toEqual([expectedError]);
  });

  test('rejects a row with an unknown unit', () => {
    expect(readCsvRow({ Length: '2', Unit: 'FQ' }).errors).toEqual([
      'Unit “FQ”: Use m, cm, yd, in or pieces.',
    ]);
  });

  test('asks for the unit when nothing states it', () => {
    expect(readCsvRow({ Length: '2' })).toMatchObject({
      status: 'pending',
      questionKeys: ['lengthUnit'],
    });
  });

  test('asks for the unit when the header names two', () => {
    expect(readCsvRow({ 'Length (m/yd)': '2' }).questionKeys).toEqual(['lengthUnit']);
  });

  test('applies the answered unit only to lengths without one', () => {
    const { rows } = readCsv('Name,Length\nLinen,2\nSilk,2 m', {
      answers: { lengthUnit: 'yards' },
    });

    expect(rows.map(({ fields }) => fields.purchasedM)).toEqual(['1.8288', '2']);
  });

  test('reads equal numbers in the unit of their own row', () => {
    const { rows } = readCsv('Name,Length,Unit\nLinen,2,yd\nSilk,2,m');

    expect(rows.map(({ fields }) => fields.purchasedM)).toEqual(['1.8288', '2']);
  });
});

describe('three digits after a separator', () => {
  test('asks when no other number shows the decimal separator', () => {
    expect(readCsvRow({ Yards: '1.125' }).questionKeys).toEqual(['decimalSeparator']);
  });

  test('asks when the other numbers disagree', () => {
    expect(readCsv('Name;Yards\nLinen;1.125\nSilk;2.5\nWool;2,5').openQuestionCount).toBe(1);
  });

  test('follows the decimal separator of the other numbers', () => {
    expect(readCsv('Name,Yards\nLinen,1.125\nSilk,2.5').newRows[0].fields.purchasedM).toBe(
      '1.0287',
    );
  });

  test('always asks for a length in metres', () => {
    expect(readCsv('Name;Metres\nLinen;1,250\nSilk;2.5').questions).toMatchObject([
      { key: 'decimalSeparator', example: 'Row 2 has “1,250” under Metres.' },
    ]);
  });

  test.each([
    ['.', '1.234'],
    [',', '1234'],
  ])('reads 1.234 with the answer %j as %s', (decimalSeparator, expectedMetres) => {
    expect(
      readCsvRow({ Metres: '1.234' }, { answers: { decimalSeparator } }).fields.purchasedM,
    ).toBe(expectedMetres);
  });
});

describe('notion amounts', () => {
  test.each([
    [{ Qty: '12' }, 'pieces', '12'],
    [{ Qty: '12.0' }, 'pieces', '12'],
    [{ Qty: '3 spools' }, 'pieces', '3'],
    [{ Qty: '5', Unit: 'yd' }, 'metres', '4.572'],
  ])('reads %j in %s', (cells, unit, purchasedQty) => {
    expect(readCsvRow(cells, { kind: 'notion' }).fields).toMatchObject({ unit, purchasedQty });
  });

  test('says that amounts without a unit are pieces', () => {
    expect(readCsv('Name,Qty\nButtons,12', { kind: 'notion' }).notices).toEqual([
      expect.stringContaining('counted as pieces'),
    ]);
  });

  test.each([{ Qty: '2.5' }, { Length: '2' }])('asks for the length unit of %j', (cells) => {
    expect(readCsvRow(cells, { kind: 'notion' }).questionKeys).toEqual(['lengthUnit']);
  });

  test('rejects a fraction of a piece', () => {
    expect(readCsvRow({ Pieces: '2.5' }, { kind: 'notion' }).errors).toEqual([
      'Pieces “2.5”: Pieces must be a whole number.',
    ]);
  });
});

describe('remaining stock', () => {
  test.each([
    ['1', '0.9144'],
    ['50 cm', '0.5'],
    ['0', '0'],
    ['-1/2', '-0.4572'],
  ])('reads %j beside a length in yards as %s m', (text, expectedMetres) => {
    expect(readCsvRow({ Yards: '3', Left: text }).remaining).toBe(expectedMetres);
  });

  test('keeps an unreadable amount in the notes', () => {
    expect(readCsvRow({ Yards: '3', Left: 'scraps' })).toMatchObject({
      fields: { notes: 'Left: scraps' },
      warnings: ['Left “scraps”: Not a number. Kept in the notes.'],
    });
  });
});
