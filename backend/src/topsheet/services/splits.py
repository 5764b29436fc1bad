"""Proposes and saves an even split of the unassigned beds."""

from collections import defaultdict
from collections.abc import Container, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Assignment, Bed, Floor, Hostel, Room, User
from topsheet.services.assignments import (
    BedGrant,
    check_housekeepers,
    grant_beds,
)
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.loaders import load_records, select_records
from topsheet.services.open_assignments import load_open_assignments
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
    holder_ids = _get_holder_ids(load_open_assignments(hostel))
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
    beds_by_room = _load_beds_by_room(hostel)
    active_bed_ids = {bed.id for beds in beds_by_room.values() for bed in beds}
    # Raises for an id that is not even that of an archived bed of this hostel.
    load_records(Bed, hostel, requested_holder_ids.keys() - active_bed_ids, include_archived=True)

    assignments = load_open_assignments(hostel)
    current_holder_ids = _get_holder_ids(assignments)
    holder_ids = requested_holder_ids | current_holder_ids
    grants = [
        grant
        for room, beds in beds_by_room.items()
        for grant in _build_grants(room, beds, holder_ids, current_holder_ids.keys())
    ]
    grant_beds(write, manager, grants, assignments)

    skipped_bed_ids = [
        bed_id
        for bed_id, user_id in requested_holder_ids.items()
        if bed_id not in active_bed_ids or holder_ids[bed_id] != user_id
    ]
    return SplitResult(len(requested_holder_ids) - len(skipped_bed_ids), skipped_bed_ids)


def _build_grants(
    room: Room,
    beds: Sequence[Bed],
    holder_ids: Mapping[UUID, UUID],
    held_bed_ids: Container[UUID],
) -> list[BedGrant]:
    """`holder_ids` is the outcome of the split, and `held_bed_ids` were assigned before it.

    Someone who ends up with all of a room's work takes the whole room, and so its later check-outs.
    """
    free_bed_ids = [bed.id for bed in beds if bed.id not in held_bed_ids]
    new_bed_ids = defaultdict(list)
    for bed_id in free_bed_ids:
        if bed_id in holder_ids:
            new_bed_ids[holder_ids[bed_id]].append(bed_id)

    # Work that nobody takes adds None, which also keeps the room from being whole.
    worker_ids = {holder_ids.get(bed.id) for bed in beds if bed.id in holder_ids or _is_to_do(bed)}
    is_whole_room = len(worker_ids) == 1
    return [
        BedGrant(user_id, room.id, free_bed_ids if is_whole_room else bed_ids, is_whole_room)
        for user_id, bed_ids in new_bed_ids.items()
    ]


def _is_to_do(bed: Bed) -> bool:
    return bed.needs_cleaning and not bed.is_clean


def _get_holder_ids(assignments: Sequence[Assignment]) -> dict[UUID, UUID]:
    """Return the housekeeper id of each assigned bed."""
    return {
        bed_id: assignment.housekeeper_id
        for assignment in assignments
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
