export async function openBackupScreen(app) {
  await app.openTab('Settings');
  await app.pressButton('Back up and restore');
}

/** Starts and ends on the Backup screen. */
export async function saveBackup(app, filePath) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton('Make a backup');
  const download = await downloadPromise;
  await download.saveAs(filePath);
}
