import { buildProject, buildShoppingItem } from '../../../dev/testing/recordBuilders';
import { groupShoppingItems, sortShoppingItems } from './shoppingGroups';

function listNames(records) {
  return records.map(({ name }) => name);
}

describe('sortShoppingItems', () => {
  test('orders open items by creation', () => {
    const shoppingItems = [
      buildShoppingItem({ name: 'Newer', createdAt: '2026-02-01T00:00:00.000Z' }),
      buildShoppingItem({ name: 'Older', createdAt: '2026-01-01T00:00:00.000Z' }),
    ];

    expect(listNames(sortShoppingItems(shoppingItems))).toEqual(['Older', 'Newer']);
  });

  test('puts bought items below open ones', () => {
    const shoppingItems = [
      buildShoppingItem({ name: 'Bought', bought: true, createdAt: '2026-01-01T00:00:00.000Z' }),
      buildShoppingItem({ name: 'Open' }),
    ];

    expect(listNames(sortShoppingItems(shoppingItems))).toEqual(['Open', 'Bought']);
  });

  test('orders bought items from the latest, and one without boughtAt last', () => {
    const shoppingItems = [
      buildShoppingItem({ name: 'Unknown', bought: true }),
      buildShoppingItem({ name: 'Earlier', bought: true, boughtAt: '2026-04-01T00:00:00.000Z' }),
      buildShoppingItem({ name: 'Later', bought: true, boughtAt: '2026-05-01T00:00:00.000Z' }),
    ];

    expect(listNames(sortShoppingItems(shoppingItems))).toEqual(['Later', 'Earlier', 'Unknown']);
  });
});

describe('groupShoppingItems', () => {
  function listGroups(shoppingItems, projects, queuedProjects = []) {
    return groupShoppingItems(shoppingItems, {
      projectsById: Object.fromEntries(projects.map((project) => [project.id, project])),
      queuePositions: new Map(queuedProjects.map(({ id }, index) => [id, index + 1])),
      currencyDecimals: 2,
    });
  }

  test('orders groups by queue position, then by name, then "No project"', () => {
    const projects = ['Cape', 'Dress', 'blouse', 'Apron'].map((name) => buildProject({ name }));
    const [cape, dress] = projects;
    const projectItems = projects.map(({ id }) => buildShoppingItem({ projectId: id }));

    const groups = listGroups([buildShoppingItem(), ...projectItems], projects, [dress, cape]);

    expect(listNames(groups)).toEqual(['Dress', 'Cape', 'Apron', 'blouse', 'No project']);
  });

  test('gives each group the subtotal of its own open items', () => {
    const project = buildProject();
    const shoppingItems = [
      buildShoppingItem({ projectId: project.id, amount: '2', estUnitPrice: '3' }),
      buildShoppingItem({ projectId: project.id, bought: true }),
      buildShoppingItem({ amount: '1', estUnitPrice: '4.5' }),
    ];

    const groups = listGroups(shoppingItems, [project]);

    expect(groups.map(({ subtotal }) => subtotal)).toEqual(['6', '4.5']);
  });

  test('collects items whose project is absent, null, dangling or deleted in one group', () => {
    const deletedProject = buildProject({ deleted: true });
    const projectIds = [undefined, null, 'dangling-id', deletedProject.id];
    const shoppingItems = projectIds.map((projectId) => buildShoppingItem({ projectId }));

    const groups = listGroups(shoppingItems, [deletedProject]);

    expect(listNames(groups)).toEqual(['No project']);
    expect(groups[0].shoppingItems).toHaveLength(4);
  });

  test('has no group without items', () => {
    expect(listGroups([], [buildProject()])).toEqual([]);
  });
});
