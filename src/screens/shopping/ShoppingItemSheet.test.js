import { act, screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressByRole,
  selectPickerOption,
} from '../../../dev/testing/interactions';
import {
  buildDirectoryEntry,
  buildProject,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { recordsPulled } from '../../store/records/recordActions';
import { saveSetting } from '../../store/settings/settingThunks';
import { selectShoppingItems } from '../../store/shopping/shoppingSelectors';

describe('adding', () => {
  async function openAddSheet(records) {
    const app = await renderApp({ tab: 'Shopping', records });
    await pressButton('New shopping item');
    return app;
  }

  test('saves every field', async () => {
    const shop = buildDirectoryEntry({ name: 'Mill End' });
    const project = buildProject({ name: 'Tea dress' });
    await openAddSheet({ directoryEntry: [shop], project: [project] });

    await fillField('Name', 'Shell buttons');
    await pressByRole('radio', 'Notion');
    await fillField('Amount', '8');
    await fillField('Price per piece', '0.6');
    await selectPickerOption('Shop', 'Mill End');
    await selectPickerOption('Project', 'Tea dress');
    await pressButton('Add to list');

    expect(
      await screen.findByLabelText('Shell buttons, 8 pcs · Mill End, €4.80'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Tea dress: €4.80')).toBeOnTheScreen();
  });

  test('offers no choice of unit for a fabric', async () => {
    await openAddSheet();

    expect(screen.queryByRole('radio', { name: 'Pieces' })).toBeNull();
  });

  test('measures a notion in yards when lengths are in yards', async () => {
    const { store } = await openAddSheet();
    await act(async () => store.dispatch(saveSetting('lengthUnit', 'yards')));

    await pressByRole('radio', 'Notion');
    await pressByRole('radio', 'Yards');

    expect(screen.getByLabelText('Price per yard')).toBeOnTheScreen();
  });

  test('shows the total while the price is typed', async () => {
    await openAddSheet();

    await fillField('Amount', '1.5');
    await fillField('Price per metre', '8');

    expect(screen.getByText('€12.00 in total')).toBeOnTheScreen();
  });

  test('shows the error of an invalid amount and saves nothing', async () => {
    const { store } = await openAddSheet();

    await fillField('Name', 'Cotton lawn');
    await fillField('Amount', '0');
    await pressButton('Add to list');

    expect(await screen.findByText('Amount must be more than 0')).toBeOnTheScreen();
    expect(selectShoppingItems(store.getState())).toEqual([]);
  });
});

describe('editing', () => {
  const lining = buildShoppingItem({ name: 'Cupro lining', amount: '2', estUnitPrice: '11.5' });

  async function openEditSheet() {
    const app = await renderApp({ tab: 'Shopping', records: { shoppingItem: [lining] } });
    await pressButton(/^Cupro lining, /);
    return app;
  }

  test('updates the row', async () => {
    await openEditSheet();

    await fillField('Amount', '3');
    await pressButton('Save');

    expect(await screen.findByLabelText('Cupro lining, 3 m, €34.50')).toBeOnTheScreen();
  });

  test('keeps a change that sync delivered while the sheet was open', async () => {
    const { store } = await openEditSheet();
    const entries = [{ type: 'shoppingItem', record: { ...lining, name: 'Silk lining' } }];
    await act(async () => store.dispatch(recordsPulled({ entries, cursor: null })));

    await fillField('Amount', '3');
    await pressButton('Save');

    expect(await screen.findByLabelText('Silk lining, 3 m, €34.50')).toBeOnTheScreen();
  });

  test('deletes the item', async () => {
    await openEditSheet();

    await pressButton('Delete');

    expect(await screen.findByText('Nothing to buy')).toBeOnTheScreen();
  });

  test('carries an edited amount into the stock form', async () => {
    await openEditSheet();

    await fillField('Amount', '2.5');
    await pressButton('To stock');

    expect(await screen.findByLabelText('Length bought')).toHaveDisplayValue('2.5');
  });
});
