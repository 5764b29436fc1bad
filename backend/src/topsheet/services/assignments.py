"""Gives beds to housekeepers and takes them back."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, insert, select
from sqlalchemy.orm import subqueryload

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import AssignedBed, Assignment, Bed, Hostel, NotificationKind, Room, User
from topsheet.schemas.event import EventName
from topsheet.services.hostel_write import MANAGERS, HostelWrite
from topsheet.services.loaders import load_records, select_records
from topsheet.services.notifications import notify_users
from topsheet.services.visibility import Visibility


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
    bed_ids: Sequence[UUID]
    is_whole_room: bool


def load_open_assignments(hostel: Hostel, *conditions: ColumnElement[bool]) -> Sequence[Assignment]:
    statement = _select_open_assignments(hostel).where(*conditions)
    return db.session.scalars(statement.options(subqueryload(Assignment.assigned_beds))).all()


def load_visible_assignments(
    hostel: Hostel, visibility: Visibility, *conditions: ColumnElement[bool]
) -> list[Assignment]:
    """For responses only. They list no beds for a whole room, so those beds are not loaded."""
    listed_beds = Assignment.assigned_beds.and_(
        AssignedBed.assignment.has(~Assignment.is_whole_room)
    )
    statement = _select_open_assignments(hostel).where(*conditions)
    assignments = db.session.scalars(statement.options(subqueryload(listed_beds)))
    return [item for item in assignments if visibility.can_see_work_of(item.housekeeper_id)]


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
    own_assignments = {a.room_id: a for a in open_assignments if a.housekeeper_id == housekeeper_id}
    other_assignments = [a for a in open_assignments if a.housekeeper_id != housekeeper_id]
    selected_bed_ids = set().union(*bed_ids_by_room.values())
    reduced_assignments = _release_beds(write, other_assignments, selected_bed_ids)
    previous_instructions = {
        a.room_id: a.instructions for a in reduced_assignments if a.instructions
    }

    assignments = []
    for room_id, bed_ids in bed_ids_by_room.items():
        assignment = own_assignments.get(room_id) or _create_assignment(
            write, manager, housekeeper_id, room_id
        )
        assignment.is_whole_room |= room_id in whole_room_ids
        if instructions is not None:
            assignment.instructions = instructions or None
        elif assignment.instructions is None:
            assignment.instructions = previous_instructions.get(room_id)
        _add_beds(write, assignment, set(bed_ids) - set(assignment.held_bed_ids))
        assignments.append(assignment)

    write.emit(EventName.ASSIGNMENT_CREATED, MANAGERS, [housekeeper_id])
    _notify_housekeepers(write, manager, reduced_assignments, is_removal=True)
    if notify_assignee:
        _notify_housekeepers(write, manager, assignments, is_removal=False)
    return assignments


def assign_free_beds(
    write: HostelWrite,
    manager: User,
    grants: Iterable[BedGrant],
    open_assignments: Iterable[Assignment],
) -> None:
    """Give out beds that the caller has checked and that nobody holds.

    The beds are inserted in bulk, so `assigned_beds` of a loaded assignment does not list them.
    """
    existing_assignments = {(a.housekeeper_id, a.room_id): a for a in open_assignments}
    assignments = []
    bed_rows = []
    for grant in grants:
        key = (grant.housekeeper_id, grant.room_id)
        assignment = existing_assignments.get(key) or _create_assignment(write, manager, *key)
        assignment.is_whole_room |= grant.is_whole_room
        assignments.append(assignment)
        bed_rows += [
            {"assignment_id": assignment.id, **_get_bed_values(write, bed_id)}
            for bed_id in grant.bed_ids
        ]

    if assignments:
        db.session.execute(insert(AssignedBed), bed_rows)
        write.emit(EventName.ASSIGNMENT_CREATED, MANAGERS, [a.housekeeper_id for a in assignments])
        _notify_housekeepers(write, manager, assignments, is_removal=False)


def unassign_beds(write: HostelWrite, manager: User, selections: Sequence[RoomSelection]) -> None:
    bed_ids_by_room = _resolve_selections(write.hostel, selections)
    assignments = load_open_assignments(write.hostel, Assignment.room_id.in_(bed_ids_by_room))
    reduced_assignments = _release_beds(write, assignments, set().union(*bed_ids_by_room.values()))
    _notify_housekeepers(write, manager, reduced_assignments, is_removal=True)


def extend_whole_room_assignment(write: HostelWrite, room: Room, new_beds: Iterable[Bed]) -> None:
    for assignment in load_open_assignments(
        write.hostel, Assignment.room_id == room.id, Assignment.is_whole_room.is_(True)
    ):
        _add_beds(write, assignment, [bed.id for bed in new_beds])


def release_archived_beds(write: HostelWrite, beds: Collection[Bed]) -> None:
    """A whole-room assignment stays one: it still holds every bed that the room has."""
    room_ids = {bed.room_id for bed in beds}
    assignments = load_open_assignments(write.hostel, Assignment.room_id.in_(room_ids))
    _release_beds(write, assignments, {bed.id for bed in beds}, keep_whole_room=True)


def release_unfinished_beds(write: HostelWrite, housekeeper_id: UUID) -> None:
    assignments = load_open_assignments(write.hostel, Assignment.housekeeper_id == housekeeper_id)
    held_bed_ids = [bed_id for assignment in assignments for bed_id in assignment.held_bed_ids]
    beds = load_records(Bed, write.hostel, held_bed_ids).values()
    _release_beds(write, assignments, {bed.id for bed in beds if not bed.is_clean})
    for assignment in assignments:
        assignment.is_whole_room = False


def release_beds_of_inactive_users(write: HostelWrite, pending_bed_ids: Collection[UUID]) -> None:
    """A deactivated housekeeper keeps their finished beds only while those stay clean."""
    if pending_bed_ids:
        inactive_ids = select(User.id).where(User.hostel_id == write.hostel.id, ~User.active)
        is_inactive = Assignment.housekeeper_id.in_(inactive_ids)
        _release_beds(write, load_open_assignments(write.hostel, is_inactive), set(pending_bed_ids))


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


def _select_open_assignments(hostel: Hostel) -> Select[Assignment]:
    return (
        select_records(Assignment, hostel)
        .where(Assignment.board_date == hostel.board_date, Assignment.closed_at.is_(None))
        .order_by(Assignment.created_at, Assignment.id)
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


def _add_beds(write: HostelWrite, assignment: Assignment, bed_ids: Iterable[UUID]) -> None:
    assignment.assigned_beds.extend(
        AssignedBed(**_get_bed_values(write, bed_id)) for bed_id in bed_ids
    )


def _get_bed_values(write: HostelWrite, bed_id: UUID) -> dict[str, object]:
    return {
        "hostel_id": write.hostel.id,
        "bed_id": bed_id,
        "board_date": write.hostel.board_date,
        "created_at": write.now,
    }


def _release_beds(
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
