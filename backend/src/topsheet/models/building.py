from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from topsheet.models.base import ArchivableRecord


class RoomType(StrEnum):
    DORM = "dorm"
    PRIVATE = "private"


class BedState(StrEnum):
    STAY_OVER = "stayOver"
    TO_CLEAN = "toClean"
    LATE_CHECKOUT = "lateCheckout"
    EARLY_CHECKIN = "earlyCheckin"


class CleanStatus(StrEnum):
    PENDING = "pending"
    CLEAN = "clean"


class Floor(ArchivableRecord):
    __tablename__ = "floors"

    name: Mapped[str]
    level: Mapped[int]


class Room(ArchivableRecord):
    __tablename__ = "rooms"
    __table_args__ = (
        Index(
            "uq_rooms_name",
            "hostel_id",
            text("lower(name)"),
            unique=True,
            postgresql_where="archived_at IS NULL",
        ),
    )

    floor_id: Mapped[UUID] = mapped_column(ForeignKey("floors.id"), index=True)
    name: Mapped[str]
    type: Mapped[RoomType]
    sort_index: Mapped[int]

    floor: Mapped[Floor] = relationship()


class Bed(ArchivableRecord):
    __tablename__ = "beds"
    __table_args__ = (
        Index(
            "uq_beds_label",
            "room_id",
            text("lower(label)"),
            unique=True,
            postgresql_where="archived_at IS NULL",
        ),
        CheckConstraint(
            "clean_status = 'clean' OR (cleaned_by_id IS NULL AND NOT is_unused)",
            name="pending_has_no_credit",
        ),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"), index=True)
    label: Mapped[str]
    sort_index: Mapped[int]
    state: Mapped[BedState] = mapped_column(default=BedState.TO_CLEAN)
    clean_status: Mapped[CleanStatus] = mapped_column(default=CleanStatus.PENDING)
    # Clean because nobody slept in it, and so credited to nobody.
    is_unused: Mapped[bool] = mapped_column(default=False)
    cleaned_at: Mapped[datetime | None]
    cleaned_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The `occurred_at` of today's newest write to each field, for last-write-wins.
    state_written_at: Mapped[datetime | None]
    clean_status_written_at: Mapped[datetime | None]
    # The daily reset maintains these two.
    was_dirty_yesterday: Mapped[bool] = mapped_column(default=False)
    stay_over_nights: Mapped[int] = mapped_column(default=0)
    # The hostel's revision at the bed's last change.
    revision: Mapped[int] = mapped_column(BigInteger)

    room: Mapped[Room] = relationship()

    @property
    def needs_cleaning(self) -> bool:
        """Whether the bed counts towards progress, clean or not."""
        return self.state is not BedState.STAY_OVER

    @property
    def is_clean(self) -> bool:
        return self.clean_status is CleanStatus.CLEAN

    @property
    def written_at(self) -> datetime | None:
        """The time of today's newest write to either field."""
        return max(
            filter(None, (self.state_written_at, self.clean_status_written_at)), default=None
        )
