import { MAX_PLANNED_PROJECT_COUNT } from '../../src/domain/limits';
import { FABRIC_COUNTS, generateStash } from './generateStash';

test('generates the record counts of a large real stash by default', () => {
  const counts = Object.entries(generateStash()).map(([type, records]) => [type, records.length]);

  expect(Object.fromEntries(counts)).toEqual({
    directoryEntry: 6,
    fabric: 500,
    notion: 500,
    project: 200,
    pattern: 200,
    materialUse: 1500,
    restock: 150,
    stockAdjustment: 150,
    shoppingItem: 50,
  });
});

test('generates equal records from equal options', () => {
  const options = { fabricCount: FABRIC_COUNTS.small, seed: 7 };

  expect(generateStash(options)).toEqual(generateStash(options));
});

test('generates different names from a different seed', () => {
  const listNames = (seed) =>
    generateStash({ fabricCount: FABRIC_COUNTS.small, seed }).fabric.map(({ name }) => name);

  expect(listNames(1)).not.toEqual(listNames(2));
});

test('stays within the planned project limit at ten times the usual size', () => {
  const stash = generateStash({ fabricCount: FABRIC_COUNTS.tenTimes });

  const plannedProjects = stash.project.filter(({ status }) => status === 'want');

  expect(plannedProjects.length).toBeLessThanOrEqual(MAX_PLANNED_PROJECT_COUNT);
});
