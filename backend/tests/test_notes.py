from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.database import load_rows
from tests.support.inbox import get_entries
from topsheet.clock import get_now
from topsheet.models import MaintenanceTicket, Note


def build_note(room, **fields):
    return {"roomId": room.id, "text": "The window is stuck", **fields}


def test_note_appears_in_room_detail_with_its_author(manager, housekeeper, assigned_room):
    housekeeper.post("/notes", build_note(assigned_room, bedId=assigned_room.bed_ids[1]))

    [note] = manager.get(f"/rooms/{assigned_room.id}")["notes"]

    assert (note["text"], note["bedLabel"]) == ("The window is stuck", "A2")
    assert note["author"]["displayName"] == "Maria"


def test_preset_is_stored_as_a_key_without_text(housekeeper, assigned_room):
    note = housekeeper.post("/notes", build_note(assigned_room, text="", preset="outOfLinen"))

    assert (note["preset"], note["text"]) == ("outOfLinen", None)


@pytest.mark.parametrize("text", [None, "", "  \n", "x" * 501])
def test_note_without_a_preset_needs_1_to_500_characters(manager, room, text):
    error = manager.get_error("POST", "/notes", build_note(room, text=text))

    assert error == (422, "validation_failed")


def test_markup_in_a_note_stays_text(manager, room):
    text = "<b>%{name}</b> 'quoted' 🛏️"

    assert manager.post("/notes", build_note(room, text=text))["text"] == text


def test_note_counts_on_the_board(manager, housekeeper, assigned_room):
    housekeeper.post("/notes", build_note(assigned_room))

    assert manager.get("/board")["roomActivity"][0]["noteCount"] == 1


def test_repeated_key_creates_nothing(app, hostel, manager, housekeeper, assigned_room):
    body = build_note(assigned_room, maintenance=True, idempotencyKey=str(uuid4()))

    assert housekeeper.post("/notes", body) == housekeeper.post("/notes", body)
    assert len(load_rows(app, MaintenanceTicket, hostel_id=hostel.id)) == 1
    assert len(get_entries(manager)) == 1


def test_flagged_note_opens_a_ticket_on_the_free_plan(app, hostel, housekeeper, assigned_room):
    note = housekeeper.post("/notes", build_note(assigned_room, maintenance=True))

    [ticket] = load_rows(app, MaintenanceTicket, hostel_id=hostel.id)
    assert (str(ticket.note_id), ticket.status) == (note["id"], "open")


def test_unflagged_note_opens_no_ticket(app, hostel, housekeeper, assigned_room):
    housekeeper.post("/notes", build_note(assigned_room))

    assert load_rows(app, MaintenanceTicket, hostel_id=hostel.id) == []


def test_ticket_event_reaches_only_managers(manager, housekeeper, assigned_room, events):
    housekeeper.post("/notes", build_note(assigned_room, maintenance=True))

    assert "ticket.updated" in events.get_names(manager)
    assert "ticket.updated" not in events.get_names(housekeeper)


def test_housekeeper_cannot_write_about_a_room_they_do_not_hold(housekeeper, room):
    assert housekeeper.get_error("POST", "/notes", build_note(room)) == (403, "forbidden")


def test_housekeeper_cannot_write_about_a_colleagues_bed(
    hostel, housekeeper, colleague, assigned_room
):
    hostel.assign(colleague, assigned_room, assigned_room.bed_ids[:1])
    body = build_note(assigned_room, bedId=assigned_room.bed_ids[0])

    assert housekeeper.get_error("POST", "/notes", body) == (403, "forbidden")


def test_bed_of_another_room_is_not_found(hostel, manager, room):
    body = build_note(room, bedId=hostel.create_room("Dorm 2").bed_ids[0])

    assert manager.get_error("POST", "/notes", body) == (404, "not_found")


def test_note_written_before_a_reassignment_is_kept(
    app, hostel, housekeeper, colleague, assigned_room
):
    body = build_note(assigned_room, occurredAt=get_now().isoformat())
    hostel.assign(colleague, assigned_room)

    housekeeper.post("/notes", body)

    assert len(load_rows(app, Note, hostel_id=hostel.id)) == 1


def test_note_written_before_the_room_was_archived_is_kept(manager, housekeeper, assigned_room):
    body = build_note(assigned_room, occurredAt=get_now().isoformat())
    manager.delete(f"/rooms/{assigned_room.id}")

    housekeeper.post("/notes", body)

    assert len(manager.get(f"/rooms/{assigned_room.id}")["notes"]) == 1


def test_archived_room_takes_no_new_note(manager, room):
    manager.delete(f"/rooms/{room.id}")

    assert manager.get_error("POST", "/notes", build_note(room)) == (403, "forbidden")


def test_note_sent_after_midnight_keeps_its_day(housekeeper, assigned_room, clock):
    body = build_note(assigned_room, boardDate="2027-03-10", occurredAt=get_now().isoformat())
    clock.shift(timedelta(days=1))

    assert housekeeper.post("/notes", body)["boardDate"] == "2027-03-10"


def test_room_note_event_reaches_only_the_holders_of_the_room(
    manager, housekeeper, colleague, assigned_room, events
):
    manager.post("/notes", build_note(assigned_room))

    assert events.get_payloads(housekeeper, "room.updated")[0]["subjectId"] == assigned_room.id
    assert events.get_payloads(colleague, "room.updated") == []


def test_bed_note_event_reaches_only_the_holder_of_the_bed(
    hostel, manager, housekeeper, colleague, assigned_room, events
):
    hostel.assign(colleague, assigned_room, assigned_room.bed_ids[:1])

    manager.post("/notes", build_note(assigned_room, bedId=assigned_room.bed_ids[0]))

    assert "room.updated" in events.get_names(colleague)
    assert "room.updated" not in events.get_names(housekeeper)
