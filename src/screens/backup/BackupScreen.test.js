import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createFakeFilePicker, createPickedFile } from '../../../dev/fakes/createFakeFilePicker';
import { buildBackupBytes, extractManifest, modifyBackup } from '../../../dev/testing/backupFiles';
import { pressButton } from '../../../dev/testing/interactions';
import { buildFabric, buildNotion } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectActiveRecords } from '../../store/records/recordSelectors';

const fabric = buildFabric({ name: 'Honey gingham' });
const fabricWithPhoto = { ...fabric, photoIds: [randomUUID()] };
const deletedFabric = { ...fabric, deleted: true, updatedAt: '2026-05-01T12:00:00.000Z' };

function renderBackupScreen(records, services) {
  return renderApp({ records, services, tab: 'Settings', tabRoute: { name: 'Backup' } });
}

async function chooseBackup(bytes, records) {
  const filePicker = createFakeFilePicker(createPickedFile('backup.zip', bytes));
  const app = await renderBackupScreen(records, { filePicker });
  await pressButton('Choose a backup');
  return app;
}

function listFabricNames(store) {
  return selectActiveRecords(store.getState(), 'fabric').map(({ name }) => name);
}

describe('making a backup', () => {
  /** Starts a backup whose first photo read stays pending until `finishRead` is called. */
  async function startPendingBackup() {
    const { services } = await renderBackupScreen({ fabric: [fabricWithPhoto] });
    let resolveRead;
    const pendingRead = new Promise((resolve) => {
      resolveRead = resolve;
    });
    Object.assign(services.photoFiles, { hasFile: () => true, readBytes: () => pendingRead });
    await pressButton('Make a backup');
    return { services, finishRead: () => act(async () => resolveRead(new Uint8Array(4))) };
  }

  test('shares a file with the stash', async () => {
    const { services } = await renderBackupScreen({ fabric: [fabric] });

    await pressButton('Make a backup');
    await screen.findByText(/^Backup made\./);

    expect(extractManifest(services.sharing.sharedFiles[0].bytes).records.fabric).toEqual([fabric]);
  });

  test('names the item whose photo could not be included', async () => {
    await renderBackupScreen({ fabric: [fabricWithPhoto] });

    await pressButton('Make a backup');

    expect(
      await screen.findByText(/1 photo could not be included \(Honey gingham\)/),
    ).toBeOnTheScreen();
  });

  test('shows a failure to write the file', async () => {
    const sharing = { shareFile: jest.fn().mockRejectedValue(new Error('ENOSPC')) };
    await renderBackupScreen({}, { sharing });

    await pressButton('Make a backup');

    expect(await screen.findByText(/^The backup could not be made/)).toBeOnTheScreen();
  });

  test('shows progress until it ends', async () => {
    const { finishRead } = await startPendingBackup();
    const progressBar = screen.getByRole('progressbar', { name: 'Making the backup' });

    await finishRead();
    await screen.findByText(/^Backup made\./);

    expect(progressBar).not.toBeOnTheScreen();
  });

  test('shares nothing after Cancel', async () => {
    const { services, finishRead } = await startPendingBackup();

    await pressButton('Cancel');
    await finishRead();
    await screen.findByRole('button', { name: 'Make a backup' });

    expect(services.sharing.sharedFiles).toEqual([]);
  });
});

describe('restoring', () => {
  // `buildBackupBytes` waits on timers, which `renderApp` leaves faked.
  beforeEach(() => jest.useRealTimers());

  test('lists what will be added', async () => {
    await chooseBackup(
      await buildBackupBytes({ fabric: [fabricWithPhoto], notion: [buildNotion(), buildNotion()] }),
    );

    expect(await screen.findByText('1 fabric · 2 notions · 1 photo')).toBeOnTheScreen();
  });

  test('warns of a record that the backup deletes', async () => {
    await chooseBackup(await buildBackupBytes({ fabric: [deletedFabric] }), { fabric: [fabric] });

    expect(await screen.findByText('Will be deleted, as in the backup')).toBeOnTheScreen();
  });

  test('adds the records on confirmation', async () => {
    const { store } = await chooseBackup(await buildBackupBytes({ fabric: [fabric] }));

    await pressButton('Restore');
    await screen.findByText('Your backup has been restored.');

    expect(listFabricNames(store)).toEqual(['Honey gingham']);
  });

  test('adds nothing when the sheet is closed', async () => {
    const { store } = await chooseBackup(await buildBackupBytes({ fabric: [fabric] }));

    await pressButton('Close');

    expect(listFabricNames(store)).toEqual([]);
  });

  test('brings back a deleted fabric on request', async () => {
    const { store } = await chooseBackup(await buildBackupBytes({ fabric: [fabric] }), {
      fabric: [deletedFabric],
    });

    await fireEventAsync(await screen.findByLabelText('Bring back 1 fabric'), 'valueChange', true);
    await pressButton('Restore');
    await screen.findByText('Your backup has been restored.');

    expect(listFabricNames(store)).toEqual(['Honey gingham']);
  });

  test('says when the stash already has everything', async () => {
    await chooseBackup(await buildBackupBytes({ fabric: [fabric] }), { fabric: [fabric] });

    expect(await screen.findByText('Everything in this backup is already here.')).toBeOnTheScreen();
  });

  test('shows no error when the file picker is cancelled', async () => {
    await renderBackupScreen();

    await pressButton('Choose a backup');

    expect(screen.queryByText(/Nothing has been changed/)).toBeNull();
  });

  test.each([
    ['a truncated backup', (bytes) => bytes.slice(0, -30), /damaged or incomplete/],
    [
      'a newer version',
      (bytes) => modifyBackup(bytes, { manifestFields: { version: 99 } }),
      /newer version of Pintuck/,
    ],
    ['another file type', () => Buffer.from('name,length'), /not a Pintuck backup/],
  ])('explains why it refuses %s', async (description, modifyBytes, expectedMessage) => {
    await chooseBackup(modifyBytes(await buildBackupBytes({ fabric: [fabric] })));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
