"""Writes that arrive late, twice or out of order."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.database import load_rows
from topsheet.models import BedEvent, Notification

BOARD_DATE = "2027-03-10"


def build_stamp(minute):
    """The stamp of a write made `minute` minutes after the assignment."""
    return {"boardDate": BOARD_DATE, "occurredAt": f"2027-03-10T09:{minute:02}:00Z"}


@pytest.fixture
def bed_id(assigned_room, clock):
    """A bed that `housekeeper` has held since 09:00. The time is now 09:30."""
    clock.shift(timedelta(minutes=30))
    return assigned_room.bed_ids[0]


def test_older_cleaning_does_not_override_clean_again(manager, housekeeper, bed_id):
    manager.write_bed(bed_id, cleanStatus="pending", **build_stamp(20))

    outcome = housekeeper.write_bed(bed_id, cleanStatus="clean", **build_stamp(10))

    assert (outcome, manager.get_bed(bed_id)["cleanStatus"]) == ("superseded", "pending")


def test_older_state_does_not_override_a_newer_one(manager, bed_id):
    manager.write_bed(bed_id, state="lateCheckout", **build_stamp(20))

    assert manager.write_bed(bed_id, state="stayOver", **build_stamp(10)) == "superseded"


def test_superseded_write_is_logged(app, manager, housekeeper, bed_id):
    manager.write_bed(bed_id, cleanStatus="pending", **build_stamp(20))

    housekeeper.write_bed(bed_id, cleanStatus="clean", **build_stamp(10))

    assert load_rows(app, BedEvent, bed_id=bed_id)[-1].outcome == "superseded"


def test_newer_state_does_not_supersede_a_cleaning(manager, housekeeper, bed_id):
    manager.write_bed(bed_id, state="earlyCheckin", **build_stamp(20))

    assert housekeeper.write_bed(bed_id, cleanStatus="clean", **build_stamp(10)) == "applied"


def test_ended_stay_over_supersedes_an_older_cleaning(manager, housekeeper, bed_id):
    manager.write_bed(bed_id, state="stayOver", **build_stamp(15))
    manager.write_bed(bed_id, state="toClean", **build_stamp(20))

    assert housekeeper.write_bed(bed_id, cleanStatus="clean", **build_stamp(10)) == "superseded"


def test_late_end_of_a_stay_over_keeps_the_time_of_a_newer_write(manager, housekeeper, bed_id):
    manager.write_bed(bed_id, state="stayOver", **build_stamp(5))
    manager.write_bed(bed_id, cleanStatus="pending", **build_stamp(20))
    manager.write_bed(bed_id, state="toClean", **build_stamp(10))

    assert housekeeper.write_bed(bed_id, cleanStatus="clean", **build_stamp(15)) == "superseded"


def test_older_already_clean_does_not_override_a_newer_state(manager, bed_id):
    manager.write_bed(bed_id, state="lateCheckout", **build_stamp(20))

    assert manager.write_bed(bed_id, isUnused=True, **build_stamp(10)) == "superseded"


def test_change_is_superseded_by_a_write_that_its_author_did_not_see(manager, housekeeper, bed_id):
    housekeeper.write_bed(bed_id, cleanStatus="clean")

    change = {"bedId": bed_id, "state": "stayOver", "seenWrittenAt": None}
    assert manager.patch("/beds", {"changes": [change]})["outcomes"][0]["outcome"] == "superseded"


def test_change_applies_over_a_write_that_its_author_saw(manager, housekeeper, bed_id):
    housekeeper.write_bed(bed_id, cleanStatus="clean")

    written_at = manager.get_bed(bed_id)["writtenAt"]
    change = {"bedId": bed_id, "state": "stayOver", "seenWrittenAt": written_at}
    assert manager.patch("/beds", {"changes": [change]})["outcomes"][0]["outcome"] == "applied"


def test_stamp_slightly_ahead_is_capped_at_the_time_of_receipt(manager, housekeeper, bed_id):
    housekeeper.write_bed(bed_id, cleanStatus="clean", occurredAt="2027-03-10T09:30:55Z")

    assert manager.write_bed(bed_id, cleanStatus="pending") == "applied"


def test_stamp_over_a_minute_ahead_is_refused(housekeeper, bed_id):
    body = {"cleanStatus": "clean", **build_stamp(33)}

    assert housekeeper.get_error("PATCH", f"/beds/{bed_id}", body) == (409, "clock_skew")


def test_repeated_key_changes_nothing(manager, housekeeper, bed_id):
    body = {"cleanStatus": "clean", "idempotencyKey": str(uuid4())}
    housekeeper.write_bed(bed_id, **body)
    manager.write_bed(bed_id, cleanStatus="pending")
    board = manager.get("/board")

    outcome = housekeeper.write_bed(bed_id, **body)

    assert (outcome, manager.get("/board")) == ("applied", board)


def test_repeated_key_notifies_nobody_twice(app, hostel, housekeeper, assigned_room):
    key = str(uuid4())

    housekeeper.clean_beds(assigned_room.bed_ids, idempotencyKey=key)
    housekeeper.clean_beds(assigned_room.bed_ids, idempotencyKey=key)

    assert len(load_rows(app, Notification, hostel_id=hostel.id, kind="roomCleaned")) == 1


def test_cleaning_before_a_reassignment_counts(hostel, housekeeper, colleague, room, bed_id):
    hostel.assign(colleague, room)

    result = housekeeper.clean_beds([bed_id], **build_stamp(10))

    assert result["beds"] == []
    assert colleague.get_bed(bed_id)["cleanedById"] == housekeeper.id


def test_cleaning_after_a_reassignment_is_forbidden(hostel, housekeeper, colleague, room, bed_id):
    hostel.assign(colleague, room)

    assert housekeeper.clean_beds([bed_id])["outcomes"][0]["outcome"] == "forbidden"


def test_cleaning_before_the_assignment_is_forbidden(hostel, colleague, room, bed_id):
    hostel.assign(colleague, room)

    assert (
        colleague.clean_beds([bed_id], **build_stamp(10))["outcomes"][0]["outcome"] == "forbidden"
    )


def test_cleaning_can_be_undone_after_a_reassignment(hostel, housekeeper, colleague, room, bed_id):
    housekeeper.clean_beds([bed_id])
    hostel.assign(colleague, room)

    assert housekeeper.write_bed(bed_id, cleanStatus="pending") == "applied"


def test_former_holder_cannot_undo_a_colleagues_cleaning(
    hostel, housekeeper, colleague, room, bed_id
):
    hostel.assign(colleague, room)
    colleague.clean_beds([bed_id])

    body = {"cleanStatus": "pending"}
    assert housekeeper.get_error("PATCH", f"/beds/{bed_id}", body) == (403, "forbidden")


def test_deleted_bed_does_not_block_the_rest_of_a_batch(manager, housekeeper, room, bed_id):
    manager.delete(f"/beds/{bed_id}")

    result = housekeeper.clean_beds(room.bed_ids[:2], **build_stamp(10))

    assert [item["outcome"] for item in result["outcomes"]] == ["forbidden", "applied"]


def test_yesterdays_cleaning_changes_no_bed(manager, housekeeper, bed_id, clock):
    clock.shift(timedelta(days=1))

    outcome = housekeeper.write_bed(bed_id, cleanStatus="clean", **build_stamp(10))

    assert (outcome, manager.get_bed(bed_id)["cleanStatus"]) == ("expired", "pending")


def test_yesterdays_cleaning_is_logged_under_its_date(app, housekeeper, bed_id, clock):
    clock.shift(timedelta(days=1))

    housekeeper.write_bed(bed_id, cleanStatus="clean", **build_stamp(10))

    [event] = load_rows(app, BedEvent, bed_id=bed_id)
    assert event.board_date.isoformat() == BOARD_DATE


def test_yesterdays_state_change_is_refused(manager, bed_id, clock):
    clock.shift(timedelta(days=1))

    body = {"state": "stayOver", **build_stamp(10)}
    assert manager.get_error("PATCH", f"/beds/{bed_id}", body) == (409, "stale_date")


def test_write_for_a_future_date_is_refused(manager, bed_id):
    body = {"cleanStatus": "clean", "boardDate": "2027-03-11"}

    assert manager.get_error("PATCH", f"/beds/{bed_id}", body) == (409, "stale_date")
