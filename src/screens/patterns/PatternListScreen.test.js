import { screen, within } from '@testing-library/react-native';

import { fillField, pressButton, pressByRole } from '../../../dev/testing/interactions';
import { buildPattern, buildProject } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const dress = buildPattern({ name: 'Marlow dress', source: 'Spring issue', sizes: ['10', '12'] });
const PATTERNS = [
  dress,
  buildPattern({ name: 'Moor cape', sizes: ['s', 'm'] }),
  buildPattern({ name: 'Wrap skirt', sizes: ['8', '10'] }),
];

function renderPatternList(records = { pattern: PATTERNS }) {
  return renderApp({ tab: 'Projects', tabRoute: { name: 'PatternList' }, records });
}

function listVisibleNames() {
  return PATTERNS.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

async function filterBySizes(sizeLabels) {
  await pressButton(/^Filter by size/);
  for (const sizeLabel of sizeLabels) {
    await pressByRole('checkbox', sizeLabel);
  }
  await pressButton(/^Show \d+ pattern/);
}

test('the empty state opens the pattern form', async () => {
  await renderPatternList({});

  await pressButton('Add pattern');

  expect(screen.getByRole('button', { name: 'Save pattern' })).toBeOnTheScreen();
});

test('a row shows the source, the project count and the size range', async () => {
  await renderPatternList({ pattern: PATTERNS, project: [buildProject({ patternId: dress.id })] });

  const row = within(screen.getByRole('button', { name: /Marlow dress/ }));
  expect(row.getByText('Spring issue')).toBeOnTheScreen();
  expect(row.getByText('1 project')).toBeOnTheScreen();
  expect(row.getByText('Sizes 10–12')).toBeOnTheScreen();
});

test('a row opens its pattern', async () => {
  await renderPatternList();

  await pressButton(/Moor cape/);

  expect(screen.getByRole('heading', { name: 'Moor cape' })).toBeOnTheScreen();
});

test('filters by the search text', async () => {
  await renderPatternList();

  await fillField('Search patterns', 'spring');

  expect(listVisibleNames()).toEqual(['Marlow dress']);
  expect(screen.getByText('1 of 3 patterns')).toBeOnTheScreen();
});

test('the size filter offers each size once, in natural order', async () => {
  await renderPatternList();

  await pressButton('Filter by size: All sizes');

  const labels = screen
    .getAllByRole('checkbox')
    .map((chip) => within(chip).getByText(/./).props.children);
  expect(labels).toEqual(['8', '10', '12', 'S', 'M']);
});

test('shows the patterns that have any of the selected sizes', async () => {
  await renderPatternList();

  await filterBySizes(['12', 'M']);

  expect(listVisibleNames()).toEqual(['Marlow dress', 'Moor cape']);
});

test('removes one size from the filter through its chip', async () => {
  await renderPatternList();
  await filterBySizes(['12', 'M']);

  await pressButton('Stop filtering by size M');

  expect(listVisibleNames()).toEqual(['Marlow dress']);
});

test('the no-results state clears both the search and the size filter', async () => {
  await renderPatternList();
  await filterBySizes(['M']);
  await fillField('Search patterns', 'skirt');

  await pressButton('Show all patterns');

  expect(listVisibleNames()).toEqual(['Marlow dress', 'Moor cape', 'Wrap skirt']);
});

test('has a back button beside the size filter', async () => {
  await renderPatternList();

  await pressButton('Go back');

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});
