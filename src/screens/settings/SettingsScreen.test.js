import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressButton, pressByRole } from '../../../dev/testing/interactions';
import { buildDirectoryEntry } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectLengthUnit } from '../../store/settings/settingSelectors';

const COMMUNITY_URL = 'https://example.com/community';

async function renderSettings({ communityUrl = null, system, records } = {}) {
  return renderApp({
    tab: 'Settings',
    records,
    services: {
      buildInfo: { version: '2.3.4', communityUrl },
      system: { ...createFakeServices().system, ...system },
    },
  });
}

test('shows the number of entries in each directory', async () => {
  await renderSettings({ records: { directoryEntry: [buildDirectoryEntry({ type: 'shop' })] } });

  expect(screen.getByRole('button', { name: 'Shops: 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Material types: 0' })).toBeOnTheScreen();
});

test.each(['Year in review', 'Material types', 'Notion categories', 'Shops', 'Currency'])(
  'the %s row opens its screen',
  async (title) => {
    await renderSettings();

    await pressButton(title);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('saves the selected length unit', async () => {
  const { store } = await renderSettings();

  await pressButton('Lengths: Metres');
  await pressByRole('radio', 'Yards');

  expect(selectLengthUnit(store.getState())).toBe('yards');
  expect(screen.getByRole('button', { name: 'Lengths: Yards' })).toBeOnTheScreen();
});

test('applies the selected appearance without syncing it', async () => {
  const setAppearance = jest.fn();
  const { store } = await renderSettings({ system: { setAppearance } });

  await pressButton('Appearance: System');
  await pressByRole('radio', 'Dark');

  expect(setAppearance).toHaveBeenLastCalledWith('dark');
  expect(store.getState().sync.pendingIds).toEqual({});
});

test('hides the community link when the build has none', async () => {
  await renderSettings({ communityUrl: null });

  expect(screen.queryByText('Join the community')).not.toBeOnTheScreen();
});

test('opens the community link of the build', async () => {
  const openUrl = jest.fn();
  await renderSettings({ communityUrl: COMMUNITY_URL, system: { openUrl } });

  await pressByRole('link', 'Join the community');

  expect(openUrl).toHaveBeenCalledWith(COMMUNITY_URL);
});

test('shows the community address when the link fails to open', async () => {
  const openUrl = () => Promise.reject(new Error('No application handles the URL'));
  const { services } = await renderSettings({ communityUrl: COMMUNITY_URL, system: { openUrl } });

  await pressByRole('link', 'Join the community');

  expect(services.alerts.currentAlert.message).toContain(COMMUNITY_URL);
});

test('shows the version of the build', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Version: 2.3.4')).toBeOnTheScreen();
});

test.each([/Pintuck’s server/, /Firebase Crashlytics/])(
  'names the data recipient %s',
  async (recipient) => {
    await renderSettings();

    expect(screen.getByText(recipient)).toBeOnTheScreen();
  },
);
