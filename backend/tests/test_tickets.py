import pytest

from tests.support.plans import set_plan
from topsheet.services import tickets


@pytest.fixture(autouse=True)
def paid_plan(app, hostel):
    set_plan(app, hostel.code, "pro")


def open_ticket(manager, room, text="Tap drips"):
    """Flag a note, and return the path of its ticket."""
    manager.post("/notes", {"roomId": room.id, "text": text, "maintenance": True})
    return f"/maintenance-tickets/{manager.get('/maintenance-tickets')['tickets'][0]['id']}"


def list_texts(manager, query=""):
    page = manager.get(f"/maintenance-tickets?{query}")
    return [ticket["note"]["text"] for ticket in page["tickets"]]


def test_ticket_names_its_room_bed_and_author(manager, housekeeper, assigned_room):
    note = {"roomId": assigned_room.id, "bedId": assigned_room.bed_ids[1], "text": "Slat broken"}
    housekeeper.post("/notes", {**note, "maintenance": True})

    [ticket] = manager.get("/maintenance-tickets")["tickets"]

    assert (ticket["roomName"], ticket["note"]["bedLabel"]) == ("Dorm 1", "A2")
    assert ticket["note"]["author"]["displayName"] == "Maria"


def test_list_holds_only_the_requested_status(manager, room):
    manager.patch(open_ticket(manager, room, "Started"), {"status": "inProgress"})
    open_ticket(manager, room, "Waiting")

    assert list_texts(manager, "status=inProgress") == ["Started"]


def test_list_counts_every_status(manager, room):
    manager.patch(open_ticket(manager, room), {"status": "inProgress"})
    open_ticket(manager, room)
    open_ticket(manager, room)

    assert manager.get("/maintenance-tickets")["counts"] == {"open": 2, "inProgress": 1, "fixed": 0}


def test_ticket_fixed_last_comes_first(manager, room):
    older_path = open_ticket(manager, room, "Older")
    manager.patch(open_ticket(manager, room, "Newer"), {"status": "fixed"})

    manager.patch(older_path, {"status": "fixed"})

    assert list_texts(manager, "status=fixed") == ["Older", "Newer"]


def test_next_page_continues_the_list(manager, room, monkeypatch):
    monkeypatch.setattr(tickets, "PAGE_SIZE", 2)
    for text in ("First", "Second", "Third"):
        open_ticket(manager, room, text)

    next_page = manager.get("/maintenance-tickets")["nextPage"]

    assert list_texts(manager, f"page={next_page}") == ["First"]
    assert manager.get(f"/maintenance-tickets?page={next_page}")["nextPage"] is None


def test_fixed_ticket_can_be_reopened(manager, room):
    path = open_ticket(manager, room)
    manager.patch(path, {"status": "fixed"})

    manager.patch(path, {"status": "open"})

    assert list_texts(manager) == ["Tap drips"]


def test_description_leaves_the_note_unchanged(manager, room):
    ticket = manager.patch(open_ticket(manager, room), {"description": "Plumber on Monday"})

    assert (ticket["description"], ticket["note"]["text"]) == ("Plumber on Monday", "Tap drips")


def test_description_over_the_limit_is_refused(manager, room):
    error = manager.get_error("PATCH", open_ticket(manager, room), {"description": "x" * 501})

    assert error == (422, "validation_failed")


def test_change_reaches_another_manager(hostel, manager, room, events):
    other_manager = hostel.create_manager()
    path = open_ticket(manager, room)
    events.clear()

    manager.patch(path, {"status": "inProgress"})

    assert events.get_names(other_manager) == ["ticket.updated"]


def test_ticket_outlives_its_room(manager, room):
    open_ticket(manager, room)

    manager.delete(f"/rooms/{room.id}")

    assert manager.get("/maintenance-tickets")["tickets"][0]["roomName"] == "Dorm 1"


def test_live_board_counts_the_tickets_that_are_not_fixed(manager, room):
    manager.patch(open_ticket(manager, room), {"status": "fixed"})
    manager.patch(open_ticket(manager, room), {"status": "inProgress"})
    open_ticket(manager, room)

    assert manager.get("/live-board")["ticketCounts"] == {room.id: 2}
