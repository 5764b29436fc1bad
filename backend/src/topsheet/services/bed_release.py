"""Takes beds out of their assignments."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import select

from topsheet.extensions import db
from topsheet.models import Assignment, Bed, User
from topsheet.schemas.event import EventName
from topsheet.services.hostel_write import MANAGERS, HostelWrite
from topsheet.services.loaders import load_records
from topsheet.services.open_assignments import load_open_assignments


def release_archived_beds(write: HostelWrite, beds: Collection[Bed]) -> None:
    """A whole-room assignment stays one: it still holds every bed that the room has."""
    room_ids = {bed.room_id for bed in beds}
    assignments = load_open_assignments(write.hostel, Assignment.room_id.in_(room_ids))
    release_beds(write, assignments, {bed.id for bed in beds}, keep_whole_room=True)


def release_unfinished_beds(write: HostelWrite, housekeeper_id: UUID) -> None:
    assignments = load_open_assignments(write.hostel, Assignment.housekeeper_id == housekeeper_id)
    held_bed_ids = [bed_id for assignment in assignments for bed_id in assignment.held_bed_ids]
    beds = load_records(Bed, write.hostel, held_bed_ids).values()
    release_beds(write, assignments, {bed.id for bed in beds if not bed.is_clean})
    for assignment in assignments:
        assignment.is_whole_room = False


def release_beds_of_inactive_users(write: HostelWrite, pending_bed_ids: Collection[UUID]) -> None:
    """A deactivated housekeeper keeps their finished beds only while those stay clean."""
    if pending_bed_ids:
        inactive_ids = select(User.id).where(User.hostel_id == write.hostel.id, ~User.active)
        is_inactive = Assignment.housekeeper_id.in_(inactive_ids)
        release_beds(write, load_open_assignments(write.hostel, is_inactive), set(pending_bed_ids))


def release_beds(
    write: HostelWrite,
    assignments: Iterable[Assignment],
    bed_ids: set[UUID],
    *,
    keep_whole_room: bool = False,
) -> list[Assignment]:
    """Take `bed_ids` out of `assignments`, and return the assignments that lost a bed."""
    reduced_assignments = [a for a in assignments if not bed_ids.isdisjoint(a.held_bed_ids)]
    for assignment in reduced_assignments:
        for assigned_bed in assignment.assigned_beds:
            if assigned_bed.bed_id in bed_ids and assigned_bed.released_at is None:
                assigned_bed.released_at = write.now
        assignment.is_whole_room &= keep_whole_room
        if not assignment.held_bed_ids:
            assignment.closed_at = write.now
    if reduced_assignments:
        housekeeper_ids = [assignment.housekeeper_id for assignment in reduced_assignments]
        write.emit(EventName.BOARD_CHANGED, MANAGERS, housekeeper_ids)
        # The unique index admits a bed's next holder only after this update.
        db.session.flush()
    return reduced_assignments
