import { openBackupScreen, saveBackup } from './support/backupSteps';
import { expect, test } from './support/test';

test('a backup restores the stash and its photos into an empty app', async ({
  openDevice,
}, testInfo) => {
  const backupPath = testInfo.outputPath('backup.zip');
  const sampleApp = await openDevice({ profile: 'sample', backend: 'fake' });
  const expectedTotals = await sampleApp.getText(/^\d+ fabrics · /).textContent();
  await openBackupScreen(sampleApp);
  await saveBackup(sampleApp, backupPath);
  const app = await openDevice();

  await openBackupScreen(app);
  await app.chooseFiles('Choose a backup', backupPath);
  await app.pressButton('Restore');
  await app.getText('Your backup has been restored.').waitFor();
  await app.openTab('Fabrics');

  const thumbnail = app.getButton(/^Sage washed linen/).locator('img');
  await expect(app.getText(expectedTotals)).toBeVisible();
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});
