import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import ReorderableList from 'react-native-reorderable-list';

import { pressButton, selectMenuItem } from '../../../../dev/testing/interactions';
import { buildProject } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createProject } from '../../../store/projects/projectThunks';
import { selectQueuedProjects } from '../../../store/projects/queueSelectors';

jest.mock('expo-haptics');

const PROJECTS = ['Apron', 'Blouse', 'Cape'].map((name) =>
  buildProject({ id: name, name, status: 'want' }),
);

async function openQueueEditor() {
  const { store } = await renderApp({ records: { project: PROJECTS }, tab: 'Projects' });
  await selectMenuItem(/^Status filter/, 'Want to sew');
  await pressButton('Reorder queue');
  return store;
}

function dropLastRowAtTop() {
  return fireEventAsync(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from: 2, to: 0 });
}

function listQueuedNames(store) {
  return selectQueuedProjects(store.getState()).map(({ name }) => name);
}

test('Done saves the new order', async () => {
  const store = await openQueueEditor();
  await dropLastRowAtTop();

  await pressButton('Done');

  expect(listQueuedNames(store)).toEqual(['Cape', 'Apron', 'Blouse']);
});

test('Cancel discards the new order', async () => {
  const store = await openQueueEditor();
  await dropLastRowAtTop();

  await pressButton('Cancel');

  expect(listQueuedNames(store)).toEqual(['Apron', 'Blouse', 'Cape']);
});

test('a drop gives haptic feedback', async () => {
  await openQueueEditor();
  impactAsync.mockClear();

  await dropLastRowAtTop();

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['moveUp', 'Blouse, 1st'],
  ['moveDown', 'Blouse, 3rd'],
])('the VoiceOver action %s moves a project by one position', async (actionName, expectedLabel) => {
  await openQueueEditor();

  await fireEventAsync(screen.getByLabelText('Blouse, 2nd'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['Apron, 1st', 'Move down'],
  ['Cape, 3rd', 'Move up'],
])('"%s" offers only "%s"', async (rowLabel, actionLabel) => {
  await openQueueEditor();

  expect(screen.getByLabelText(rowLabel).props.accessibilityActions).toMatchObject([
    { label: actionLabel },
  ]);
});

test('a project that is queued during reordering is saved at the end', async () => {
  const store = await openQueueEditor();
  await dropLastRowAtTop();
  await act(async () => store.dispatch(createProject({ name: 'Dress', status: 'want' })));

  await pressButton('Done');

  expect(listQueuedNames(store)).toEqual(['Cape', 'Apron', 'Blouse', 'Dress']);
});
