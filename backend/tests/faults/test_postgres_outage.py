import pytest

UNAVAILABLE = (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/board", "/health"])
def test_read_answers_503_without_postgres(postgres_server, manager, path):
    with postgres_server.keep_stopped():
        assert manager.get_error("GET", path) == UNAVAILABLE


def test_write_answers_503_without_postgres(postgres_server, manager):
    with postgres_server.keep_stopped():
        assert manager.get_error("POST", "/floors", {"name": "Attic"}) == UNAVAILABLE


def test_first_request_after_a_postgres_restart_succeeds(postgres_server, manager, room):
    postgres_server.stop()
    postgres_server.start()

    assert manager.get_bed_ids() == set(room.bed_ids)
