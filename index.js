import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { deleteTemporaryFiles } from './src/services/temporaryFiles';

// App hides the splash screen once the fonts and the store have loaded.
SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

try {
  deleteTemporaryFiles();
} catch (error) {
  // The app works without the clean-up, which the next launch retries.
  services.crashReporter.recordError(error);
}

registerRootComponent(() => <App services={services} />);
