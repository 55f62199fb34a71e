import { buildFabric } from '../../../dev/testing/recordBuilders';
import { findByArticleNo, searchStockItems } from './stockSearch';

const stockItems = [
  { name: 'Crêpe' },
  { name: 'шёлк' },
  { name: "Tailor's canvas (heavy)" },
  { name: 'Sage washed linen', articleNo: 'LN-2041' },
  { name: 'Weißer Batist', storagePlace: 'Blue box' },
  { name: 'Tartan', composition: [{ fibre: 'wool', percent: 100 }] },
].map((fields) => ({ record: buildFabric(fields) }));

test.each([
  ['crepe', ['Crêpe']],
  ['ШЁЛК', ['шёлк']],
  ['tailor’s', ["Tailor's canvas (heavy)"]],
  ['weisser', ['Weißer Batist']],
  ['ln-2', ['Sage washed linen']],
  ['2041', []],
  [' linen  sage ', ['Sage washed linen']],
  ['(', ["Tailor's canvas (heavy)"]],
  ['.*', []],
  ['blue box', ['Weißer Batist']],
  ['wool', ['Tartan']],
])('searching %j finds %j', (query, expectedNames) => {
  expect(searchStockItems(stockItems, query).map(({ record }) => record.name)).toEqual(
    expectedNames,
  );
});

test('finds a 13-digit article number by its barcode without the leading zero', () => {
  const stockItem = { record: buildFabric({ articleNo: '0036000291452' }) };

  expect(findByArticleNo([stockItem], '036000291452')).toBe(stockItem);
});
