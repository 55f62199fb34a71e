import { previewAlerts } from './previewAlerts';

export const previewSystem = {
  openSettings: () => previewAlerts.showAlert({ title: 'On a phone, this opens Settings' }),
  openUrl: async (url) => window.open(url, '_blank'),
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
