"""Socket authentication, against the production processes."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.harness.process import wait_until
from tests.faults.socket_listener import SocketListener
from tests.support.hostel import TEMPORARY_PASSWORD


def get_refusal(deployment, token):
    """Return the errorCode with which the server refuses a socket that presents `token`."""
    listener = SocketListener(deployment.url, token)
    errors = []
    listener.client.on("connect_error", errors.append)
    with pytest.raises(SocketConnectionError), listener:
        pass
    return errors[0]["message"]


def test_bed_write_reaches_an_open_socket(manager_socket, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])

    wait_until(lambda: "bed.updated" in manager_socket.event_names)


def test_socket_without_a_token_is_refused(deployment):
    assert get_refusal(deployment, None) == "invalid_token"


def test_socket_with_a_refresh_token_is_refused(deployment, manager):
    assert get_refusal(deployment, manager.session["refreshToken"]) == "invalid_token"


def test_socket_of_an_ended_session_is_refused(deployment, manager):
    manager.post("/auth/logout")

    assert get_refusal(deployment, manager.session["accessToken"]) == "session_ended"


def test_socket_with_a_temporary_password_is_refused(deployment, hostel):
    hostel.create_login(username="maria.k")
    token = hostel.sign_in(password=TEMPORARY_PASSWORD).session["accessToken"]

    assert get_refusal(deployment, token) == "password_change_required"


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "", {"active": False}),
        ("POST", "/password-reset", {"temporaryPassword": TEMPORARY_PASSWORD}),
    ],
    ids=["deactivation", "password reset"],
)
def test_ended_session_loses_its_socket(deployment, manager, housekeeper, method, path, body):
    with SocketListener(deployment.url, housekeeper.session["accessToken"]) as listener:
        manager.request(method, f"/users/{housekeeper.id}{path}", body)

        wait_until(lambda: not listener.client.connected)
