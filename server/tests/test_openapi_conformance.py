import schemathesis
from django.conf import settings

CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 20260304,
        "suppress-health-check": ["all"],
        "generation": {"mode": "all", "max-examples": 30, "database": "none"},
        "checks": {
            "enabled": False,
            "not_a_server_error": {"enabled": True},
            "status_code_conformance": {"enabled": True},
            "content_type_conformance": {"enabled": True},
            "response_schema_conformance": {"enabled": True},
        },
    }
)

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=CONFIG)


@schema.parametrize()
def test_generated_request_gets_a_documented_response_and_no_5xx(case, server, owner_key):
    case.call_and_validate(base_url=server.url, headers=owner_key.build_headers())
