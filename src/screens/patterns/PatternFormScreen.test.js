import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import { buildPattern } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { recordsPulled } from '../../store/records/recordActions';
import { selectActiveRecords } from '../../store/records/recordSelectors';

function renderPatternForm(pattern) {
  return renderApp({
    tab: 'Projects',
    records: { pattern: pattern ? [pattern] : [] },
    route: { name: 'PatternForm', params: pattern && { patternId: pattern.id } },
  });
}

function listPatterns(store) {
  return selectActiveRecords(store.getState(), 'pattern');
}

function listSizeChips() {
  return screen.queryAllByRole('button', { name: /^Remove size/ });
}

test('opens the card of a new pattern after saving it', async () => {
  await renderPatternForm();

  await fillField('Name', 'Moor cape');
  await fillField('Source', 'Autumn issue');
  await pressButton('Save pattern');

  expect(await screen.findByRole('heading', { name: 'Moor cape' })).toBeOnTheScreen();
  expect(screen.getByText('Autumn issue')).toBeOnTheScreen();
});

test('a save without a name shows the error and keeps the typed sizes', async () => {
  await renderPatternForm();

  await fillField('Add sizes', '10, 12');
  await pressButton('Save pattern');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add sizes')).toHaveDisplayValue('10, 12');
});

test('turns variants of one size into one chip', async () => {
  await renderPatternForm();

  await fillField('Add sizes', '10, size 10, 10 ');
  await pressButton('Add');

  expect(listSizeChips()).toHaveLength(1);
  expect(screen.getByLabelText('Add sizes')).toHaveDisplayValue('');
});

test('the return key adds the typed sizes', async () => {
  await renderPatternForm();
  await fillField('Add sizes', 's, m');

  await fireEventAsync(screen.getByLabelText('Add sizes'), 'submitEditing');

  expect(listSizeChips()).toHaveLength(2);
});

test('saves size text that was typed but not added', async () => {
  const { store } = await renderPatternForm(buildPattern({ sizes: ['10'] }));

  await fillField('Add sizes', 'Size 8');
  await pressButton('Save pattern');

  expect(listPatterns(store)).toMatchObject([{ sizes: ['8', '10'] }]);
});

test('asks before discarding size text that was typed but not added', async () => {
  const { services } = await renderPatternForm();
  await fillField('Add sizes', '10');

  await pressButton('Cancel');

  expect(services.alerts.currentAlert.title).toBe('Discard your changes?');
});

test('saves the sizes of a preset, without a removed chip', async () => {
  const { store } = await renderPatternForm(buildPattern({ sizes: ['m'] }));

  await pressButton('Add sizes XS–XXL');
  await pressButton('Remove size XXL');
  await pressButton('Save pattern');

  expect(listPatterns(store)).toMatchObject([{ sizes: ['xs', 's', 'm', 'l', 'xl'] }]);
});

test('keeps an invalid size in the field with its error', async () => {
  const sizeText = 'a'.repeat(81);
  await renderPatternForm();

  await fillField('Add sizes', sizeText);
  await pressButton('Add');

  expect(screen.getByText('Use 80 characters or fewer for each size')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add sizes')).toHaveDisplayValue(sizeText);
});

test('clears the size error when the text is edited', async () => {
  await renderPatternForm(buildPattern());
  await fillField('Add sizes', 'a'.repeat(81));
  await pressButton('Save pattern');
  await screen.findByText(/for each size/);

  await fillField('Add sizes', '10');

  expect(screen.queryByText(/for each size/)).not.toBeOnTheScreen();
});

test.each([
  ['Add photo from library', { photoId: expect.any(String), envelopeBackPhotoId: null }],
  ['Add envelope photo from camera', { photoId: null, envelopeBackPhotoId: expect.any(String) }],
])('"%s" fills its own photo field', async (buttonLabel, expectedFields) => {
  const { store } = await renderPatternForm();
  await fillField('Name', 'Moor cape');

  await pressButton(buttonLabel);
  await pressButton('Save pattern');

  expect(listPatterns(store)).toMatchObject([expectedFields]);
});

test('keeps a change that sync delivered while the form was open', async () => {
  const pattern = buildPattern();
  const { store } = await renderPatternForm(pattern);
  const entries = [{ type: 'pattern', record: { ...pattern, sizes: ['l'] } }];
  await act(async () => store.dispatch(recordsPulled({ entries, cursor: null })));

  await fillField('Notes', 'Runs large');
  await pressButton('Save pattern');

  expect(listPatterns(store)).toMatchObject([{ sizes: ['l'], notes: 'Runs large' }]);
});
