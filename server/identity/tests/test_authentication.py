import time

import jwt
import pytest

from identity.models import Owner
from testing.endpoints import pull_page, push_records
from testing.identities import OwnerKey
from testing.records import build_record, generate_id


def sign_with_offsets(owner_key, iat_offset, exp_offset):
    now = int(time.time())
    return owner_key.sign_token(iat=now + iat_offset, exp=now + exp_offset)


def sign_with_key(owner_key, signing_key, algorithm):
    return jwt.encode(owner_key.build_claims(), signing_key, algorithm, {"jwk": owner_key.jwk})


def sign_with_jwk(owner_key, jwk):
    return jwt.encode(owner_key.build_claims(), owner_key.signing_key, "EdDSA", {"jwk": jwk})


INVALID_TOKEN_BUILDERS = {
    "expired": lambda key: sign_with_offsets(key, -661, -61),
    "issued in the future": lambda key: sign_with_offsets(key, 120, 720),
    "lifetime over 15 minutes": lambda key: sign_with_offsets(key, 0, 901),
    "unsigned": lambda key: sign_with_key(key, None, "none"),
    "signed by another key": lambda key: sign_with_key(key, OwnerKey().signing_key, "EdDSA"),
    "HMAC of the public key": lambda key: sign_with_key(
        key, jwt.Key.from_secret(key.jwk["x"]), "HS256"
    ),
    "another owner's sub": lambda key: OwnerKey().sign_token(sub=key.owner_id),
    "another audience": lambda key: key.sign_token(aud="other"),
    "no sub": lambda key: key.sign_token(sub=None),
    "no aud": lambda key: key.sign_token(aud=None),
    "no iat": lambda key: key.sign_token(iat=None),
    "no exp": lambda key: key.sign_token(exp=None),
    "no jwk": lambda key: sign_with_jwk(key, None),
    "jwk of another curve": lambda key: sign_with_jwk(key, {**key.jwk, "crv": "X25519"}),
    "truncated jwk": lambda key: sign_with_jwk(key, {**key.jwk, "x": "AAAA"}),
    "too long": lambda key: key.sign_token(padding="x" * 1024),
    "malformed": lambda key: "not.a.token",
    "not ASCII": lambda key: key.sign_token() + "é",
    "empty": lambda key: "",
}


@pytest.mark.parametrize("case_name", INVALID_TOKEN_BUILDERS)
def test_invalid_token_gets_401(client, owner_key, case_name):
    token = INVALID_TOKEN_BUILDERS[case_name](owner_key)

    response = client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401
    assert response.json() == {"detail": "Bearer token is invalid or expired."}


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/sync/push"), ("GET", "/sync/pull"), ("PUT", "/media/{}"), ("GET", "/media/{}")],
)
def test_request_without_a_token_gets_401(client, method, path):
    response = client.generic(method, path.format(generate_id()))

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_token_under_another_scheme_gets_401(client, owner_key):
    headers = {"Authorization": f"Basic {owner_key.sign_token()}"}

    assert client.get("/sync/pull", headers=headers).status_code == 401


def test_read_creates_no_owner(api_client):
    pull_page(api_client)

    assert not Owner.objects.exists()


def test_first_write_creates_the_owner(api_client, owner_key):
    push_records(api_client, [build_record()])

    assert Owner.objects.get().id == owner_key.owner_id
