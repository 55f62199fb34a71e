import { createPatternValues, parsePatternValues } from './patternForm';

function parseValues(overrides) {
  return parsePatternValues({ ...createPatternValues({ name: 'Moor cape' }), ...overrides });
}

test('a pattern needs only a name', () => {
  expect(parseValues().fields).toEqual({
    name: 'Moor cape',
    source: null,
    sizes: [],
    photoId: null,
    envelopeBackPhotoId: null,
    notes: null,
  });
});

test('an unedited form returns the fields of its pattern', () => {
  const pattern = {
    name: 'Moor cape',
    source: 'Autumn issue',
    sizes: ['s', 'm'],
    photoId: 'front',
    envelopeBackPhotoId: 'back',
    notes: 'Runs large',
  };

  expect(parsePatternValues(createPatternValues(pattern))).toEqual({ fields: pattern });
});

test('includes size text that was typed but not added', () => {
  const { fields } = parseValues({ sizes: ['10'], sizeText: 'size 8, 10' });

  expect(fields.sizes).toEqual(['8', '10']);
});

test.each([
  ['name', 'Enter a name', { name: ' ' }],
  ['name', 'Use 80 characters or fewer', { name: 'a'.repeat(81) }],
  ['source', 'Use 200 characters or fewer', { source: 'a'.repeat(201) }],
  ['sizes', 'Use 80 characters or fewer for each size', { sizeText: 'a'.repeat(81) }],
  ['notes', 'Use 5,000 characters or fewer', { notes: 'a'.repeat(5001) }],
])('reports an invalid %s with "%s"', (fieldName, expectedError, overrides) => {
  expect(parseValues(overrides)).toEqual({ errors: { [fieldName]: expectedError } });
});
