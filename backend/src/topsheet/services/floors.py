from collections.abc import Sequence
from uuid import UUID

from topsheet import limits
from topsheet.errors import ApiError, ErrorCode, check_limit
from topsheet.extensions import db
from topsheet.models import Floor, Hostel, Room
from topsheet.schemas.event import EventName
from topsheet.services.hostel_write import EVERYONE, HostelWrite
from topsheet.services.loaders import load_record, load_records, select_records
from topsheet.services.rooms import archive_rooms


def list_floors(hostel: Hostel) -> Sequence[Floor]:
    return db.session.scalars(select_records(Floor, hostel).order_by(Floor.level)).all()


def create_floor(write: HostelWrite, name: str) -> Floor:
    """Add a floor above all others."""
    floors = list_floors(write.hostel)
    check_limit(len(floors) + 1, limits.FLOORS_PER_HOSTEL, "floorsPerHostel")
    floor = Floor(hostel_id=write.hostel.id, name=name, level=floors[-1].level + 1 if floors else 0)
    db.session.add(floor)
    db.session.flush()
    write.emit(EventName.BOARD_CHANGED, EVERYONE)
    return floor


def rename_floor(write: HostelWrite, floor_id: UUID, name: str) -> Floor:
    floor = load_record(Floor, write.hostel, floor_id)
    floor.name = name
    write.emit(EventName.BOARD_CHANGED, EVERYONE)
    return floor


def reorder_floors(write: HostelWrite, floor_ids: Sequence[UUID]) -> Sequence[Floor]:
    """Give each floor its index in `floor_ids` as its level."""
    floors = load_records(Floor, write.hostel, floor_ids)
    if sorted(floor_ids) != sorted(floor.id for floor in list_floors(write.hostel)):
        raise ApiError(409, ErrorCode.STALE_FLOOR_ORDER, "floorIds must name every floor once.")
    for level, floor_id in enumerate(floor_ids):
        floors[floor_id].level = level
    write.emit(EventName.BOARD_CHANGED, EVERYONE)
    return [floors[floor_id] for floor_id in floor_ids]


def archive_floor(write: HostelWrite, floor_id: UUID) -> None:
    floor = load_record(Floor, write.hostel, floor_id)
    floor.archived_at = write.now
    rooms = db.session.scalars(select_records(Room, write.hostel).where(Room.floor_id == floor.id))
    archive_rooms(write, rooms.all())
