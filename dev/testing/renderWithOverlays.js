import { renderAsync } from '@testing-library/react-native';

import { OverlayProvider } from '../../src/components/overlays/OverlayProvider';
import { DeviceProviders } from '../../src/launch/DeviceProviders';
import { AppThemeProvider } from '../../src/theme/AppThemeProvider';
import { createFakeAlerts } from '../fakes/createFakeAlerts';

/** Renders `element` with the providers that sheets and menus need, but no navigator or store. */
export async function renderWithOverlays(element) {
  const services = { alerts: createFakeAlerts() };

  function Providers({ children }) {
    return (
      <DeviceProviders services={services}>
        <AppThemeProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </AppThemeProvider>
      </DeviceProviders>
    );
  }

  await renderAsync(element, { wrapper: Providers });
  return { services };
}
