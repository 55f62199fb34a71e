import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { readPreviewOptions } from './preview/previewOptions';
import { seedProfile } from './sample/seedProfile';

// BottomSheetTextInput calls this React Native function, which react-native-web lacks.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

async function startPreview() {
  const options = readPreviewOptions(window.location.search);
  const services = await createPreviewServices(options);
  await seedProfile(options, services);
  registerRootComponent(() => <App services={services} />);
}

startPreview();
