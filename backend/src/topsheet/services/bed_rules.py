"""How one change alters one bed. The app mirrors these rules in `applyPendingWrites`."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from uuid import UUID

from topsheet.models import Bed, BedState, CleanStatus

# The columns that `apply_change` may alter.
WRITTEN_COLUMNS = (
    "state",
    "state_written_at",
    "clean_status",
    "clean_status_written_at",
    "cleaned_at",
    "cleaned_by_id",
    "is_unused",
)


class Unchecked(Enum):
    """The default of `seen_written_at`, for which `None` is a value: not written today."""

    UNCHECKED = auto()


@dataclass(frozen=True)
class BedChange:
    """Exactly one of `state`, `clean_status` and `is_unused` is set."""

    bed_id: UUID
    state: BedState | None = None
    clean_status: CleanStatus | None = None
    is_unused: bool = False
    seen_written_at: datetime | Unchecked | None = Unchecked.UNCHECKED

    @property
    def writes_state(self) -> bool:
        return self.clean_status is None


def is_superseded(bed: Bed, change: BedChange, occurred_at: datetime) -> bool:
    """Whether `bed` has a write that wins over `change`: last write wins, per field."""
    if change.seen_written_at is not Unchecked.UNCHECKED and _is_later(
        bed.written_at, change.seen_written_at
    ):
        return True
    if change.state:
        return _is_later(bed.state_written_at, occurred_at)
    if change.clean_status:
        return _is_later(bed.clean_status_written_at, occurred_at)
    return _is_later(bed.written_at, occurred_at)


def apply_change(bed: Bed, change: BedChange, author_id: UUID, occurred_at: datetime) -> None:
    if change.state:
        _set_state(bed, change.state, occurred_at)
    elif change.clean_status is CleanStatus.PENDING:
        _set_clean_status(bed, CleanStatus.PENDING, occurred_at)
    elif change.clean_status is CleanStatus.CLEAN:
        _set_clean_status(bed, CleanStatus.CLEAN, occurred_at)
        bed.cleaned_by_id = author_id
    else:
        _set_state(bed, BedState.TO_CLEAN, occurred_at)
        _set_clean_status(bed, CleanStatus.CLEAN, occurred_at)
        bed.is_unused = True


def _set_state(bed: Bed, state: BedState, occurred_at: datetime) -> None:
    ends_stay_over = bed.state is BedState.STAY_OVER and state is not BedState.STAY_OVER
    ends_unused = bed.is_unused and state in (BedState.TO_CLEAN, BedState.LATE_CHECKOUT)
    # Either means that a guest slept in the bed.
    if ends_stay_over or ends_unused:
        _set_clean_status(bed, CleanStatus.PENDING, occurred_at)
    if state is BedState.STAY_OVER:
        bed.is_unused = False
    bed.state = state
    bed.state_written_at = occurred_at


def _set_clean_status(bed: Bed, clean_status: CleanStatus, occurred_at: datetime) -> None:
    bed.clean_status = clean_status
    bed.clean_status_written_at = max(occurred_at, bed.clean_status_written_at or occurred_at)
    bed.cleaned_at = occurred_at if clean_status is CleanStatus.CLEAN else None
    bed.cleaned_by_id = None
    bed.is_unused = False


def _is_later(written_at: datetime | None, other_time: datetime | None) -> bool:
    return written_at is not None and (other_time is None or written_at > other_time)
