from datetime import date, datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from topsheet.models.base import HostelRecord


class Assignment(HostelRecord):
    """One housekeeper's work in one room on one date."""

    __tablename__ = "assignments"
    __table_args__ = (
        Index(
            "uq_assignments_open",
            "room_id",
            "board_date",
            "housekeeper_id",
            unique=True,
            postgresql_where="closed_at IS NULL",
        ),
        Index(None, "hostel_id", "board_date"),
    )

    board_date: Mapped[date]
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    housekeeper_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    instructions: Mapped[str | None]
    # A whole-room assignment also receives the beds that are added to the room later.
    is_whole_room: Mapped[bool]
    closed_at: Mapped[datetime | None]

    assigned_beds: Mapped[list["AssignedBed"]] = relationship(back_populates="assignment")

    @property
    def held_bed_ids(self) -> list[UUID]:
        return [row.bed_id for row in self.assigned_beds if row.released_at is None]

    if TYPE_CHECKING:
        # Mapped at the end of this module, after `AssignedBed`.
        listed_bed_ids: Mapped[list[UUID]]


class AssignedBed(HostelRecord):
    """The interval, from `created_at` to `released_at`, in which an assignment held a bed."""

    __tablename__ = "assigned_beds"
    __table_args__ = (
        Index(
            "uq_assigned_beds_held",
            "bed_id",
            "board_date",
            unique=True,
            postgresql_where="released_at IS NULL",
        ),
        Index(None, "bed_id", "board_date"),
        Index(None, "hostel_id", "board_date"),
    )

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), index=True)
    bed_id: Mapped[UUID] = mapped_column(ForeignKey("beds.id"))
    board_date: Mapped[date]
    released_at: Mapped[datetime | None]

    assignment: Mapped[Assignment] = relationship(back_populates="assigned_beds")


# The held beds in the API's notation, where an empty list means the whole room.
Assignment.listed_bed_ids = column_property(
    func.array(
        select(AssignedBed.bed_id)
        .where(
            AssignedBed.assignment_id == Assignment.id,
            AssignedBed.released_at.is_(None),
            ~Assignment.is_whole_room,
        )
        .correlate_except(AssignedBed)
        .scalar_subquery()
    ),
    deferred=True,
)
