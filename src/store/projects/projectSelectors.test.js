import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  buildFabric,
  buildMaterialUse,
  buildPattern,
  buildProject,
  buildShoppingItem,
} from '../../../dev/testing/recordBuilders';
import { selectProjectSummaries, selectProjectSummary } from './projectSelectors';

const projectId = 'project';

function getSummary(projectFields, otherRecords) {
  const records = { project: [buildProject({ id: projectId, ...projectFields })], ...otherRecords };
  return selectProjectSummary(createTestStore({ records }).store.getState(), projectId);
}

test('lists projects in progress, then the queue, then the completed from the latest', () => {
  const projects = [
    buildProject({ id: 'earlier', status: 'completed', finishDate: '2025-01-01' }),
    buildProject({ id: 'later', status: 'completed', finishDate: '2026-01-01' }),
    buildProject({ id: 'planned', status: 'want' }),
    buildProject({ id: 'started', status: 'inProgress' }),
    buildProject({ id: 'deleted', deleted: true }),
  ];
  const { store } = createTestStore({ records: { project: projects } });

  const ids = selectProjectSummaries(store.getState()).map(({ id }) => id);

  expect(ids).toEqual(['started', 'planned', 'later', 'earlier']);
});

test.each([
  { photoIds: ['cover', 'detail'], expected: 'cover' },
  { photoIds: [], expected: 'linen-photo' },
])('the photo is $expected when the project has $photoIds', ({ photoIds, expected }) => {
  const fabrics = ['lining', 'linen'].map((id) => buildFabric({ id, photoIds: [`${id}-photo`] }));
  const materialUses = [
    buildMaterialUse({ projectId, itemId: 'lining', createdAt: '2026-02-01T00:00:00.000Z' }),
    buildMaterialUse({ projectId, itemId: 'linen', createdAt: '2026-01-01T00:00:00.000Z' }),
  ];

  const summary = getSummary({ photoIds }, { fabric: fabrics, materialUse: materialUses });

  expect(summary.photoId).toBe(expected);
});

test.each([
  [{ bought: false }, true],
  [{ bought: true }, false],
  [{ deleted: true }, false],
])('with a shopping item of %j, needsItems is %s', (fields, expected) => {
  const shoppingItem = buildShoppingItem({ projectId, ...fields });

  expect(getSummary({}, { shoppingItem: [shoppingItem] }).needsItems).toBe(expected);
});

test('uses the legacy pattern text until it is migrated', () => {
  expect(getSummary({ patternText: ' Moor cape ' }).patternName).toBe('Moor cape');
});

test('omits a deleted pattern', () => {
  const pattern = buildPattern({ deleted: true });

  const summary = getSummary({ patternId: pattern.id }, { pattern: [pattern] });

  expect(summary).toMatchObject({ pattern: undefined, patternName: undefined });
});
