from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import load_rows
from tests.support.inbox import get_entries
from topsheet.models import Assignment


@pytest.fixture
def request_path(housekeeper):
    """The path of a pending request of `housekeeper`."""
    return f"/requests/{housekeeper.post('/requests', {'message': 'I have time'})['id']}"


def test_request_can_be_sent_empty_and_with_nothing_assigned(manager, housekeeper):
    request = housekeeper.post("/requests", {})

    assert manager.get("/requests") == {"pending": [request], "answered": []}


def test_repeated_key_creates_nothing(manager, housekeeper):
    body = {"idempotencyKey": str(uuid4())}

    assert housekeeper.post("/requests", body) == housekeeper.post("/requests", body)
    assert len(get_entries(manager)) == 1


def test_pending_requests_are_oldest_first(manager, housekeeper, colleague):
    requests = [housekeeper.post("/requests", {}), colleague.post("/requests", {})]

    assert manager.get("/requests")["pending"] == requests


def test_housekeeper_lists_only_their_own_requests(housekeeper, colleague):
    own_request = housekeeper.post("/requests", {})
    colleague.post("/requests", {})

    assert housekeeper.get("/requests")["pending"] == [own_request]


def test_approval_assigns_the_whole_room(manager, housekeeper, room, request_path):
    request = manager.post(f"{request_path}/approve", {"roomId": room.id})

    assert (request["status"], request["approvedRoom"]["name"]) == ("approved", "Dorm 1")
    assert housekeeper.get_bed_ids() == set(room.bed_ids)


def test_approval_notifies_the_housekeeper_once(manager, housekeeper, room, request_path):
    manager.post(f"{request_path}/approve", {"roomId": room.id})

    [entry] = get_entries(housekeeper)
    assert (entry["kind"], entry["room"]["id"]) == ("requestResolved", room.id)


def test_approval_tells_the_previous_holder(hostel, manager, colleague, room, request_path):
    hostel.assign(colleague, room)

    manager.post(f"{request_path}/approve", {"roomId": room.id})

    assert get_entries(colleague)[0]["isRemoval"]


def test_failed_approval_leaves_the_request_pending(hostel, manager, request_path):
    body = {"roomId": hostel.create_room(bed_labels=[]).id}

    assert manager.get_error("POST", f"{request_path}/approve", body) == (409, "room_without_beds")
    assert len(manager.get("/requests")["pending"]) == 1


def test_housekeeper_sees_the_rejection_reason(manager, housekeeper, request_path):
    manager.post(f"{request_path}/reject", {"reason": "All rooms are covered"})

    [request] = housekeeper.get("/requests")["answered"]
    assert (request["status"], request["rejectReason"]) == ("rejected", "All rooms are covered")


def test_rejection_needs_no_reason(manager, request_path):
    assert manager.post(f"{request_path}/reject", {})["rejectReason"] is None


def test_answer_marks_the_answering_managers_entry_read(manager, request_path):
    manager.post(f"{request_path}/reject", {})

    assert manager.get("/notifications")["unreadCount"] == 0


def test_second_answer_is_refused_and_the_first_stands(hostel, manager, room, request_path):
    second_manager = hostel.create_manager()
    first_answer = manager.post(f"{request_path}/approve", {"roomId": room.id})

    error = second_manager.get_error("POST", f"{request_path}/reject", {})

    assert error == (409, "request_already_resolved")
    assert second_manager.get("/requests")["answered"] == [first_answer]


def test_two_managers_approving_at_once_create_one_assignment(
    app, hostel, manager, room, request_path
):
    second_manager, second_room = hostel.create_manager(), hostel.create_room("Dorm 2")
    path = f"{request_path}/approve"

    results = run_concurrently(
        lambda: manager.get_error("POST", path, {"roomId": room.id}),
        lambda: second_manager.get_error("POST", path, {"roomId": second_room.id}),
    )

    assert sorted(results) == [(200, None), (409, "request_already_resolved")]
    assert len(load_rows(app, Assignment, hostel_id=hostel.id)) == 1


def test_answer_leaves_the_list_after_a_week(manager, request_path, clock):
    manager.post(f"{request_path}/reject", {})
    clock.shift(timedelta(days=7, minutes=1))

    assert manager.get("/requests")["answered"] == []


def test_events_reach_the_managers_and_the_author_only(manager, housekeeper, colleague, events):
    events.clear()
    request = housekeeper.post("/requests", {})
    manager.post(f"/requests/{request['id']}/reject", {})

    for client in (manager, housekeeper):
        assert {"request.created", "request.resolved"} <= set(events.get_names(client))
    assert events.get_names(colleague) == []
