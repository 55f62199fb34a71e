import { parseComposition } from './composition';

test.each([
  '70% wool 30% nylon',
  'Wool 70, nylon 30',
  '70%wool/30%nylon',
  'Wool: 70%; Nylon: 30%',
  '70 % wool and 30 % nylon',
  '70% Wool\n30% Nylon.',
])('parses %j', (text) => {
  expect(parseComposition(text)).toEqual([
    { fibre: 'wool', percent: 70 },
    { fibre: 'nylon', percent: 30 },
  ]);
});

test('keeps a fibre name of several words', () => {
  expect(parseComposition('100% organic cotton')).toEqual([
    { fibre: 'organic cotton', percent: 100 },
  ]);
});

test.each(['', 'wool', '70 30', 'wool 70 nylon'])('returns null for %j', (text) => {
  expect(parseComposition(text)).toBeNull();
});
