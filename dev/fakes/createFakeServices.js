import { randomBytes, randomUUID } from 'node:crypto';

import { createFakeAlerts } from './createFakeAlerts';
import { createFakeClock } from './createFakeClock';
import { createFakeFilePicker } from './createFakeFilePicker';
import { createFakePhotoFiles } from './createFakePhotoFiles';
import { createFakeSharing } from './createFakeSharing';
import { createFakeStorage } from './createFakeStorage';
import { createFakeSyncServices } from './createFakeSyncServices';

/** In-memory services for tests and benchmarks. They run in plain Node, without React Native. */
export function createFakeServices(overrides = {}) {
  return {
    alerts: createFakeAlerts(),
    buildInfo: { version: '1.0.0', communityUrl: null },
    clock: createFakeClock(),
    crashReporter: { recordError() {} },
    crypto: {
      generateUuid: randomUUID,
      generateRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    },
    filePicker: createFakeFilePicker(),
    imagePicker: {
      pickImages: async () => ({ isDenied: false, images: [{ uri: 'file:///picked.jpg' }] }),
    },
    imageResizer: { resizeToJpeg: async (uri, maxDimension) => `${uri}#${maxDimension}` },
    locale: {
      getLocale: () => ({ languageTag: 'en-GB', decimalSeparator: '.', currencyCode: 'EUR' }),
    },
    photoFiles: createFakePhotoFiles(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    system: { async openSettings() {}, async openUrl() {}, setAppearance() {} },
    ...createFakeSyncServices(),
    ...overrides,
  };
}
