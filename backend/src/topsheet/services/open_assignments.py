"""Loads today's assignments that still hold a bed."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import subqueryload, undefer

from topsheet.extensions import db
from topsheet.models import Assignment, Hostel
from topsheet.services.loaders import select_records
from topsheet.services.visibility import Visibility


def load_open_assignments(hostel: Hostel, *conditions: ColumnElement[bool]) -> Sequence[Assignment]:
    """Load the assignments with their `assigned_beds`, for changing them."""
    statement = _select_open_assignments(hostel).where(*conditions)
    return db.session.scalars(statement.options(subqueryload(Assignment.assigned_beds))).all()


def load_visible_assignments(
    hostel: Hostel, visibility: Visibility, *conditions: ColumnElement[bool]
) -> list[Assignment]:
    """Load the assignments with their `listed_bed_ids`, for a response."""
    statement = _select_open_assignments(hostel).where(*conditions)
    assignments = db.session.scalars(statement.options(undefer(Assignment.listed_bed_ids)))
    return [item for item in assignments if visibility.can_see_work_of(item.housekeeper_id)]


def _select_open_assignments(hostel: Hostel) -> Select[Assignment]:
    return (
        select_records(Assignment, hostel)
        .where(Assignment.board_date == hostel.board_date, Assignment.closed_at.is_(None))
        .order_by(Assignment.created_at, Assignment.id)
        # Beds are inserted in bulk, so an assignment that is already loaded does not list them.
        .execution_options(populate_existing=True)
    )
