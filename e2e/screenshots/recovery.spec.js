import { test } from '../support/test';
import { captureScreen } from './capture';

test('unreadable storage', async ({ app }) => {
  await app.page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('Simulated read failure');
    };
  });
  await app.restart();
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'recovery');
});

test('render error', async ({ app }) => {
  await app.page.addInitScript(() => {
    Intl.NumberFormat = undefined;
  });
  await app.restart();
  await app.getButton('Back to my stash').waitFor();
  await captureScreen(app, 'crash');
});
