"""Each manager has one roomCleaned entry for as long as a room is cleaned."""

from datetime import timedelta

from tests.support.concurrency import run_concurrently
from tests.support.inbox import get_entries


def count_entries(manager):
    return len(get_entries(manager, "roomCleaned"))


def test_finished_room_names_the_room_and_who_finished_it(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids)

    [entry] = get_entries(manager, "roomCleaned")
    assert (entry["room"]["name"], entry["actor"]["displayName"]) == ("Dorm 1", "Maria")


def test_own_share_of_a_room_is_not_the_room(hostel, manager, housekeeper, room):
    hostel.assign(housekeeper, room, room.bed_ids[:2])

    housekeeper.clean_beds(room.bed_ids[:2])

    assert count_entries(manager) == 0


def test_two_housekeepers_finishing_at_once_give_each_manager_one_entry(
    hostel, manager, housekeeper, colleague, assigned_room
):
    second_manager = hostel.create_manager()
    hostel.assign(colleague, assigned_room, assigned_room.bed_ids[:2])

    run_concurrently(
        lambda: colleague.clean_beds(assigned_room.bed_ids[:2]),
        lambda: housekeeper.clean_beds(assigned_room.bed_ids[2:]),
    )

    assert (count_entries(manager), count_entries(second_manager)) == (1, 1)


def test_later_write_to_a_finished_room_adds_no_entry(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids)

    manager.write_bed(assigned_room.bed_ids[0], state="earlyCheckin")

    assert count_entries(manager) == 1


def test_undo_withdraws_the_entry(manager, housekeeper, assigned_room, events):
    housekeeper.clean_beds(assigned_room.bed_ids)
    events.clear()

    housekeeper.write_bed(assigned_room.bed_ids[0], cleanStatus="pending")

    assert count_entries(manager) == 0
    assert "inbox.updated" in events.get_names(manager)


def test_new_bed_withdraws_the_entry(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids)

    manager.post(f"/rooms/{assigned_room.id}/beds", {"bedLabels": ["C1"]})

    assert count_entries(manager) == 0


def test_last_pending_bed_becoming_a_stay_over_finishes_the_room(
    manager, housekeeper, assigned_room
):
    housekeeper.clean_beds(assigned_room.bed_ids[1:])

    manager.write_bed(assigned_room.bed_ids[0], state="stayOver")

    assert count_entries(manager) == 1


def test_deleting_the_last_pending_bed_finishes_the_room(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[1:])

    manager.delete(f"/beds/{assigned_room.bed_ids[0]}")

    assert count_entries(manager) == 1


def test_room_with_nothing_to_clean_has_no_entry(manager, room):
    for bed_id in room.bed_ids:
        manager.write_bed(bed_id, state="stayOver")

    assert count_entries(manager) == 0


def test_room_that_no_person_cleaned_has_no_entry(manager, room):
    for bed_id in room.bed_ids:
        manager.write_bed(bed_id, isUnused=True)

    assert count_entries(manager) == 0


def test_each_day_has_its_own_entry(hostel, manager, housekeeper, assigned_room, clock):
    housekeeper.clean_beds(assigned_room.bed_ids)
    clock.shift(timedelta(days=1))
    hostel.assign(housekeeper, assigned_room)

    housekeeper.clean_beds(assigned_room.bed_ids)

    assert count_entries(manager) == 2
