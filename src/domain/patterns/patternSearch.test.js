import { buildPattern } from '../../../dev/testing/recordBuilders';
import { createPatternSearchText, filterPatternSummaries, listCoveredSizes } from './patternSearch';

const PATTERNS = [
  buildPattern({ name: 'Crêpe dress', source: 'Spring issue', sizes: ['10', '12'] }),
  buildPattern({ name: 'Moor cape', notes: 'Needs wool', sizes: ['s', 'm'] }),
  buildPattern({ name: 'Shirt dress', source: null, sizes: ['8', '10'] }),
];

test.each([
  ['crepe', [], ['Crêpe dress']],
  ['spring dress', [], ['Crêpe dress']],
  ['wool', [], ['Moor cape']],
  ['null', [], []],
  ['.*', [], []],
  ['', ['10'], ['Crêpe dress', 'Shirt dress']],
  ['', ['8', 'm'], ['Moor cape', 'Shirt dress']],
  ['', ['1'], []],
  ['dress', ['8', 'm'], ['Shirt dress']],
])('the query %j with sizes %j matches %j', (query, sizes, expectedNames) => {
  const summaries = PATTERNS.map((pattern) => ({
    pattern,
    searchText: createPatternSearchText(pattern),
  }));

  const matches = filterPatternSummaries(summaries, { query, sizes });

  expect(matches.map(({ pattern }) => pattern.name)).toEqual(expectedNames);
});

test('lists each covered size once, in natural order', () => {
  expect(listCoveredSizes(PATTERNS)).toEqual(['8', '10', '12', 's', 'm']);
});
