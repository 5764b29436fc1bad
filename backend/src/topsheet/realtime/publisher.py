"""Sends events through Redis to the API process that holds each socket."""

import json
from collections.abc import Iterable, Mapping
from uuid import UUID

import socketio
from flask import Flask, current_app
from redis import Redis

from topsheet.config import REDIS_TIMEOUT_OPTIONS, Config
from topsheet.schemas.event import EventName


def get_socket_channel(config: Config) -> str:
    return f"{config.redis_namespace}:socket"


class RedisPublisher(socketio.PubSubManager):  # type: ignore[misc]
    """Raises if Redis fails, so that a write waits for one timeout and not for one per event.

    `RedisManager` logs a failure and returns, and its listener cannot have a socket timeout.
    """

    def __init__(self, config: Config) -> None:
        super().__init__(channel=get_socket_channel(config), write_only=True)
        self.redis = Redis.from_url(config.redis_url, **REDIS_TIMEOUT_OPTIONS)

    def _publish(self, data: object) -> None:
        self.redis.publish(self.channel, json.dumps(data))


def init_publisher(app: Flask, config: Config) -> None:
    manager = RedisPublisher(config)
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
