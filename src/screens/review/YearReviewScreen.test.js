import { screen } from '@testing-library/react-native';

import { pressButton, selectPickerOption } from '../../../dev/testing/interactions';
import {
  buildDirectoryEntry,
  buildFabric,
  buildMaterialUse,
  buildProject,
} from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const linen = buildFabric({ name: 'Linen', purchasedM: '3', purchaseDate: '2026-03-04' });
const tote = buildProject({ name: 'Market tote', status: 'completed', finishDate: '2026-04-12' });

function renderReview(records) {
  return renderApp({ records, tab: 'Settings', tabRoute: { name: 'YearReview' } });
}

test('shows the four totals of the current year', async () => {
  await renderReview({
    fabric: [linen],
    project: [{ ...tote, sold: true, salePrice: '55' }],
    materialUse: [buildMaterialUse({ projectId: tote.id, itemId: linen.id, quantity: '2' })],
  });

  expect(screen.getByLabelText('Projects finished: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent on materials: €30.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue: €55.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit: €35.00')).toBeOnTheScreen();
});

test('switches to the year chosen in the picker', async () => {
  await renderReview({
    fabric: [linen, buildFabric({ purchasedM: '5', purchaseDate: '2024-08-01' })],
  });

  await selectPickerOption('Year', '2024');

  expect(screen.getByLabelText('Spent on materials: €50.00')).toBeOnTheScreen();
});

test.each([
  { quantity: '2', expected: 'Stash grew: 1 m' },
  { quantity: '3', expected: 'Difference: 0 m' },
  { quantity: '4.5', expected: 'Stash shrank: 1.5 m' },
])('shows "$expected" for 3 m bought and $quantity m used', async ({ quantity, expected }) => {
  const materialUse = [buildMaterialUse({ projectId: tote.id, itemId: linen.id, quantity })];

  await renderReview({ fabric: [linen], project: [tote], materialUse });

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

describe('an empty year', () => {
  test('leads to the fabric form when no year has data', async () => {
    await renderReview({});

    await pressButton('Add fabric');

    expect(await screen.findByRole('button', { name: 'Save fabric' })).toBeOnTheScreen();
  });

  test('leads to the latest year that has data', async () => {
    await renderReview({ fabric: [{ ...linen, purchaseDate: '2024-08-01' }] });

    await pressButton('Look back at 2024');

    expect(screen.getByLabelText('Spent on materials: €30.00')).toBeOnTheScreen();
  });
});

describe('the spending chart', () => {
  const lawn = buildFabric({ name: 'Lawn', purchasedM: '1', purchaseDate: '2026-04-20' });

  test('gives VoiceOver the total of every month, empty ones included', async () => {
    await renderReview({ fabric: [linen] });

    expect(screen.getByRole('button', { name: 'March: €30.00' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /: €0\.00$/ })).toHaveLength(11);
  });

  test('starts on the month with the highest total', async () => {
    await renderReview({ fabric: [linen, lawn] });

    expect(screen.getByText('March · €30.00')).toBeOnTheScreen();
  });

  test('shows the total and the purchases of a tapped month', async () => {
    await renderReview({ fabric: [linen, lawn] });

    await pressButton('April: €10.00');

    expect(screen.getByText('April · €10.00')).toBeOnTheScreen();
    expect(screen.getByText('Lawn')).toBeOnTheScreen();
    expect(screen.queryByText('Linen')).toBeNull();
  });

  test.each([
    ['Next month', '1 purchase in April'],
    ['Previous month', 'No purchases in February'],
  ])('steps from March with "%s"', async (buttonLabel, expectedHeading) => {
    await renderReview({ fabric: [linen, lawn] });
    await pressButton('March: €30.00');

    await pressButton(buttonLabel);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('lists a purchase whose shop is deleted', async () => {
    const shop = buildDirectoryEntry({ deleted: true });
    await renderReview({ fabric: [{ ...linen, shopId: shop.id }], directoryEntry: [shop] });

    await pressButton('March: €30.00');

    expect(screen.getByText('4 Mar · 3 m')).toBeOnTheScreen();
  });

  test('opens the item of a tapped purchase', async () => {
    await renderReview({ fabric: [linen] });
    await pressButton('March: €30.00');

    await pressButton(/Linen/);

    expect(await screen.findByRole('heading', { name: 'Linen' })).toBeOnTheScreen();
  });

  test('lists only the first 10 of 300 purchases', async () => {
    await renderReview({
      fabric: Array.from({ length: 300 }, () => buildFabric({ name: 'Lawn' })),
    });

    await pressButton(/^March: /);

    expect(screen.getAllByText('Lawn')).toHaveLength(10);
  });
});

describe('the finished projects', () => {
  test('open when tapped', async () => {
    await renderReview({ project: [tote] });

    await pressButton('Market tote');

    expect(await screen.findByRole('heading', { name: 'Market tote' })).toBeOnTheScreen();
  });

  test('are limited to the first 24 of 300', async () => {
    const project = Array.from({ length: 300 }, (_, index) => ({ ...tote, id: `tote-${index}` }));

    await renderReview({ project });

    expect(screen.getAllByText('Market tote')).toHaveLength(24);
  });
});
