import { openBackupScreen, saveBackup } from '../support/backupSteps';
import { test } from '../support/test';
import { captureScreen, captureScreenAtAllSizes, SAMPLE_QUERY } from './capture';

test('backup and restore', async ({ openDevice }, testInfo) => {
  const backupPath = testInfo.outputPath('backup.zip');
  const app = await openDevice(SAMPLE_QUERY);
  await openBackupScreen(app);
  await captureScreenAtAllSizes(app, 'backup');
  await saveBackup(app, backupPath);
  await app.chooseFiles('Choose a backup', 'assets/icon.png');
  await captureScreen(app, 'backup-refused');

  const emptyApp = await openDevice({ backend: 'fake' });
  await openBackupScreen(emptyApp);
  await emptyApp.chooseFiles('Choose a backup', backupPath);
  await emptyApp.getButton('Restore').waitFor();
  await captureScreen(emptyApp, 'backup-restore');
});
