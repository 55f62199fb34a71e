from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema


class BearerTokenScheme(OpenApiAuthenticationExtension):
    target_class = "identity.authentication.BearerTokenAuthentication"
    name = "bearerToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {
            "type": "http",
            "scheme": "bearer",
            "bearerFormat": "JWT",
            "description": (
                "Signed with EdDSA by the Ed25519 key in its `jwk` header. `sub` is that key's "
                "RFC 7638 thumbprint, `aud` is `pintuck`, and `exp` is at most 15 minutes "
                "after `iat`."
            ),
        }
