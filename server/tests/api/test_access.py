"""Who may call each route. Every operation in OpenAPI needs a row in `ACCESS_TABLE`."""

import json
from dataclasses import dataclass, field
from enum import Enum, auto

import pytest

from tests.support.accounts import PASSWORD, create_bearer_headers
from tests.support.images import create_jpeg
from tests.support.requests import get_error
from tests.support.sync import SyncClient, build_record_set
from vertecor.app import render_openapi
from vertecor.clinics.models import Role


class Access(Enum):
    PUBLIC = auto()
    MEMBER = auto()
    OWNER = auto()
    ADMIN = auto()


@dataclass(frozen=True)
class Rule:
    """`request` holds the keyword arguments of a valid request."""

    access: Access
    request: dict = field(default_factory=dict)


ACCESS_TABLE = {
    "GET /health": Rule(Access.PUBLIC),
    "POST /join/validate": Rule(Access.PUBLIC),
    "POST /auth/register": Rule(Access.PUBLIC),
    "POST /auth/login": Rule(Access.PUBLIC),
    "POST /auth/password-reset": Rule(Access.PUBLIC),
    "POST /auth/password-reset/confirm": Rule(Access.PUBLIC),
    "POST /auth/logout": Rule(Access.MEMBER),
    "GET /me": Rule(Access.MEMBER),
    "POST /me/delete": Rule(Access.MEMBER, {"json": {"password": PASSWORD}}),
    "GET /invites": Rule(Access.ADMIN),
    "POST /invites": Rule(Access.ADMIN, {"json": {"role": "clinician"}}),
    "POST /invites/{code}/revoke": Rule(Access.ADMIN),
    "GET /members": Rule(Access.ADMIN),
    "DELETE /members/{userId}": Rule(Access.ADMIN),
    "POST /analysis": Rule(Access.MEMBER, {"files": {"image": create_jpeg()}}),
    "GET /analysis/{jobId}": Rule(Access.OWNER),
    "DELETE /analysis/{jobId}": Rule(Access.OWNER),
    "GET /analysis/{jobId}/overlay": Rule(Access.OWNER),
    "GET /analysis/{jobId}/thumbnail": Rule(Access.OWNER),
    "POST /analysis/{jobId}/save": Rule(Access.OWNER),
    "GET /sync": Rule(Access.MEMBER),
    "POST /sync": Rule(Access.MEMBER, {"json": build_record_set()}),
    "PUT /images/{imageId}": Rule(Access.MEMBER, {"files": {"image": create_jpeg()}}),
    "GET /images/{imageId}": Rule(Access.MEMBER),
    "POST /bug-reports": Rule(Access.MEMBER, {"data": {"description": "Text", "device": "{}"}}),
}


def list_routes(*access_levels):
    return [route for route, rule in ACCESS_TABLE.items() if rule.access in access_levels]


PROTECTED_ROUTES = list_routes(Access.MEMBER, Access.OWNER, Access.ADMIN)


@pytest.fixture
def path_parameters(client, accounts, clinician, complete_job):
    """Records of the clinic of `admin`. `clinician` owns the job."""
    return {
        "code": accounts.create_invite(clinician.clinic_id)["inviteCode"],
        "userId": str(clinician.user_id),
        "jobId": complete_job(clinician).rpartition("/")[2],
        "imageId": SyncClient(client, clinician, complete_job).create_uploaded_study()["imageId"],
    }


@pytest.fixture
def call_route(client, path_parameters):
    def send_request(route, headers):
        method, path = route.split()
        return client.request(
            method,
            path.format(**path_parameters),
            headers={"Idempotency-Key": "key", **headers},
            **ACCESS_TABLE[route].request,
        )

    return send_request


def test_table_covers_every_route_and_agrees_on_which_need_a_token():
    needs_token = {
        f"{method.upper()} {path}": "security" in operation
        for path, operations in json.loads(render_openapi())["paths"].items()
        for method, operation in operations.items()
    }

    assert needs_token == {route: route in PROTECTED_ROUTES for route in ACCESS_TABLE}


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_entitled_member_is_served(call_route, admin, clinician, route):
    account = admin if ACCESS_TABLE[route].access is Access.ADMIN else clinician

    assert call_route(route, account.headers).is_success


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_missing_or_unknown_token_is_refused(call_route, route):
    for headers in ({}, create_bearer_headers("unknown")):
        assert get_error(call_route(route, headers)) == (401, "unauthorized")


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_other_clinic_cannot_reach_the_records(call_route, accounts, admin, path_parameters, route):
    response = call_route(route, accounts.create_member(role=Role.ADMIN).headers)

    assert response.status_code == 404 if "{" in route else response.is_success
    assert not any(value in response.text for value in (admin.clinic_id, *path_parameters.values()))


@pytest.mark.parametrize("route", list_routes(Access.ADMIN))
def test_clinician_cannot_use_admin_routes(call_route, clinician, route):
    assert get_error(call_route(route, clinician.headers)) == (403, "admin_required")


@pytest.mark.parametrize("route", list_routes(Access.OWNER))
def test_job_is_hidden_from_the_owners_admin(call_route, admin, route):
    assert get_error(call_route(route, admin.headers)) == (404, "not_found")
