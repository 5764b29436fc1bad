"""Accepts the sockets of signed-in users. Clients send no events."""

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from topsheet.config import Config
from topsheet.errors import ApiError
from topsheet.realtime.publisher import get_socket_channel
from topsheet.services import sessions

# A client sends only its handshake, which holds one token.
MAX_MESSAGE_BYTES = 4096


def init_sockets(app: Flask, config: Config) -> None:
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="gevent",
        message_queue=config.redis_url,
        channel=get_socket_channel(config),
        transports=["websocket"],
        # Sockets authenticate with a token and no cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        manage_session=False,
    )
    socket_server.on_event("connect", accept_socket)


def accept_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = sessions.authenticate_token(str(token), "access")
        sessions.require_permanent_password(session.user)
    except ApiError as error:
        raise SocketRefusedError(error.code.value) from error
    join_room(str(session.id))
    sessions.record_socket(session, request.sid)  # type: ignore[attr-defined]
