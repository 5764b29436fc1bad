import pytest

from tests.support.database import load_rows
from topsheet import limits
from topsheet.models import BedEvent


def request_room(hostel, name, bed_labels=("1",)):
    body = {"floorId": hostel.floor_id, "name": name, "type": "dorm", "bedLabels": bed_labels}
    return hostel.manager.request("POST", "/rooms", body)


def get_values(manager, collection, key):
    return [item[key] for item in manager.get("/board")[collection]]


def test_new_floor_is_the_highest(manager):
    manager.post("/floors", {"name": "First floor"})

    assert get_values(manager, "floors", "name") == ["Ground floor", "First floor"]


def test_floors_can_be_reordered(hostel, manager):
    basement_id = manager.post("/floors", {"name": "Basement"})["id"]

    manager.put("/floors/order", {"floorIds": [basement_id, hostel.floor_id]})

    assert get_values(manager, "floors", "name") == ["Basement", "Ground floor"]


def test_floor_order_must_name_every_floor(hostel, manager):
    manager.post("/floors", {"name": "First floor"})

    body = {"floorIds": [hostel.floor_id]}
    assert manager.get_error("PUT", "/floors/order", body) == (409, "stale_floor_order")


def test_renaming_normalizes_white_space(hostel, manager):
    manager.patch(f"/floors/{hostel.floor_id}", {"name": "  Piano \u00a0terra\n"})

    assert get_values(manager, "floors", "name") == ["Piano terra"]


def test_beds_keep_the_order_of_their_labels(hostel, manager):
    room = hostel.create_room(bed_labels=["1 top", "1 bottom"])

    manager.post(f"/rooms/{room.id}/beds", {"bedLabels": ["0"]})

    assert get_values(manager, "beds", "label") == ["1 top", "1 bottom", "0"]


def test_private_room_gets_one_bed_by_default(hostel):
    assert len(hostel.create_room(type="private", bed_labels=[]).bed_ids) == 1


def test_private_room_keeps_its_last_bed(hostel, manager):
    [bed_id] = hostel.create_room(type="private", bed_labels=[]).bed_ids

    assert manager.get_error("DELETE", f"/beds/{bed_id}") == (409, "last_bed")


def test_empty_dorm_gets_a_bed_when_it_becomes_private(hostel, manager):
    room = hostel.create_room(bed_labels=[])

    manager.patch(f"/rooms/{room.id}", {"type": "private"})

    assert len(manager.get_bed_ids()) == 1


def test_room_moves_to_another_floor(manager, room):
    floor_id = manager.post("/floors", {"name": "First floor"})["id"]

    assert manager.patch(f"/rooms/{room.id}", {"floorId": floor_id})["floorId"] == floor_id


@pytest.mark.parametrize(
    ("name", "other_spelling"),
    [("Dorm 1", " dorm  1"), ("Ático", "a\u0301tico"), ("İzmir", "izmir"), ("Люкс", "люкс")],
)
def test_room_names_are_unique_ignoring_case(hostel, name, other_spelling):
    hostel.create_room(name)

    assert request_room(hostel, other_spelling).json["errorCode"] == "room_name_taken"


def test_room_can_change_the_case_of_its_own_name(manager, room):
    assert manager.patch(f"/rooms/{room.id}", {"name": "DORM 1"})["name"] == "DORM 1"


def test_archived_room_frees_its_name(hostel, manager, room):
    manager.delete(f"/rooms/{room.id}")

    assert request_room(hostel, "Dorm 1").status_code == 201


def test_duplicate_bed_label_is_named_in_the_error(hostel):
    response = request_room(hostel, "Dorm 1", ["A1", "B1", "a1"])

    assert response.json["details"] == {"field": "bedLabels", "value": "a1"}


def test_bed_can_be_renamed(manager, room):
    manager.put(f"/beds/{room.bed_ids[0]}/label", {"label": "Window"})

    assert manager.get_bed(room.bed_ids[0])["label"] == "Window"


def test_bed_cannot_take_the_label_of_another(manager, room):
    path = f"/beds/{room.bed_ids[0]}/label"

    assert manager.get_error("PUT", path, {"label": "b1"}) == (409, "bed_label_taken")


def test_deleting_a_floor_removes_its_rooms_beds_and_assignments(hostel, manager, assigned_room):
    manager.delete(f"/floors/{hostel.floor_id}")

    board = manager.get("/board")
    assert [board[key] for key in ("floors", "rooms", "beds", "assignments")] == [[]] * 4


def test_deleting_a_room_keeps_its_history(app, hostel, manager, room):
    manager.clean_beds(room.bed_ids)

    manager.delete(f"/rooms/{room.id}")

    assert len(load_rows(app, BedEvent, hostel_id=hostel.id)) == 4


def test_room_is_limited_to_200_beds(hostel):
    response = request_room(hostel, "Hall", [str(number) for number in range(201)])

    assert response.json["details"] == {"limitName": "bedsPerRoom", "maximum": 200}


def test_beds_of_a_hostel_are_limited(hostel, room, monkeypatch):
    monkeypatch.setattr(limits, "BEDS_PER_HOSTEL", 4)

    assert request_room(hostel, "Dorm 2").json["details"]["limitName"] == "bedsPerHostel"


def test_floors_are_limited(manager, monkeypatch):
    monkeypatch.setattr(limits, "FLOORS_PER_HOSTEL", 1)

    assert manager.get_error("POST", "/floors", {"name": "Roof"}) == (422, "limit_exceeded")


@pytest.mark.parametrize(("length", "expected_status"), [(60, 201), (61, 422)])
def test_name_length_counts_characters_of_any_script(hostel, length, expected_status):
    assert request_room(hostel, "宿" * length).status_code == expected_status


def test_name_of_only_invisible_characters_is_refused(manager):
    body = {"name": "\N{ZERO WIDTH SPACE} \N{LEFT-TO-RIGHT MARK}"}

    assert manager.get_error("POST", "/floors", body) == (422, "validation_failed")


def test_name_keeps_the_joiner_of_an_emoji(manager):
    name = "Kitchen \N{WOMAN}\N{ZERO WIDTH JOINER}\N{COOKING}"

    assert manager.post("/floors", {"name": name})["name"] == name
