import { expect, test } from '@playwright/test';

import { deriveTestKey } from '../../dev/fakes/testIdentity';
import { signToken } from '../../src/sync/identity/tokens';
import { createToken, describeEachBackend } from './backends';

const HOUR_MS = 3_600_000;
const KEY = deriveTestKey('contract owner');
const OTHER_KEY = deriveTestKey('other contract owner');

const INVALID_TOKEN_FACTORIES = {
  'is malformed': () => 'not.a.token',
  'has expired': () => createToken(Date.now() - HOUR_MS),
  'is issued in the future': () => createToken(Date.now() + HOUR_MS),
  'is signed by another key': () => signToken({ ...KEY, seed: OTHER_KEY.seed }, Date.now()),
  'names another owner': () => signToken({ ...KEY, ownerId: OTHER_KEY.ownerId }, Date.now()),
};

describeEachBackend((api) => {
  for (const [description, createInvalidToken] of Object.entries(INVALID_TOKEN_FACTORIES)) {
    test(`answers 401 to a token that ${description}`, async () => {
      expect((await api.pullRecords(createInvalidToken(), null)).status).toBe(401);
    });
  }

  test('accepts a token from a clock that is 30 seconds fast', async () => {
    expect((await api.pullRecords(createToken(Date.now() + 30_000), null)).status).toBe(200);
  });

  test('sends its time with a 401, so that the device can correct its clock', async () => {
    const { serverTime } = await api.pullRecords('not.a.token', null);

    expect(Math.abs(serverTime - Date.now())).toBeLessThan(30_000);
  });
});
