import { screen } from '@testing-library/react-native';

import { fillField, pressAlertButton, pressButton } from '../../../dev/testing/interactions';
import {
  buildDirectoryEntry,
  buildFabric,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const millEnd = buildDirectoryEntry({ name: 'Mill End' });
const RECORDS = {
  directoryEntry: [millEnd, buildDirectoryEntry({ name: 'Market' })],
  fabric: [buildFabric({ name: 'Sage linen', shopId: millEnd.id })],
  shoppingItem: [buildShoppingItem({ name: 'Cupro lining', shopId: millEnd.id })],
};

function renderShops(records = RECORDS) {
  const tabRoute = { name: 'Directory', params: { directoryType: 'shop' } };
  return renderApp({ tab: 'Settings', tabRoute, records });
}

async function deleteUsedShop() {
  const { services } = await renderShops();
  await pressButton('Delete Mill End');
  await pressAlertButton(services, 'Delete');
}

test('shows how many items use each entry', async () => {
  await renderShops();

  expect(screen.getByRole('button', { name: 'Rename Mill End, 2 items' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rename Market, Not used' })).toBeOnTheScreen();
});

test('adds the first entry from the empty state', async () => {
  await renderShops({});

  await pressButton('Add shop');
  await fillField('Name', ' Wool Hall ');
  await pressButton('Add');

  expect(await screen.findByText('Wool Hall')).toBeOnTheScreen();
});

test.each([
  ['a new entry', 'New shop', 'Add'],
  ['a renamed entry', /^Rename Market/, 'Save'],
])(
  'rejects a duplicate name for %s and keeps the text',
  async (description, openLabel, saveLabel) => {
    await renderShops();

    await pressButton(openLabel);
    await fillField('Name', 'MILL END');
    await pressButton(saveLabel);

    expect(await screen.findByText('“Mill End” is already in this list')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('MILL END');
  },
);

test('a renamed entry keeps its items', async () => {
  await renderShops();

  await pressButton(/^Rename Mill End/);
  await fillField('Name', 'The Mill');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Rename The Mill, 2 items' })).toBeOnTheScreen();
});

test('deletes an unused entry without a confirmation', async () => {
  await renderShops();

  await pressButton('Delete Market');

  expect(screen.queryByText('Market')).not.toBeOnTheScreen();
});

test('asks before deleting an entry in use', async () => {
  const { services } = await renderShops();

  await pressButton('Delete Mill End');

  expect(services.alerts.currentAlert).toMatchObject({
    title: 'Delete “Mill End”?',
    message: 'It is used by 2 items, which will be kept without this shop.',
  });
});

test('keeps the entry when its deletion is canceled', async () => {
  const { services } = await renderShops();
  await pressButton('Delete Mill End');

  await pressAlertButton(services, 'Cancel');

  expect(screen.getByText('Mill End')).toBeOnTheScreen();
});

test('Undo restores a deleted entry together with its items', async () => {
  await deleteUsedShop();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Rename Mill End, 2 items' })).toBeOnTheScreen();
});

test('the fabric of a deleted shop still opens, with no shop', async () => {
  await deleteUsedShop();

  await pressButton(/^Fabrics/);
  await pressButton(/Sage linen/);
  await pressButton('Edit');

  expect(await screen.findByRole('button', { name: 'Shop: None' })).toBeOnTheScreen();
});

test('the shopping item of a deleted shop still opens, with no shop', async () => {
  await deleteUsedShop();

  await pressButton(/^Shopping/);
  await pressButton(/^Cupro lining/);

  expect(await screen.findByRole('button', { name: 'Shop: None' })).toBeOnTheScreen();
});
