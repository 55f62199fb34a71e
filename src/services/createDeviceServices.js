import { alerts } from './alerts';
import { barcodeScanner } from './barcodeScanner';
import { readBuildInfo } from './buildInfo';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { createSyncServices } from './createSyncServices';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { locale } from './locale';
import { createPhotoFiles } from './photoFiles';
import { sharing } from './sharing';
import { storage } from './storage';
import { system } from './system';

export function createDeviceServices() {
  // Created first, so that it reports a failure in creating the others.
  const crashReporter = createCrashReporter();
  const { apiUrl, ...buildInfo } = readBuildInfo();
  return {
    alerts,
    barcodeScanner,
    buildInfo,
    clock,
    crashReporter,
    crypto,
    DatePicker,
    filePicker,
    imagePicker,
    imageResizer,
    locale,
    photoFiles: createPhotoFiles(),
    sharing,
    storage,
    system,
    ...createSyncServices({ apiUrl }),
  };
}
