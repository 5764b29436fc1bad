from datetime import date, datetime, timedelta
from enum import StrEnum

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from topsheet.models.base import Record

# The time in which a manager can cancel a deletion request.
ERASURE_DELAY = timedelta(days=14)


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"
    PRO_PLUS = "proPlus"


class Language(StrEnum):
    ENGLISH = "en"
    ITALIAN = "it"
    SPANISH = "es"


class Hostel(Record):
    __tablename__ = "hostels"

    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    default_language: Mapped[Language]
    time_zone: Mapped[str]
    # The date that every bed's state belongs to, and the instant at which it ends.
    board_date: Mapped[date]
    next_reset_at: Mapped[datetime]
    # Incremented by every write to the hostel.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    deletion_requested_at: Mapped[datetime | None]

    @property
    def erases_at(self) -> datetime | None:
        return self.deletion_requested_at + ERASURE_DELAY if self.deletion_requested_at else None
