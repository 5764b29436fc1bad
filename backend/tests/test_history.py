from datetime import timedelta

import pytest

from tests.support.database import record_queries
from topsheet.clock import get_now

FIRST_DAY = "2027-03-10"


def get_cleaned_beds(manager, day=FIRST_DAY):
    """Return the labels of the beds that each person cleaned, by name."""
    return {
        work["person"]["displayName"]: [
            cleaning["bedLabel"] for room in work["rooms"] for cleaning in room["cleanings"]
        ]
        for work in manager.get(f"/history?date={day}")["work"]
    }


def test_history_credits_each_bed_to_who_cleaned_it(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:2])
    manager.clean_beds(assigned_room.bed_ids[2:3])

    assert get_cleaned_beds(manager) == {"Maria": ["A1", "A2"], "Elena": ["B1"]}


def test_cleaning_has_the_time_of_the_tap(manager, housekeeper, assigned_room, clock):
    tapped_at = get_now().isoformat()
    clock.shift(timedelta(hours=1))

    housekeeper.clean_beds(assigned_room.bed_ids[:1], occurredAt=tapped_at)

    [room] = manager.get("/history")["work"][0]["rooms"]
    assert room["cleanings"] == [{"bedLabel": "A1", "occurredAt": tapped_at}]


def test_history_survives_the_daily_reset(manager, housekeeper, assigned_room, clock):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    clock.shift(timedelta(days=1))

    assert get_cleaned_beds(manager) == {"Maria": ["A1"]}
    assert get_cleaned_beds(manager, "2027-03-11") == {}


def test_undone_cleaning_does_not_count(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:2])

    housekeeper.write_bed(assigned_room.bed_ids[0], cleanStatus="pending")

    assert get_cleaned_beds(manager) == {"Maria": ["A2"]}


def test_superseded_undo_still_cancels_the_cleaning(manager, housekeeper, assigned_room, clock):
    bed_id = assigned_room.bed_ids[0]
    housekeeper.clean_beds([bed_id])
    undone_at = get_now().isoformat()
    clock.shift(timedelta(minutes=5))
    manager.write_bed(bed_id, cleanStatus="pending")

    housekeeper.write_bed(bed_id, cleanStatus="pending", occurredAt=undone_at)

    assert get_cleaned_beds(manager) == {}


def test_bed_cleaned_again_counts_once(manager, housekeeper, assigned_room):
    for clean_status in ("clean", "pending", "clean"):
        housekeeper.write_bed(assigned_room.bed_ids[0], cleanStatus=clean_status)

    assert get_cleaned_beds(manager) == {"Maria": ["A1"]}


def test_clean_again_keeps_who_cleaned_the_bed_first(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    manager.write_bed(assigned_room.bed_ids[0], cleanStatus="pending")
    manager.clean_beds(assigned_room.bed_ids[:1])

    assert get_cleaned_beds(manager) == {"Maria": ["A1"], "Elena": ["A1"]}


def test_later_change_of_state_keeps_the_cleaning(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    manager.write_bed(assigned_room.bed_ids[0], state="stayOver")

    assert get_cleaned_beds(manager) == {"Maria": ["A1"]}


def test_cleaning_that_arrives_after_its_day_counts_for_that_day(
    manager, housekeeper, assigned_room, clock
):
    stamp = {"boardDate": FIRST_DAY, "occurredAt": get_now().isoformat()}
    clock.shift(timedelta(days=1))

    housekeeper.clean_beds(assigned_room.bed_ids[:1], **stamp)

    assert get_cleaned_beds(manager) == {"Maria": ["A1"]}


def test_undo_that_arrives_after_its_day_cancels_the_cleaning(
    manager, housekeeper, assigned_room, clock
):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])
    stamp = {"boardDate": FIRST_DAY, "occurredAt": get_now().isoformat()}
    clock.shift(timedelta(days=1))

    housekeeper.write_bed(assigned_room.bed_ids[0], cleanStatus="pending", **stamp)

    assert get_cleaned_beds(manager) == {}


def test_already_clean_is_credited_to_nobody(manager, room):
    manager.patch("/beds", {"changes": [{"bedId": room.bed_ids[0], "isUnused": True}]})

    assert get_cleaned_beds(manager) == {}


def test_forbidden_cleaning_does_not_count(manager, colleague, assigned_room):
    colleague.clean_beds(assigned_room.bed_ids)

    assert get_cleaned_beds(manager) == {}


def test_history_keeps_the_beds_of_a_deleted_room(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    manager.delete(f"/rooms/{assigned_room.id}")

    assert get_cleaned_beds(manager) == {"Maria": ["A1"]}


def test_extra_minutes_are_summed_for_a_person_without_beds(manager, housekeeper, assigned_room):
    for minutes in (10, 25):
        housekeeper.post("/extra-time", {"roomId": assigned_room.id, "minutes": minutes})

    [work] = manager.get("/history")["work"]

    assert (work["bedCount"], work["extraMinutes"]) == (0, 35)


def test_history_lists_only_the_notes_of_its_day(manager, room, clock):
    manager.post("/notes", {"roomId": room.id, "text": "Key missing"})
    clock.shift(timedelta(days=1))
    manager.post("/notes", {"roomId": room.id, "text": "Key found"})

    [note] = manager.get(f"/history?date={FIRST_DAY}")["notes"]

    assert (note["roomName"], note["text"]) == ("Dorm 1", "Key missing")


def test_chart_counts_each_of_the_last_seven_days(manager, room, clock):
    manager.clean_beds(room.bed_ids)
    clock.shift(timedelta(days=2))
    manager.clean_beds(room.bed_ids[:1])

    day_counts = manager.get("/history")["dayCounts"]

    assert [day["bedCount"] for day in day_counts] == [0, 0, 0, 0, 4, 0, 1]


@pytest.mark.parametrize(
    ("day", "expected_last_day"), [("2027-03-04", "2027-03-10"), ("2027-03-03", "2027-03-03")]
)
def test_chart_shows_the_week_that_holds_the_day(manager, day, expected_last_day):
    assert manager.get(f"/history?date={day}")["dayCounts"][-1]["date"] == expected_last_day


@pytest.mark.parametrize(
    ("day", "expected_error"),
    [("2027-03-11", (409, "stale_date")), ("0001-01-01", (422, "validation_failed"))],
)
def test_day_out_of_range_is_refused(manager, day, expected_error):
    assert manager.get_error("GET", f"/history?date={day}") == expected_error


def test_query_count_does_not_grow_with_the_rooms(app, hostel, housekeeper):
    def count_queries_after_work_in(room_name):
        room = hostel.create_room(room_name)
        hostel.assign(housekeeper, room)
        housekeeper.clean_beds(room.bed_ids)
        housekeeper.post("/extra-time", {"roomId": room.id, "minutes": 5})
        housekeeper.post("/notes", {"roomId": room.id, "bedId": room.bed_ids[0], "text": "Stain"})
        with record_queries(app) as statements:
            hostel.manager.get("/history")
        return len(statements)

    assert count_queries_after_work_in("Dorm 1") == count_queries_after_work_in("Dorm 2")
