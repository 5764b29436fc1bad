"""Reads a user's inbox and marks its entries read."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_, update
from sqlalchemy.orm import joinedload, selectinload

from topsheet.extensions import db
from topsheet.models import ExtraRoomRequest, ExtraTime, Note, Notification, User
from topsheet.schemas.event import EventName
from topsheet.schemas.notification import InboxPosition
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.loaders import count_rows

PAGE_SIZE = 30


@dataclass(frozen=True)
class InboxPage:
    entries: Sequence[Notification]
    next_cursor: InboxPosition | None
    unread_count: int


def load_inbox_page(user: User, cursor: InboxPosition | None = None) -> InboxPage:
    """Load the entries that are older than `cursor`, newest first."""
    own_entries = select(Notification).where(Notification.recipient_id == user.id)
    statement = own_entries.order_by(Notification.created_at.desc(), Notification.id.desc())
    if cursor:
        statement = statement.where(tuple_(Notification.created_at, Notification.id) < cursor)
    # One extra row tells whether another page follows.
    rows = db.session.scalars(
        statement.limit(PAGE_SIZE + 1).options(
            joinedload(Notification.actor),
            joinedload(Notification.room),
            selectinload(Notification.note).options(joinedload(Note.author), joinedload(Note.bed)),
            selectinload(Notification.extra_time).joinedload(ExtraTime.author),
            selectinload(Notification.request).options(
                joinedload(ExtraRoomRequest.housekeeper),
                joinedload(ExtraRoomRequest.resolved_by),
                joinedload(ExtraRoomRequest.approved_room),
            ),
        )
    ).all()
    entries = rows[:PAGE_SIZE]
    has_next_page = len(rows) > PAGE_SIZE
    return InboxPage(
        entries,
        InboxPosition(entries[-1].created_at, entries[-1].id) if has_next_page else None,
        count_rows(own_entries.where(~Notification.read)),
    )


def mark_inbox_read(write: HostelWrite, user: User, ids: Sequence[UUID] | None = None) -> None:
    """Mark `ids` read, or every entry. An id that is not in the inbox of `user` is ignored."""
    conditions = [] if ids is None else [Notification.id.in_(ids)]
    mark_entries_read(write, user, *conditions)


def mark_entries_read(write: HostelWrite, user: User, *conditions: ColumnElement[bool]) -> None:
    changed_ids = db.session.scalars(
        update(Notification)
        .where(Notification.recipient_id == user.id, ~Notification.read, *conditions)
        .values(read=True)
        .returning(Notification.id)
    ).all()
    if changed_ids:
        write.emit(EventName.INBOX_UPDATED, user_ids=[user.id])
