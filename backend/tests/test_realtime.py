"""Which session receives which event."""


def test_bed_write_sends_the_changed_bed_to_managers(manager, housekeeper, assigned_room, events):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    board = manager.get("/board")
    assert events.get_payloads(manager, "bed.updated") == [
        {"date": board["date"], "revision": board["revision"], "beds": board["beds"][:1]}
    ]


def test_housekeeper_receives_only_their_own_beds(hostel, manager, housekeeper, room, events):
    hostel.assign(housekeeper, room, room.bed_ids[:1])

    manager.clean_beds(room.bed_ids)

    [payload] = events.get_payloads(housekeeper, "bed.updated")
    assert [bed["id"] for bed in payload["beds"]] == room.bed_ids[:1]


def test_write_of_over_200_beds_tells_phones_to_refetch(hostel, manager, room, events):
    hall = hostel.create_room("Hall", [str(number) for number in range(200)])
    changes = [{"bedId": bed_id, "state": "stayOver"} for bed_id in room.bed_ids + hall.bed_ids]
    events.clear()

    manager.patch("/beds", {"changes": changes})

    assert events.get_names(manager) == ["board.changed"]


def test_colleague_receives_nothing_about_other_beds(housekeeper, colleague, assigned_room, events):
    housekeeper.clean_beds(assigned_room.bed_ids)

    assert events.get_events(colleague) == []


def test_other_hostel_receives_nothing(hostel, other_hostel, events):
    hostel.manager.clean_beds(hostel.create_room().bed_ids)

    assert events.get_events(other_hostel.manager) == []


def test_assignment_is_announced_to_its_housekeeper(hostel, housekeeper, room, events):
    hostel.assign(housekeeper, room)

    assert "assignment.created" in events.get_names(housekeeper)


def test_reassignment_tells_the_previous_holder_to_refetch(
    hostel, housekeeper, colleague, assigned_room, events
):
    hostel.assign(colleague, assigned_room)

    assert "board.changed" in events.get_names(housekeeper)


def test_building_edit_tells_phones_to_refetch(manager, housekeeper, assigned_room, events):
    manager.patch(f"/rooms/{assigned_room.id}", {"name": "Garden dorm"})

    assert events.get_names(housekeeper) == ["board.changed"]


def test_renamed_bed_tells_phones_to_refetch(manager, housekeeper, assigned_room, events):
    manager.put(f"/beds/{assigned_room.bed_ids[0]}/label", {"label": "Window"})

    assert "board.changed" in events.get_names(housekeeper)


def test_signed_out_session_receives_nothing(manager, housekeeper, assigned_room, events):
    housekeeper.post("/auth/logout")

    manager.clean_beds(assigned_room.bed_ids)

    assert events.get_events(housekeeper) == []


def test_refused_write_publishes_nothing(manager, room, events):
    body = {"floorId": manager.get("/board")["floors"][0]["id"], "name": "Dorm 9", "type": "dorm"}

    manager.request("POST", "/rooms", {**body, "bedLabels": ["A", "a"]})

    assert events.get_events(manager) == []
