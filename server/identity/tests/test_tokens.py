import json
import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey
from hypothesis import example, given, settings
from hypothesis import strategies as st
from jwt.utils import base64url_decode, base64url_encode

from identity.tokens import calculate_thumbprint, verify_token
from testing.identities import OwnerKey

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers(max_value=0) | st.floats(max_value=0) | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=3,
)

deterministic = settings(derandomize=True, deadline=None, suppress_health_check=["too_slow"])


def test_thumbprint_matches_the_rfc_8037_test_vector():
    raw_key = base64url_decode("11qYAYKxCrfVS_7TyWQHOg7hcvPapiMlrwIaaPcHURo")

    thumbprint = calculate_thumbprint(Ed25519PublicKey.from_public_bytes(raw_key))

    assert thumbprint == "kPrK_qmxVWaYVA9wwBF6Iuo3vVzz7TxHCTwXBygrS4k"


@pytest.mark.parametrize(
    ("iat_offset", "exp_offset"),
    [
        pytest.param(0, 900, id="maximum lifetime"),
        pytest.param(45, 645, id="issued in the future, within the leeway"),
        pytest.param(-630, -30, id="expired, within the leeway"),
    ],
)
def test_valid_token_identifies_its_owner(owner_key, iat_offset, exp_offset):
    now = int(time.time())
    token = owner_key.sign_token(iat=now + iat_offset, exp=now + exp_offset)

    assert verify_token(token).owner_id == owner_key.owner_id


@deterministic
@given(name=st.sampled_from(["sub", "aud", "iat", "exp"]), value=JSON_VALUES)
@example(name="exp", value=float("inf"))
@example(name="iat", value=float("nan"))
@example(name="exp", value="99999999999")
def test_arbitrary_claim_value_raises_invalid_token_error(name, value):
    token = OwnerKey().sign_token(**{name: value})

    with pytest.raises(jwt.InvalidTokenError):
        verify_token(token)


def test_expiry_beyond_the_float_range_raises_invalid_token_error(owner_key):
    token = owner_key.sign_token(iat=time.time(), exp=10**310)

    with pytest.raises(jwt.InvalidTokenError):
        verify_token(token)


@deterministic
@given(name=st.sampled_from(["alg", "jwk", "kid", "crit", "b64"]), value=JSON_VALUES)
def test_arbitrary_header_value_raises_invalid_token_error(name, value):
    owner_key = OwnerKey()
    header = {"alg": "EdDSA", "jwk": owner_key.jwk, name: value}
    _, payload, signature = owner_key.sign_token().split(".")
    token = f"{base64url_encode(json.dumps(header).encode()).decode()}.{payload}.{signature}"

    with pytest.raises(jwt.InvalidTokenError):
        verify_token(token)
