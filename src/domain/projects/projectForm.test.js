import { buildPattern, buildProject } from '../../../dev/testing/recordBuilders';
import { createProjectValues, createRepeatProjectFields, parseProjectValues } from './projectForm';

const SETTINGS = { decimalSeparator: '.', currencyDecimals: 2 };
const CONTEXT = { plannedProjectCount: 0, allowedSizes: ['10'], today: '2026-06-15' };

function parseValues(values, context) {
  const defaultValues = createProjectValues({ name: 'Tea dress' });
  return parseProjectValues({ ...defaultValues, ...values }, SETTINGS, { ...CONTEXT, ...context });
}

test('a project needs only a name, and is planned by default', () => {
  expect(parseValues({}).fields).toMatchObject({ name: 'Tea dress', status: 'want', sold: false });
});

test.each([
  [{ name: ' ' }, { name: 'Enter a name' }],
  [
    { startDate: '2026-03-02', finishDate: '2026-03-01' },
    { finishDate: 'Finish date cannot be before the start date' },
  ],
  [{ sold: true }, { finishDate: 'Add a finish date, so the sale counts in the right year' }],
  [
    { sold: true, finishDate: '2026-03-01', salePrice: '-5' },
    { salePrice: 'Price must be 0 or more' },
  ],
])('refuses %j', (values, expectedErrors) => {
  expect(parseValues(values)).toEqual({ errors: expectedErrors });
});

test('accepts a project that starts and finishes on one day', () => {
  expect(parseValues({ startDate: '2026-03-01', finishDate: '2026-03-01' }).errors).toBeUndefined();
});

test('a project that is completed and sold at once finishes today', () => {
  expect(parseValues({ status: 'completed', sold: true }).fields.finishDate).toBe('2026-06-15');
});

test('editing a completed project does not invent a finish date', () => {
  const { fields } = parseValues({ status: 'completed' }, { previousStatus: 'completed' });

  expect(fields.finishDate).toBeNull();
});

test.each([
  ['', null],
  ['0', '0'],
  ['49,50', '49.5'],
])('parses the sale price %j as %j', (salePrice, expected) => {
  const { fields } = parseValues({ status: 'completed', sold: true, salePrice });

  expect(fields.salePrice).toBe(expected);
});

test('invalid text in the hidden sale price does not block the save', () => {
  expect(parseValues({ sold: false, salePrice: 'abc' }).fields.salePrice).toBeNull();
});

test('clears a size that is not allowed', () => {
  expect(parseValues({ size: '12' }).fields.size).toBeNull();
});

test('sewing again drops a size that the pattern no longer has', () => {
  const pattern = buildPattern({ sizes: ['10'] });
  const project = buildProject({ patternId: pattern.id, size: '12' });

  expect(createRepeatProjectFields(project, pattern)).toMatchObject({
    patternId: pattern.id,
    size: null,
  });
});
