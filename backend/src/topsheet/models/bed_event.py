from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from topsheet.models.base import HostelRecord
from topsheet.models.building import BedState, CleanStatus


class WriteOutcome(StrEnum):
    APPLIED = "applied"
    # The bed has a newer write.
    SUPERSEDED = "superseded"
    # The write's date has ended, so it counts for that day's history only.
    EXPIRED = "expired"
    # The bed is archived, or its author did not hold it.
    FORBIDDEN = "forbidden"


class BedEvent(HostelRecord):
    """One requested change of one bed, with its outcome. Rows are only appended.

    Exactly one of `state`, `clean_status` and `is_unused` names the change.
    """

    __tablename__ = "bed_events"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key", "bed_id"),
        Index(None, "hostel_id", "board_date"),
        Index(None, "bed_id", "board_date"),
    )

    bed_id: Mapped[UUID] = mapped_column(ForeignKey("beds.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    board_date: Mapped[date]
    occurred_at: Mapped[datetime]
    state: Mapped[BedState | None]
    clean_status: Mapped[CleanStatus | None]
    is_unused: Mapped[bool]
    outcome: Mapped[WriteOutcome]
