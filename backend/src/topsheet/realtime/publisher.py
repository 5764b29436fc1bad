"""Sends events through Redis to the API process that holds each socket."""

from collections.abc import Iterable, Mapping
from uuid import UUID

import socketio
from flask import Flask, current_app

from topsheet.config import REDIS_TIMEOUT_OPTIONS, Config
from topsheet.schemas.event import EventName


def get_socket_channel(config: Config) -> str:
    return f"{config.redis_namespace}:socket"


def init_publisher(app: Flask, config: Config) -> None:
    # The listening manager cannot have a socket timeout, so publishing has its own.
    manager = socketio.RedisManager(
        config.redis_url,
        channel=get_socket_channel(config),
        write_only=True,
        redis_options=REDIS_TIMEOUT_OPTIONS,
    )
    app.extensions["publisher"] = socketio.Server(client_manager=manager, async_mode="threading")


def publish_event(
    name: EventName, payload: Mapping[str, object], session_ids: Iterable[UUID]
) -> None:
    """Send an event to the sockets of `session_ids`. Each socket is in its session's room."""
    rooms = [str(session_id) for session_id in session_ids]
    # Socket.IO broadcasts to every socket when it is given no room.
    if rooms:
        current_app.extensions["publisher"].emit(name, payload, to=rooms)


def disconnect_socket(socket_id: str) -> None:
    current_app.extensions["publisher"].disconnect(socket_id)
