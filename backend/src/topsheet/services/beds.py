"""Adds, renames and archives beds. `bed_writes` changes their state and clean status."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from topsheet import limits
from topsheet.errors import ApiError, ErrorCode, check_limit
from topsheet.extensions import db
from topsheet.models import Bed, Hostel, Room, RoomType, User
from topsheet.schemas.event import EventName
from topsheet.services.assignments import extend_whole_room_assignment
from topsheet.services.bed_release import release_archived_beds
from topsheet.services.hostel_write import EVERYONE, HostelWrite
from topsheet.services.loaders import count_rows, load_record, select_records
from topsheet.services.room_completion import update_room_cleaned_entries
from topsheet.services.unique_names import find_duplicate_name


def list_beds(hostel: Hostel, room_ids: Collection[UUID]) -> Sequence[Bed]:
    statement = select_records(Bed, hostel).where(Bed.room_id.in_(room_ids))
    return db.session.scalars(statement.order_by(Bed.sort_index)).all()


def add_beds(
    write: HostelWrite, manager: User, room_id: UUID, bed_labels: Sequence[str]
) -> list[Bed]:
    room = load_record(Room, write.hostel, room_id)
    beds = insert_beds(write, room, bed_labels)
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
    archive_beds(write, [bed])
    update_room_cleaned_entries(write, manager, [bed.room_id])


def insert_beds(write: HostelWrite, room: Room, labels: Sequence[str]) -> list[Bed]:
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


def archive_beds(write: HostelWrite, beds: Sequence[Bed]) -> None:
    for bed in beds:
        bed.archived_at = write.now
    release_archived_beds(write, beds)
    write.emit(EventName.BOARD_CHANGED, EVERYONE)


def _check_bed_labels(room_beds: Iterable[Bed], labels: Iterable[str], field: str) -> None:
    if label := find_duplicate_name((bed.label for bed in room_beds), labels):
        raise ApiError(
            409, ErrorCode.BED_LABEL_TAKEN, f"label {label!r} is taken.", field=field, value=label
        )
