"""Which housekeeper holds which bed, now or at an earlier time."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from topsheet.extensions import db
from topsheet.models import AssignedBed, Assignment, Hostel, User
from topsheet.services.loaders import is_in_id_list
from topsheet.services.write_stamp import WriteStamp

_HOLDINGS_QUERY = (
    select(AssignedBed.bed_id, Assignment.room_id, User.id, Assignment.id, User.active)
    .join(AssignedBed.assignment)
    .join(User, User.id == Assignment.housekeeper_id)
    .where(
        AssignedBed.hostel_id == bindparam("hostel_id"),
        AssignedBed.board_date == bindparam("board_date"),
    )
)
_CURRENT_HOLDINGS_QUERY = _HOLDINGS_QUERY.where(AssignedBed.released_at.is_(None))
_IS_LISTED_BED = is_in_id_list(AssignedBed.bed_id, "bed_ids")
_CURRENT_BED_HOLDINGS_QUERY = _CURRENT_HOLDINGS_QUERY.where(_IS_LISTED_BED)
_PAST_BED_HOLDINGS_QUERY = _HOLDINGS_QUERY.where(
    _IS_LISTED_BED,
    User.id == bindparam("housekeeper_id"),
    AssignedBed.created_at <= bindparam("instant"),
    or_(AssignedBed.released_at.is_(None), AssignedBed.released_at > bindparam("instant")),
)


class Holding(NamedTuple):
    bed_id: UUID
    room_id: UUID
    housekeeper_id: UUID
    assignment_id: UUID
    is_housekeeper_active: bool


def load_holdings(hostel: Hostel, bed_ids: list[UUID] | None = None) -> list[Holding]:
    """Load the current holder of each assigned bed, or of each assigned bed in `bed_ids`."""
    rows = db.session.execute(
        _CURRENT_HOLDINGS_QUERY if bed_ids is None else _CURRENT_BED_HOLDINGS_QUERY,
        {"hostel_id": hostel.id, "board_date": hostel.board_date, "bed_ids": bed_ids},
    )
    return [Holding(*row) for row in rows]


def load_holdings_at(housekeeper: User, stamp: WriteStamp, bed_ids: list[UUID]) -> list[Holding]:
    """Load those of `bed_ids` that `housekeeper` held at the time of `stamp`."""
    rows = db.session.execute(
        _PAST_BED_HOLDINGS_QUERY,
        {
            "hostel_id": housekeeper.hostel_id,
            "board_date": stamp.board_date,
            "housekeeper_id": housekeeper.id,
            "instant": stamp.occurred_at,
            "bed_ids": bed_ids,
        },
    )
    return [Holding(*row) for row in rows]
