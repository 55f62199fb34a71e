import { PROJECT_STATUS_LABELS } from '../../src/domain/projects/statusLabels';
import { expect } from './test';

const KIND_LABELS = { fabric: 'Fabrics', notion: 'Notions' };

/** Needs the tab bar. A press on the active tab returns its stack to the list. */
export async function openProjectList(app) {
  await app.openTab('Projects');
  await app.openTab('Projects');
  await app.getButton('New project').waitFor();
}

export async function openProject(app, name) {
  await openProjectList(app);
  await app.pressButton(new RegExp(`^${name},`));
}

/** Works on a project's form and on its detail screen. */
export function selectProjectStatus(app, status) {
  return app.getControl('radio', PROJECT_STATUS_LABELS[status]).click();
}

export function filterProjects(app, filterLabel) {
  return app.selectMenuItem(/^Status filter/, filterLabel);
}

/** Ends on the new project's detail screen. `status` is `want`, `inProgress` or `completed`. */
export async function addProject(app, { name, status = 'want' }) {
  await openProjectList(app);
  await app.pressButton('New project');
  await app.fillField('Name', name);
  await selectProjectStatus(app, status);
  await app.pressButton('Save project');
  await expect(app.getButton('Add material')).toBeVisible();
}

/** Starts on a project's detail screen, and leaves the add-material sheet open. */
export async function fillMaterialSheet(app, { kind = 'fabric', name, quantity }) {
  await app.pressButton('Add material');
  await app.getControl('radio', KIND_LABELS[kind]).click();
  await app.getControl('searchbox', 'Search materials').fill(name);
  await app.page
    .getByRole('radio', { name: `${name},` })
    .first()
    .click();
  await app.fillField(/^(Length|Amount) to use$/, quantity);
}

/** Starts and ends on a project's detail screen. */
export async function addMaterial(app, material) {
  await fillMaterialSheet(app, material);
  await app.submitSheet(/^Add · /);
}
