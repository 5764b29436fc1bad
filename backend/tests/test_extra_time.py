from uuid import uuid4

import pytest

from tests.support.inbox import get_entries
from topsheet.clock import get_now


def build_extra_time(room, **fields):
    return {"roomId": room.id, "minutes": 15, **fields}


def test_extra_time_is_logged_without_approval(manager, housekeeper, assigned_room):
    housekeeper.post("/extra-time", build_extra_time(assigned_room, reason="Sand everywhere"))

    [extra_time] = manager.get(f"/rooms/{assigned_room.id}")["extraTimes"]

    assert (extra_time["minutes"], extra_time["reason"]) == (15, "Sand everywhere")


@pytest.mark.parametrize(
    ("minutes", "expected_status"), [(4, 422), (5, 201), (120, 201), (121, 422), (7.5, 422)]
)
def test_minutes_are_whole_and_from_5_to_120(housekeeper, assigned_room, minutes, expected_status):
    body = build_extra_time(assigned_room, minutes=minutes)

    assert housekeeper.request("POST", "/extra-time", body).status_code == expected_status


def test_minutes_add_up_on_the_board(manager, housekeeper, assigned_room):
    housekeeper.post("/extra-time", build_extra_time(assigned_room, minutes=15))
    housekeeper.post("/extra-time", build_extra_time(assigned_room, minutes=30))

    assert manager.get("/board")["roomActivity"][0]["extraMinutes"] == 45


def test_repeated_key_creates_nothing(manager, housekeeper, assigned_room):
    body = build_extra_time(assigned_room, idempotencyKey=str(uuid4()))

    assert housekeeper.post("/extra-time", body) == housekeeper.post("/extra-time", body)
    assert len(get_entries(manager)) == 1


def test_room_that_is_not_held_is_refused(housekeeper, room):
    error = housekeeper.get_error("POST", "/extra-time", build_extra_time(room))

    assert error == (403, "forbidden")


def test_time_logged_before_a_reassignment_stays_with_its_author(
    hostel, housekeeper, colleague, assigned_room
):
    body = build_extra_time(assigned_room, occurredAt=get_now().isoformat())
    hostel.assign(colleague, assigned_room)

    assert housekeeper.post("/extra-time", body)["author"]["id"] == housekeeper.id


def test_event_skips_a_colleague_in_the_same_room(
    hostel, manager, housekeeper, colleague, assigned_room, events
):
    hostel.assign(colleague, assigned_room, assigned_room.bed_ids[:1])

    housekeeper.post("/extra-time", build_extra_time(assigned_room))

    assert "room.updated" in events.get_names(manager)
    assert "room.updated" not in events.get_names(colleague)
