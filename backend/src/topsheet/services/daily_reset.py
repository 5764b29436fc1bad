from sqlalchemy import case, or_, true, update

from topsheet.clock import get_end_of_day, get_local_date
from topsheet.extensions import db
from topsheet.models import Bed, BedState, CleanStatus
from topsheet.schemas.event import EventName
from topsheet.services.hostel_write import EVERYONE, HostelWrite


def reset_day(write: HostelWrite) -> None:
    """Advance the hostel to its current local date and schedule the next reset.

    After a change of time zone the local date may not have advanced; the beds then stay as
    they are. Assignments need no reset, because each belongs to one date.
    """
    hostel = write.hostel
    local_date = get_local_date(write.now, hostel.time_zone)
    if local_date > hostel.board_date:
        _reset_beds(write, night_count=(local_date - hostel.board_date).days)
        hostel.board_date = local_date
    hostel.next_reset_at = get_end_of_day(hostel.board_date, hostel.time_zone)
    write.emit(EventName.BOARD_CHANGED, EVERYONE)


def _reset_beds(write: HostelWrite, night_count: int) -> None:
    is_stay_over = Bed.state == BedState.STAY_OVER
    ended_dirty = or_(is_stay_over, Bed.clean_status == CleanStatus.PENDING)
    db.session.execute(
        update(Bed)
        .where(Bed.hostel_id == write.hostel.id, Bed.archived_at.is_(None))
        .values(
            state=case((is_stay_over, BedState.STAY_OVER.value), else_=BedState.TO_CLEAN.value),
            clean_status=CleanStatus.PENDING,
            is_unused=False,
            cleaned_at=None,
            cleaned_by_id=None,
            state_written_at=None,
            clean_status_written_at=None,
            # Nobody cleaned on a skipped day.
            was_dirty_yesterday=ended_dirty if night_count == 1 else true(),
            stay_over_nights=case((is_stay_over, Bed.stay_over_nights + night_count), else_=0),
            revision=write.revision,
        )
    )
