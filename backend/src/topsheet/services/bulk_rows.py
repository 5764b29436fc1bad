"""Writes any number of rows with one statement.

The rows travel as one JSON parameter. The driver's `executemany` would send a statement a row,
which takes several times as long for a thousand beds.
"""

import json
from collections.abc import Mapping, Sequence
from functools import cache
from uuid import uuid4

from sqlalchemy import Insert, Update, bindparam, func, insert, literal_column, select, update
from sqlalchemy.sql.selectable import TableValuedAlias
from sqlalchemy.types import NullType

from topsheet.extensions import db
from topsheet.models import HostelRecord
from topsheet.services.hostel_write import HostelWrite


def insert_rows(
    write: HostelWrite, model: type[HostelRecord], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert `rows`, which all name the same columns, into the hostel of `write`."""
    shared_values = {"hostel_id": str(write.hostel.id), "created_at": str(write.now)}
    full_rows = [{"id": uuid4(), **shared_values, **row} for row in rows]
    if full_rows:
        _execute_with_rows(_build_insert(model, tuple(full_rows[0])), full_rows)


def update_records(records: Sequence[HostelRecord], column_names: tuple[str, ...]) -> None:
    """Store `column_names` of `records`, which leave the session so that it does not flush them."""
    rows = [{name: getattr(record, name) for name in ("id", *column_names)} for record in records]
    for record in records:
        db.session.expunge(record)
    if rows:
        _execute_with_rows(_build_update(type(records[0]), column_names), rows)


def _execute_with_rows(statement: Insert | Update, rows: Sequence[Mapping[str, object]]) -> None:
    db.session.flush()
    db.session.connection().execute(statement, {"rows": json.dumps(rows, default=str)})


@cache
def _build_insert(model: type[HostelRecord], column_names: tuple[str, ...]) -> Insert:
    return insert(model).from_select(column_names, select(_parse_rows(model, column_names)))


@cache
def _build_update(model: type[HostelRecord], column_names: tuple[str, ...]) -> Update:
    rows = _parse_rows(model, ("id", *column_names))
    values = {name: rows.c[name] for name in column_names}
    return update(model).where(model.id == rows.c.id).values(values)


def _parse_rows(model: type[HostelRecord], column_names: tuple[str, ...]) -> TableValuedAlias:
    row_type = literal_column(f"NULL::{model.__tablename__}", NullType())
    return func.json_populate_recordset(row_type, bindparam("rows")).table_valued(*column_names)
