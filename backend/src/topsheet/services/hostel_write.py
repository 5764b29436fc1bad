"""The state of one write transaction, which services read and add side effects to."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from topsheet.models import Bed, Hostel, Role
from topsheet.schemas.event import EventName
from topsheet.task_queue import TaskCall

MANAGERS = (Role.MANAGER,)
EVERYONE = tuple(Role)


@dataclass(frozen=True)
class ChangeEvent:
    name: EventName
    roles: Collection[Role]
    user_ids: frozenset[UUID]
    subject_id: UUID | None


@dataclass
class HostelWrite:
    """Created by `begin_write`, which holds the hostel's lock and runs the side effects."""

    hostel: Hostel
    now: datetime
    # The hostel's revision once this write has committed a change.
    revision: int
    changed_beds: list[Bed] = field(default_factory=list)
    events: list[ChangeEvent] = field(default_factory=list)
    task_calls: list[TaskCall] = field(default_factory=list)
    ended_socket_ids: list[str] = field(default_factory=list)

    def record_bed_change(self, bed: Bed) -> None:
        """Stamp `bed` with this write's revision and send it to everyone who may see it."""
        bed.revision = self.revision
        self.changed_beds.append(bed)

    def emit(
        self,
        name: EventName,
        roles: Collection[Role] = (),
        user_ids: Iterable[UUID] = (),
        subject_id: UUID | None = None,
    ) -> None:
        """After the commit, send `name` to the users who have one of `roles` or `user_ids`."""
        event = ChangeEvent(name, roles, frozenset(user_ids), subject_id)
        if event not in self.events:
            self.events.append(event)
