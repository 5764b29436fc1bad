"""Adds, edits and archives rooms."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Floor, Hostel, Room, RoomType
from topsheet.schemas.event import EventName
from topsheet.services.beds import archive_beds, insert_beds, list_beds
from topsheet.services.hostel_write import EVERYONE, HostelWrite
from topsheet.services.loaders import count_rows, load_record, select_records
from topsheet.services.unique_names import find_duplicate_name

DEFAULT_BED_LABEL = "1"


def create_room(
    write: HostelWrite, floor_id: UUID, name: str, type: RoomType, bed_labels: Sequence[str] = ()
) -> Room:
    floor = load_record(Floor, write.hostel, floor_id)
    _check_room_name(write.hostel, name)
    sort_index = count_rows(select_records(Room, write.hostel, include_archived=True))
    room = Room(hostel_id=write.hostel.id, floor=floor, name=name, type=type, sort_index=sort_index)
    db.session.add(room)
    db.session.flush()
    if type is RoomType.PRIVATE and not bed_labels:
        bed_labels = [DEFAULT_BED_LABEL]
    insert_beds(write, room, bed_labels)
    return room


def update_room(
    write: HostelWrite,
    room_id: UUID,
    floor_id: UUID | None = None,
    name: str | None = None,
    type: RoomType | None = None,
) -> Room:
    room = load_record(Room, write.hostel, room_id)
    if floor_id is not None:
        room.floor = load_record(Floor, write.hostel, floor_id)
    if name is not None:
        _check_room_name(write.hostel, name, renamed_room_id=room.id)
        room.name = name
    if type is not None:
        room.type = type
    if room.type is RoomType.PRIVATE and not list_beds(write.hostel, [room.id]):
        insert_beds(write, room, [DEFAULT_BED_LABEL])
    write.emit(EventName.BOARD_CHANGED, EVERYONE)
    return room


def archive_room(write: HostelWrite, room_id: UUID) -> None:
    archive_rooms(write, [load_record(Room, write.hostel, room_id)])


def archive_rooms(write: HostelWrite, rooms: Sequence[Room]) -> None:
    for room in rooms:
        room.archived_at = write.now
    archive_beds(write, list_beds(write.hostel, [room.id for room in rooms]))


def _check_room_name(hostel: Hostel, name: str, renamed_room_id: UUID | None = None) -> None:
    other_names = db.session.scalars(
        select(Room.name).where(
            Room.hostel_id == hostel.id, Room.archived_at.is_(None), Room.id != renamed_room_id
        )
    )
    if find_duplicate_name(other_names, [name]):
        raise ApiError(
            409, ErrorCode.ROOM_NAME_TAKEN, f"name {name!r} is taken.", field="name", value=name
        )
