"""One room with its notes and extra time, reduced to what one user may see."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.orm import joinedload

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Assignment, Bed, ExtraTime, Note, Room, User
from topsheet.services.loaders import load_record, load_records, select_records
from topsheet.services.open_assignments import load_visible_assignments
from topsheet.services.visibility import load_visibility

# A manager who opens an inbox entry of an earlier day finds its note in the room.
MANAGER_LOOKBACK = timedelta(days=7)


@dataclass(frozen=True)
class RoomDetail:
    date: date
    room: Room
    is_archived: bool
    beds: Sequence[Bed]
    assignments: Sequence[Assignment]
    people: Sequence[User]
    notes: Sequence[Note]
    extra_times: Sequence[ExtraTime]


def load_room_detail(user: User, room_id: UUID) -> RoomDetail:
    hostel = user.hostel
    room = load_record(Room, hostel, room_id, include_archived=True)
    visibility = load_visibility(user)
    if not visibility.can_see_room(room.id):
        raise ApiError(403, ErrorCode.FORBIDDEN, f"Room {room_id} is not assigned to the caller.")

    beds = db.session.scalars(
        select_records(Bed, hostel, include_archived=True)
        # An archived room shows the beds that were archived with it.
        .where(Bed.room_id == room.id, Bed.archived_at.is_not_distinct_from(room.archived_at))
        .order_by(Bed.sort_index)
    ).all()
    assignments = load_visible_assignments(hostel, visibility, Assignment.room_id == room.id)
    people = load_records(User, hostel, [assignment.housekeeper_id for assignment in assignments])

    first_date = hostel.board_date - MANAGER_LOOKBACK if user.is_manager else hostel.board_date
    notes = db.session.scalars(
        select_records(Note, hostel)
        .where(Note.room_id == room.id, Note.board_date >= first_date)
        .options(joinedload(Note.author), joinedload(Note.bed))
        .order_by(Note.occurred_at.desc())
    ).all()
    extra_times = db.session.scalars(
        select_records(ExtraTime, hostel)
        .where(ExtraTime.room_id == room.id, ExtraTime.board_date >= first_date)
        .options(joinedload(ExtraTime.author))
        .order_by(ExtraTime.occurred_at.desc())
    ).all()
    return RoomDetail(
        date=hostel.board_date,
        room=room,
        is_archived=room.archived_at is not None,
        beds=visibility.filter_beds(beds),
        assignments=assignments,
        people=list(people.values()),
        notes=list(filter(visibility.can_see_note, notes)),
        extra_times=list(filter(visibility.can_see_extra_time, extra_times)),
    )
