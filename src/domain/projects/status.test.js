import { buildProject } from '../../../dev/testing/recordBuilders';
import { getStatusChangeFields, validateStatus } from './status';

const CONTEXT = { today: '2026-06-15', queuedAt: '2026-06-15T12:00:00.000Z' };

test('completing a project sets an empty finish date to today', () => {
  expect(getStatusChangeFields(buildProject(), 'completed', CONTEXT).finishDate).toBe('2026-06-15');
});

test('completing a project keeps its finish date', () => {
  const project = buildProject({ finishDate: '2026-01-10' });

  expect(getStatusChangeFields(project, 'completed', CONTEXT).finishDate).toBe('2026-01-10');
});

test('completing a project before its planned start moves the start date to today', () => {
  const project = buildProject({ status: 'want', startDate: '2026-09-01' });

  expect(getStatusChangeFields(project, 'completed', CONTEXT).startDate).toBe('2026-06-15');
});

test('planning a project sets queuedAt', () => {
  expect(getStatusChangeFields(buildProject(), 'want', CONTEXT).queuedAt).toBe(CONTEXT.queuedAt);
});

test('starting a planned project clears queuedAt and sets no date', () => {
  const project = buildProject({ status: 'want', queuedAt: CONTEXT.queuedAt });

  expect(getStatusChangeFields(project, 'inProgress', CONTEXT)).toEqual({
    status: 'inProgress',
    queuedAt: null,
    finishDate: null,
  });
});

test('refuses the 751st planned project', () => {
  expect(validateStatus('want', { plannedProjectCount: 750 }).error).toContain('up to 750');
});

test.each([
  { status: 'want', previousStatus: undefined, plannedProjectCount: 749 },
  { status: 'want', previousStatus: 'want', plannedProjectCount: 750 },
  { status: 'inProgress', previousStatus: 'want', plannedProjectCount: 750 },
])(
  'allows $previousStatus → $status with $plannedProjectCount planned',
  ({ status, ...context }) => {
    expect(validateStatus(status, context)).toEqual({ value: status });
  },
);
