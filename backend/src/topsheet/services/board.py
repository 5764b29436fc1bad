"""Today's board, reduced to what one user may see."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from topsheet.extensions import db
from topsheet.models import Assignment, Bed, ExtraTime, Floor, Hostel, Note, Room, User
from topsheet.services.floors import list_floors
from topsheet.services.loaders import select_records
from topsheet.services.open_assignments import load_visible_assignments
from topsheet.services.visibility import Visibility, load_visibility


@dataclass(frozen=True)
class RoomActivity:
    room_id: UUID
    note_count: int
    extra_minutes: int


@dataclass(frozen=True)
class Board:
    date: date
    ends_at: datetime
    revision: int
    floors: Sequence[Floor]
    rooms: Sequence[Room]
    beds: Sequence[Bed]
    assignments: Sequence[Assignment]
    people: Sequence[User]
    room_activity: Sequence[RoomActivity]


def get_board_version(user: User) -> str:
    """A value that changes whenever the board of `user` may have changed."""
    return f"{user.id}:{user.hostel.board_date}:{user.hostel.revision}"


def load_board(user: User) -> Board:
    """The revision was read before the rows, so the rows are never older than it claims."""
    hostel = user.hostel
    visibility = load_visibility(user)
    all_rooms = db.session.scalars(select_records(Room, hostel).order_by(Room.sort_index))
    rooms = [room for room in all_rooms if visibility.can_see_room(room.id)]
    floor_ids = {room.floor_id for room in rooms}
    users = db.session.scalars(select_records(User, hostel).order_by(User.created_at))
    return Board(
        date=hostel.board_date,
        ends_at=hostel.next_reset_at,
        revision=hostel.revision,
        floors=[
            floor
            for floor in list_floors(hostel)
            if visibility.sees_everything or floor.id in floor_ids
        ],
        rooms=rooms,
        beds=_load_beds(hostel, visibility),
        assignments=load_visible_assignments(hostel, visibility),
        people=[person for person in users if visibility.can_see_work_of(person.id)],
        room_activity=_load_room_activity(hostel, visibility),
    )


def _load_beds(hostel: Hostel, visibility: Visibility) -> Sequence[Bed]:
    statement = select_records(Bed, hostel).order_by(Bed.sort_index)
    if not visibility.sees_everything:
        statement = statement.where(Bed.id.in_(visibility.bed_ids))
    return db.session.scalars(statement).all()


def _load_room_activity(hostel: Hostel, visibility: Visibility) -> list[RoomActivity]:
    notes = db.session.scalars(
        select_records(Note, hostel).where(Note.board_date == hostel.board_date)
    )
    note_counts = Counter(note.room_id for note in notes if visibility.can_see_note(note))

    extra_times = db.session.scalars(
        select_records(ExtraTime, hostel).where(ExtraTime.board_date == hostel.board_date)
    )
    extra_minutes: Counter[UUID] = Counter()
    for extra_time in filter(visibility.can_see_extra_time, extra_times):
        extra_minutes[extra_time.room_id] += extra_time.minutes

    return [
        RoomActivity(room_id, note_counts[room_id], extra_minutes[room_id])
        for room_id in sorted(note_counts | extra_minutes)
    ]
