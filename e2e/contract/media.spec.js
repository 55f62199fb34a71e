import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createToken, describeEachBackend } from './backends';

const JPEG_BYTES = readFileSync('e2e/contract/swatch.jpg');
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

describeEachBackend((api) => {
  async function uploadNewPhoto() {
    const [token, photoId] = [createToken(), randomUUID()];
    await api.uploadPhoto(token, photoId, JPEG_BYTES);
    return { token, photoId };
  }

  for (const size of ['full', 'thumbnail']) {
    test(`serves an uploaded photo as a JPEG of size ${size}`, async () => {
      const { token, photoId } = await uploadNewPhoto();

      const { status, data } = await api.downloadPhoto(token, photoId, size);

      expect(status).toBe(200);
      expect(data.slice(0, 3)).toEqual(JPEG_SIGNATURE);
    });
  }

  test('answers 204 to a repeated upload', async () => {
    const { token, photoId } = await uploadNewPhoto();

    expect((await api.uploadPhoto(token, photoId, JPEG_BYTES)).status).toBe(204);
  });

  test('answers 400 to a body that is not an image', async () => {
    const response = await api.uploadPhoto(createToken(), randomUUID(), Uint8Array.of(1, 2, 3));

    expect(response.status).toBe(400);
  });

  test('answers 404 for an unknown photo', async () => {
    expect((await api.downloadPhoto(createToken(), randomUUID(), 'full')).status).toBe(404);
  });

  test('answers 404 for another owner’s photo', async () => {
    const { photoId } = await uploadNewPhoto();

    expect((await api.downloadPhoto(createToken(), photoId, 'full')).status).toBe(404);
  });
});
