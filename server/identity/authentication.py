from typing import cast

import jwt
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from identity.tokens import Identity, verify_token


class BearerTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Identity, None] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        try:
            return verify_token(token), None
        except jwt.InvalidTokenError as error:
            raise AuthenticationFailed("Bearer token is invalid or expired.") from error

    def authenticate_header(self, request: Request) -> str:
        # Without a challenge, DRF answers 403 instead of 401.
        return "Bearer"


def get_owner_id(request: Request) -> str:
    """Returns the owner id of a request that has passed the IsAuthenticated permission."""
    return cast(Identity, request.user).owner_id
