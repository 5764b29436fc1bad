from datetime import timedelta

import pytest


@pytest.fixture
def shared_room(hostel, colleague, assigned_room):
    """`colleague` holds the first bed, and `housekeeper` the other three."""
    hostel.assign(colleague, assigned_room, assigned_room.bed_ids[:1], instructions="New pillow")
    return assigned_room


def get_detail(client, room):
    return client.get(f"/rooms/{room.id}")


def get_note_texts(client, room):
    return [note["text"] for note in get_detail(client, room)["notes"]]


def test_manager_sees_every_bed_and_assignee(manager, shared_room):
    detail = get_detail(manager, shared_room)

    assert (detail["room"]["name"], detail["floorName"]) == ("Dorm 1", "Ground floor")
    assert [bed["id"] for bed in detail["beds"]] == shared_room.bed_ids
    assert {person["displayName"] for person in detail["people"]} == {"Maria", "Tom"}


def test_housekeeper_sees_only_their_beds_and_assignment(colleague, shared_room):
    detail = get_detail(colleague, shared_room)

    assert [bed["label"] for bed in detail["beds"]] == ["A1"]
    assert [assignment["instructions"] for assignment in detail["assignments"]] == ["New pillow"]


def test_housekeeper_sees_notes_on_the_room_and_their_beds(manager, colleague, shared_room):
    own_bed_id, other_bed_id = shared_room.bed_ids[:2]
    for text, bed_id in [("room", None), ("own bed", own_bed_id), ("other bed", other_bed_id)]:
        manager.post("/notes", {"roomId": shared_room.id, "bedId": bed_id, "text": text})

    assert get_note_texts(colleague, shared_room) == ["own bed", "room"]


def test_housekeeper_sees_only_their_own_extra_time(housekeeper, colleague, shared_room):
    housekeeper.post("/extra-time", {"roomId": shared_room.id, "minutes": 10})
    colleague.post("/extra-time", {"roomId": shared_room.id, "minutes": 20})

    assert [row["minutes"] for row in get_detail(colleague, shared_room)["extraTimes"]] == [20]


def test_housekeeper_sees_no_note_of_an_earlier_day(hostel, manager, housekeeper, room, clock):
    manager.post("/notes", {"roomId": room.id, "text": "Yesterday"})
    clock.shift(timedelta(days=1))
    hostel.assign(housekeeper, room)

    assert get_note_texts(housekeeper, room) == []


@pytest.mark.parametrize(("age_days", "expected_texts"), [(7, ["Earlier"]), (8, [])])
def test_manager_sees_the_notes_of_a_week(manager, room, clock, age_days, expected_texts):
    manager.post("/notes", {"roomId": room.id, "text": "Earlier"})
    clock.shift(timedelta(days=age_days))

    assert get_note_texts(manager, room) == expected_texts


def test_room_that_is_not_held_is_refused(housekeeper, room):
    assert housekeeper.get_error("GET", f"/rooms/{room.id}") == (403, "forbidden")


def test_archived_room_opens_with_the_beds_it_had_last(manager, room):
    manager.delete(f"/beds/{room.bed_ids[0]}")
    manager.delete(f"/rooms/{room.id}")

    detail = get_detail(manager, room)

    assert detail["isArchived"]
    assert [bed["id"] for bed in detail["beds"]] == room.bed_ids[1:]
