from collections.abc import Mapping
from dataclasses import dataclass, fields
from datetime import UTC, date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from topsheet.errors import ApiError, ErrorCode
from topsheet.services.hostel_write import HostelWrite

MAX_CLOCK_SKEW = timedelta(seconds=60)


@dataclass(frozen=True)
class WriteStamp:
    """Identifies and dates a write that may have waited in a phone's queue."""

    idempotency_key: UUID
    board_date: date
    occurred_at: datetime


def resolve_stamp(write: HostelWrite, body: Mapping[str, Any]) -> WriteStamp:
    """Read the fields of `QueuedWriteSchema`, and cap `occurred_at` at the time of receipt."""
    occurred_at = body.get("occurred_at", write.now)
    if occurred_at > write.now + MAX_CLOCK_SKEW:
        raise ApiError(
            409,
            ErrorCode.CLOCK_SKEW,
            f"occurredAt is more than {MAX_CLOCK_SKEW.seconds} s ahead of the server's clock.",
        )
    board_date = body.get("board_date", write.hostel.board_date)
    if board_date > write.hostel.board_date:
        raise ApiError(409, ErrorCode.STALE_DATE, f"boardDate {board_date} has not begun.")
    return WriteStamp(
        idempotency_key=body.get("idempotency_key") or uuid4(),
        board_date=board_date,
        occurred_at=min(occurred_at, write.now).astimezone(UTC),
    )


def omit_stamp(body: Mapping[str, Any]) -> dict[str, Any]:
    """Return `body` without the fields that `resolve_stamp` reads."""
    stamp_names = {field.name for field in fields(WriteStamp)}
    return {name: value for name, value in body.items() if name not in stamp_names}
