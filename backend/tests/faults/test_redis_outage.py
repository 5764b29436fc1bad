import pytest

from dev.harness.process import wait_until


@pytest.fixture(params=["stopped", "frozen"])
def redis_outage(request, redis_server):
    """A context manager during which Redis refuses connections, or never answers."""
    return redis_server.keep_stopped() if request.param == "stopped" else redis_server.keep_frozen()


def test_polling_phone_sees_a_write_made_without_redis(
    redis_outage, manager, housekeeper, assigned_room
):
    etag = manager.request("GET", "/board").headers["ETag"]

    with redis_outage:
        housekeeper.clean_beds(assigned_room.bed_ids)
        board = manager.get("/board", headers={"If-None-Match": etag})

    assert {bed["cleanStatus"] for bed in board["beds"]} == {"clean"}


def test_inbox_holds_a_note_written_without_redis(
    redis_outage, manager, housekeeper, assigned_room
):
    with redis_outage:
        housekeeper.post("/notes", {"roomId": assigned_room.id, "text": "Tap drips"})

    assert manager.get("/notifications")["unreadCount"] == 1


def test_write_abandons_its_events_at_the_first_redis_failure(
    redis_outage, deployment, hostel, room
):
    with redis_outage:
        hostel.manager.write_bed(room.bed_ids[0], state="stayOver")

    assert deployment.api.read_log().count(f"Side effects failed for hostel {hostel.id}") == 1


def test_sign_in_succeeds_without_redis(redis_outage, hostel, housekeeper):
    with redis_outage:
        assert hostel.request_sign_in().status_code == 200


def test_open_socket_receives_events_again_when_redis_returns(
    redis_outage, manager, manager_socket, room
):
    with redis_outage:
        manager.write_bed(room.bed_ids[0], state="stayOver")

    def is_event_received():
        manager.patch("/hostel", {"name": "Casa Verde"})
        return "account.updated" in manager_socket.event_names

    wait_until(is_event_received)
