import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

function renderExportScreen(services) {
  return renderApp({
    records: { fabric: [buildFabric({ name: 'Crêpe' })] },
    services,
    tab: 'Settings',
    tabRoute: { name: 'Export' },
  });
}

test('shares the fabrics as a dated UTF-8 file', async () => {
  const { services } = await renderExportScreen();

  await pressButton('Export fabrics');

  const [{ fileName, bytes }] = services.sharing.sharedFiles;
  expect(fileName).toBe('pintuck-fabrics-2026-06-15.csv');
  expect(new TextDecoder().decode(bytes)).toContain('\r\nCrêpe,');
});

test('disables the export of an empty list', async () => {
  await renderExportScreen();

  expect(screen.getByRole('button', { name: 'Export notions' })).toBeDisabled();
});

test('opens one share sheet on a double tap', async () => {
  const shareFile = jest.fn(() => new Promise(() => {}));
  await renderExportScreen({ sharing: { shareFile } });

  fireEvent.press(screen.getByRole('button', { name: 'Export fabrics' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export fabrics' }));

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('reports a file that could not be written', async () => {
  const shareFile = () => Promise.reject(new Error('No space left on device'));
  const { services } = await renderExportScreen({ sharing: { shareFile } });

  await pressButton('Export fabrics');

  expect(services.alerts.currentAlert.title).toBe('Couldn’t export the file');
});
