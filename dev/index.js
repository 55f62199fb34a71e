import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import { App } from '../src/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { readPreviewOptions } from './preview/previewOptions';
import { seedProfile } from './sample/seedProfile';

// Sheets and menus call this React Native function, which react-native-web lacks.
AccessibilityInfo.sendAccessibilityEvent = () => {};

async function startPreview() {
  const options = readPreviewOptions(window.location.search);
  const services = await createPreviewServices(options);
  await seedProfile(options, services);
  registerRootComponent(() => <App services={services} />);
}

startPreview();
