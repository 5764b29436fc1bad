"""The routes of "Split evenly"."""

from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries

TODAY = "2027-03-10"


@pytest.fixture
def second_room(hostel, room):
    return hostel.create_room("Dorm 2")


def request_proposal(manager, *housekeepers):
    return manager.post("/splits/proposal", {"housekeeperIds": [h.id for h in housekeepers]})


def get_proposed_bed_ids(manager, *housekeepers):
    return [share["bedIds"] for share in request_proposal(manager, *housekeepers)["shares"]]


def build_split(*shares):
    return {
        "boardDate": TODAY,
        "shares": [{"housekeeperId": person.id, "bedIds": bed_ids} for person, bed_ids in shares],
    }


def test_proposal_gives_equal_rooms_to_one_person_each(
    manager, housekeeper, colleague, room, second_room
):
    proposal = request_proposal(manager, housekeeper, colleague)

    assert proposal == build_split((housekeeper, room.bed_ids), (colleague, second_room.bed_ids))


def test_proposal_assigns_nothing(manager, housekeeper, room):
    request_proposal(manager, housekeeper)

    assert manager.get("/board")["assignments"] == []


def test_proposal_omits_stay_overs_and_clean_beds(manager, housekeeper, room):
    manager.write_bed(room.bed_ids[0], state="stayOver")
    manager.write_bed(room.bed_ids[1], isUnused=True)

    assert get_proposed_bed_ids(manager, housekeeper) == [room.bed_ids[2:]]


def test_proposal_omits_beds_of_someone_who_is_not_on_shift(
    manager, colleague, assigned_room, second_room
):
    assert get_proposed_bed_ids(manager, colleague) == [second_room.bed_ids]


def test_proposal_counts_the_beds_that_a_person_holds(
    manager, housekeeper, colleague, assigned_room, second_room
):
    assert get_proposed_bed_ids(manager, housekeeper, colleague) == [[], second_room.bed_ids]


def test_proposal_does_not_count_finished_beds(
    manager, housekeeper, colleague, assigned_room, second_room
):
    housekeeper.clean_beds(assigned_room.bed_ids)

    bed_ids = get_proposed_bed_ids(manager, housekeeper, colleague)

    assert bed_ids == [second_room.bed_ids[:2], second_room.bed_ids[2:]]


def test_proposal_query_count_is_independent_of_the_room_count(app, hostel, housekeeper, room):
    with record_queries(app) as one_room_queries:
        request_proposal(hostel.manager, housekeeper)
    for index in range(5):
        hostel.create_room(f"Room {index}")

    with record_queries(app) as six_room_queries:
        request_proposal(hostel.manager, housekeeper)

    assert len(six_room_queries) == len(one_room_queries)


@pytest.mark.parametrize("count", [0, 2])
def test_proposal_refuses_no_or_repeated_housekeepers(manager, housekeeper, count):
    body = {"housekeeperIds": [housekeeper.id] * count}

    assert manager.get_error("POST", "/splits/proposal", body) == (422, "validation_failed")


def test_proposal_refuses_a_manager_as_housekeeper(manager):
    body = {"housekeeperIds": [manager.id]}

    assert manager.get_error("POST", "/splits/proposal", body) == (409, "user_inactive")


def test_saving_gives_each_person_their_share(manager, housekeeper, colleague, room):
    first_ids, last_ids = room.bed_ids[:1], room.bed_ids[1:]

    manager.post("/splits", build_split((housekeeper, first_ids), (colleague, last_ids)))

    assert (housekeeper.get_bed_ids(), colleague.get_bed_ids()) == (set(first_ids), set(last_ids))


def test_saving_is_one_revision(manager, housekeeper, colleague, room, second_room):
    revision = manager.get("/board")["revision"]

    manager.post("/splits", request_proposal(manager, housekeeper, colleague))

    assert manager.get("/board")["revision"] == revision + 1


def test_saving_query_count_is_independent_of_the_team_size(
    app, manager, housekeeper, colleague, room, second_room
):
    with record_queries(app) as one_person_queries:
        manager.post("/splits", build_split((housekeeper, room.bed_ids)))
    manager.post("/assignments", {"housekeeperId": None, "rooms": [{"roomId": room.id}]})
    split = build_split((housekeeper, room.bed_ids), (colleague, second_room.bed_ids))

    with record_queries(app) as two_person_queries:
        manager.post("/splits", split)

    assert len(two_person_queries) == len(one_person_queries)


def test_saving_tells_each_housekeeper_once(manager, housekeeper, room, second_room, events):
    events.clear()

    manager.post("/splits", request_proposal(manager, housekeeper))

    assert events.get_names(housekeeper).count("assignment.created") == 1


def test_all_of_a_rooms_work_becomes_a_whole_room_assignment(manager, housekeeper, room):
    manager.write_bed(room.bed_ids[0], state="stayOver")

    manager.post("/splits", request_proposal(manager, housekeeper))

    assert manager.get("/board")["assignments"][0]["bedIds"] == []
    assert housekeeper.get_bed_ids() == set(room.bed_ids)


def test_check_out_after_the_proposal_stays_unassigned(manager, housekeeper, room):
    manager.write_bed(room.bed_ids[0], state="stayOver")
    proposal = request_proposal(manager, housekeeper)
    manager.write_bed(room.bed_ids[0], state="toClean")

    manager.post("/splits", proposal)

    assert housekeeper.get_bed_ids() == set(room.bed_ids[1:])


def test_saving_leaves_a_bed_that_was_assigned_meanwhile(hostel, housekeeper, colleague, room):
    proposal = request_proposal(hostel.manager, housekeeper)
    hostel.assign(colleague, room, room.bed_ids[:1])

    result = hostel.manager.post("/splits", proposal)

    assert result == {"assignedBedCount": 3, "skippedBedIds": room.bed_ids[:1]}
    assert colleague.get_bed_ids() == set(room.bed_ids[:1])


def test_saving_skips_a_room_that_was_archived_meanwhile(manager, housekeeper, room, second_room):
    proposal = request_proposal(manager, housekeeper)
    manager.delete(f"/rooms/{room.id}")

    assert manager.post("/splits", proposal)["skippedBedIds"] == room.bed_ids


def test_saving_keeps_existing_instructions(hostel, housekeeper, room):
    hostel.assign(housekeeper, room, room.bed_ids[:1], instructions="Change curtains")

    hostel.manager.post("/splits", request_proposal(hostel.manager, housekeeper))

    assert housekeeper.get("/board")["assignments"][0]["instructions"] == "Change curtains"


def test_repeated_save_succeeds_and_changes_nothing(manager, housekeeper, room):
    proposal = request_proposal(manager, housekeeper)
    first_result = manager.post("/splits", proposal)
    board = manager.get("/board")

    assert manager.post("/splits", proposal) == first_result
    assert manager.get("/board") == board


def test_concurrent_saves_assign_each_bed_once(hostel, housekeeper, colleague, room):
    other_manager = hostel.create_manager()

    results = run_concurrently(
        lambda: hostel.manager.post("/splits", build_split((housekeeper, room.bed_ids))),
        lambda: other_manager.post("/splits", build_split((colleague, room.bed_ids))),
    )

    assert sorted(result["assignedBedCount"] for result in results) == [0, 4]


def test_deactivated_housekeeper_fails_the_whole_save(
    manager, housekeeper, colleague, room, second_room
):
    proposal = request_proposal(manager, housekeeper, colleague)
    manager.patch(f"/users/{colleague.id}", {"active": False})

    assert manager.get_error("POST", "/splits", proposal) == (409, "user_inactive")
    assert manager.get("/board")["assignments"] == []


def test_saving_refuses_yesterdays_proposal(manager, housekeeper, room, clock):
    proposal = request_proposal(manager, housekeeper)
    clock.shift(timedelta(days=1))

    assert manager.get_error("POST", "/splits", proposal) == (409, "stale_date")


def test_saving_refuses_a_bed_in_two_shares(manager, housekeeper, colleague, room):
    split = build_split((housekeeper, room.bed_ids), (colleague, room.bed_ids[:1]))

    assert manager.get_error("POST", "/splits", split) == (422, "validation_failed")
