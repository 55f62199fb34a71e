import { buildProject } from '../../../dev/testing/recordBuilders';
import {
  applyDraftOrder,
  formatQueuePosition,
  getNextQueueTimestamp,
  orderQueuedProjects,
} from './queue';

const JANUARY = '2026-01-01T00:00:00.000Z';
const FEBRUARY = '2026-02-01T00:00:00.000Z';
const MARCH = '2026-03-01T00:00:00.000Z';

const buildQueuedProject = (id, queuedAt) => buildProject({ id, status: 'want', queuedAt });
const listIds = (projects) => projects.map(({ id }) => id);

describe('orderQueuedProjects', () => {
  const queueRecord = { projectIds: ['b', 'a'], updatedAt: FEBRUARY };

  test('orders by queuedAt when no order is saved', () => {
    const projects = [buildQueuedProject('a', MARCH), buildQueuedProject('b', JANUARY)];

    expect(listIds(orderQueuedProjects(projects, undefined))).toEqual(['b', 'a']);
  });

  test('uses createdAt for a project without queuedAt', () => {
    const projects = [
      buildQueuedProject('a', FEBRUARY),
      buildProject({ id: 'b', status: 'want', createdAt: JANUARY }),
    ];

    expect(listIds(orderQueuedProjects(projects, undefined))).toEqual(['b', 'a']);
  });

  test('puts the saved order before the projects that it lacks', () => {
    const projects = ['c', 'a', 'b'].map((id) => buildQueuedProject(id, JANUARY));

    expect(listIds(orderQueuedProjects(projects, queueRecord))).toEqual(['b', 'a', 'c']);
  });

  test('ignores the saved index of a project that was queued again later', () => {
    const projects = [buildQueuedProject('a', JANUARY), buildQueuedProject('b', MARCH)];

    expect(listIds(orderQueuedProjects(projects, queueRecord))).toEqual(['a', 'b']);
  });

  test('omits a saved id whose project is no longer planned', () => {
    const projects = [buildQueuedProject('a', JANUARY), buildProject({ id: 'b' })];

    expect(listIds(orderQueuedProjects(projects, queueRecord))).toEqual(['a']);
  });
});

describe('getNextQueueTimestamp', () => {
  test('returns the current time for an empty queue', () => {
    expect(getNextQueueTimestamp([], undefined, FEBRUARY)).toBe(FEBRUARY);
  });

  test.each([
    { source: 'queue record', projects: [], queueRecord: { updatedAt: MARCH } },
    { source: 'project', projects: [buildQueuedProject('a', MARCH)] },
  ])('returns 1 ms after a $source with a future timestamp', ({ projects, queueRecord }) => {
    expect(getNextQueueTimestamp(projects, queueRecord, FEBRUARY)).toBe('2026-03-01T00:00:00.001Z');
  });
});

test('a draft order drops removed entries and appends new ones', () => {
  const queue = [{ id: 'a' }, { id: 'new' }, { id: 'b' }];

  expect(listIds(applyDraftOrder(queue, ['b', 'removed', 'a']))).toEqual(['b', 'a', 'new']);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '102nd', '111th'])(
  'formats the queue position %s',
  (expected) => {
    expect(formatQueuePosition(Number.parseInt(expected, 10))).toBe(expected);
  },
);
