import socketio


class SocketListener:
    """A phone's socket. Inside a `with` block it records the name of each event."""

    def __init__(self, url, access_token):
        self.url = url
        self.access_token = access_token
        self.event_names = []
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, _payload: self.event_names.append(name))

    def __enter__(self):
        auth = {"token": self.access_token}
        self.client.connect(self.url, auth=auth, transports=["websocket"], wait_timeout=30)
        return self

    def __exit__(self, *_):
        self.client.disconnect()
