import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressByRole } from '../../../dev/testing/interactions';
import { buildNotion, buildRestock } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

function renderEditForm(notion, records) {
  return renderApp({
    records: { notion: [notion], ...records },
    route: { name: 'NotionForm', params: { itemId: notion.id } },
  });
}

test('saves a notion that is counted in metres', async () => {
  await renderApp({ tab: 'Notions', route: { name: 'NotionForm' } });

  await fillField('Name', 'Elastic');
  await pressByRole('radio', 'Metres');
  await fillField('Amount bought', '4.5');
  await pressButton('Save notion');

  expect(screen.getByRole('button', { name: /^Elastic, 4.5 m left/ })).toBeOnTheScreen();
});

test('refuses a stored length as a fractional number of pieces', async () => {
  await renderEditForm(buildNotion({ unit: 'metres', purchasedQty: '2.5' }));

  await pressByRole('radio', 'Pieces');
  await pressButton('Save notion');

  expect(screen.getByText('Pieces must be a whole number')).toBeOnTheScreen();
});

test('explains that the unit is fixed once the notion has history', async () => {
  const notion = buildNotion();

  await renderEditForm(notion, {
    restock: [buildRestock({ itemKind: 'notion', itemId: notion.id })],
  });

  expect(screen.queryByRole('radio', { name: 'Metres' })).toBeNull();
  expect(screen.getByText(/Counted in pieces. This cannot change/)).toBeOnTheScreen();
});
