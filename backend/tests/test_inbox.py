import pytest

from tests.support.database import load_rows, record_queries
from tests.support.inbox import get_entries
from topsheet.models import Notification
from topsheet.services.inbox import PAGE_SIZE


def add_notes(author, room, count):
    for number in range(count):
        author.post("/notes", {"roomId": room.id, "text": str(number)})


def get_unread_count(client):
    return client.get("/notifications")["unreadCount"]


@pytest.mark.parametrize(
    ("path", "body", "expected_kind"),
    [
        ("/notes", {"preset": "outOfLinen"}, "noteAdded"),
        ("/extra-time", {"minutes": 15}, "extraTime"),
    ],
)
def test_report_notifies_every_manager_and_no_housekeeper(
    hostel, manager, housekeeper, assigned_room, path, body, expected_kind
):
    second_manager = hostel.create_manager()

    housekeeper.post(path, {"roomId": assigned_room.id, **body})

    for client in (manager, second_manager):
        assert [entry["kind"] for entry in get_entries(client)] == [expected_kind]
    assert get_entries(housekeeper, expected_kind) == []


def test_deactivated_manager_is_not_notified(app, hostel, manager, housekeeper):
    second_manager = hostel.create_manager()
    manager.patch(f"/users/{second_manager.id}", {"active": False})

    housekeeper.post("/requests", {})

    assert load_rows(app, Notification, recipient_id=second_manager.id) == []


def test_entry_carries_the_record_it_announces(manager, housekeeper, assigned_room):
    note = housekeeper.post("/notes", {"roomId": assigned_room.id, "preset": "outOfLinen"})
    extra_time = housekeeper.post("/extra-time", {"roomId": assigned_room.id, "minutes": 15})
    request = housekeeper.post("/requests", {})

    records = [(row["request"], row["extraTime"], row["note"]) for row in get_entries(manager)]

    assert records == [(request, None, None), (None, extra_time, None), (None, None, note)]


def test_entry_of_an_archived_room_keeps_its_name(manager, housekeeper, assigned_room):
    add_notes(housekeeper, assigned_room, 1)
    manager.delete(f"/rooms/{assigned_room.id}")

    assert get_entries(manager)[0]["room"]["name"] == "Dorm 1"


def test_own_action_is_not_unread(manager, room):
    add_notes(manager, room, 1)

    assert get_unread_count(manager) == 0


def test_pages_hold_each_entry_once_while_new_ones_arrive(manager, housekeeper, assigned_room):
    add_notes(housekeeper, assigned_room, PAGE_SIZE + 2)
    first_page = manager.get("/notifications")
    housekeeper.post("/requests", {})

    last_page = manager.get("/notifications", query_string={"cursor": first_page["nextCursor"]})

    numbers = [int(row["note"]["text"]) for row in first_page["entries"] + last_page["entries"]]
    assert numbers == list(reversed(range(PAGE_SIZE + 2)))
    assert last_page["nextCursor"] is None


def test_unread_count_covers_every_page(manager, housekeeper, assigned_room):
    add_notes(housekeeper, assigned_room, PAGE_SIZE + 1)

    assert get_unread_count(manager) == PAGE_SIZE + 1


def test_query_count_does_not_grow_with_the_page(app, manager, housekeeper, assigned_room):
    add_notes(housekeeper, assigned_room, 1)
    with record_queries(app) as short_page_queries:
        manager.get("/notifications")
    add_notes(housekeeper, assigned_room, 10)

    with record_queries(app) as long_page_queries:
        manager.get("/notifications")

    assert len(long_page_queries) == len(short_page_queries)


@pytest.mark.parametrize("cursor", ["", "next", "20270310T090000.0_x"])
def test_malformed_cursor_is_refused(manager, cursor):
    error = manager.get_error("GET", "/notifications", query_string={"cursor": cursor})

    assert error == (422, "validation_failed")


def test_listed_entries_are_marked_read(manager, housekeeper, assigned_room):
    add_notes(housekeeper, assigned_room, 2)

    manager.post("/notifications/read", {"ids": [get_entries(manager)[0]["id"]]})

    assert [entry["read"] for entry in get_entries(manager)] == [True, False]


def test_mark_all_read_affects_only_the_caller(hostel, manager, housekeeper, assigned_room):
    second_manager = hostel.create_manager()
    add_notes(housekeeper, assigned_room, 2)

    manager.post("/notifications/read", {})

    assert (get_unread_count(manager), get_unread_count(second_manager)) == (0, 2)


def test_entry_of_another_user_cannot_be_marked_read(manager, housekeeper):
    housekeeper.post("/requests", {})

    housekeeper.post("/notifications/read", {"ids": [get_entries(manager)[0]["id"]]})

    assert get_unread_count(manager) == 1


def test_reading_updates_the_users_other_phones(manager, housekeeper, events):
    housekeeper.post("/requests", {})
    events.clear()

    manager.post("/notifications/read", {})

    assert events.get_names(manager) == ["inbox.updated"]
