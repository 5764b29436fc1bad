"""Adds, edits and archives rooms and their beds."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from topsheet import limits
from topsheet.errors import ApiError, ErrorCode, check_limit
from topsheet.extensions import db
from topsheet.models import Bed, Floor, Hostel, Room, RoomType, User
from topsheet.schemas.event import EventName
from topsheet.services.assignments import extend_whole_room_assignment, release_archived_beds
from topsheet.services.hostel_write import EVERYONE, HostelWrite
from topsheet.services.loaders import count_rows, load_record, select_records
from topsheet.services.room_completion import update_room_cleaned_entries

DEFAULT_BED_LABEL = "1"


def list_beds(hostel: Hostel, room_ids: Collection[UUID]) -> Sequence[Bed]:
    statement = select_records(Bed, hostel).where(Bed.room_id.in_(room_ids))
    return db.session.scalars(statement.order_by(Bed.sort_index)).all()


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
    _insert_beds(write, room, bed_labels)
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
        _insert_beds(write, room, [DEFAULT_BED_LABEL])
    write.emit(EventName.BOARD_CHANGED, EVERYONE)
    return room


def archive_room(write: HostelWrite, room_id: UUID) -> None:
    archive_rooms(write, [load_record(Room, write.hostel, room_id)])


def archive_rooms(write: HostelWrite, rooms: Sequence[Room]) -> None:
    for room in rooms:
        room.archived_at = write.now
    _archive_beds(write, list_beds(write.hostel, [room.id for room in rooms]))


def add_beds(
    write: HostelWrite, manager: User, room_id: UUID, bed_labels: Sequence[str]
) -> list[Bed]:
    room = load_record(Room, write.hostel, room_id)
    beds = _insert_beds(write, room, bed_labels)
    extend_whole_room_assignment(write, room, beds)
    update_room_cleaned_entries(write, manager, [room.id])
    return beds


def rename_bed(write: HostelWrite, bed_id: UUID, label: str) -> Bed:
    bed = load_record(Bed, write.hostel, bed_id)
    other_beds = [other for other in list_beds(write.hostel, [bed.room_id]) if other is not bed]
    _check_bed_labels(other_beds, [label], field="label")
    bed.label = label
    write.record_bed_change(bed)
    # Notes, tickets and inbox entries show the label too.
    write.emit(EventName.BOARD_CHANGED, EVERYONE)
    return bed


def archive_bed(write: HostelWrite, manager: User, bed_id: UUID) -> None:
    bed = load_record(Bed, write.hostel, bed_id)
    if bed.room.type is RoomType.PRIVATE and list_beds(write.hostel, [bed.room_id]) == [bed]:
        raise ApiError(409, ErrorCode.LAST_BED, "A private room keeps at least one bed.")
    _archive_beds(write, [bed])
    update_room_cleaned_entries(write, manager, [bed.room_id])


def _insert_beds(write: HostelWrite, room: Room, labels: Sequence[str]) -> list[Bed]:
    room_beds = list_beds(write.hostel, [room.id])
    hostel_bed_count = count_rows(select_records(Bed, write.hostel))
    check_limit(len(room_beds) + len(labels), limits.BEDS_PER_ROOM, "bedsPerRoom")
    check_limit(hostel_bed_count + len(labels), limits.BEDS_PER_HOSTEL, "bedsPerHostel")
    _check_bed_labels(room_beds, labels, field="bedLabels")

    first_index = room_beds[-1].sort_index + 1 if room_beds else 0
    beds = [
        Bed(
            hostel_id=write.hostel.id,
            room=room,
            label=label,
            sort_index=index,
            revision=write.revision,
        )
        for index, label in enumerate(labels, first_index)
    ]
    db.session.add_all(beds)
    db.session.flush()
    write.emit(EventName.BOARD_CHANGED, EVERYONE)
    return beds


def _archive_beds(write: HostelWrite, beds: Sequence[Bed]) -> None:
    for bed in beds:
        bed.archived_at = write.now
    release_archived_beds(write, beds)
    write.emit(EventName.BOARD_CHANGED, EVERYONE)


def _check_room_name(hostel: Hostel, name: str, renamed_room_id: UUID | None = None) -> None:
    other_names = db.session.scalars(
        select(Room.name).where(
            Room.hostel_id == hostel.id, Room.archived_at.is_(None), Room.id != renamed_room_id
        )
    )
    if _find_duplicate(other_names, [name]):
        raise ApiError(
            409, ErrorCode.ROOM_NAME_TAKEN, f"name {name!r} is taken.", field="name", value=name
        )


def _check_bed_labels(room_beds: Iterable[Bed], labels: Iterable[str], field: str) -> None:
    if label := _find_duplicate((bed.label for bed in room_beds), labels):
        raise ApiError(
            409, ErrorCode.BED_LABEL_TAKEN, f"label {label!r} is taken.", field=field, value=label
        )


def _find_duplicate(existing_names: Iterable[str], new_names: Iterable[str]) -> str | None:
    """Return the first new name that repeats another, ignoring case in any script."""
    seen_keys = set(map(_get_name_key, existing_names))
    for name in new_names:
        if _get_name_key(name) in seen_keys:
            return name
        seen_keys.add(_get_name_key(name))
    return None


def _get_name_key(name: str) -> str:
    # PostgreSQL's lower(), in the unique indexes, maps a dotted capital I to a plain i.
    return name.replace("\N{LATIN CAPITAL LETTER I WITH DOT ABOVE}", "i").casefold()
