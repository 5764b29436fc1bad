"""Divides beds among housekeepers. Pure and deterministic: ties follow the input order."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from heapq import heapify, heapreplace
from uuid import UUID


@dataclass(frozen=True)
class RoomWork:
    """The beds of one room that are to be divided."""

    floor_id: UUID
    bed_ids: Sequence[UUID]


@dataclass(frozen=True)
class Workload:
    """The uncleaned beds that a housekeeper already holds."""

    housekeeper_id: UUID
    bed_count: int = 0
    floor_ids: frozenset[UUID] = frozenset()


@dataclass
class _Allocation:
    # The further beds that an exactly even split would add. Negative after an overshoot.
    capacity: int
    floor_ids: set[UUID]
    bed_ids: list[UUID] = field(default_factory=list)


def plan_split(rooms: Sequence[RoomWork], workloads: Sequence[Workload]) -> dict[UUID, list[UUID]]:
    """Return the new bed ids of each housekeeper in `workloads`, which must not be empty.

    Larger floors are placed first, and within a floor larger rooms. A room is divided only if it
    exceeds the even share. It always goes to someone below that share, so no load ends more than
    one room above it.
    """
    floor_bed_counts: Counter[UUID] = Counter()
    for room in rooms:
        floor_bed_counts[room.floor_id] += len(room.bed_ids)
    capacities, even_share = _level_loads(workloads, floor_bed_counts.total())
    allocations = [
        _Allocation(capacity, set(workload.floor_ids))
        for workload, capacity in zip(workloads, capacities, strict=True)
    ]

    floor_ranks = {floor: rank for rank, (floor, _) in enumerate(floor_bed_counts.most_common())}
    for room in sorted(rooms, key=lambda room: (floor_ranks[room.floor_id], -len(room.bed_ids))):
        is_divisible = len(room.bed_ids) > even_share
        bed_ids = room.bed_ids
        while bed_ids:
            chosen = _choose_allocation(
                allocations, room.floor_id, len(bed_ids), floor_bed_counts[room.floor_id]
            )
            bed_count = min(len(bed_ids), chosen.capacity) if is_divisible else len(bed_ids)
            chosen.bed_ids.extend(bed_ids[:bed_count])
            chosen.capacity -= bed_count
            chosen.floor_ids.add(room.floor_id)
            floor_bed_counts[room.floor_id] -= bed_count
            bed_ids = bed_ids[bed_count:]

    return {
        workload.housekeeper_id: allocation.bed_ids
        for workload, allocation in zip(workloads, allocations, strict=True)
    }


def _level_loads(workloads: Sequence[Workload], bed_count: int) -> tuple[list[int], int]:
    """Add `bed_count` beds one by one to the lowest load.

    Return how many each housekeeper received, and the load that this raised them to.
    """
    loads = [(workload.bed_count, index) for index, workload in enumerate(workloads)]
    heapify(loads)
    capacities = [0] * len(workloads)
    even_share = 0
    for _ in range(bed_count):
        lowest_load, index = loads[0]
        even_share = lowest_load + 1
        capacities[index] += 1
        heapreplace(loads, (even_share, index))
    return capacities, even_share


def _choose_allocation(
    allocations: Sequence[_Allocation], floor_id: UUID, bed_count: int, floor_bed_count: int
) -> _Allocation:
    """Choose who takes `bed_count` beds, of the `floor_bed_count` still open on their floor."""
    return min(
        (allocation for allocation in allocations if allocation.capacity > 0),
        key=lambda allocation: (
            # The smallest overshoot,
            max(bed_count - allocation.capacity, 0),
            # then someone who is on this floor already,
            floor_id not in allocation.floor_ids,
            # then someone whom the rest of the floor fills exactly,
            allocation.capacity != floor_bed_count,
            # then the fullest, which leaves whole floors to the others.
            allocation.capacity,
        ),
    )
