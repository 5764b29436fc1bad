"""Changes the settings of a hostel and of a user."""

from collections.abc import Mapping

from topsheet.models import Hostel, User
from topsheet.schemas.event import EventName
from topsheet.services import team
from topsheet.services.hostel_write import EVERYONE, HostelWrite


def update_hostel(write: HostelWrite, values: Mapping[str, object]) -> Hostel:
    """A new time zone leaves `next_reset_at` alone, so it takes effect from the next reset."""
    write.hostel.assign(values)
    write.emit(EventName.ACCOUNT_UPDATED, EVERYONE)
    return write.hostel


def update_profile(write: HostelWrite, user: User, values: Mapping[str, object]) -> None:
    user.assign(values)
    team.emit_user_change(write, user)
