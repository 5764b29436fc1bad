"""What the team reports about a room: notes, their maintenance tickets, and extra time."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from topsheet.models.account import User
from topsheet.models.base import HostelRecord
from topsheet.models.building import Bed, Room


class NotePreset(StrEnum):
    GUEST_STILL_HERE = "guestStillHere"
    BELONGINGS_LEFT = "belongingsLeft"
    OUT_OF_LINEN = "outOfLinen"
    SOMETHING_BROKEN = "somethingBroken"


class TicketStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    FIXED = "fixed"


class Note(HostelRecord):
    __tablename__ = "notes"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "hostel_id", "board_date"),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    bed_id: Mapped[UUID | None] = mapped_column(ForeignKey("beds.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    board_date: Mapped[date]
    occurred_at: Mapped[datetime]
    preset: Mapped[NotePreset | None]
    text: Mapped[str | None]
    maintenance: Mapped[bool]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("uploads.id", ondelete="SET NULL"), index=True
    )

    room: Mapped[Room] = relationship()
    bed: Mapped[Bed | None] = relationship()
    author: Mapped[User] = relationship()

    @property
    def bed_label(self) -> str | None:
        return self.bed.label if self.bed else None


class MaintenanceTicket(HostelRecord):
    __tablename__ = "maintenance_tickets"

    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id"), unique=True)
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    # Null until a manager edits it, so that erasing the note's author leaves no copy of the text.
    description: Mapped[str | None]
    updated_at: Mapped[datetime]

    note: Mapped[Note] = relationship()


class ExtraTime(HostelRecord):
    __tablename__ = "extra_times"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "hostel_id", "board_date"),
    )

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), index=True)
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    board_date: Mapped[date]
    occurred_at: Mapped[datetime]
    minutes: Mapped[int]
    reason: Mapped[str | None]

    room: Mapped[Room] = relationship()
    author: Mapped[User] = relationship()
