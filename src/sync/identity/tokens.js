import { ed25519 } from '@noble/curves/ed25519.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const TOKEN_AUDIENCE = 'pintuck';
const TOKEN_LIFETIME_SECONDS = 600;
const TOKEN_REUSE_MS = 300_000;

function encodeSegment(value) {
  return base64urlnopad.encode(utf8ToBytes(JSON.stringify(value)));
}

/** Returns a JWT that proves possession of `key`, issued at `serverTime` (epoch milliseconds). */
export function signToken(key, serverTime) {
  const issuedAt = Math.floor(serverTime / 1000);
  const header = { alg: 'EdDSA', jwk: key.jwk };
  const claims = {
    sub: key.ownerId,
    aud: TOKEN_AUDIENCE,
    iat: issuedAt,
    exp: issuedAt + TOKEN_LIFETIME_SECONDS,
  };
  const signingInput = `${encodeSegment(header)}.${encodeSegment(claims)}`;
  const signature = ed25519.sign(utf8ToBytes(signingInput), key.seed);
  return `${signingInput}.${base64urlnopad.encode(signature)}`;
}

/** Returns `getToken(key, serverTime)`, which reuses a token for the first half of its lifetime. */
export function createTokenCache() {
  let entry = null;

  return function getToken(key, serverTime) {
    const isReusable =
      entry?.ownerId === key.ownerId &&
      serverTime >= entry.issuedAt &&
      serverTime < entry.issuedAt + TOKEN_REUSE_MS;
    if (!isReusable) {
      entry = { ownerId: key.ownerId, issuedAt: serverTime, token: signToken(key, serverTime) };
    }
    return entry.token;
  };
}
