import { readCsv, readCsvRow } from '../../../../dev/testing/readCsv';

function readDateRow(text, options) {
  return readCsvRow({ Metres: '2', Date: text }, options);
}

function readDates(texts) {
  return readCsv(['Name,Metres,Date', ...texts.map((text) => `Linen,2,${text}`)].join('\n'));
}

test.each([
  '2024-09-23',
  '2024/9/23',
  '20240923',
  '2024-09-23T23:30:00Z',
  '23/09/2024',
  '9/23/24',
  '9/23/2024 4:15 PM',
  '23.09.2024',
  '23-Sep-24',
  '23 SEPT 2024',
  '23rd of September 2024',
  'Monday, September 23, 2024',
  '45558',
])('reads %j as 23 September 2024', (text) => {
  expect(readDateRow(text).fields).toMatchObject({
    purchaseDate: '2024-09-23',
    excludedFromSpending: false,
  });
});

test.each(['2019', 'March 2024', 'Mar-24', '03/2024', '31/02/2024', 'last summer'])(
  'keeps %j in the notes and the row out of spending',
  (text) => {
    expect(readDateRow(text).fields).toMatchObject({
      purchaseDate: null,
      excludedFromSpending: true,
      notes: `Date: ${text}`,
    });
  },
);

test.each(['', 'n/a', '?'])('marks a row with the date %j as already in the stash', (text) => {
  expect(readDateRow(text).fields).toMatchObject({ excludedFromSpending: true, notes: null });
});

test.each([
  ['24/03/2024', '2024-02-01'],
  ['03/24/2024', '2024-01-02'],
])('takes the order of day and month from %s in another row', (otherText, expectedDate) => {
  expect(readDates(['01/02/2024', otherText]).newRows[0].fields.purchaseDate).toBe(expectedDate);
});

test('asks once when no date shows the order', () => {
  expect(readDates(['01/02/2024', '03/04/2024']).questions).toMatchObject([
    { key: 'dateOrder', rowNumber: 2 },
  ]);
});

test('asks when other dates show both orders', () => {
  expect(readDates(['01/02/2024', '24/03/2024', '03/24/2024']).openQuestionCount).toBe(1);
});

test('does not ask when the day equals the month', () => {
  expect(readDateRow('05/05/2024').questionKeys).toEqual([]);
});

test.each([
  ['dayFirst', '2024-02-01'],
  ['monthFirst', '2024-01-02'],
])('reads 01/02/2024 with the answer %s', (dateOrder, expectedDate) => {
  expect(readDateRow('01/02/2024', { answers: { dateOrder } }).fields.purchaseDate).toBe(
    expectedDate,
  );
});

test('takes the order of day and month from the header', () => {
  const { fields } = readCsvRow({ Metres: '2', 'Date (MM/DD/YYYY)': '01/02/2024' });

  expect(fields.purchaseDate).toBe('2024-01-02');
});

test.each([
  [undefined, null],
  ['first', '2024-03-15'],
  ['last', '2015-03-24'],
])('reads 24-03-15 with the year position %s as %s', (yearPosition, expectedDate) => {
  expect(readDateRow('24-03-15', { answers: { yearPosition } }).fields.purchaseDate).toBe(
    expectedDate,
  );
});
