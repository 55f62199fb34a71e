import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildPattern, buildProject } from '../../../dev/testing/recordBuilders';
import { selectRecord } from '../records/recordSelectors';
import { removePatternSize } from './patternThunks';

test('removing a size from a pattern leaves it on the projects', () => {
  const pattern = buildPattern({ sizes: ['10', '12'] });
  const project = buildProject({ patternId: pattern.id, size: '10' });
  const { store } = createTestStore({ records: { pattern: [pattern], project: [project] } });

  store.dispatch(removePatternSize(pattern.id, '10'));

  expect(selectRecord(store.getState(), 'pattern', pattern.id).sizes).toEqual(['12']);
  expect(selectRecord(store.getState(), 'project', project.id)).toEqual(project);
});
