"""Authorizes, applies and logs writes to the state and clean status of beds."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Bed, BedEvent, CleanStatus, User, WriteOutcome
from topsheet.services.bed_release import release_beds_of_inactive_users
from topsheet.services.bed_rules import WRITTEN_COLUMNS, BedChange, apply_change, is_superseded
from topsheet.services.bulk_rows import insert_rows, update_records
from topsheet.services.holdings import load_holdings, load_holdings_at
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.loaders import load_records
from topsheet.services.room_completion import update_room_cleaned_entries
from topsheet.services.visibility import get_visibility
from topsheet.services.write_stamp import WriteStamp

_LOGGED_OUTCOMES_QUERY = select(BedEvent.bed_id, BedEvent.outcome).where(
    BedEvent.author_id == bindparam("author_id"), BedEvent.idempotency_key == bindparam("key")
)


@dataclass(frozen=True)
class BedOutcome:
    bed_id: UUID
    outcome: WriteOutcome


@dataclass(frozen=True)
class BedWriteResult:
    date: date
    revision: int
    beds: list[Bed]
    outcomes: list[BedOutcome]


def write_bed(
    write: HostelWrite, author: User, stamp: WriteStamp, change: BedChange
) -> BedWriteResult:
    """Like `write_beds`, but a forbidden change is an error."""
    result = write_beds(write, author, stamp, [change])
    if result.outcomes[0].outcome is WriteOutcome.FORBIDDEN:
        raise ApiError(403, ErrorCode.FORBIDDEN, f"Bed {change.bed_id} is archived or not held.")
    return result


def write_beds(
    write: HostelWrite, author: User, stamp: WriteStamp, changes: Sequence[BedChange]
) -> BedWriteResult:
    """Apply `changes`, with an outcome for each. A repeated key returns the first outcomes."""
    bed_ids = [change.bed_id for change in changes]
    beds = load_records(Bed, write.hostel, bed_ids, include_archived=True)
    outcomes = _load_logged_outcomes(author, stamp) or _apply_changes(
        write, author, stamp, changes, beds
    )
    holdings = load_holdings(write.hostel, bed_ids)
    if not all(holding.is_housekeeper_active for holding in holdings):
        release_beds_of_inactive_users(write, [bed.id for bed in beds.values() if not bed.is_clean])

    active_beds = [bed for bed in beds.values() if bed.archived_at is None]
    return BedWriteResult(
        date=write.hostel.board_date,
        revision=write.revision if write.changed_beds else write.hostel.revision,
        beds=get_visibility(author.id, author.role, holdings).filter_beds(active_beds),
        outcomes=outcomes,
    )


def _load_logged_outcomes(author: User, stamp: WriteStamp) -> list[BedOutcome]:
    parameters = {"author_id": author.id, "key": stamp.idempotency_key}
    rows = db.session.execute(_LOGGED_OUTCOMES_QUERY, parameters)
    return [BedOutcome(*row) for row in rows]


def _apply_changes(
    write: HostelWrite,
    author: User,
    stamp: WriteStamp,
    changes: Sequence[BedChange],
    beds: Mapping[UUID, Bed],
) -> list[BedOutcome]:
    is_today = stamp.board_date == write.hostel.board_date
    if any(change.writes_state for change in changes):
        if not author.is_manager:
            raise ApiError(403, ErrorCode.FORBIDDEN, "A housekeeper may write only cleanStatus.")
        if not is_today:
            raise ApiError(409, ErrorCode.STALE_DATE, f"boardDate {stamp.board_date} has ended.")

    writable_bed_ids = _load_writable_bed_ids(author, stamp, changes)
    outcomes = []
    changed_beds = []
    for change in changes:
        bed = beds[change.bed_id]
        if bed.archived_at or bed.id not in writable_bed_ids:
            outcome = WriteOutcome.FORBIDDEN
        elif not is_today:
            outcome = WriteOutcome.EXPIRED
        elif is_superseded(bed, change, stamp.occurred_at):
            outcome = WriteOutcome.SUPERSEDED
        else:
            outcome = WriteOutcome.APPLIED
            apply_change(bed, change, author.id, stamp.occurred_at)
            write.record_bed_change(bed)
            changed_beds.append(bed)
        outcomes.append(BedOutcome(bed.id, outcome))

    update_records(changed_beds, (*WRITTEN_COLUMNS, "revision"))
    _log_changes(write, author, stamp, changes, outcomes)
    if changed_beds:
        update_room_cleaned_entries(write, author, {bed.room_id for bed in changed_beds})
    return outcomes


def _load_writable_bed_ids(
    author: User, stamp: WriteStamp, changes: Sequence[BedChange]
) -> set[UUID]:
    """A housekeeper may write to the beds they held at the time, and undo their own cleaning."""
    bed_ids = [change.bed_id for change in changes]
    if author.is_manager:
        return set(bed_ids)
    held_bed_ids = {holding.bed_id for holding in load_holdings_at(author, stamp, bed_ids)}
    undone_bed_ids = [
        change.bed_id
        for change in changes
        if change.clean_status is CleanStatus.PENDING and change.bed_id not in held_bed_ids
    ]
    if not undone_bed_ids:
        return held_bed_ids

    own_events = db.session.execute(
        select(BedEvent.bed_id, BedEvent.clean_status)
        .where(
            BedEvent.bed_id.in_(undone_bed_ids),
            BedEvent.board_date == stamp.board_date,
            BedEvent.author_id == author.id,
            BedEvent.outcome != WriteOutcome.FORBIDDEN,
        )
        .order_by(BedEvent.occurred_at)
    )
    latest_statuses = {event.bed_id: event.clean_status for event in own_events}
    return held_bed_ids | {
        bed_id for bed_id, status in latest_statuses.items() if status is CleanStatus.CLEAN
    }


def _log_changes(
    write: HostelWrite,
    author: User,
    stamp: WriteStamp,
    changes: Sequence[BedChange],
    outcomes: Sequence[BedOutcome],
) -> None:
    rows = [
        {
            "bed_id": change.bed_id,
            "author_id": author.id,
            "idempotency_key": stamp.idempotency_key,
            "board_date": stamp.board_date,
            "occurred_at": stamp.occurred_at,
            "state": change.state,
            "clean_status": change.clean_status,
            "is_unused": change.is_unused,
            "outcome": result.outcome,
        }
        for change, result in zip(changes, outcomes, strict=True)
    ]
    insert_rows(write, BedEvent, rows)
