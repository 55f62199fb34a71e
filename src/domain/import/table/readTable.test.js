import { zipSync } from 'fflate';

import { readCsv, readCsvTable } from '../../../../dev/testing/readCsv';
import { MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT } from './fileLimits';
import { readTable } from './readTable';

const HEADER = 'Name,Length (m),Notes';
const LINEN_ROW = 'Linen,2.5,"Soft, washed"';
const CREPE_ROW = 'Crêpe,3,';
const CLEAN_CSV = `${HEADER}\n${LINEN_ROW}\n${CREPE_ROW}\n`;

function readFields(text) {
  return readCsv(text).rows.map(({ fields }) => fields);
}

describe('file layout', () => {
  test.each([
    ['commas', CLEAN_CSV],
    ['semicolons and decimal commas', 'Name;Length (m);Notes\nLinen;2,5;Soft, washed\nCrêpe;3;'],
    ['tabs', 'Name\tLength (m)\tNotes\nLinen\t2.5\tSoft, washed\nCrêpe\t3\t'],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', `${HEADER}\r\n${LINEN_ROW}\r${CREPE_ROW}\n`],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['a sep= line', `sep=,\n${CLEAN_CSV}`],
    ['a title', `Fabric\nDate,2024-05-01\n\n${CLEAN_CSV}`],
    ['group names above the header', `Fabric,Purchase,\n${CLEAN_CSV}`],
    [
      'headers in capitals with stray spaces',
      ` NAME ,LENGTH  (M) ,notes\n${LINEN_ROW}\n${CREPE_ROW}`,
    ],
    ['units under the header', `Name,Length,Notes\n,m,\n${LINEN_ROW}\n${CREPE_ROW}`],
    ['empty rows', `${HEADER}\n\n${LINEN_ROW}\n,,\n  \n${CREPE_ROW}\n,,\n`],
    ['a repeated header', `${HEADER}\n${LINEN_ROW}\n${HEADER}\n${CREPE_ROW}`],
    ['a totals row with a remark', `${CLEAN_CSV}Grand total,5.5,Counted in May`],
    ['a totals row', `${CLEAN_CSV}Total:,5.5 m,`],
    [
      'a space after each delimiter',
      'Name, Length (m), Notes\nLinen, 2.5, "Soft, washed"\nCrêpe, 3, ',
    ],
    ['a delimiter after each data row', `${HEADER}\n${LINEN_ROW},\n${CREPE_ROW},`],
    ['a short last row', `${HEADER}\n${LINEN_ROW}\nCrêpe,3`],
  ])('reads a file with %s', (description, text) => {
    expect(readFields(text)).toMatchObject([
      { name: 'Linen', purchasedM: '2.5', notes: 'Soft, washed' },
      { name: 'Crêpe', purchasedM: '3', notes: null },
    ]);
  });

  test('numbers rows as a spreadsheet does', () => {
    const { table } = readCsvTable(`My stash\n\n${HEADER}\nLinen,2,"Two\nlines"\n\n${CREPE_ROW}`);

    expect(table.rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  test('keeps the spaces before quotes inside a quoted cell', () => {
    expect(readFields(`${HEADER}\nLinen,2,"Label, ""dry clean"""`)[0].notes).toBe(
      'Label, "dry clean"',
    );
  });

  test('keeps an item that is named Total', () => {
    expect(readFields(`${HEADER}\nTotal,2,A bold print`)[0].name).toBe('Total');
  });

  test('reports a row that an unquoted decimal comma has shifted', () => {
    const { rows } = readCsv(`${HEADER}\nLinen,2,5,\n${CREPE_ROW}`);

    expect(rows[0].errors).toEqual([expect.stringContaining('more cells than there are columns')]);
  });

  test('finds a header with unknown names under a title', () => {
    const { table } = readCsvTable('Stoffe\nStoff;Länge;Preis\nLeinen;2,5;18,50\nSeide;1,5;9,90');

    expect(table.columns.map(({ header }) => header)).toEqual(['Stoff', 'Länge', 'Preis']);
  });

  test('keeps the first row of a file without a header', () => {
    const { table } = readCsvTable('Linen,2.5\nSilk,3');

    expect(table.columns[0]).toMatchObject({ header: 'Column 1', sampleText: 'Linen' });
  });
});

describe('refused files', () => {
  test.each([
    ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from(`${HEADER}\n${LINEN_ROW}`, 'utf16le')],
    ['a workbook', zipSync({ 'xl/workbook.xml': new Uint8Array(64) })],
  ])('asks for CSV UTF-8 when given %s', (description, bytes) => {
    expect(readTable(Uint8Array.from(bytes)).error).toContain('“CSV UTF-8”');
  });

  test.each(['', '\n,,\n', HEADER])('reports that %j has no rows', (text) => {
    expect(readCsvTable(text).error).toBe('This file has no rows to import.');
  });

  test('names the row of an unclosed quote', () => {
    expect(readCsvTable(`${HEADER}\n${CREPE_ROW}\n"Linen,2,\nSilk,1,`).error).toMatch(/^Row 3 /);
  });

  test('refuses a file past the size limit', () => {
    expect(readTable(new Uint8Array(MAX_FILE_BYTES + 1)).error).toContain('10 MB');
  });

  test.each([MAX_ROW_COUNT + 1, MAX_ROW_COUNT * 10])('refuses %i rows', (rowCount) => {
    expect(readCsvTable(`${HEADER}\n${'Linen,2,\n'.repeat(rowCount)}`).error).toContain(
      '20,000 rows',
    );
  });

  test('does not count empty rows towards the row limit', () => {
    const text = `${HEADER}\n${'Linen,2,\n'.repeat(MAX_ROW_COUNT)}${',,\n'.repeat(100_000)}`;

    expect(readCsvTable(text).table.rows).toHaveLength(MAX_ROW_COUNT);
  });

  test('refuses a file past the column limit', () => {
    expect(readCsvTable(`${HEADER}${',Extra'.repeat(MAX_COLUMN_COUNT)}\nLinen,2`).error).toContain(
      '256 columns',
    );
  });
});
