"""Keeps one roomCleaned entry per manager for exactly as long as a room is cleaned."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, func, literal_column, select

from topsheet.extensions import db
from topsheet.models import Bed, BedState, CleanStatus, Notification, NotificationKind, User
from topsheet.schemas.event import EventName
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.notifications import load_manager_ids, notify_users

# A room is cleaned when it is at 100% and a person cleaned at least one of its beds.
_CLEANED_ROOMS_QUERY = (
    select(Bed.room_id)
    .where(
        Bed.room_id == any_(bindparam("room_ids")),
        Bed.archived_at.is_(None),
        Bed.state != BedState.STAY_OVER,
    )
    .group_by(Bed.room_id)
    .having(func.bool_and(Bed.clean_status == CleanStatus.CLEAN), func.count(Bed.cleaned_by_id) > 0)
)
_ENTRIES_QUERY = select(Notification).where(
    # A literal, so that a prepared statement can use the partial index on this kind.
    Notification.kind == literal_column(f"'{NotificationKind.ROOM_CLEANED}'"),
    Notification.room_id == any_(bindparam("room_ids")),
    Notification.board_date == bindparam("board_date"),
)


def update_room_cleaned_entries(
    write: HostelWrite, actor: User, room_ids: Collection[UUID]
) -> None:
    """Call after `actor` changed, added or archived beds in `room_ids`."""
    parameters = {"room_ids": list(room_ids), "board_date": write.hostel.board_date}
    cleaned_room_ids = set(db.session.scalars(_CLEANED_ROOMS_QUERY, parameters))
    entries = db.session.scalars(_ENTRIES_QUERY, parameters).all()

    for entry in entries:
        if entry.room_id not in cleaned_room_ids:
            db.session.delete(entry)
            write.emit(EventName.INBOX_UPDATED, user_ids=[entry.recipient_id])

    if not cleaned_room_ids:
        return
    manager_ids = load_manager_ids(write.hostel)
    existing_pairs = {(entry.room_id, entry.recipient_id) for entry in entries}
    for room_id in cleaned_room_ids:
        recipient_ids = [
            manager_id for manager_id in manager_ids if (room_id, manager_id) not in existing_pairs
        ]
        notify_users(
            write,
            actor,
            recipient_ids,
            NotificationKind.ROOM_CLEANED,
            ref_id=room_id,
            room_id=room_id,
        )
