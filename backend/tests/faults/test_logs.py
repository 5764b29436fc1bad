"""The production processes log no token, password or note text, on success or on failure."""

from dev.harness.process import wait_until
from tests.faults.socket_listener import SocketListener
from tests.support.hostel import PASSWORD, TEMPORARY_PASSWORD

NOTE_TEXT = "Passport found under the pillow"
WRONG_PASSWORD = "mistyped horse"


def test_logs_hold_no_token_password_or_note_text(
    deployment, postgres_server, redis_server, hostel, housekeeper, assigned_room
):
    def send_private_data():
        note = {"roomId": assigned_room.id, "text": NOTE_TEXT}
        hostel.request_sign_in()
        hostel.request_sign_in(password=WRONG_PASSWORD)
        housekeeper.refresh()
        housekeeper.request("POST", "/notes", note)
        housekeeper.request("POST", "/notes", {**note, "bedId": "not-a-uuid"})

    task_log_length = len(deployment.task_worker.read_log())
    with SocketListener(deployment.url, housekeeper.session["accessToken"]):
        send_private_data()
        wait_until(lambda: "succeeded" in deployment.task_worker.read_log()[task_log_length:])
    for server in (postgres_server, redis_server):
        with server.keep_stopped():
            send_private_data()

    logs = deployment.api.read_log() + deployment.task_worker.read_log()
    tokens = [housekeeper.session["accessToken"], housekeeper.session["refreshToken"]]
    private_values = [*tokens, PASSWORD, TEMPORARY_PASSWORD, WRONG_PASSWORD, NOTE_TEXT]
    assert "The database is unavailable" in logs
    assert [value for value in private_values if value in logs] == []
