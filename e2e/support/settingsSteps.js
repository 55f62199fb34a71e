/** `unitLabel` is `Metres` or `Yards`. Ends on Settings. */
export async function selectLengthUnit(app, unitLabel) {
  await app.openTab('Settings');
  await app.pressButton(/^Lengths/);
  await app.getControl('radio', unitLabel).click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Creates the shop `name` from the Shop field of the open form, and selects it. */
export async function addShop(app, name) {
  await app.pressButton(/^Shop:/);
  await app.pressButton('New shop');
  await app.getControl('dialog', 'New shop').getByRole('textbox').fill(name);
  await app.submitSheet('Add');
}
