"""Verifies the app's self-signed JWTs, which prove possession of the key in their header."""

import hashlib
import json
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey
from jwt.utils import base64url_decode, base64url_encode

ALGORITHM = "EdDSA"
AUDIENCE = "pintuck"
LEEWAY_SECONDS = 60
MAX_LIFETIME_SECONDS = 15 * 60
MAX_TOKEN_LENGTH = 1024


@dataclass(frozen=True)
class Identity:
    """The subject of a verified token, and DRF's `request.user`."""

    owner_id: str
    # Unix time in seconds, including the leeway.
    expires_at: float
    is_authenticated = True


def verify_token(token: str) -> Identity:
    """Raises `jwt.InvalidTokenError` for every token that is not valid now."""
    if len(token) > MAX_TOKEN_LENGTH or not token.isascii():
        raise jwt.InvalidTokenError(f"Token must be at most {MAX_TOKEN_LENGTH} ASCII characters.")
    public_key = _load_public_key(jwt.get_unverified_header(token).get("jwk"))
    claims = _decode_claims(token, public_key)
    if claims["sub"] != calculate_thumbprint(public_key):
        raise jwt.InvalidTokenError("Claim sub must be the thumbprint of header jwk.")
    if not all(isinstance(claims[name], int | float) for name in ("iat", "exp")):
        raise jwt.InvalidTokenError("Claims iat and exp must be numbers.")
    if claims["exp"] > claims["iat"] + MAX_LIFETIME_SECONDS:
        raise jwt.InvalidTokenError(f"Token lifetime exceeds {MAX_LIFETIME_SECONDS} seconds.")
    return Identity(owner_id=claims["sub"], expires_at=claims["exp"] + LEEWAY_SECONDS)


def calculate_thumbprint(public_key: Ed25519PublicKey) -> str:
    """Returns the RFC 7638 SHA-256 thumbprint of `public_key`."""
    encoded_key = base64url_encode(public_key.public_bytes_raw()).decode()
    jwk = {"crv": "Ed25519", "kty": "OKP", "x": encoded_key}
    canonical_jwk = json.dumps(jwk, separators=(",", ":"), sort_keys=True)
    return base64url_encode(hashlib.sha256(canonical_jwk.encode()).digest()).decode()


def _load_public_key(jwk: object) -> Ed25519PublicKey:
    match jwk:
        case {"kty": "OKP", "crv": "Ed25519", "x": str(encoded_key)}:
            try:
                return Ed25519PublicKey.from_public_bytes(base64url_decode(encoded_key))
            except ValueError as error:
                raise jwt.InvalidTokenError("Header jwk.x must encode 32 bytes.") from error
    raise jwt.InvalidTokenError("Header jwk must be an Ed25519 public key.")


def _decode_claims(token: str, public_key: Ed25519PublicKey) -> dict[str, Any]:
    return jwt.decode(
        token,
        jwt.Key.load(public_key, ALGORITHM),
        algorithms=[ALGORITHM],
        audience=AUDIENCE,
        leeway=LEEWAY_SECONDS,
        options={"require": ["sub", "aud", "iat", "exp"]},
    )
