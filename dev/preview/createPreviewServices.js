import { clock } from '../../src/services/clock';
import { crypto } from '../../src/services/crypto';
import { imagePicker } from '../../src/services/imagePicker';
import { imageResizer } from '../../src/services/imageResizer';
import { createPreviewPhotoFiles } from './createPreviewPhotoFiles';
import { createPreviewStorage } from './createPreviewStorage';
import { createPreviewSyncServices } from './createPreviewSyncServices';
import { previewAlerts } from './previewAlerts';
import { previewBarcodeScanner } from './previewBarcodeScanner';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewFilePicker } from './previewFilePicker';
import { previewLocale } from './previewLocale';
import { previewSharing } from './previewSharing';
import { previewSystem } from './previewSystem';

export async function createPreviewServices(options) {
  const databaseName = `pintuck-${options.profile}-${options.device}`;
  return {
    alerts: previewAlerts,
    barcodeScanner: previewBarcodeScanner,
    buildInfo: { version: 'preview', communityUrl: 'https://example.com/community' },
    clock,
    crashReporter: { recordError() {} },
    crypto,
    DatePicker: PreviewDatePicker,
    filePicker: previewFilePicker,
    imagePicker,
    imageResizer,
    locale: previewLocale,
    photoFiles: await createPreviewPhotoFiles(`${databaseName}-photos`),
    sharing: previewSharing,
    storage: createPreviewStorage(databaseName),
    system: previewSystem,
    ...createPreviewSyncServices(options),
  };
}
