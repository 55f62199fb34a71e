import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildProject } from '../../../dev/testing/recordBuilders';
import { PROJECT_QUEUE_ID } from '../../domain/projects/queue';
import { selectRecord, selectRecordTable } from '../records/recordSelectors';
import { saveRecords } from '../records/saveRecords';
import { selectSnackbar } from '../snackbar/snackbarSlice';
import { changeProjectStatus, createProject, updateProject } from './projectThunks';
import { selectQueuedProjects, selectQueuePositions } from './queueSelectors';
import { saveQueueOrder } from './queueThunks';

const FUTURE_TIMESTAMP = '2030-01-01T00:00:00.000Z';
const FUTURE_QUEUE = {
  id: PROJECT_QUEUE_ID,
  projectIds: ['a', 'b', 'c'],
  updatedAt: FUTURE_TIMESTAMP,
  deleted: false,
};
const PROJECTS = ['a', 'b', 'c'].map((id) => buildProject({ id, status: 'want' }));

function createQueueStore(records) {
  return createTestStore({ records: { project: PROJECTS, ...records } }).store;
}

function listQueueIds(store) {
  return selectQueuedProjects(store.getState()).map(({ id }) => id);
}

function changeStatus(store, projectId, status) {
  store.dispatch(changeProjectStatus(selectRecord(store.getState(), 'project', projectId), status));
}

test('reorders the queue without rewriting a project', () => {
  const store = createQueueStore();
  const projectTable = selectRecordTable(store.getState(), 'project');

  store.dispatch(saveQueueOrder(['c', 'a', 'b']));

  expect(listQueueIds(store)).toEqual(['c', 'a', 'b']);
  expect(selectRecordTable(store.getState(), 'project')).toBe(projectTable);
});

test('renumbers positions from 1 when a project leaves the queue', () => {
  const store = createQueueStore();

  changeStatus(store, 'a', 'inProgress');

  expect(Object.fromEntries(selectQueuePositions(store.getState()))).toEqual({ b: 1, c: 2 });
});

test('appends a project that returns to the queue', () => {
  const store = createQueueStore();
  store.dispatch(saveQueueOrder(['c', 'b', 'a']));
  changeStatus(store, 'c', 'inProgress');

  changeStatus(store, 'c', 'want');

  expect(listQueueIds(store)).toEqual(['b', 'a', 'c']);
});

test('appends a returning project when the queue record came from a fast clock', () => {
  const store = createQueueStore({ projectQueue: [FUTURE_QUEUE] });
  changeStatus(store, 'a', 'inProgress');

  changeStatus(store, 'a', 'want');

  expect(listQueueIds(store)).toEqual(['b', 'c', 'a']);
});

describe('after a device with a fast clock queued a project', () => {
  const records = {
    project: [
      PROJECTS[0],
      buildProject({ id: 'future', status: 'want', queuedAt: FUTURE_TIMESTAMP }),
    ],
  };

  test('a new project is still appended', () => {
    const store = createQueueStore(records);

    const project = store.dispatch(createProject({ name: 'Pinafore', status: 'want' }));

    expect(listQueueIds(store)).toEqual(['a', 'future', project.id]);
  });

  test('that project can still be moved to the top', () => {
    const store = createQueueStore(records);

    store.dispatch(saveQueueOrder(['future', 'a']));

    expect(listQueueIds(store)).toEqual(['future', 'a']);
  });
});

test('editing a planned project keeps its position', () => {
  const store = createQueueStore();

  store.dispatch(updateProject('a', { name: 'Pinafore', status: 'want' }));

  expect(listQueueIds(store)).toEqual(['a', 'b', 'c']);
});

test('undoing a status change restores the position', () => {
  const store = createQueueStore();
  store.dispatch(saveQueueOrder(['c', 'a', 'b']));
  changeStatus(store, 'c', 'completed');

  store.dispatch(saveRecords(selectSnackbar(store.getState()).undoWrites));

  expect(listQueueIds(store)).toEqual(['c', 'a', 'b']);
});
