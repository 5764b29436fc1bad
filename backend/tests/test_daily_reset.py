from datetime import datetime, timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import load_rows
from tests.support.hostel import SampleHostel
from topsheet.models import BedEvent

ONE_DAY = timedelta(days=1)


def get_board_date_at(manager, clock, instant):
    clock.move_to(datetime.fromisoformat(instant))
    return manager.get("/board")["date"]


def test_day_ends_at_midnight_in_the_hostels_zone(manager, clock):
    assert get_board_date_at(manager, clock, "2027-03-10T22:59:00Z") == "2027-03-10"
    assert get_board_date_at(manager, clock, "2027-03-10T23:00:00Z") == "2027-03-11"


@pytest.mark.parametrize(
    ("time_zone", "noon", "expected_end"),
    [
        ("Europe/Rome", "2027-03-28T10:00:00Z", "2027-03-28T22:00:00+00:00"),
        ("Europe/Rome", "2027-10-31T11:00:00Z", "2027-10-31T23:00:00+00:00"),
        # Daylight saving starts at midnight, so the next day begins at 01:00.
        ("America/Santiago", "2027-09-04T16:00:00Z", "2027-09-05T04:00:00+00:00"),
    ],
)
def test_end_of_day_follows_daylight_saving(app, clock, time_zone, noon, expected_end):
    clock.move_to(datetime.fromisoformat(noon))

    assert SampleHostel(app, timeZone=time_zone).manager.get("/board")["endsAt"] == expected_end


def test_reset_keeps_stay_overs_and_makes_all_others_to_clean(manager, room, clock):
    manager.clean_beds(room.bed_ids)
    for bed_id, state in zip(
        room.bed_ids, ["stayOver", "lateCheckout", "earlyCheckin"], strict=False
    ):
        manager.write_bed(bed_id, state=state)

    clock.shift(ONE_DAY)

    beds = manager.get("/board")["beds"]
    assert [(bed["state"], bed["cleanStatus"]) for bed in beds] == [
        ("stayOver", "pending"),
        *[("toClean", "pending")] * 3,
    ]


def test_assignments_start_empty(manager, housekeeper, assigned_room, clock):
    clock.shift(ONE_DAY)

    assert (manager.get("/board")["assignments"], housekeeper.get_bed_ids()) == ([], set())


def test_reset_runs_once_for_parallel_first_requests(manager, room, clock):
    revision = manager.get("/board")["revision"]
    clock.shift(ONE_DAY)

    run_concurrently(*[lambda: manager.get("/board")] * 4)

    assert manager.get("/board")["revision"] == revision + 1


def test_first_write_of_a_day_survives_the_reset(manager, room, clock):
    clock.shift(ONE_DAY)

    manager.write_bed(room.bed_ids[0], cleanStatus="clean")

    assert manager.get_bed(room.bed_ids[0])["cleanStatus"] == "clean"


def test_reset_tells_phones_to_refetch(manager, housekeeper, clock, events):
    clock.shift(ONE_DAY)

    manager.get("/board")

    assert events.get_names(housekeeper) == ["board.changed"]


def test_stay_over_nights_include_skipped_days(manager, room, clock):
    manager.write_bed(room.bed_ids[0], state="stayOver")
    clock.shift(ONE_DAY)
    manager.get("/board")

    clock.shift(3 * ONE_DAY)

    assert [bed["stayOverNights"] for bed in manager.get("/board")["beds"]] == [4, 0, 0, 0]


def test_stay_overs_and_uncleaned_beds_are_flagged_the_next_day(manager, room, clock):
    manager.clean_beds(room.bed_ids[1:])
    manager.write_bed(room.bed_ids[1], state="stayOver")

    clock.shift(ONE_DAY)

    beds = manager.get("/board")["beds"]
    assert [bed["wasDirtyYesterday"] for bed in beds] == [True, True, False, False]


def test_clean_bed_is_flagged_after_a_skipped_day(manager, room, clock):
    manager.clean_beds(room.bed_ids)

    clock.shift(2 * ONE_DAY)

    assert manager.get_bed(room.bed_ids[0])["wasDirtyYesterday"] is True


def test_reset_forgets_the_writes_of_the_previous_day(manager, room, clock):
    manager.write_bed(room.bed_ids[0], isUnused=True)

    clock.shift(ONE_DAY)

    assert manager.get_bed(room.bed_ids[0])["writtenAt"] is None


def test_reset_keeps_the_event_log(app, hostel, manager, room, clock):
    manager.clean_beds(room.bed_ids)

    clock.shift(ONE_DAY)
    manager.get("/board")

    assert len(load_rows(app, BedEvent, hostel_id=hostel.id)) == 4


def test_new_zone_takes_effect_from_the_next_reset(manager, clock):
    manager.patch("/hostel", {"timeZone": "Pacific/Auckland"})

    assert get_board_date_at(manager, clock, "2027-03-10T12:00:00Z") == "2027-03-10"
    assert get_board_date_at(manager, clock, "2027-03-10T23:00:00Z") == "2027-03-11"
    assert get_board_date_at(manager, clock, "2027-03-11T11:00:00Z") == "2027-03-12"


def test_zone_further_west_does_not_reset_the_same_date_again(manager, room, clock):
    manager.clean_beds(room.bed_ids)
    manager.patch("/hostel", {"timeZone": "Pacific/Honolulu"})

    assert get_board_date_at(manager, clock, "2027-03-10T23:30:00Z") == "2027-03-10"
    assert manager.get_bed(room.bed_ids[0])["cleanStatus"] == "clean"


def test_date_never_moves_backwards(app, clock):
    clock.move_to(datetime.fromisoformat("2027-03-10T10:30:00Z"))
    manager = SampleHostel(app, timeZone="Pacific/Kiritimati").manager
    manager.patch("/hostel", {"timeZone": "Pacific/Pago_Pago"})

    # The next reset is due, and the date in the new zone is still 10 March.
    assert get_board_date_at(manager, clock, "2027-03-11T10:30:00Z") == "2027-03-11"
