"""Records notes and extra time. A repeated idempotency key returns the first record."""

from uuid import UUID

from sqlalchemy import select

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import (
    Bed,
    ExtraTime,
    MaintenanceTicket,
    Note,
    NotePreset,
    NotificationKind,
    Role,
    Room,
    User,
)
from topsheet.schemas.event import EventName
from topsheet.services.holdings import Holding, load_holdings, load_holdings_at
from topsheet.services.hostel_write import MANAGERS, HostelWrite
from topsheet.services.loaders import load_record
from topsheet.services.media import check_own_upload
from topsheet.services.notifications import notify_managers
from topsheet.services.visibility import get_visibility
from topsheet.services.write_stamp import WriteStamp


def add_note(
    write: HostelWrite,
    author: User,
    stamp: WriteStamp,
    *,
    room_id: UUID,
    bed_id: UUID | None = None,
    preset: NotePreset | None = None,
    text: str | None = None,
    maintenance: bool = False,
    photo_id: UUID | None = None,
) -> Note:
    if existing_note := db.session.scalar(
        select(Note).filter_by(author_id=author.id, idempotency_key=stamp.idempotency_key)
    ):
        return existing_note

    room = _load_writable_room(write, stamp, room_id)
    bed = _load_room_bed(write, room, bed_id) if bed_id else None
    if not author.is_manager:
        _require_holding(author, stamp, room_id, bed_id)
    check_own_upload(author, photo_id)
    note = Note(
        hostel_id=write.hostel.id,
        room=room,
        bed=bed,
        author=author,
        idempotency_key=stamp.idempotency_key,
        board_date=stamp.board_date,
        occurred_at=stamp.occurred_at,
        preset=preset,
        text=text or None,
        maintenance=maintenance,
        photo_id=photo_id,
    )
    db.session.add(note)
    db.session.flush()

    if maintenance:
        _open_ticket(write, note)
    write.emit(EventName.ROOM_UPDATED, MANAGERS, _load_reader_ids(write, note), room.id)
    notify_managers(write, author, NotificationKind.NOTE_ADDED, ref_id=note.id, room_id=room.id)
    return note


def add_extra_time(
    write: HostelWrite,
    author: User,
    stamp: WriteStamp,
    *,
    room_id: UUID,
    minutes: int,
    reason: str | None = None,
) -> ExtraTime:
    if existing_extra_time := db.session.scalar(
        select(ExtraTime).filter_by(author_id=author.id, idempotency_key=stamp.idempotency_key)
    ):
        return existing_extra_time

    room = _load_writable_room(write, stamp, room_id)
    extra_time = ExtraTime(
        hostel_id=write.hostel.id,
        assignment_id=_require_holding(author, stamp, room_id).assignment_id,
        room=room,
        author=author,
        idempotency_key=stamp.idempotency_key,
        board_date=stamp.board_date,
        occurred_at=stamp.occurred_at,
        minutes=minutes,
        reason=reason or None,
    )
    db.session.add(extra_time)
    db.session.flush()

    write.emit(EventName.ROOM_UPDATED, MANAGERS, [author.id], room.id)
    notify_managers(
        write, author, NotificationKind.EXTRA_TIME, ref_id=extra_time.id, room_id=room.id
    )
    return extra_time


def _load_writable_room(write: HostelWrite, stamp: WriteStamp, room_id: UUID) -> Room:
    """An archived room still accepts what was written before it was archived."""
    room = load_record(Room, write.hostel, room_id, include_archived=True)
    if room.archived_at and room.archived_at <= stamp.occurred_at:
        raise ApiError(403, ErrorCode.FORBIDDEN, f"Room {room_id} is archived.")
    return room


def _load_room_bed(write: HostelWrite, room: Room, bed_id: UUID) -> Bed:
    bed = load_record(Bed, write.hostel, bed_id, include_archived=True)
    if bed.room_id != room.id:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"Bed {bed_id} not found in room {room.id}.")
    return bed


def _require_holding(
    housekeeper: User, stamp: WriteStamp, room_id: UUID, bed_id: UUID | None = None
) -> Holding:
    """Return the holding of `bed_id` at the time of `stamp`, or of any bed in `room_id`."""
    bed_ids = [bed_id] if bed_id else _load_bed_ids(room_id)
    if holdings := load_holdings_at(housekeeper, stamp, bed_ids):
        return holdings[0]
    subject = f"Bed {bed_id}" if bed_id else f"Room {room_id}"
    raise ApiError(403, ErrorCode.FORBIDDEN, f"{subject} was not held at occurredAt.")


def _load_bed_ids(room_id: UUID) -> list[UUID]:
    """Includes archived beds, which someone may have held earlier."""
    return list(db.session.scalars(select(Bed.id).where(Bed.room_id == room_id)))


def _open_ticket(write: HostelWrite, note: Note) -> None:
    ticket = MaintenanceTicket(hostel_id=write.hostel.id, note=note, updated_at=write.now)
    db.session.add(ticket)
    db.session.flush()
    write.emit(EventName.TICKET_UPDATED, MANAGERS, subject_id=ticket.id)


def _load_reader_ids(write: HostelWrite, note: Note) -> set[UUID]:
    """Return the housekeepers who may see `note`."""
    bed_ids = [note.bed_id] if note.bed_id else _load_bed_ids(note.room_id)
    holdings = load_holdings(write.hostel, bed_ids)
    return {
        housekeeper_id
        for housekeeper_id in {holding.housekeeper_id for holding in holdings}
        if get_visibility(housekeeper_id, Role.HOUSEKEEPER, holdings).can_see_note(note)
    }
