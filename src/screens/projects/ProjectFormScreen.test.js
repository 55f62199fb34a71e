import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  selectDate,
  selectPickerOption,
} from '../../../dev/testing/interactions';
import { buildPattern, buildProject } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { updateProject } from '../../store/projects/projectThunks';
import { selectRecord } from '../../store/records/recordSelectors';

const projectId = 'project';
const dressPattern = buildPattern({ name: 'Marlow dress', sizes: ['12', '8'] });
const capePattern = buildPattern({ name: 'Moor cape', sizes: ['s', 'm'] });
const deletedPattern = buildPattern({ deleted: true });
const PATTERNS = [dressPattern, capePattern, deletedPattern];

function renderForm(projects, params) {
  return renderApp({
    records: { pattern: PATTERNS, project: projects },
    tab: 'Projects',
    route: { name: 'ProjectForm', params },
  });
}

function renderEditForm(fields) {
  return renderForm([buildProject({ id: projectId, ...fields })], { projectId });
}

async function saveProject(store) {
  await pressButton('Save project');
  return selectRecord(store.getState(), 'project', projectId);
}

test('saving a new project opens it', async () => {
  await renderForm([]);
  await fillField('Name', 'Tea dress');

  await pressButton('Save project');

  expect(await screen.findByRole('heading', { name: 'Tea dress' })).toBeOnTheScreen();
});

test('refuses the 751st planned project', async () => {
  const queue = Array.from({ length: 750 }, () => buildProject({ status: 'want' }));
  await renderForm(queue, { initialFields: { name: 'Tea dress' } });

  await pressButton('Save project');

  expect(await screen.findByText(/holds up to 750 projects/)).toBeOnTheScreen();
});

test('refuses a finish date before the start date', async () => {
  await renderEditForm({ startDate: '2026-04-03' });
  await selectDate('Finish date', '2026-04-02');

  await pressButton('Save project');

  expect(await screen.findByText('Finish date cannot be before the start date')).toBeOnTheScreen();
});

test('a cleared sale price is saved as empty, not 0', async () => {
  const { store } = await renderEditForm({ sold: true, salePrice: '50', finishDate: '2026-04-12' });
  await fillField('Sale price', '');

  expect(await saveProject(store)).toMatchObject({ sold: true, salePrice: null });
});

test('saves a photo', async () => {
  const { store } = await renderEditForm();
  await pressButton('Add photo from library');

  expect(await saveProject(store)).toMatchObject({ photoIds: [expect.any(String)] });
});

test('keeps a status that changed while the form was open', async () => {
  const { store } = await renderEditForm({ status: 'want' });
  await fillField('Name', 'Pinafore');
  await act(async () => store.dispatch(updateProject(projectId, { status: 'completed' })));

  expect(await saveProject(store)).toMatchObject({ name: 'Pinafore', status: 'completed' });
});

describe('pattern and size', () => {
  test('the size picker lists only the sizes of the pattern', async () => {
    await renderForm([], { initialFields: { patternId: capePattern.id } });

    await pressButton(/^Size:/);

    const options = screen.UNSAFE_getByType(Picker).props.children;
    expect(options.map(({ props }) => props.label)).toEqual(['None', 'S', 'M']);
  });

  test('choosing a pattern that lacks the size clears the size', async () => {
    const { store } = await renderEditForm({ patternId: dressPattern.id, size: '12' });
    await selectPickerOption('Pattern', 'Moor cape');

    expect(await saveProject(store)).toMatchObject({ patternId: capePattern.id, size: null });
  });

  test.each([
    ['no longer has it', dressPattern],
    ['was deleted', deletedPattern],
  ])('an edit keeps a size whose pattern %s', async (description, pattern) => {
    const { store } = await renderEditForm({ patternId: pattern.id, size: '14' });
    await fillField('Name', 'Pinafore');

    expect(await saveProject(store)).toMatchObject({ name: 'Pinafore', size: '14' });
  });

  test('adds a pattern by name from the picker', async () => {
    const { store } = await renderEditForm();
    await pressButton(/^Pattern:/);
    await pressButton('New pattern');
    await fillField('Name', 'Pantry apron');
    await pressButton('Add');

    const { patternId } = await saveProject(store);

    expect(selectRecord(store.getState(), 'pattern', patternId).name).toBe('Pantry apron');
  });
});
