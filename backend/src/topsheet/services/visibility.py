"""Decides what a user may see of a room, for HTTP responses and socket events alike."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from topsheet.models import Bed, ExtraTime, Note, Role, User
from topsheet.services.holdings import Holding, load_holdings


@dataclass(frozen=True)
class Visibility:
    user_id: UUID
    sees_everything: bool
    room_ids: frozenset[UUID] = frozenset()
    bed_ids: frozenset[UUID] = frozenset()

    def can_see_room(self, room_id: UUID) -> bool:
        return self.sees_everything or room_id in self.room_ids

    def can_see_bed(self, bed_id: UUID) -> bool:
        return self.sees_everything or bed_id in self.bed_ids

    def can_see_work_of(self, user_id: UUID) -> bool:
        return self.sees_everything or user_id == self.user_id

    def can_see_note(self, note: Note) -> bool:
        return self.can_see_bed(note.bed_id) if note.bed_id else self.can_see_room(note.room_id)

    def can_see_extra_time(self, extra_time: ExtraTime) -> bool:
        return self.can_see_room(extra_time.room_id) and self.can_see_work_of(extra_time.author_id)

    def filter_beds(self, beds: Iterable[Bed]) -> list[Bed]:
        return [bed for bed in beds if self.can_see_bed(bed.id)]


def get_visibility(user_id: UUID, role: Role, holdings: Iterable[Holding]) -> Visibility:
    """A manager sees everything. A housekeeper sees their own `holdings` and those rooms."""
    if role is Role.MANAGER:
        return Visibility(user_id, sees_everything=True)
    own_holdings = [holding for holding in holdings if holding.housekeeper_id == user_id]
    return Visibility(
        user_id,
        sees_everything=False,
        room_ids=frozenset(holding.room_id for holding in own_holdings),
        bed_ids=frozenset(holding.bed_id for holding in own_holdings),
    )


def load_visibility(user: User) -> Visibility:
    """Load what `user` may see today."""
    holdings = [] if user.is_manager else load_holdings(user.hostel)
    return get_visibility(user.id, user.role, holdings)
