from dataclasses import dataclass
from uuid import uuid4

from tests.support.client import Client, expect_success

PASSWORD = "correct horse"
TEMPORARY_PASSWORD = "temporary-1234"


@dataclass
class SampleRoom:
    id: str
    bed_ids: list[str]


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_sign_up(**overrides):
    return {
        "email": generate_email(),
        "password": PASSWORD,
        "displayName": "Elena",
        "hostelName": "Casa Azul",
        "language": "en",
        "timeZone": "Europe/Rome",
        **overrides,
    }


class SampleHostel:
    """A hostel with one manager and one floor, built through the API."""

    def __init__(self, app, **sign_up_overrides):
        self.app = app
        session = Client(app).post("/auth/manager/signup", build_sign_up(**sign_up_overrides))
        self.manager = Client(app, session)
        self.id = session["hostel"]["id"]
        self.code = session["hostel"]["code"]
        self.floor_id = self.manager.post("/floors", {"name": "Ground floor"})["id"]

    def create_room(self, name="Dorm 1", bed_labels=("A1", "A2", "B1", "B2"), **overrides):
        body = {"floorId": self.floor_id, "name": name, "type": "dorm", "bedLabels": bed_labels}
        room_id = self.manager.post("/rooms", {**body, **overrides})["id"]
        beds = self.manager.get("/board")["beds"]
        return SampleRoom(room_id, [bed["id"] for bed in beds if bed["roomId"] == room_id])

    def create_login(self, role="housekeeper", display_name="Maria", **login):
        body = {"role": role, "displayName": display_name, "temporaryPassword": TEMPORARY_PASSWORD}
        return self.manager.post("/users", {**body, **login})

    def request_sign_in(self, username="maria.k", password=PASSWORD):
        body = {"code": self.code, "username": username, "password": password}
        return Client(self.app).request("POST", "/auth/housekeeper/login", body)

    def sign_in(self, username="maria.k", password=PASSWORD):
        return Client(self.app, expect_success(self.request_sign_in(username, password)))

    def create_housekeeper(self, username="maria.k", display_name="Maria"):
        self.create_login(display_name=display_name, username=username)
        return _replace_temporary_password(self.sign_in(username, TEMPORARY_PASSWORD))

    def create_manager(self, display_name="Paolo"):
        email = generate_email()
        self.create_login("manager", display_name, email=email)
        body = {"email": email, "password": TEMPORARY_PASSWORD}
        session = Client(self.app).post("/auth/manager/login", body)
        return _replace_temporary_password(Client(self.app, session))

    def assign(self, housekeeper, room, bed_ids=(), **fields):
        """Assign `bed_ids`, or the whole room. A `housekeeper` of `None` unassigns."""
        body = {
            "housekeeperId": housekeeper and housekeeper.id,
            "rooms": [{"roomId": room.id, "bedIds": bed_ids}],
        }
        return self.manager.post("/assignments", {**body, **fields})


def _replace_temporary_password(client):
    client.post("/auth/password", {"currentPassword": TEMPORARY_PASSWORD, "newPassword": PASSWORD})
    return client
