import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

function renderRow(fields) {
  const shoppingItem = [buildShoppingItem({ name: 'Cotton lace', ...fields })];
  return renderApp({ tab: 'Shopping', records: { shoppingItem } });
}

function runAccessibilityAction(actionLabel) {
  const row = screen.getByRole('button', { name: /^Cotton lace, / });
  const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  return fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

test('hides the swipe actions of a closed row from VoiceOver', async () => {
  await renderRow();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test.each(['fabric', 'notion'])('opens the %s form through the "To stock" action', async (kind) => {
  await renderRow({ kind });

  await runAccessibilityAction('To stock');

  expect(await screen.findByRole('button', { name: `Save ${kind}` })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cotton lace');
});

test('changes no record when "To stock" is cancelled', async () => {
  const { store } = await renderRow();
  const { records } = store.getState();

  await runAccessibilityAction('To stock');
  await pressButton('Cancel');

  expect(store.getState().records).toBe(records);
});

test('removes the item through the "Delete" action', async () => {
  await renderRow();

  await runAccessibilityAction('Delete');

  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
});

test('restores a deleted item on Undo', async () => {
  await renderRow();
  await runAccessibilityAction('Delete');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Cotton lace' })).toBeOnTheScreen();
});
