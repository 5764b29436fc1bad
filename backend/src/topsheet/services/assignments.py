"""How a manager gives beds to housekeepers, moves them and takes them back."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import AssignedBed, Assignment, Bed, Hostel, NotificationKind, Room, User
from topsheet.schemas.event import EventName
from topsheet.services.bed_release import release_beds
from topsheet.services.bulk_rows import insert_rows
from topsheet.services.hostel_write import MANAGERS, HostelWrite
from topsheet.services.loaders import load_records, select_records
from topsheet.services.notifications import notify_users
from topsheet.services.open_assignments import load_open_assignments


@dataclass(frozen=True)
class RoomSelection:
    room_id: UUID
    # Empty means the whole room.
    bed_ids: Sequence[UUID] = ()


@dataclass(frozen=True)
class BedGrant:
    """The beds that one housekeeper is to receive in one room."""

    housekeeper_id: UUID
    room_id: UUID
    bed_ids: Collection[UUID]
    is_whole_room: bool


def assign_beds(
    write: HostelWrite,
    manager: User,
    housekeeper_id: UUID,
    selections: Sequence[RoomSelection],
    instructions: str | None = None,
    *,
    notify_assignee: bool = True,
) -> list[Assignment]:
    """Move the selected beds to one housekeeper, and notify everyone whose work changed.

    `instructions` of `None` keeps the housekeeper's own or else those of the beds' previous
    holder, and "" clears them.
    """
    check_housekeepers(write.hostel, [housekeeper_id])
    bed_ids_by_room = _resolve_selections(write.hostel, selections)
    whole_room_ids = {selection.room_id for selection in selections if not selection.bed_ids}
    open_assignments = load_open_assignments(write.hostel, Assignment.room_id.in_(bed_ids_by_room))
    other_assignments = [a for a in open_assignments if a.housekeeper_id != housekeeper_id]
    selected_bed_ids = set().union(*bed_ids_by_room.values())
    reduced_assignments = release_beds(write, other_assignments, selected_bed_ids)
    previous_instructions = {
        a.room_id: a.instructions for a in reduced_assignments if a.instructions
    }

    held_bed_ids = {bed_id for assignment in open_assignments for bed_id in assignment.held_bed_ids}
    grants = [
        BedGrant(housekeeper_id, room_id, bed_ids - held_bed_ids, room_id in whole_room_ids)
        for room_id, bed_ids in bed_ids_by_room.items()
    ]
    _notify_housekeepers(write, manager, reduced_assignments, is_removal=True)
    assignments = grant_beds(write, manager, grants, open_assignments, notify=notify_assignee)
    for assignment in assignments:
        if instructions is not None:
            assignment.instructions = instructions or None
        elif assignment.instructions is None:
            assignment.instructions = previous_instructions.get(assignment.room_id)
    return assignments


def grant_beds(
    write: HostelWrite,
    manager: User,
    grants: Sequence[BedGrant],
    open_assignments: Iterable[Assignment],
    *,
    notify: bool = True,
) -> list[Assignment]:
    """Give out beds that the caller has checked and that nobody holds."""
    existing_assignments = {(a.housekeeper_id, a.room_id): a for a in open_assignments}
    assignments = []
    for grant in grants:
        key = (grant.housekeeper_id, grant.room_id)
        assignment = existing_assignments.get(key) or _create_assignment(write, manager, *key)
        assignment.is_whole_room |= grant.is_whole_room
        assignments.append(assignment)
    _insert_assigned_beds(write, zip(assignments, (g.bed_ids for g in grants), strict=True))

    if assignments:
        write.emit(EventName.ASSIGNMENT_CREATED, MANAGERS, [a.housekeeper_id for a in assignments])
    if notify:
        _notify_housekeepers(write, manager, assignments, is_removal=False)
    return assignments


def unassign_beds(write: HostelWrite, manager: User, selections: Sequence[RoomSelection]) -> None:
    bed_ids_by_room = _resolve_selections(write.hostel, selections)
    assignments = load_open_assignments(write.hostel, Assignment.room_id.in_(bed_ids_by_room))
    reduced_assignments = release_beds(write, assignments, set().union(*bed_ids_by_room.values()))
    _notify_housekeepers(write, manager, reduced_assignments, is_removal=True)


def extend_whole_room_assignment(write: HostelWrite, room: Room, new_beds: Iterable[Bed]) -> None:
    assignments = load_open_assignments(
        write.hostel, Assignment.room_id == room.id, Assignment.is_whole_room.is_(True)
    )
    bed_ids = [bed.id for bed in new_beds]
    _insert_assigned_beds(write, [(assignment, bed_ids) for assignment in assignments])


def check_housekeepers(hostel: Hostel, user_ids: Collection[UUID]) -> None:
    """Refuse any id that is not that of an active housekeeper of `hostel`."""
    for user in load_records(User, hostel, user_ids).values():
        if user.is_manager or not user.active:
            raise ApiError(
                409,
                ErrorCode.USER_INACTIVE,
                f"User {user.id} is not an active housekeeper.",
                field="housekeeperId",
            )


def _resolve_selections(
    hostel: Hostel, selections: Sequence[RoomSelection]
) -> dict[UUID, set[UUID]]:
    """Return the selected bed ids of each room."""
    rooms = load_records(Room, hostel, {selection.room_id for selection in selections})
    room_bed_ids = defaultdict(set)
    for bed in db.session.scalars(select_records(Bed, hostel).where(Bed.room_id.in_(rooms))):
        room_bed_ids[bed.room_id].add(bed.id)

    selected_bed_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for selection in selections:
        available_ids = room_bed_ids[selection.room_id]
        if not available_ids.issuperset(selection.bed_ids):
            raise ApiError(404, ErrorCode.NOT_FOUND, f"Bed not found in room {selection.room_id}.")
        if not available_ids:
            raise ApiError(
                409, ErrorCode.ROOM_WITHOUT_BEDS, f"Room {selection.room_id} has no beds."
            )
        selected_bed_ids[selection.room_id].update(selection.bed_ids or available_ids)
    return selected_bed_ids


def _create_assignment(
    write: HostelWrite, manager: User, housekeeper_id: UUID, room_id: UUID
) -> Assignment:
    assignment = Assignment(
        id=uuid4(),
        hostel_id=write.hostel.id,
        board_date=write.hostel.board_date,
        room_id=room_id,
        housekeeper_id=housekeeper_id,
        created_by_id=manager.id,
        is_whole_room=False,
    )
    db.session.add(assignment)
    return assignment


def _insert_assigned_beds(
    write: HostelWrite, bed_ids_by_assignment: Iterable[tuple[Assignment, Iterable[UUID]]]
) -> None:
    rows = [
        {"assignment_id": assignment.id, "bed_id": bed_id, "board_date": assignment.board_date}
        for assignment, bed_ids in bed_ids_by_assignment
        for bed_id in bed_ids
    ]
    insert_rows(write, AssignedBed, rows)


def _notify_housekeepers(
    write: HostelWrite, manager: User, assignments: Iterable[Assignment], *, is_removal: bool
) -> None:
    """Each housekeeper gets one entry for the whole save, which opens its first room."""
    assignments_by_housekeeper = defaultdict(list)
    for assignment in assignments:
        assignments_by_housekeeper[assignment.housekeeper_id].append(assignment)
    for housekeeper_id, own_assignments in assignments_by_housekeeper.items():
        notify_users(
            write,
            manager,
            [housekeeper_id],
            NotificationKind.ASSIGNED,
            ref_id=own_assignments[0].id,
            room_id=own_assignments[0].room_id,
            room_count=len(own_assignments),
            is_removal=is_removal,
        )
