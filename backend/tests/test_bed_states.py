"""What a write does to a bed."""

import pytest

from tests.support.database import load_rows
from topsheet.models import BedEvent


@pytest.fixture
def bed_id(assigned_room):
    return assigned_room.bed_ids[0]


def get_values(client, bed_id):
    bed = client.get_bed(bed_id)
    return bed["state"], bed["cleanStatus"]


def test_new_bed_is_to_clean_and_pending(manager, bed_id):
    assert get_values(manager, bed_id) == ("toClean", "pending")


def test_cleaning_keeps_the_state(manager, housekeeper, bed_id):
    manager.write_bed(bed_id, state="lateCheckout")

    housekeeper.write_bed(bed_id, cleanStatus="clean")

    assert get_values(manager, bed_id) == ("lateCheckout", "clean")


def test_state_change_keeps_the_clean_status(manager, housekeeper, bed_id):
    housekeeper.write_bed(bed_id, cleanStatus="clean")

    manager.write_bed(bed_id, state="earlyCheckin")

    assert get_values(manager, bed_id) == ("earlyCheckin", "clean")


@pytest.mark.parametrize("state", ["toClean", "lateCheckout", "earlyCheckin"])
def test_ended_stay_over_becomes_pending(manager, bed_id, state):
    manager.write_bed(bed_id, cleanStatus="clean")
    manager.write_bed(bed_id, state="stayOver")

    manager.write_bed(bed_id, state=state)

    assert get_values(manager, bed_id) == (state, "pending")


@pytest.mark.parametrize("role", ["manager", "housekeeper"])
def test_cleaning_is_credited_to_its_author(request, manager, bed_id, role):
    author = request.getfixturevalue(role)

    author.write_bed(bed_id, cleanStatus="clean")

    assert manager.get_bed(bed_id)["cleanedById"] == author.id


def test_clean_again_removes_the_credit(manager, housekeeper, bed_id):
    housekeeper.write_bed(bed_id, cleanStatus="clean")

    manager.write_bed(bed_id, cleanStatus="pending")

    bed = manager.get_bed(bed_id)
    assert (bed["cleanStatus"], bed["cleanedById"], bed["cleanedAt"]) == ("pending", None, None)


def test_already_clean_is_credited_to_nobody(manager, bed_id):
    manager.write_bed(bed_id, state="stayOver")

    manager.write_bed(bed_id, isUnused=True)

    expected = {"state": "toClean", "cleanStatus": "clean", "isUnused": True, "cleanedById": None}
    assert expected.items() <= manager.get_bed(bed_id).items()


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [("toClean", "pending"), ("lateCheckout", "pending"), ("earlyCheckin", "clean")],
)
def test_unused_bed_becomes_pending_only_after_a_check_out(manager, bed_id, state, expected_status):
    manager.write_bed(bed_id, isUnused=True)

    manager.write_bed(bed_id, state=state)

    assert get_values(manager, bed_id) == (state, expected_status)


@pytest.mark.parametrize("body", [{"state": "stayOver"}, {"isUnused": True}])
def test_housekeeper_writes_only_the_clean_status(housekeeper, bed_id, body):
    assert housekeeper.get_error("PATCH", f"/beds/{bed_id}", body) == (403, "forbidden")


def test_housekeeper_cannot_write_to_a_colleagues_bed(colleague, bed_id):
    body = {"cleanStatus": "clean"}

    assert colleague.get_error("PATCH", f"/beds/{bed_id}", body) == (403, "forbidden")


def test_batch_applies_the_held_beds_and_reports_the_others(hostel, colleague, assigned_room):
    own_id, other_id, *_ = assigned_room.bed_ids
    hostel.assign(colleague, assigned_room, [own_id])

    result = colleague.clean_beds([own_id, other_id])

    assert [item["outcome"] for item in result["outcomes"]] == ["applied", "forbidden"]
    assert [bed["id"] for bed in result["beds"]] == [own_id]


@pytest.mark.parametrize("body", [{}, {"state": "toClean", "cleanStatus": "clean"}])
def test_write_names_exactly_one_value(manager, bed_id, body):
    assert manager.get_error("PATCH", f"/beds/{bed_id}", body) == (422, "validation_failed")


def test_batch_names_each_bed_once(manager, bed_id):
    body = {"changes": [{"bedId": bed_id, "cleanStatus": "clean"}] * 2}

    assert manager.get_error("PATCH", "/beds", body) == (422, "validation_failed")


def test_every_change_is_logged(app, manager, housekeeper, bed_id):
    manager.write_bed(bed_id, state="lateCheckout")
    housekeeper.write_bed(bed_id, cleanStatus="clean")

    events = load_rows(app, BedEvent, bed_id=bed_id)
    assert [(str(event.author_id), event.state or event.clean_status) for event in events] == [
        (manager.id, "lateCheckout"),
        (housekeeper.id, "clean"),
    ]
