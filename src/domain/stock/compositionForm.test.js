import { appendRemainderRow, parseCompositionRows, suggestFibres } from './compositionForm';

function buildRows(percentsByFibre) {
  return Object.entries(percentsByFibre).map(([fibre, percent]) => ({ fibre, percent }));
}

test('accepts no rows as an unknown composition', () => {
  expect(parseCompositionRows([])).toEqual({ value: [] });
});

test.each([
  [{ Viscose: '60', Linen: '30' }, 'Composition must total 100%'],
  [{ Cotton: '50', 'cotton ': '50' }, 'Each fibre can appear only once'],
  [{ Cotton: '97.5', Elastane: '2.5' }, 'Percentages must be whole numbers from 1 to 100'],
  [{ Cotton: '100', Elastane: '0' }, 'Percentages must be whole numbers from 1 to 100'],
  [{ ' ': '100' }, 'Name each fibre'],
])('rejects %j with "%s"', (percentsByFibre, expectedError) => {
  expect(parseCompositionRows(buildRows(percentsByFibre)).error).toBe(expectedError);
});

test('rejects more than 20 fibres', () => {
  const rows = [...'abcdefghijklmnopqrstu'].map((fibre) => ({ fibre, percent: '1' }));

  expect(parseCompositionRows(rows).error).toBe('Use 20 fibres or fewer');
});

test('expands label text that was left in a fibre field', () => {
  expect(parseCompositionRows(buildRows({ '70% wool 30% nylon': '100' })).value).toEqual([
    { fibre: 'wool', percent: 70 },
    { fibre: 'nylon', percent: 30 },
  ]);
});

test('keeps a number that is part of a fibre name', () => {
  expect(parseCompositionRows(buildRows({ 'Nylon 6': '100' })).value).toEqual([
    { fibre: 'nylon 6', percent: 100 },
  ]);
});

test('prefills a new row with the remainder', () => {
  expect(appendRemainderRow(buildRows({ Wool: '70' })).at(-1)).toEqual({
    fibre: '',
    percent: '30',
  });
});

test('suggests only fibres that are not listed yet', () => {
  expect(suggestFibres('l', buildRows({ Linen: '50', l: '50' }))).toEqual(['Lyocell']);
});
