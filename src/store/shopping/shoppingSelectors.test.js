import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  buildDirectoryEntry,
  buildProject,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { PROJECT_QUEUE_ID } from '../../domain/projects/queue';
import { saveRecord } from '../records/saveRecords';
import {
  selectAssignableProjects,
  selectOpenShoppingItemsByProjectId,
  selectShoppingList,
  selectShoppingListText,
} from './shoppingSelectors';

const cape = buildProject({ name: 'Cape', status: 'want', queuedAt: '2026-01-01T00:00:00.000Z' });
const dress = buildProject({ name: 'Dress', status: 'want', queuedAt: '2026-02-01T00:00:00.000Z' });

function createState(records) {
  return createTestStore({ records: { project: [cape, dress], ...records } }).store.getState();
}

describe('selectShoppingList', () => {
  test('follows a reordered queue', () => {
    const shoppingItem = [cape, dress].map(({ id }) => buildShoppingItem({ projectId: id }));
    const { store } = createTestStore({ records: { project: [cape, dress], shoppingItem } });

    store.dispatch(
      saveRecord('projectQueue', { id: PROJECT_QUEUE_ID, projectIds: [dress.id, cape.id] }),
    );

    const { groups } = selectShoppingList(store.getState());
    expect(groups.map(({ name }) => name)).toEqual(['Dress', 'Cape']);
  });

  test('totals and counts the open items of every group', () => {
    const state = createState({
      shoppingItem: [
        buildShoppingItem({ amount: '1', estUnitPrice: '4.8', projectId: cape.id }),
        buildShoppingItem({ amount: '1', estUnitPrice: '4.5' }),
        buildShoppingItem({ bought: true }),
        buildShoppingItem({ deleted: true }),
      ],
    });

    expect(selectShoppingList(state)).toMatchObject({ total: '9.3', openCount: 2, boughtCount: 1 });
  });
});

describe('selectOpenShoppingItemsByProjectId', () => {
  test('has an entry only for a project with open items', () => {
    const openItem = buildShoppingItem({ projectId: cape.id });
    const state = createState({
      shoppingItem: [openItem, buildShoppingItem({ projectId: dress.id, bought: true })],
    });

    expect(selectOpenShoppingItemsByProjectId(state)).toEqual(new Map([[cape.id, [openItem]]]));
  });
});

describe('selectShoppingListText', () => {
  test('lists the open items by group, with their shops and the total', () => {
    const shop = buildDirectoryEntry({ name: 'Mill End' });
    const state = createState({
      directoryEntry: [shop],
      shoppingItem: [
        buildShoppingItem({ name: 'Lining', projectId: cape.id, shopId: shop.id }),
        buildShoppingItem({ name: 'Lawn', projectId: dress.id, bought: true }),
        buildShoppingItem({ name: 'Calico', amount: '1', estUnitPrice: '4.5' }),
      ],
    });

    expect(selectShoppingListText(state).split('\n\n')).toEqual([
      'Shopping list',
      'Cape\n- Lining: 2 m · Mill End · €23.00',
      'No project\n- Calico: 1 m · €4.50',
      'Total to pay: €27.50',
    ]);
  });

  test('omits prices that were not entered', () => {
    const state = createState({
      shoppingItem: [buildShoppingItem({ name: 'Calico', estUnitPrice: '0' })],
    });

    expect(selectShoppingListText(state)).toBe('Shopping list\n\nNo project\n- Calico: 2 m');
  });
});

describe('selectAssignableProjects', () => {
  const apron = buildProject({ name: 'Apron', status: 'inProgress' });
  const tote = buildProject({ name: 'Tote', status: 'completed' });

  test('lists the queue and then the projects in progress', () => {
    const state = createState({ project: [tote, apron, dress, cape] });

    expect(selectAssignableProjects(state, null)).toEqual([cape, dress, apron]);
  });

  test('includes a completed project that is the current one', () => {
    const state = createState({ project: [tote] });

    expect(selectAssignableProjects(state, tote.id)).toEqual([tote]);
  });
});
