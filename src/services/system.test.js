import { Appearance, Linking } from 'react-native';

import { system } from './system';

test("opens the app's page in Settings", async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('opens a URL outside the app', async () => {
  await system.openUrl('https://example.com/community');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/community');
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
