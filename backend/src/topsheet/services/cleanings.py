"""Who cleaned which bed, derived from the bed event log."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Subquery, and_, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from topsheet.extensions import db
from topsheet.models import Bed, BedEvent, CleanStatus, Hostel, Room, WriteOutcome


@dataclass(frozen=True)
class Cleaning:
    author_id: UUID
    occurred_at: datetime
    room_id: UUID
    room_name: str
    bed_label: str


def load_cleanings(hostel: Hostel, day: date) -> Sequence[Cleaning]:
    """Load the cleanings of `day`, oldest first."""
    events = _select_cleaning_events(hostel, day, day)
    rows = db.session.execute(
        select(events.c.author_id, events.c.occurred_at, Room.id, Room.name, Bed.label)
        .join_from(events, Bed, Bed.id == events.c.bed_id)
        .join(Bed.room)
        .where(Bed.hostel_id == hostel.id)
        .order_by(events.c.occurred_at, Room.name, Bed.sort_index)
    )
    return [Cleaning(*row) for row in rows]


def count_cleanings(hostel: Hostel, first_day: date, last_day: date) -> dict[date, int]:
    """Count the cleanings of each day that has any."""
    events = _select_cleaning_events(hostel, first_day, last_day)
    rows = db.session.execute(
        select(events.c.board_date, func.count().label("bed_count")).group_by(events.c.board_date)
    )
    return {row.board_date: row.bed_count for row in rows}


def _select_cleaning_events(hostel: Hostel, first_day: date, last_day: date) -> Subquery:
    """A cleaning counts if it is its author's last write of the day to the bed's clean status.

    So an undo cancels it, and a manager's "Clean again" does not hide who cleaned the bed first.
    An expired write, which arrived after its day had ended, counts for that day.
    """
    is_superseded_undo = and_(
        BedEvent.outcome == WriteOutcome.SUPERSEDED, BedEvent.clean_status == CleanStatus.PENDING
    )
    last_events = (
        select(
            BedEvent.board_date,
            BedEvent.bed_id,
            BedEvent.author_id,
            BedEvent.occurred_at,
            BedEvent.clean_status,
        )
        .where(
            BedEvent.hostel_id == hostel.id,
            BedEvent.board_date.between(first_day, last_day),
            or_(
                BedEvent.outcome.in_([WriteOutcome.APPLIED, WriteOutcome.EXPIRED]),
                is_superseded_undo,
            ),
            or_(BedEvent.clean_status.is_not(None), BedEvent.is_unused),
        )
        .ext(distinct_on(BedEvent.bed_id, BedEvent.board_date, BedEvent.author_id))
        .order_by(
            BedEvent.bed_id,
            BedEvent.board_date,
            BedEvent.author_id,
            BedEvent.occurred_at.desc(),
            BedEvent.created_at.desc(),
        )
        .subquery()
    )
    return select(last_events).where(last_events.c.clean_status == CleanStatus.CLEAN).subquery()
