import { createPublicKey, verify } from 'node:crypto';

import { deriveTestKey } from '../../../dev/fakes/testIdentity';
import { createTokenCache, signToken } from './tokens';

const KEY = deriveTestKey('owner');
const TIME = 1_800_000_000_000;

function decodeSegment(segment) {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}

test('names the key in the header, and the owner in claims that last 10 minutes', () => {
  const [header, claims] = signToken(KEY, TIME).split('.', 2).map(decodeSegment);

  expect(header).toEqual({ alg: 'EdDSA', jwk: { crv: 'Ed25519', kty: 'OKP', x: KEY.jwk.x } });
  expect(claims).toEqual({
    sub: KEY.ownerId,
    aud: 'pintuck',
    iat: 1_800_000_000,
    exp: 1_800_000_600,
  });
});

test('produces a signature that Node’s Ed25519 verifies', () => {
  const [header, claims, signature] = signToken(KEY, TIME).split('.');
  const publicKey = createPublicKey({ key: KEY.jwk, format: 'jwk' });

  const isValid = verify(
    null,
    Buffer.from(`${header}.${claims}`),
    publicKey,
    Buffer.from(signature, 'base64url'),
  );

  expect(isValid).toBe(true);
});

test('signs without a global crypto object, which Hermes lacks', () => {
  const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  let token;

  delete globalThis.crypto;
  jest.isolateModules(() => {
    token = jest.requireActual('./tokens').signToken(KEY, TIME);
  });
  Object.defineProperty(globalThis, 'crypto', cryptoDescriptor);

  expect(token).toBe(signToken(KEY, TIME));
});

test('reuses a token for the first half of its lifetime', () => {
  const getToken = createTokenCache();

  expect(getToken(KEY, TIME)).toBe(getToken(KEY, TIME + 299_000));
});

test.each([
  ['after five minutes', KEY, TIME + 300_000],
  ['after the clock moves back', KEY, TIME - 5000],
  ['for another key', deriveTestKey('other'), TIME],
])('signs a new token %s', (description, key, time) => {
  const getToken = createTokenCache();
  getToken(KEY, TIME);

  expect(getToken(key, time)).toBe(signToken(key, time));
});
