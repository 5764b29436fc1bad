"""Schemathesis calls each route as each role that may use it, with valid and invalid input."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from tests.contract.document import DOCUMENT, get_permission
from tests.support.plans import set_plan
from tests.test_permissions import HOUSEKEEPER, MANAGER, PUBLIC

CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
CONFIG = {
    "seed": 1,
    # Schemathesis does not decompress the response of a WSGI application.
    "headers": {"Accept-Encoding": "identity"},
    "generation": {"max-examples": 15, "database": "none", "with-security-parameters": False},
    "phases": {"coverage": {"unexpected-methods": []}},
    "checks": {"enabled": False, **{name: {"enabled": True} for name in CHECK_NAMES}},
}
UUID_LENGTH = 36

# One hostel serves all the examples of an operation.
shared_hostel = settings(deadline=None, suppress_health_check=list(HealthCheck))


def load_schema(is_included):
    """Load the operations whose permission satisfies `is_included`."""
    schema = schemathesis.openapi.from_dict(DOCUMENT, config=schemathesis.Config.from_dict(CONFIG))
    return schema.include(
        lambda context: is_included(
            get_permission(context.operation.method, context.operation.path)
        )
    )


public_schema = load_schema(lambda permission: permission == PUBLIC)
manager_schema = load_schema(lambda permission: permission not in (PUBLIC, HOUSEKEEPER))
housekeeper_schema = load_schema(lambda permission: permission not in (PUBLIC, MANAGER))


@pytest.fixture
def existing_ids(app, hostel, manager, housekeeper, assigned_room):
    """One id of each kind, by the start of the names of the fields that take it."""
    set_plan(app, hostel.code, "pro")
    housekeeper.post("/notes", {"roomId": assigned_room.id, "text": "Drips", "maintenance": True})
    return {
        "floor": hostel.floor_id,
        "room": assigned_room.id,
        "bed": assigned_room.bed_ids[0],
        "housekeeper": housekeeper.id,
        "user": housekeeper.id,
        "request": housekeeper.post("/requests", {})["id"],
        "ticket": manager.get("/maintenance-tickets")["tickets"][0]["id"],
    }


def insert_existing_ids(value, existing_ids, field_name=""):
    """Replace generated UUIDs, which would stop every request at a 404."""
    if isinstance(value, dict):
        return {key: insert_existing_ids(item, existing_ids, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_existing_ids(item, existing_ids, field_name) for item in value]
    if isinstance(value, str) and len(value) == UUID_LENGTH:
        matches = (row_id for kind, row_id in existing_ids.items() if field_name.startswith(kind))
        return next(matches, value)
    return value


def call_as_user(case, client, existing_ids):
    case.path_parameters = insert_existing_ids(case.path_parameters, existing_ids)
    case.body = insert_existing_ids(case.body, existing_ids)
    token = client.session["refreshToken" if case.path == "/auth/refresh" else "accessToken"]
    case.call_and_validate(app=client.app, headers={"Authorization": f"Bearer {token}"})


@public_schema.parametrize()
@shared_hostel
def test_anonymous_request_gets_a_documented_response(case, app):
    case.call_and_validate(app=app)


@manager_schema.parametrize()
@shared_hostel
def test_manager_request_gets_a_documented_response(case, manager, existing_ids):
    call_as_user(case, manager, existing_ids)


@housekeeper_schema.parametrize()
@shared_hostel
def test_housekeeper_request_gets_a_documented_response(case, housekeeper, existing_ids):
    call_as_user(case, housekeeper, existing_ids)
