import { strToU8 } from 'fflate';

import { getPhotoPaths } from '../../../src/domain/photos';
import { drawCloth } from './drawCloth';
import { drawEnvelopeBack, drawEnvelopeFront } from './drawEnvelope';
import { drawGarment } from './drawGarment';
import { drawNotion } from './drawNotion';
import { drawReceipt } from './drawReceipt';

const JPEG_QUALITY = 0.8;

const DRAWINGS = {
  fabric: drawCloth,
  notion: drawNotion,
  project: drawGarment,
  pattern: drawEnvelopeFront,
  envelopeBack: drawEnvelopeBack,
  receipt: drawReceipt,
};

// Not `toBlob`, which Chromium runs only while the page is idle.
function encodeJpeg(canvas) {
  const [, base64] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  const isLatin1 = true;
  return strToU8(atob(base64), isLatin1);
}

/** Draws a SamplePhoto, writes its files and returns its Photo for the store. */
export async function storeSamplePhoto(photo, photoFiles) {
  const bytes = encodeJpeg(DRAWINGS[photo.subject](photo));
  const paths = getPhotoPaths(photo.id);
  // The image is small enough to be its own thumbnail, which saves a second JPEG encoding.
  await Promise.all(Object.values(paths).map((path) => photoFiles.writeBytes(path, bytes)));
  return { id: photo.id, ...paths, syncState: 'local' };
}
