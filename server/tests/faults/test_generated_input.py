"""Seeded valid and invalid input, NUL characters included, against every route in OpenAPI."""

import json

import schemathesis
from hypothesis import HealthCheck, settings

from vertecor.app import render_openapi
from vertecor.errors import ErrorResponse

config = schemathesis.Config.from_dict(
    {"seed": 1, "generation": {"mode": "all", "allow-x00": True, "with-security-parameters": False}}
)
schema = schemathesis.openapi.from_dict(json.loads(render_openapi()), config=config)


@schema.parametrize()
@settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_no_input_causes_a_server_error(case, stack, account):
    response = case.call(base_url=stack.url, headers=account.headers, timeout=120)

    assert response.status_code < 500, f"{case.operation.label}: {response.text}"
    if response.status_code >= 400 and case.method != "HEAD":
        assert ErrorResponse.model_validate(response.json()).message
