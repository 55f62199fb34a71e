import { expect } from '@playwright/test';

/** Drives the preview as its owner would: by role, label and visible text. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  /** `query` holds the preview's options, such as `profile` and `device`. */
  async open(query) {
    // Metro's sockets would reload the page whenever a source file changes.
    await this.page.routeWebSocket(/\/(hot|message)/, () => {});
    await this.page.goto(`/?${new URLSearchParams(query)}`);
    await this.waitUntilLaunched();
  }

  async restart() {
    // The store is written after the frame that answers a save.
    await this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 500))),
    );
    await this.page.reload();
    await this.waitUntilLaunched();
  }

  waitUntilLaunched() {
    return this.page.getByRole('button').first().waitFor({ timeout: 90_000 });
  }

  // Inactive tabs and covered screens stay in the DOM under `aria-hidden`.
  filterAccessible(locator) {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getText(text) {
    return this.filterAccessible(this.page.getByText(text, { exact: true }));
  }

  /** Returns the last match, which belongs to the topmost sheet or alert. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(label) {
    return this.getControl('textbox', label);
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  goBack() {
    return this.filterAccessible(this.page.getByLabel(/(, back|^Go back)$/)).click();
  }

  async selectMenuItem(menuLabel, itemLabel) {
    await this.pressButton(menuLabel);
    await this.getControl('menuitem', itemLabel).click();
    await expect(this.page.getByRole('menuitem')).toHaveCount(0);
  }

  /** Presses the button `name` of the topmost sheet and waits until that sheet has closed. */
  async submitSheet(name) {
    const sheets = this.page.getByRole('dialog');
    await this.getButton(name).click({ trial: true });
    const sheetCount = await sheets.count();
    await this.pressButton(name);
    await expect(sheets).toHaveCount(sheetCount - 1);
  }

  async selectPickerOption(fieldLabel, optionLabel) {
    await this.pressButton(new RegExp(`^${fieldLabel}:`));
    await this.page.getByRole('combobox').selectOption({ label: optionLabel });
    await this.submitSheet('Done');
  }

  async selectDate(fieldLabel, calendarDate) {
    await this.pressButton(new RegExp(`^${fieldLabel}:`));
    await this.page.locator('input[type="date"]').fill(calendarDate);
    await this.submitSheet('Done');
  }

  /** Presses the button `name` and answers the file chooser that it opens with `files`. */
  async chooseFiles(name, files) {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton(name);
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles(files);
  }
}
