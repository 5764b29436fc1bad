import json
from uuid import uuid4

import jwt

from topsheet.realtime.publisher import get_socket_channel


class EventRecorder:
    """Reads what the API publishes to Redis for its sockets."""

    def __init__(self, redis, config):
        self.redis = redis
        self.channel = get_socket_channel(config)
        self.subscription = redis.pubsub()
        self.subscription.subscribe(self.channel)
        self.subscription.get_message(timeout=5)
        self.messages = []

    def clear(self):
        self._read_messages()
        self.messages.clear()

    def get_events(self, client):
        """Return the name and payload of each event sent to the session of `client`."""
        self._read_messages()
        claims = jwt.decode(client.session["accessToken"], options={"verify_signature": False})
        return [
            (message["event"], message["data"][0])
            for message in self.messages
            if message["method"] == "emit" and claims["sessionId"] in message["room"]
        ]

    def get_names(self, client):
        return [name for name, _ in self.get_events(client)]

    def get_payloads(self, client, expected_name):
        return [payload for name, payload in self.get_events(client) if name == expected_name]

    def _read_messages(self):
        # Redis keeps a channel's order, so everything published earlier precedes the marker.
        marker = uuid4().hex.encode()
        self.redis.publish(self.channel, marker)
        while (data := self.subscription.get_message(timeout=5)["data"]) != marker:
            self.messages.append(json.loads(data))
