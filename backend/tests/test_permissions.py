"""Who may call each route."""

import re
from uuid import uuid4

import pytest

from tests.support.hostel import TEMPORARY_PASSWORD

PUBLIC = "public"
# Also open to a user who must still change a temporary password.
ANY_SESSION = "any session"
BOTH_ROLES = "both roles"
MANAGER = "manager"
HOUSEKEEPER = "housekeeper"

PERMISSIONS = {
    "GET /health": PUBLIC,
    "POST /auth/manager/signup": PUBLIC,
    "POST /auth/manager/login": PUBLIC,
    "POST /auth/housekeeper/login": PUBLIC,
    "POST /auth/password-reset": PUBLIC,
    "POST /auth/password-reset/confirm": PUBLIC,
    "GET /privacy": PUBLIC,
    "POST /auth/refresh": ANY_SESSION,
    "POST /auth/logout": ANY_SESSION,
    "POST /auth/password": ANY_SESSION,
    "GET /me": ANY_SESSION,
    "PATCH /me": BOTH_ROLES,
    "PATCH /hostel": MANAGER,
    "POST /me/deletion-request": HOUSEKEEPER,
    "POST /hostel/deletion-request": MANAGER,
    "DELETE /hostel/deletion-request": MANAGER,
    "GET /live-board": MANAGER,
    "GET /maintenance-tickets": MANAGER,
    "PATCH /maintenance-tickets/:id": MANAGER,
    "GET /history": MANAGER,
    "GET /history/export": MANAGER,
    "GET /users": MANAGER,
    "POST /users": MANAGER,
    "PATCH /users/:id": MANAGER,
    "POST /users/:id/password-reset": MANAGER,
    "POST /floors": MANAGER,
    "PUT /floors/order": MANAGER,
    "PATCH /floors/:id": MANAGER,
    "DELETE /floors/:id": MANAGER,
    "POST /rooms": MANAGER,
    "PATCH /rooms/:id": MANAGER,
    "DELETE /rooms/:id": MANAGER,
    "POST /rooms/:id/beds": MANAGER,
    "GET /board": BOTH_ROLES,
    "PATCH /beds": BOTH_ROLES,
    "PATCH /beds/:id": BOTH_ROLES,
    "PUT /beds/:id/label": MANAGER,
    "DELETE /beds/:id": MANAGER,
    "POST /assignments": MANAGER,
    "POST /splits/proposal": MANAGER,
    "POST /splits": MANAGER,
    "GET /rooms/:id": BOTH_ROLES,
    "POST /notes": BOTH_ROLES,
    "POST /extra-time": HOUSEKEEPER,
    "GET /requests": BOTH_ROLES,
    "POST /requests": HOUSEKEEPER,
    "POST /requests/:id/approve": MANAGER,
    "POST /requests/:id/reject": MANAGER,
    "POST /media": BOTH_ROLES,
    "GET /media/:id": PUBLIC,
    "GET /notifications": BOTH_ROLES,
    "POST /notifications/read": BOTH_ROLES,
    "PUT /me/push-tokens/:id": BOTH_ROLES,
    "DELETE /me/push-tokens/:id": BOTH_ROLES,
}


def call_route(client, route):
    """Call `route` with an unknown id and an empty body, and return the status and errorCode."""
    method, path = route.replace(":id", str(uuid4())).split()
    token = client.session["refreshToken"] if client.session and "refresh" in path else None
    return client.get_error(method, path, {}, token=token)


def test_permission_table_lists_every_route(app):
    routes = {
        f"{method} {re.sub('<.*?>', ':id', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == PERMISSIONS.keys()


@pytest.mark.parametrize(("route", "permission"), PERMISSIONS.items())
def test_only_public_routes_answer_without_a_token(anonymous, route, permission):
    status, _ = call_route(anonymous, route)

    assert (status != 401) == (permission == PUBLIC)


@pytest.mark.parametrize(("route", "permission"), PERMISSIONS.items())
def test_housekeeper_is_refused_exactly_the_manager_routes(housekeeper, route, permission):
    error = call_route(housekeeper, route)

    assert (error == (403, "forbidden")) == (permission == MANAGER)


@pytest.mark.parametrize(("route", "permission"), PERMISSIONS.items())
def test_manager_is_refused_exactly_the_housekeeper_routes(manager, route, permission):
    error = call_route(manager, route)

    assert (error == (403, "forbidden")) == (permission == HOUSEKEEPER)


@pytest.mark.parametrize(("route", "permission"), PERMISSIONS.items())
def test_temporary_password_opens_only_the_session_routes(hostel, route, permission):
    hostel.create_login(username="maria.k")

    error = call_route(hostel.sign_in("maria.k", TEMPORARY_PASSWORD), route)

    assert (error != (403, "password_change_required")) == (permission in (PUBLIC, ANY_SESSION))
