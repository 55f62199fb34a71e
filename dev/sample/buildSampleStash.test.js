import { compareByCreation } from '../../src/domain/ordering';
import { calculateProfit } from '../../src/domain/projects/cost';
import { selectProjectCosts } from '../../src/store/projects/costSelectors';
import { selectQueuedProjects } from '../../src/store/projects/queueSelectors';
import { selectStockItems } from '../../src/store/stock/stockSelectors';
import { createTestStore } from '../testing/createTestStore';
import { buildSampleStash } from './buildSampleStash';

const stash = buildSampleStash(new Date('2027-01-01T09:00:00').getTime());
const state = createTestStore({ records: stash }).store.getState();

test('has Sage washed linen as its newest fabric', () => {
  expect([...stash.fabric].sort(compareByCreation).at(-1).name).toBe('Sage washed linen');
});

test.each([
  ['Sage washed linen', { remaining: '1.8', adjusted: '-0.2', used: '2' }],
  ['Honey gingham', { isLowStock: true }],
  ['Rust dot viscose', { planned: '3' }],
  ['Breton jersey', { isOverused: true }],
  ['Cherry gingham', { isUsedUp: true }],
])('gives %s the stock level %j', (name, expectedLevel) => {
  const stockItem = selectStockItems(state, 'fabric').find((item) => item.name === name);

  expect(stockItem).toMatchObject(expectedLevel);
});

test('queues four projects', () => {
  expect(selectQueuedProjects(state).map(({ name }) => name)).toEqual([
    'Tea dress',
    'Winter cape',
    'Pinafore',
    'Pyjama shorts',
  ]);
});

test('has one project sold at a loss', () => {
  const costs = selectProjectCosts(state);

  const projects = stash.project.filter(
    (project) => Number(calculateProfit(project, costs.get(project.id))) < 0,
  );

  expect(projects.map(({ name }) => name)).toEqual(['Olive chore jacket']);
});

test('has a sale in the current year on 1 January', () => {
  expect(stash.project).toContainEqual(
    expect.objectContaining({ sold: true, finishDate: '2027-01-01' }),
  );
});

test('has spending in the current year on 1 January', () => {
  expect(stash.restock.map(({ purchaseDate }) => purchaseDate)).toContain('2027-01-01');
});
