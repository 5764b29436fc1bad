"""The operator's plan switch, and what a paid plan unlocks."""

from uuid import uuid4

import pytest

from tests.support.plans import set_plan

GATED_REQUESTS = [
    ("GET", "/live-board"),
    ("GET", "/maintenance-tickets"),
    ("PATCH", f"/maintenance-tickets/{uuid4()}"),
]


def test_set_plan_changes_only_the_named_hostel(app, hostel, other_hostel):
    set_plan(app, hostel.code, "proPlus")

    assert hostel.manager.get("/me")["hostel"]["plan"] == "proPlus"
    assert other_hostel.manager.get("/me")["hostel"]["plan"] == "free"


def test_set_plan_ignores_the_case_of_its_arguments(app, hostel):
    result = set_plan(app, hostel.code.lower(), "PROPLUS")

    assert result.output == f"Casa Azul ({hostel.code}) is on the proPlus plan.\n"


def test_set_plan_tells_open_phones(app, hostel, manager, events):
    set_plan(app, hostel.code, "pro")

    assert events.get_names(manager) == ["account.updated"]


def test_set_plan_names_an_unknown_code(app):
    result = set_plan(app, "000000", "pro")

    assert result.exit_code == 2
    assert "No hostel has the code 000000." in result.output


def test_set_plan_refuses_an_unknown_plan(app, hostel):
    assert set_plan(app, hostel.code, "gold").exit_code == 2


def test_manager_cannot_change_the_plan(manager):
    assert manager.get_error("PATCH", "/hostel", {"plan": "pro"}) == (422, "validation_failed")


def test_hostel_carries_the_contact_address(manager, config):
    assert manager.get("/me")["hostel"]["contactEmail"] == config.contact_email


@pytest.mark.parametrize(("method", "path"), GATED_REQUESTS, ids=["live board", "list", "update"])
def test_free_plan_is_refused(manager, method, path):
    assert manager.get_error(method, path, {}) == (403, "plan_required")


@pytest.mark.parametrize("plan", ["pro", "proPlus"])
def test_either_paid_plan_opens_the_live_board(app, hostel, manager, plan):
    set_plan(app, hostel.code, plan)

    assert manager.get("/live-board") == {"ticketCounts": {}, "extraMinutes": {}}


def test_downgrade_takes_effect_on_an_existing_session(app, hostel, manager):
    set_plan(app, hostel.code, "pro")

    set_plan(app, hostel.code, "free")

    assert manager.get_error("GET", "/live-board") == (403, "plan_required")


def test_downgrade_keeps_the_tickets(app, hostel, manager, room):
    set_plan(app, hostel.code, "pro")
    manager.post("/notes", {"roomId": room.id, "text": "Tap drips", "maintenance": True})
    tickets = manager.get("/maintenance-tickets")

    set_plan(app, hostel.code, "free")
    set_plan(app, hostel.code, "pro")

    assert manager.get("/maintenance-tickets") == tickets


def test_live_board_sums_only_todays_extra_time(app, hostel, housekeeper, assigned_room, clock):
    set_plan(app, hostel.code, "pro")
    housekeeper.post("/extra-time", {"roomId": assigned_room.id, "minutes": 60})
    clock.shift(24 * 3600)
    hostel.assign(housekeeper, assigned_room)

    for minutes in (10, 15):
        housekeeper.post("/extra-time", {"roomId": assigned_room.id, "minutes": minutes})

    assert hostel.manager.get("/live-board")["extraMinutes"] == {housekeeper.id: 25}
