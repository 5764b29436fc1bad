"""The history, notes, tickets and requests of the demo hostels."""

from collections.abc import Mapping, Sequence
from datetime import datetime, time, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from topsheet.extensions import db
from topsheet.models import BedEvent, CleanStatus, NotePreset, Room, User, WriteOutcome
from topsheet.services.beds import list_beds
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.reports import add_extra_time, add_note
from topsheet.services.room_requests import create_request
from topsheet.services.write_stamp import resolve_stamp

EARLIER_DAY_COUNT = 13
SHIFT_START = time(9)

RoomsByHousekeeper = Mapping[User, Sequence[Room]]


def add_earlier_days(write: HostelWrite, rooms_by_housekeeper: RoomsByHousekeeper) -> None:
    """Log cleanings directly, because no service writes to a day before the hostel existed."""
    hostel = write.hostel
    random = Random(hostel.code)
    for housekeeper, rooms in rooms_by_housekeeper.items():
        beds = [bed for room in rooms for bed in list_beds(hostel, [room.id])]
        for offset in range(1, EARLIER_DAY_COUNT + 1):
            day = hostel.board_date - timedelta(days=offset)
            occurred_at = datetime.combine(day, SHIFT_START, ZoneInfo(hostel.time_zone))
            check_out_rate = random.uniform(0.2, 0.8)
            for bed in (bed for bed in beds if random.random() < check_out_rate):
                occurred_at += timedelta(minutes=random.randint(5, 15))
                db.session.add(
                    BedEvent(
                        hostel_id=hostel.id,
                        bed_id=bed.id,
                        author_id=housekeeper.id,
                        idempotency_key=uuid4(),
                        board_date=day,
                        occurred_at=occurred_at,
                        clean_status=CleanStatus.CLEAN,
                        is_unused=False,
                        outcome=WriteOutcome.APPLIED,
                    )
                )


def add_reports(write: HostelWrite, rooms_by_housekeeper: RoomsByHousekeeper) -> None:
    """Add today's notes, two tickets, extra time and a pending request."""
    (first, first_rooms), (second, second_rooms), (third, third_rooms) = (
        rooms_by_housekeeper.items()
    )
    add_note(
        write,
        first,
        resolve_stamp(write, {}),
        room_id=first_rooms[0].id,
        preset=NotePreset.BELONGINGS_LEFT,
        text="A phone charger, now at reception",
    )
    add_note(
        write,
        second,
        resolve_stamp(write, {}),
        room_id=second_rooms[0].id,
        bed_id=list_beds(write.hostel, [second_rooms[0].id])[0].id,
        preset=NotePreset.SOMETHING_BROKEN,
        text="The reading light flickers",
        maintenance=True,
    )
    add_note(
        write,
        third,
        resolve_stamp(write, {}),
        room_id=third_rooms[1].id,
        text="The window does not close",
        maintenance=True,
    )
    add_extra_time(
        write,
        second,
        resolve_stamp(write, {}),
        room_id=second_rooms[1].id,
        minutes=20,
        reason="Sand in every bed",
    )
    create_request(write, first, resolve_stamp(write, {}), message="I can take another room")
