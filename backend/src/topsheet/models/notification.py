from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from topsheet.models.account import User
from topsheet.models.base import HostelRecord
from topsheet.models.building import Room
from topsheet.models.report import ExtraTime, Note
from topsheet.models.room_request import ExtraRoomRequest


class NotificationKind(StrEnum):
    ROOM_CLEANED = "roomCleaned"
    NOTE_ADDED = "noteAdded"
    EXTRA_TIME = "extraTime"
    REQUEST_NEW = "requestNew"
    REQUEST_RESOLVED = "requestResolved"
    ASSIGNED = "assigned"


class Notification(HostelRecord):
    """An inbox entry. It stores ids and no text, so that each reader sees their own language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(
            "uq_notifications_room_cleaned",
            "room_id",
            "board_date",
            "recipient_id",
            unique=True,
            postgresql_where="kind = 'roomCleaned'",
        ),
        Index(None, "recipient_id", "created_at", "id"),
        Index("ix_notifications_unread", "recipient_id", postgresql_where="NOT read"),
    )

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    # The room (roomCleaned), note, extra time, request or assignment that the entry announces.
    ref_id: Mapped[UUID]
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id"))
    board_date: Mapped[date]
    read: Mapped[bool]
    # For `assigned`: the number of rooms in the save, and whether the recipient lost the work.
    room_count: Mapped[int]
    is_removal: Mapped[bool]

    actor: Mapped[User] = relationship(foreign_keys=actor_id)
    room: Mapped[Room | None] = relationship()
    # At most one of these has the id `ref_id`.
    note: Mapped[Note | None] = relationship(
        primaryjoin="foreign(Notification.ref_id) == Note.id", viewonly=True
    )
    extra_time: Mapped[ExtraTime | None] = relationship(
        primaryjoin="foreign(Notification.ref_id) == ExtraTime.id", viewonly=True
    )
    request: Mapped[ExtraRoomRequest | None] = relationship(
        primaryjoin="foreign(Notification.ref_id) == ExtraRoomRequest.id", viewonly=True
    )
