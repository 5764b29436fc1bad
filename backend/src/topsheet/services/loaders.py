"""Every id that a request names loads through these functions, which scope it to one hostel."""

from collections.abc import Collection
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import ArchivableRecord, Hostel, HostelRecord

RecordT = TypeVar("RecordT", bound=HostelRecord)


def select_records(
    model: type[RecordT], hostel: Hostel, *, include_archived: bool = False
) -> Select[RecordT]:
    return _select_active(model, include_archived).where(model.hostel_id == hostel.id)


def load_records(
    model: type[RecordT], hostel: Hostel, ids: Collection[UUID], *, include_archived: bool = False
) -> dict[UUID, RecordT]:
    """Load the rows with `ids`. An unknown id and another hostel's id are the same 404."""
    rows = db.session.scalars(
        _build_id_query(model, include_archived), {"hostel_id": hostel.id, "ids": list(ids)}
    )
    records = {record.id: record for record in rows}
    for record_id in ids:
        if record_id not in records:
            raise ApiError(404, ErrorCode.NOT_FOUND, f"{model.__name__} {record_id} not found.")
    return records


def load_record(
    model: type[RecordT], hostel: Hostel, record_id: UUID, *, include_archived: bool = False
) -> RecordT:
    return load_records(model, hostel, [record_id], include_archived=include_archived)[record_id]


def is_in_id_list(column: InstrumentedAttribute[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Match a list parameter by a join. A prepared `= ANY` would scan the list for every row."""
    return column.in_(select(func.unnest(bindparam(parameter_name, type_=ARRAY(Uuid)))))


def count_rows(statement: Select[RecordT]) -> int:
    return db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()


def _select_active(model: type[RecordT], include_archived: bool) -> Select[RecordT]:
    if issubclass(model, ArchivableRecord) and not include_archived:
        return select(model).where(model.archived_at.is_(None))
    return select(model)


@cache
def _build_id_query(model: type[RecordT], include_archived: bool) -> Select[RecordT]:
    return (
        _select_active(model, include_archived)
        .where(model.hostel_id == bindparam("hostel_id"), is_in_id_list(model.id, "ids"))
        # A row that was read before the hostel's lock was taken may have changed since.
        .execution_options(populate_existing=True)
    )
