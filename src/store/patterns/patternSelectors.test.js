import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildPattern, buildProject } from '../../../dev/testing/recordBuilders';
import { saveRecord } from '../records/saveRecords';
import { selectPatternProjectSummaries, selectPatternSummaries } from './patternSelectors';

const cape = buildPattern({ name: 'Moor cape' });
const tote = buildPattern({ name: 'Harbour tote' });
const records = {
  pattern: [cape, tote, buildPattern({ name: 'Apron', deleted: true })],
  project: [
    buildProject({ name: 'Rain cape', patternId: cape.id }),
    buildProject({ name: 'Winter cape', patternId: cape.id }),
    buildProject({ patternId: cape.id, deleted: true }),
    buildProject({ patternId: 'dangling-id' }),
  ],
};

test('lists the active patterns by name with their active project counts', () => {
  const { store } = createTestStore({ records });

  expect(selectPatternSummaries(store.getState())).toMatchObject([
    { pattern: tote, projectCount: 0 },
    { pattern: cape, projectCount: 2 },
  ]);
});

test('reuses the summary of a pattern when another pattern is edited', () => {
  const { store } = createTestStore({ records });
  const [toteSummary] = selectPatternSummaries(store.getState());

  store.dispatch(saveRecord('pattern', { id: cape.id, notes: 'Runs large' }));

  expect(selectPatternSummaries(store.getState())[0]).toBe(toteSummary);
});

test('lists only the active projects of a pattern', () => {
  const { store } = createTestStore({ records });

  const summaries = selectPatternProjectSummaries(store.getState(), cape.id);

  expect(summaries.map(({ project }) => project.name).sort()).toEqual(['Rain cape', 'Winter cape']);
});
