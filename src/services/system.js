import { Appearance, Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  /** @param {'system' | 'light' | 'dark'} appearance */
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
