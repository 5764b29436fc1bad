"""What the team did on one day."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.orm import joinedload

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import ExtraTime, Hostel, Note, User
from topsheet.services.cleanings import Cleaning, count_cleanings, load_cleanings
from topsheet.services.loaders import load_records, select_records

CHART_DAY_COUNT = 7


@dataclass(frozen=True)
class DayCount:
    date: date
    bed_count: int


@dataclass(frozen=True)
class RoomCleanings:
    id: UUID
    name: str
    cleanings: list[Cleaning]


@dataclass(frozen=True)
class PersonWork:
    person: User
    cleanings: list[Cleaning] = field(default_factory=list)
    extra_times: list[ExtraTime] = field(default_factory=list)

    @property
    def bed_count(self) -> int:
        return len(self.cleanings)

    @property
    def extra_minutes(self) -> int:
        return sum(extra_time.minutes for extra_time in self.extra_times)

    @property
    def rooms(self) -> list[RoomCleanings]:
        """The cleanings by room, in the order in which the rooms were started."""
        groups = defaultdict(list)
        for cleaning in self.cleanings:
            groups[cleaning.room_id, cleaning.room_name].append(cleaning)
        return [RoomCleanings(room_id, name, group) for (room_id, name), group in groups.items()]


@dataclass(frozen=True)
class DayHistory:
    date: date
    day_counts: Sequence[DayCount]
    work: Sequence[PersonWork]
    notes: Sequence[Note]


def load_history(hostel: Hostel, day: date) -> DayHistory:
    if day > hostel.board_date:
        raise ApiError(409, ErrorCode.STALE_DATE, f"date {day} has not begun.")
    return DayHistory(
        date=day,
        day_counts=_load_day_counts(hostel, day),
        work=load_work(hostel, day),
        notes=load_notes(hostel, day),
    )


def load_work(hostel: Hostel, day: date) -> list[PersonWork]:
    """Load the work of everyone who cleaned or logged extra time on `day`, most beds first."""
    cleanings = load_cleanings(hostel, day)
    extra_times = db.session.scalars(
        select_records(ExtraTime, hostel)
        .where(ExtraTime.board_date == day)
        .options(joinedload(ExtraTime.room))
        .order_by(ExtraTime.occurred_at)
    ).all()

    author_ids = {cleaning.author_id for cleaning in cleanings}
    author_ids |= {extra_time.author_id for extra_time in extra_times}
    people = load_records(User, hostel, author_ids).values()
    work_by_author = {person.id: PersonWork(person) for person in people}
    for cleaning in cleanings:
        work_by_author[cleaning.author_id].cleanings.append(cleaning)
    for extra_time in extra_times:
        work_by_author[extra_time.author_id].extra_times.append(extra_time)
    return sorted(
        work_by_author.values(), key=lambda work: (-work.bed_count, work.person.display_name)
    )


def load_notes(hostel: Hostel, day: date) -> Sequence[Note]:
    return db.session.scalars(
        select_records(Note, hostel)
        .where(Note.board_date == day)
        .options(joinedload(Note.room), joinedload(Note.bed), joinedload(Note.author))
        .order_by(Note.occurred_at)
    ).all()


def _load_day_counts(hostel: Hostel, day: date) -> list[DayCount]:
    """Count the week that holds `day`. Weeks are counted back from today."""
    week_index = (hostel.board_date - day).days // CHART_DAY_COUNT
    last_day = hostel.board_date - timedelta(days=week_index * CHART_DAY_COUNT)
    days = [last_day - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    counts = count_cleanings(hostel, days[0], last_day)
    return [DayCount(chart_day, counts.get(chart_day, 0)) for chart_day in days]
