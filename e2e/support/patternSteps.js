import { expect } from '@playwright/test';

/** Opens the pattern list from any screen that shows the tab bar. */
export async function openPatternList(app) {
  await app.openTab('Projects');
  // Pressing the active tab returns to its first screen.
  await app.openTab('Projects');
  await app.pressButton('Patterns');
}

/** `sizes` is an array of size texts. Ends on the new pattern's card, in the Projects tab. */
export async function addPattern(app, { name, source = '', sizes = [] }) {
  await openPatternList(app);
  await app.pressButton('New pattern');
  await app.fillField('Name', name);
  await app.fillField('Source', source);
  await app.fillField('Add sizes', sizes.join(', '));
  await app.pressButton('Save pattern');
  await expect(app.getButton('Start a project')).toBeVisible();
}
