"""Which housekeeper holds which bed, now or at an earlier time."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, or_, select

from topsheet.extensions import db
from topsheet.models import AssignedBed, Assignment, Hostel, User
from topsheet.services.write_stamp import WriteStamp


class Holding(NamedTuple):
    bed_id: UUID
    room_id: UUID
    housekeeper_id: UUID
    assignment_id: UUID


def load_holdings(hostel: Hostel, bed_ids: Collection[UUID] | None = None) -> list[Holding]:
    """Load the current holder of each assigned bed, or of each assigned bed in `bed_ids`."""
    statement = _select_holdings().where(
        AssignedBed.hostel_id == hostel.id,
        AssignedBed.board_date == hostel.board_date,
        AssignedBed.released_at.is_(None),
    )
    if bed_ids is not None:
        statement = statement.where(AssignedBed.bed_id.in_(bed_ids))
    return [Holding(*row) for row in db.session.execute(statement)]


def load_holdings_at(housekeeper: User, stamp: WriteStamp) -> list[Holding]:
    """Load what `housekeeper` held when they made the write with `stamp`."""
    statement = _select_holdings().where(
        Assignment.hostel_id == housekeeper.hostel_id,
        Assignment.board_date == stamp.board_date,
        Assignment.housekeeper_id == housekeeper.id,
        AssignedBed.created_at <= stamp.occurred_at,
        or_(AssignedBed.released_at.is_(None), AssignedBed.released_at > stamp.occurred_at),
    )
    return [Holding(*row) for row in db.session.execute(statement)]


def _select_holdings() -> Select[UUID, UUID, UUID, UUID]:
    return select(
        AssignedBed.bed_id, Assignment.room_id, Assignment.housekeeper_id, Assignment.id
    ).join(AssignedBed.assignment)
