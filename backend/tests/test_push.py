"""Push tokens and the push task. The end-to-end tests run the task in a real worker."""

from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import load_rows
from topsheet.models import UserSession
from topsheet.services import transaction
from topsheet.tasks.push import send_push


@pytest.fixture
def task_calls(monkeypatch):
    calls = []
    monkeypatch.setattr(transaction, "enqueue_task", calls.append)
    return calls


@pytest.fixture
def get_pushes(app, task_calls, events):
    """Runs the enqueued tasks, whatever their delay, and returns the kinds pushed to a client."""

    def run_tasks_and_get_pushes(client):
        while task_calls:
            with app.app_context():
                send_push.run(*task_calls.pop(0).arguments)
        return [entry["kind"] for entry in events.get_payloads(client, "notification.pushed")]

    return run_tasks_and_get_pushes


def register_token(client, token=None):
    token = token or uuid4()
    client.put(f"/me/push-tokens/{token}")
    return token


def test_all_six_kinds_are_pushed(hostel, manager, housekeeper, room, get_pushes):
    register_token(manager)
    register_token(housekeeper)

    hostel.assign(housekeeper, room)
    housekeeper.post("/notes", {"roomId": room.id, "preset": "outOfLinen"})
    housekeeper.post("/extra-time", {"roomId": room.id, "minutes": 15})
    housekeeper.clean_beds(room.bed_ids)
    request = housekeeper.post("/requests", {})
    assert get_pushes(manager) == ["noteAdded", "extraTime", "roomCleaned", "requestNew"]

    manager.post(f"/requests/{request['id']}/reject", {})
    assert get_pushes(housekeeper) == ["assigned", "requestResolved"]


def test_phone_without_a_token_gets_the_inbox_event_only(manager, housekeeper, events, get_pushes):
    housekeeper.post("/requests", {})

    assert get_pushes(manager) == []
    assert "inbox.updated" in events.get_names(manager)


def test_nobody_is_pushed_about_their_own_action(hostel, manager, room, get_pushes):
    second_manager = hostel.create_manager()
    register_token(manager)
    register_token(second_manager)

    manager.post("/notes", {"roomId": room.id, "text": "Paint is wet"})

    assert (get_pushes(manager), get_pushes(second_manager)) == ([], ["noteAdded"])


def test_room_cleaned_waits_past_the_undo_window(housekeeper, assigned_room, task_calls):
    housekeeper.clean_beds(assigned_room.bed_ids)

    assert [call.delay_seconds for call in task_calls] == [12]


def test_undo_withdraws_room_cleaned_before_its_push(
    manager, housekeeper, assigned_room, get_pushes
):
    register_token(manager)
    housekeeper.clean_beds(assigned_room.bed_ids)

    housekeeper.write_bed(assigned_room.bed_ids[0], cleanStatus="pending")

    assert get_pushes(manager) == []


def test_room_finished_again_after_an_undo_is_pushed_once(
    manager, housekeeper, assigned_room, get_pushes
):
    register_token(manager)
    housekeeper.clean_beds(assigned_room.bed_ids)
    housekeeper.write_bed(assigned_room.bed_ids[0], cleanStatus="pending")

    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    assert get_pushes(manager) == ["roomCleaned"]


def test_entry_that_was_read_meanwhile_is_not_pushed(manager, housekeeper, get_pushes):
    register_token(manager)
    housekeeper.post("/requests", {})

    manager.post("/notifications/read", {})

    assert get_pushes(manager) == []


def test_token_belongs_to_whoever_registered_it_last(
    hostel, housekeeper, colleague, room, get_pushes
):
    register_token(colleague, register_token(housekeeper))

    hostel.assign(housekeeper, room)
    hostel.assign(colleague, room)

    assert (get_pushes(housekeeper), get_pushes(colleague)) == ([], ["assigned"])


def test_parallel_registrations_leave_the_token_with_one_session(app, hostel, housekeeper):
    phones = [hostel.sign_in() for _ in range(6)]
    token = str(uuid4())

    run_concurrently(*(partial(register_token, phone, token) for phone in phones))

    assert len(load_rows(app, UserSession, push_token=token)) == 1


def test_registering_again_keeps_the_token(manager, housekeeper, get_pushes):
    register_token(manager, register_token(manager))

    housekeeper.post("/requests", {})

    assert get_pushes(manager) == ["requestNew"]


def test_unregistered_token_gets_no_push(manager, housekeeper, get_pushes):
    manager.delete(f"/me/push-tokens/{register_token(manager)}")

    housekeeper.post("/requests", {})

    assert get_pushes(manager) == []


def test_another_user_cannot_unregister_a_token(other_hostel, manager, housekeeper, get_pushes):
    other_hostel.manager.delete(f"/me/push-tokens/{register_token(manager)}")

    housekeeper.post("/requests", {})

    assert get_pushes(manager) == ["requestNew"]


def test_signing_out_stops_the_pushes(manager, housekeeper, get_pushes):
    register_token(manager)
    manager.post("/auth/logout")

    housekeeper.post("/requests", {})

    assert get_pushes(manager) == []
