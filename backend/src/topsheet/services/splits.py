"""Proposes and saves an even split of the unassigned beds."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Bed, Floor, Hostel, Room, User
from topsheet.services.assignments import (
    RoomSelection,
    assign_beds,
    check_housekeepers,
    load_open_assignments,
)
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.loaders import load_records, select_records
from topsheet.services.split_planner import RoomWork, Workload, plan_split


@dataclass(frozen=True)
class Share:
    housekeeper_id: UUID
    bed_ids: Sequence[UUID]


@dataclass(frozen=True)
class Split:
    board_date: date
    shares: Sequence[Share]


@dataclass(frozen=True)
class SplitResult:
    assigned_bed_count: int
    skipped_bed_ids: Sequence[UUID]


def propose_split(hostel: Hostel, housekeeper_ids: Sequence[UUID]) -> Split:
    """Divide the unassigned beds that are still to clean. Changes nothing."""
    check_housekeepers(hostel, housekeeper_ids)
    holder_ids = _load_holder_ids(hostel)
    open_rooms = []
    # The floor id of each uncleaned bed, by the id of its holder.
    held_floor_ids = defaultdict(list)
    for room, beds in _load_beds_by_room(hostel).items():
        open_bed_ids = []
        for bed in filter(_is_to_do, beds):
            if bed.id in holder_ids:
                held_floor_ids[holder_ids[bed.id]].append(room.floor_id)
            else:
                open_bed_ids.append(bed.id)
        open_rooms.append(RoomWork(room.floor_id, open_bed_ids))

    workloads = [
        Workload(user_id, len(held_floor_ids[user_id]), frozenset(held_floor_ids[user_id]))
        for user_id in housekeeper_ids
    ]
    shares = [Share(*item) for item in plan_split(open_rooms, workloads).items()]
    return Split(hostel.board_date, shares)


def save_split(write: HostelWrite, manager: User, split: Split) -> SplitResult:
    """Assign each share, except the beds that were archived or given to someone else meanwhile."""
    hostel = write.hostel
    if split.board_date != hostel.board_date:
        raise ApiError(409, ErrorCode.STALE_DATE, f"boardDate {split.board_date} is not today.")
    check_housekeepers(hostel, [share.housekeeper_id for share in split.shares])
    requested_holder_ids = {
        bed_id: share.housekeeper_id for share in split.shares for bed_id in share.bed_ids
    }
    requested_beds = load_records(Bed, hostel, requested_holder_ids, include_archived=True)
    current_holder_ids = _load_holder_ids(hostel)
    holder_ids = requested_holder_ids | current_holder_ids

    selections = defaultdict(list)
    for room, beds in _load_beds_by_room(hostel).items():
        new_bed_ids = defaultdict(list)
        for bed in beds:
            if bed.id in holder_ids and bed.id not in current_holder_ids:
                new_bed_ids[holder_ids[bed.id]].append(bed.id)
        is_whole_room = _has_single_holder(beds, holder_ids)
        for user_id, bed_ids in new_bed_ids.items():
            selections[user_id].append(RoomSelection(room.id, () if is_whole_room else bed_ids))
    for user_id, own_selections in selections.items():
        assign_beds(write, manager, user_id, own_selections)

    skipped_bed_ids = [
        bed_id
        for bed_id, user_id in requested_holder_ids.items()
        if requested_beds[bed_id].archived_at or holder_ids[bed_id] != user_id
    ]
    return SplitResult(len(requested_holder_ids) - len(skipped_bed_ids), skipped_bed_ids)


def _is_to_do(bed: Bed) -> bool:
    return bed.needs_cleaning and not bed.is_clean


def _has_single_holder(beds: Sequence[Bed], holder_ids: Mapping[UUID, UUID]) -> bool:
    """Whether one person has all of a room's work, and so should also get its later check-outs."""
    return len({holder_ids.get(b.id) for b in beds if b.id in holder_ids or _is_to_do(b)}) == 1


def _load_holder_ids(hostel: Hostel) -> dict[UUID, UUID]:
    """Return the housekeeper id of each assigned bed."""
    return {
        bed_id: assignment.housekeeper_id
        for assignment in load_open_assignments(hostel)
        for bed_id in assignment.held_bed_ids
    }


def _load_beds_by_room(hostel: Hostel) -> dict[Room, list[Bed]]:
    """Return the rooms and their beds in building order."""
    rows = db.session.execute(
        select_records(Bed, hostel)
        .add_columns(Room)
        .join(Bed.room)
        .join(Room.floor)
        .order_by(Floor.level, Room.sort_index, Bed.sort_index)
    )
    beds_by_room = defaultdict(list)
    for bed, room in rows:
        beds_by_room[room].append(bed)
    return beds_by_room
