from tests.support.concurrency import run_concurrently
from tests.support.database import load_rows
from topsheet.models import Assignment, Notification


def get_assignments(client):
    return client.get("/board")["assignments"]


def test_housekeeper_sees_the_assigned_room_with_its_instructions(hostel, housekeeper, room):
    hostel.assign(housekeeper, room, instructions="Change curtains")

    [assignment] = get_assignments(housekeeper)
    assert (assignment["bedIds"], assignment["instructions"]) == ([], "Change curtains")


def test_whole_room_includes_beds_added_later(manager, housekeeper, assigned_room):
    [new_bed] = manager.post(f"/rooms/{assigned_room.id}/beds", {"bedLabels": ["C1"]})

    assert new_bed["id"] in housekeeper.get_bed_ids()


def test_whole_room_stays_whole_when_a_bed_is_deleted(manager, assigned_room):
    manager.delete(f"/beds/{assigned_room.bed_ids[0]}")

    assert get_assignments(manager)[0]["bedIds"] == []


def test_listed_beds_do_not_include_beds_added_later(hostel, manager, housekeeper, room):
    hostel.assign(housekeeper, room, room.bed_ids)

    manager.post(f"/rooms/{room.id}/beds", {"bedLabels": ["C1"]})

    assert housekeeper.get_bed_ids() == set(room.bed_ids)


def test_moving_one_bed_turns_the_rest_into_a_list(hostel, housekeeper, colleague, assigned_room):
    hostel.assign(colleague, assigned_room, assigned_room.bed_ids[:1])

    assert set(get_assignments(housekeeper)[0]["bedIds"]) == set(assigned_room.bed_ids[1:])


def test_reassignment_closes_the_assignment_and_creates_another(
    app, hostel, housekeeper, colleague, assigned_room
):
    hostel.assign(colleague, assigned_room)

    rows = load_rows(app, Assignment, hostel_id=hostel.id)
    assert [(str(row.housekeeper_id), row.closed_at is None) for row in rows] == [
        (housekeeper.id, False),
        (colleague.id, True),
    ]


def test_reassignment_notifies_both_people(app, hostel, housekeeper, colleague, assigned_room):
    hostel.assign(colleague, assigned_room)

    _, *entries = load_rows(app, Notification, hostel_id=hostel.id, kind="assigned")
    assert {(str(entry.recipient_id), entry.is_removal) for entry in entries} == {
        (housekeeper.id, True),
        (colleague.id, False),
    }


def test_assigning_again_updates_the_instructions(hostel, housekeeper, assigned_room):
    hostel.assign(housekeeper, assigned_room, instructions="Mop the floor")

    assert [item["instructions"] for item in get_assignments(housekeeper)] == ["Mop the floor"]


def test_assigning_again_without_instructions_keeps_them(hostel, housekeeper, room):
    hostel.assign(housekeeper, room, room.bed_ids[:1], instructions="Mop the floor")

    hostel.assign(housekeeper, room, room.bed_ids[1:2])

    assert [item["instructions"] for item in get_assignments(housekeeper)] == ["Mop the floor"]


def test_instructions_follow_the_beds_to_their_next_holder(hostel, housekeeper, colleague, room):
    hostel.assign(housekeeper, room, instructions="Mop the floor")

    hostel.assign(colleague, room)

    assert [item["instructions"] for item in get_assignments(colleague)] == ["Mop the floor"]


def test_next_holder_keeps_their_own_instructions(hostel, housekeeper, colleague, room):
    hostel.assign(housekeeper, room, room.bed_ids[:2], instructions="Mop the floor")
    hostel.assign(colleague, room, room.bed_ids[2:], instructions="Air the room")

    hostel.assign(colleague, room)

    assert [item["instructions"] for item in get_assignments(colleague)] == ["Air the room"]


def test_empty_instructions_clear_those_of_the_previous_holder(
    hostel, housekeeper, colleague, room
):
    hostel.assign(housekeeper, room, instructions="Mop the floor")

    hostel.assign(colleague, room, instructions="")

    assert [item["instructions"] for item in get_assignments(colleague)] == [None]


def test_bed_can_return_to_its_first_holder(hostel, housekeeper, colleague, assigned_room):
    hostel.assign(colleague, assigned_room, assigned_room.bed_ids[:1])

    hostel.assign(housekeeper, assigned_room, assigned_room.bed_ids[:1])

    assert (len(housekeeper.get_bed_ids()), colleague.get_bed_ids()) == (4, set())


def test_null_housekeeper_unassigns(hostel, manager, assigned_room):
    hostel.assign(None, assigned_room)

    assert get_assignments(manager) == []


def test_parallel_assignments_leave_one_holder(hostel, manager, housekeeper, colleague, room):
    run_concurrently(
        lambda: hostel.assign(housekeeper, room), lambda: hostel.assign(colleague, room)
    )

    assert len(get_assignments(manager)) == 1


def test_deactivated_housekeeper_cannot_be_assigned(manager, housekeeper, room):
    manager.patch(f"/users/{housekeeper.id}", {"active": False})

    body = {"housekeeperId": housekeeper.id, "rooms": [{"roomId": room.id}]}
    assert manager.get_error("POST", "/assignments", body) == (409, "user_inactive")


def test_instructions_are_limited_to_500_characters(manager, housekeeper, room):
    body = {"housekeeperId": housekeeper.id, "rooms": [{"roomId": room.id}]}

    response = manager.request("POST", "/assignments", {**body, "instructions": "x" * 501})

    assert list(response.json["details"]["fieldErrors"]) == ["instructions"]
