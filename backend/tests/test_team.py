import pytest

from tests.support.client import get_error
from tests.support.concurrency import run_concurrently
from tests.support.hostel import TEMPORARY_PASSWORD
from topsheet import limits


def build_housekeeper(**overrides):
    return {
        "role": "housekeeper",
        "displayName": "Maria",
        "username": "maria.k",
        "temporaryPassword": TEMPORARY_PASSWORD,
        **overrides,
    }


def set_active(manager, user, active):
    return manager.get_error("PATCH", f"/users/{user.id}", {"active": active})


def get_assigned_bed_ids(manager):
    return [assignment["bedIds"] for assignment in manager.get("/board")["assignments"]]


def test_team_lists_managers_and_housekeepers(manager, housekeeper):
    assert [user["id"] for user in manager.get("/users")] == [manager.id, housekeeper.id]


@pytest.mark.parametrize("username", ["ab", "a" * 21, "maria k", "marìa", "maria-k"])
def test_invalid_username_is_refused_by_field(manager, username):
    response = manager.request("POST", "/users", build_housekeeper(username=username))

    assert list(response.json["details"]["fieldErrors"]) == ["username"]


def test_username_is_unique_in_a_hostel_ignoring_case(manager, housekeeper):
    body = build_housekeeper(username="Maria.K")

    assert manager.get_error("POST", "/users", body) == (409, "username_taken")


def test_manager_needs_an_email_address(manager):
    response = manager.request("POST", "/users", build_housekeeper(role="manager"))

    assert list(response.json["details"]["fieldErrors"]) == ["email"]


def test_created_manager_manages_the_same_hostel(hostel, room):
    assert hostel.create_manager().get_bed_ids() == set(room.bed_ids)


def test_active_users_are_limited(manager, monkeypatch):
    monkeypatch.setattr(limits, "ACTIVE_USERS_PER_HOSTEL", 1)

    assert manager.get_error("POST", "/users", build_housekeeper()) == (422, "limit_exceeded")


def test_reactivation_counts_towards_the_limit(manager, housekeeper, monkeypatch):
    set_active(manager, housekeeper, False)
    monkeypatch.setattr(limits, "ACTIVE_USERS_PER_HOSTEL", 1)

    assert set_active(manager, housekeeper, True) == (422, "limit_exceeded")


def test_deactivation_ends_the_session_at_once(manager, housekeeper):
    set_active(manager, housekeeper, False)

    assert housekeeper.get_error("GET", "/board") == (401, "session_ended")
    assert get_error(housekeeper.refresh()) == (401, "session_ended")


def test_deactivated_housekeeper_cannot_sign_in(hostel, manager, housekeeper):
    set_active(manager, housekeeper, False)

    assert get_error(hostel.request_sign_in()) == (401, "invalid_credentials")


def test_reactivated_housekeeper_signs_in_again(hostel, manager, housekeeper):
    set_active(manager, housekeeper, False)
    set_active(manager, housekeeper, True)

    assert hostel.sign_in().id == housekeeper.id


def test_deactivation_unassigns_only_unfinished_beds(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    set_active(manager, housekeeper, False)

    assert get_assigned_bed_ids(manager) == [assigned_room.bed_ids[:1]]


def test_reopened_bed_of_a_deactivated_housekeeper_is_unassigned(
    manager, housekeeper, assigned_room
):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])
    set_active(manager, housekeeper, False)

    manager.write_bed(assigned_room.bed_ids[0], cleanStatus="pending")

    assert get_assigned_bed_ids(manager) == []


def test_last_active_manager_cannot_be_deactivated(manager):
    assert set_active(manager, manager, False) == (409, "last_manager")


def test_two_managers_cannot_deactivate_each_other_at_once(hostel, manager):
    other_manager = hostel.create_manager()

    results = run_concurrently(
        lambda: set_active(manager, other_manager, False),
        lambda: set_active(other_manager, manager, False),
    )

    assert results.count((200, None)) == 1


def test_password_reset_ends_the_session_at_once(manager, housekeeper):
    manager.post(f"/users/{housekeeper.id}/password-reset", {"temporaryPassword": "12345678"})

    assert housekeeper.get_error("GET", "/board") == (401, "session_ended")


def test_reset_password_is_temporary(hostel, manager, housekeeper):
    manager.post(f"/users/{housekeeper.id}/password-reset", {"temporaryPassword": "12345678"})

    assert hostel.sign_in(password="12345678").session["mustChange"] is True
