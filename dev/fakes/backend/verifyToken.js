import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { base64urlnopad } from '@scure/base';

const LEEWAY_SECONDS = 60;
const MAX_LIFETIME_SECONDS = 900;

function decodeSegment(segment) {
  return JSON.parse(String.fromCharCode(...base64urlnopad.decode(segment)));
}

/** Returns the claims of `token` if the key that its `sub` names signed it, or `null`. */
export const readSignedClaims = lruMemoize(
  (token) => {
    try {
      const [headerSegment, claimsSegment, signatureSegment] = token.split('.');
      const { alg, jwk } = decodeSegment(headerSegment);
      const claims = decodeSegment(claimsSegment);
      const canonicalJwk = JSON.stringify(jwk, ['crv', 'kty', 'x']);
      const thumbprint = base64urlnopad.encode(sha256(utf8ToBytes(canonicalJwk)));
      const hasValidSignature = ed25519.verify(
        base64urlnopad.decode(signatureSegment),
        utf8ToBytes(`${headerSegment}.${claimsSegment}`),
        base64urlnopad.decode(jwk.x),
      );
      return alg === 'EdDSA' && hasValidSignature && claims.sub === thumbprint ? claims : null;
    } catch {
      return null;
    }
  },
  { maxSize: 16 },
);

/** Returns the owner id of `token` if it is valid at `time` (epoch milliseconds), or `null`. */
export function verifyToken(token, time) {
  const claims = readSignedClaims(token);
  const seconds = time / 1000;
  const isValid =
    claims?.aud === 'pintuck' &&
    claims.iat <= seconds + LEEWAY_SECONDS &&
    claims.exp > seconds - LEEWAY_SECONDS &&
    claims.exp - claims.iat <= MAX_LIFETIME_SECONDS;
  return isValid ? claims.sub : null;
}
