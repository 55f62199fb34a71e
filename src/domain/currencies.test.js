import { formatSampleAmount, listCurrencies, searchCurrencies } from './currencies';

function listCodes(currencies) {
  return currencies.map(({ code }) => code);
}

test('lists the pinned currency first and the others by name', () => {
  expect(listCodes(listCurrencies('GBP')).slice(0, 4)).toEqual(['GBP', 'AFN', 'ALL', 'DZD']);
});

test('lists each currency once', () => {
  const codes = listCodes(listCurrencies('EUR'));

  expect(new Set(codes).size).toBe(codes.length);
});

test('lists a pinned currency that no country uses, under its code', () => {
  expect(listCurrencies('HRK')[0]).toMatchObject({ code: 'HRK', name: 'HRK' });
});

test.each(['XAU', 'XDR', 'XTS', 'XXX', 'USN', 'CHW', 'CLF', 'MXV'])(
  'omits the non-circulating code %s',
  (code) => {
    expect(listCodes(listCurrencies('EUR'))).not.toContain(code);
  },
);

test.each([
  ['jpy', 'JPY'],
  ['dollar canadian', 'CAD'],
  ['Germany', 'EUR'],
  ['sao tome', 'STN'],
  ['€', 'EUR'],
])('the query %j finds only %s', (query, expectedCode) => {
  expect(listCodes(searchCurrencies(listCurrencies('GBP'), query))).toEqual([expectedCode]);
});

test.each([
  ['EUR', '€1,250.00'],
  ['JPY', '¥1,250'],
  ['KWD', 'KWD\u00a01,250.000'],
])('formats the sample amount of %s with its own decimals', (code, expectedText) => {
  expect(formatSampleAmount(code, 'en-US')).toBe(expectedText);
});
