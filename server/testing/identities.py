import time

import jwt
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from jwt.algorithms import OKPAlgorithm

from identity.tokens import calculate_thumbprint


class OwnerKey:
    """A random identity key that signs tokens as the app does."""

    def __init__(self):
        private_key = Ed25519PrivateKey.generate()
        self.signing_key = jwt.Key.load(private_key, "EdDSA")
        self.jwk = OKPAlgorithm.to_jwk(private_key.public_key(), as_dict=True)
        self.owner_id = calculate_thumbprint(private_key.public_key())

    def build_claims(self, **overrides):
        """An override of None removes the claim."""
        now = int(time.time())
        claims = {"sub": self.owner_id, "aud": "pintuck", "iat": now, "exp": now + 600, **overrides}
        return {name: value for name, value in claims.items() if value is not None}

    def sign_token(self, **claim_overrides):
        claims = self.build_claims(**claim_overrides)
        return jwt.encode(claims, self.signing_key, headers={"jwk": self.jwk})

    def build_headers(self):
        return {"Authorization": f"Bearer {self.sign_token()}"}
