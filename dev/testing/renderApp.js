import { renderAsync } from '@testing-library/react-native';

import { DeviceProviders } from '../../src/launch/DeviceProviders';
import { StoreProviders } from '../../src/launch/StoreProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { createSyncController } from '../../src/sync/createSyncController';
import { createFakeBarcodeScanner } from '../fakes/createFakeBarcodeScanner';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { createTestStore } from './createTestStore';

/**
 * Renders the real navigator and store on fake services. Sync is not started.
 *
 * @param {object} [options.records] See `createTestStore`.
 * @param {object} [options.services] See `createTestStore`.
 * @param {string} [options.tab] The tab to open.
 * @param {{ name: string, params?: object }} [options.tabRoute] A screen of that tab's stack.
 * @param {{ name: string, params?: object }} [options.route] A screen of the root stack.
 */
export async function renderApp({
  records,
  services: overrides,
  tab = 'Fabrics',
  tabRoute,
  route,
} = {}) {
  // Lists and navigators set state from timers, which would otherwise fire outside `act`.
  jest.useFakeTimers();
  const { store, services } = createTestStore({
    records,
    services: {
      DatePicker: FakeDatePicker,
      barcodeScanner: createFakeBarcodeScanner(),
      ...overrides,
    },
  });
  const syncController = createSyncController({ store, services });
  const tabParams = tabRoute && { screen: tabRoute.name, params: tabRoute.params, initial: false };
  const tabsRoute = { name: 'Tabs', params: { screen: tab, params: tabParams } };

  await renderAsync(
    <DeviceProviders services={services}>
      <StoreProviders store={store} syncController={syncController}>
        <RootNavigator initialState={{ routes: route ? [tabsRoute, route] : [tabsRoute] }} />
      </StoreProviders>
    </DeviceProviders>,
  );
  return { store, services, syncController };
}
