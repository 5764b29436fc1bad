"""No route reads or changes another hostel's data."""

from types import SimpleNamespace

import pytest
from sqlalchemy import select

from tests.support.plans import set_plan
from tests.test_permissions import PERMISSIONS
from topsheet.extensions import db
from topsheet.models import Base

NEW_ROOM = {"name": "Annex", "type": "private"}
# The id in their path names a phone, which belongs to no hostel.
PUSH_TOKEN_ROUTES = {"PUT /me/push-tokens/:id", "DELETE /me/push-tokens/:id"}


def build_assignment(user_id, room_id, bed_ids=()):
    return {"housekeeperId": user_id, "rooms": [{"roomId": room_id, "bedIds": bed_ids}]}


def build_split(user_id, bed_id):
    return {"boardDate": "2027-03-10", "shares": [{"housekeeperId": user_id, "bedIds": [bed_id]}]}


# Each case is a route and a function from the ids of the caller's hostel (`own`) and of
# another hostel (`other`) to the id in the path and a valid body.
CASES = [
    ("PATCH /users/:id", lambda own, other: (other.user, {"active": False})),
    (
        "POST /users/:id/password-reset",
        lambda own, other: (other.user, {"temporaryPassword": "12345678"}),
    ),
    ("PUT /floors/order", lambda own, other: (None, {"floorIds": [other.floor]})),
    ("PATCH /floors/:id", lambda own, other: (other.floor, {"name": "Roof"})),
    ("DELETE /floors/:id", lambda own, other: (other.floor, None)),
    ("POST /rooms", lambda own, other: (None, {**NEW_ROOM, "floorId": other.floor})),
    ("PATCH /rooms/:id", lambda own, other: (other.room, {"name": "Annex"})),
    ("PATCH /rooms/:id", lambda own, other: (own.room, {"floorId": other.floor})),
    ("DELETE /rooms/:id", lambda own, other: (other.room, None)),
    ("POST /rooms/:id/beds", lambda own, other: (other.room, {"bedLabels": ["Z"]})),
    ("PATCH /beds/:id", lambda own, other: (other.bed, {"cleanStatus": "clean"})),
    (
        "PATCH /beds",
        lambda own, other: (None, {"changes": [{"bedId": other.bed, "state": "stayOver"}]}),
    ),
    ("PUT /beds/:id/label", lambda own, other: (other.bed, {"label": "Z"})),
    ("PATCH /maintenance-tickets/:id", lambda own, other: (other.ticket, {"status": "fixed"})),
    ("DELETE /beds/:id", lambda own, other: (other.bed, None)),
    ("GET /rooms/:id", lambda own, other: (other.room, None)),
    ("POST /notes", lambda own, other: (None, {"roomId": other.room, "text": "Hi"})),
    (
        "POST /notes",
        lambda own, other: (None, {"roomId": own.room, "bedId": other.bed, "text": "Hi"}),
    ),
    ("POST /extra-time", lambda own, other: (None, {"roomId": other.room, "minutes": 5})),
    ("POST /requests/:id/approve", lambda own, other: (other.request, {"roomId": own.room})),
    ("POST /requests/:id/approve", lambda own, other: (own.request, {"roomId": other.room})),
    ("POST /requests/:id/reject", lambda own, other: (other.request, {})),
    ("POST /assignments", lambda own, other: (None, build_assignment(other.user, own.room))),
    ("POST /assignments", lambda own, other: (None, build_assignment(own.user, other.room))),
    ("POST /assignments", lambda own, other: (None, build_assignment(None, other.room))),
    (
        "POST /assignments",
        lambda own, other: (None, build_assignment(own.user, own.room, [other.bed])),
    ),
    ("POST /splits/proposal", lambda own, other: (None, {"housekeeperIds": [other.user]})),
    ("POST /splits", lambda own, other: (None, build_split(other.user, own.bed))),
    ("POST /splits", lambda own, other: (None, build_split(own.user, other.bed))),
]


def populate_hostel(hostel):
    """Create one row of each kind, and return their ids."""
    room = hostel.create_room()
    housekeeper = hostel.create_housekeeper()
    hostel.assign(housekeeper, room)
    set_plan(hostel.app, hostel.code, "pro")
    housekeeper.post("/notes", {"roomId": room.id, "text": "Tap drips", "maintenance": True})
    return SimpleNamespace(
        ticket=hostel.manager.get("/maintenance-tickets")["tickets"][0]["id"],
        request=housekeeper.post("/requests", {})["id"],
        housekeeper=housekeeper,
        user=housekeeper.id,
        floor=hostel.floor_id,
        room=room.id,
        bed=room.bed_ids[0],
    )


def load_hostel_rows(app, hostel):
    tables = [table for table in Base.metadata.sorted_tables if "hostel_id" in table.c]
    with app.app_context():
        return {
            row
            for table in tables
            for row in db.session.execute(select(table).where(table.c.hostel_id == hostel.id))
        }


def test_every_route_with_an_id_in_its_path_has_a_case():
    routes = {route for route, role in PERMISSIONS.items() if ":id" in route and role != "public"}

    assert routes - PUSH_TOKEN_ROUTES <= {route for route, _ in CASES}


@pytest.mark.parametrize(("route", "build_request"), CASES)
def test_id_of_another_hostel_is_not_found(app, hostel, other_hostel, route, build_request):
    own = populate_hostel(hostel)
    path_id, body = build_request(own, populate_hostel(other_hostel))
    method, path = route.replace(":id", str(path_id)).split()
    caller = own.housekeeper if PERMISSIONS[route] == "housekeeper" else hostel.manager
    rows_before = load_hostel_rows(app, other_hostel)

    assert caller.get_error(method, path, body) == (404, "not_found")
    assert load_hostel_rows(app, other_hostel) == rows_before


@pytest.mark.parametrize(
    "path", [route[4:] for route in PERMISSIONS if route.startswith("GET") and ":" not in route]
)
def test_response_holds_no_id_of_another_hostel(app, hostel, other_hostel, path):
    populate_hostel(hostel)
    populate_hostel(other_hostel)

    response_text = hostel.manager.request("GET", path).text

    other_ids = [str(row.id) for row in load_hostel_rows(app, other_hostel)]
    assert [row_id for row_id in other_ids if row_id in response_text] == []
