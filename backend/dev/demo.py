"""The demo hostels and their test logins."""

from dataclasses import dataclass
from itertools import cycle

from sqlalchemy import select

from dev.demo_activity import add_earlier_days, add_reports
from topsheet.extensions import db
from topsheet.models import (
    BedState,
    CleanStatus,
    Credential,
    Hostel,
    Language,
    Plan,
    Role,
    Room,
    RoomType,
    User,
)
from topsheet.services import accounts, assignments, bed_writes, floors, rooms, team
from topsheet.services.assignments import RoomSelection
from topsheet.services.bed_rules import BedChange
from topsheet.services.beds import list_beds
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.passwords import hash_password
from topsheet.services.transaction import begin_write
from topsheet.services.write_stamp import resolve_stamp

DEMO_PASSWORD = "topsheet-demo"
HOUSEKEEPERS = {"maria.k": "Maria K.", "giulia.r": "Giulia R.", "tom.s": "Tom S."}
# The bed count of each room, by floor.
BUILDING = {
    "Ground floor": {"Dorm 1": 4, "Dorm 2": 6, "Room 5": 1, "Room 6": 2},
    "First floor": {"Dorm 3": 8, "Dorm 4": 6, "Dorm 5": 10, "Room 11": 1, "Room 12": 1},
    "Second floor": {"Dorm 6": 8, "Dorm 7": 12, "Room 21": 1, "Room 22": 2},
}
BED_STATE_SEQUENCE = (
    BedState.TO_CLEAN,
    BedState.TO_CLEAN,
    BedState.EARLY_CHECKIN,
    BedState.STAY_OVER,
    BedState.TO_CLEAN,
    BedState.STAY_OVER,
    BedState.TO_CLEAN,
    BedState.LATE_CHECKOUT,
    BedState.TO_CLEAN,
    BedState.STAY_OVER,
    BedState.TO_CLEAN,
)


@dataclass(frozen=True)
class DemoHostel:
    code: str
    name: str
    plan: Plan
    manager_email: str


DEMO_HOSTELS = (
    DemoHostel("CASA24", "Casa Azul", Plan.PRO, "paid@example.com"),
    DemoHostel("FREE24", "Harbour Hostel", Plan.FREE, "free@example.com"),
)


def describe_logins() -> str:
    lines = [f"Test logins, all with the password {DEMO_PASSWORD}:"]
    for demo in DEMO_HOSTELS:
        lines.append(
            f"  {demo.name} ({demo.plan}): manager {demo.manager_email};"
            f" housekeepers {', '.join(HOUSEKEEPERS)} with the code {demo.code}"
        )
    return "\n".join(lines)


def seed_demo_hostels() -> None:
    for demo in DEMO_HOSTELS:
        if not db.session.scalar(select(Hostel).where(Hostel.code == demo.code)):
            _seed_hostel(demo)


def _seed_hostel(demo: DemoHostel) -> None:
    password_hash = hash_password(DEMO_PASSWORD)
    hostel = accounts.create_hostel(demo.name, Language.ENGLISH, "Europe/Lisbon")
    hostel.assign({"code": demo.code, "plan": demo.plan})
    with begin_write(hostel.id) as write:

        def create_login(role: Role, name: str, **login: str) -> User:
            credential = Credential(password_hash=password_hash, must_change=False)
            return team.create_user(write, role, name, credential, **login)

        manager = create_login(Role.MANAGER, "Elena V.", email=demo.manager_email)
        rooms_by_housekeeper = {}
        for (username, name), (floor_name, bed_counts) in zip(
            HOUSEKEEPERS.items(), BUILDING.items(), strict=True
        ):
            housekeeper = create_login(Role.HOUSEKEEPER, name, username=username)
            floor_rooms = _create_floor(write, floor_name, bed_counts)
            _start_morning(write, manager, housekeeper, floor_rooms)
            rooms_by_housekeeper[housekeeper] = floor_rooms
        add_earlier_days(write, rooms_by_housekeeper)
        add_reports(write, rooms_by_housekeeper)


def _create_floor(write: HostelWrite, name: str, bed_counts: dict[str, int]) -> list[Room]:
    floor = floors.create_floor(write, name)
    return [
        rooms.create_room(
            write,
            floor.id,
            room_name,
            RoomType.DORM if bed_count > 2 else RoomType.PRIVATE,
            [f"{'ABCDEF'[index // 2]}{index % 2 + 1}" for index in range(bed_count)],
        )
        for room_name, bed_count in bed_counts.items()
    ]


def _start_morning(
    write: HostelWrite, manager: User, housekeeper: User, floor_rooms: list[Room]
) -> None:
    """Set the states, assign all rooms but the last, and clean two beds."""
    beds = [bed for room in floor_rooms for bed in list_beds(write.hostel, [room.id])]
    states = [BedChange(bed.id, state) for bed, state in zip(beds, cycle(BED_STATE_SEQUENCE))]
    bed_writes.write_beds(write, manager, resolve_stamp(write, {}), states)

    first_room, *other_rooms = [RoomSelection(room.id) for room in floor_rooms[:-1]]
    assignments.assign_beds(write, manager, housekeeper.id, [first_room], "Change the curtains")
    assignments.assign_beds(write, manager, housekeeper.id, other_rooms)

    cleanings = [BedChange(bed.id, clean_status=CleanStatus.CLEAN) for bed in beds[:2]]
    bed_writes.write_beds(write, housekeeper, resolve_stamp(write, {}), cleanings)
