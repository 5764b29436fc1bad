from datetime import timedelta

from tests.support.database import record_queries


def request_board_since(client, etag):
    return client.request("GET", "/board", headers={"If-None-Match": etag})


def count_board_queries(app, hostel, room_count, beds_per_room):
    housekeeper = hostel.create_housekeeper()
    room_body = {"floorId": hostel.floor_id, "type": "dorm"}
    room_body["bedLabels"] = [str(number) for number in range(beds_per_room)]
    rooms = [
        {"roomId": hostel.manager.post("/rooms", {**room_body, "name": str(number)})["id"]}
        for number in range(room_count)
    ]
    hostel.manager.post("/assignments", {"housekeeperId": housekeeper.id, "rooms": rooms})
    with record_queries(app) as statements:
        for client in (hostel.manager, housekeeper):
            assert len(client.get("/board")["beds"]) == room_count * beds_per_room
    return len(statements)


def test_housekeeper_sees_only_their_beds_and_rooms(hostel, housekeeper, room):
    hostel.create_room("Dorm 2")
    hostel.assign(housekeeper, room, room.bed_ids[:1])

    board = housekeeper.get("/board")

    assert [item["id"] for item in board["rooms"] + board["beds"]] == [room.id, room.bed_ids[0]]


def test_housekeeper_sees_nothing_of_a_colleague(hostel, housekeeper, colleague, room):
    hostel.assign(housekeeper, room, room.bed_ids[:1])
    hostel.assign(colleague, room, room.bed_ids[1:2])

    board_text = housekeeper.request("GET", "/board").text

    assert colleague.id not in board_text
    assert room.bed_ids[1] not in board_text


def test_housekeeper_without_assignments_sees_no_building(housekeeper, room):
    board = housekeeper.get("/board")

    assert [board[key] for key in ("floors", "rooms", "beds")] == [[]] * 3


def test_unchanged_board_answers_304_also_when_compressed(manager, room):
    response = manager.request("GET", "/board", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert request_board_since(manager, response.headers["ETag"]).status_code == 304


def test_write_changes_the_etag(manager, room):
    etag = manager.request("GET", "/board").headers["ETag"]

    manager.clean_beds(room.bed_ids)

    assert request_board_since(manager, etag).status_code == 200


def test_new_day_changes_the_etag(manager, clock):
    etag = manager.request("GET", "/board").headers["ETag"]

    clock.shift(timedelta(days=1))

    assert request_board_since(manager, etag).status_code == 200


def test_etag_of_another_user_does_not_match(manager, housekeeper):
    etag = manager.request("GET", "/board").headers["ETag"]

    assert request_board_since(housekeeper, etag).status_code == 200


def test_board_is_not_stored_by_caches(manager):
    assert manager.request("GET", "/board").headers["Cache-Control"] == "no-store"


def test_query_count_is_the_same_for_40_and_1020_beds(app, hostel, other_hostel):
    small_count = count_board_queries(app, hostel, room_count=4, beds_per_room=10)
    large_count = count_board_queries(app, other_hostel, room_count=51, beds_per_room=20)

    assert large_count == small_count


def test_room_activity_omits_the_reports_of_a_colleague(hostel, housekeeper, colleague, room):
    hostel.assign(housekeeper, room, room.bed_ids[:1])
    hostel.assign(colleague, room, room.bed_ids[1:])

    colleague.post("/notes", {"roomId": room.id, "bedId": room.bed_ids[1], "text": "Torn sheet"})
    colleague.post("/extra-time", {"roomId": room.id, "minutes": 10})

    assert housekeeper.get("/board")["roomActivity"] == []
