"""Marks a hostel or a housekeeper for erasure. `erasure` carries it out."""

from topsheet.errors import ApiError, ErrorCode
from topsheet.models import Hostel, User
from topsheet.services import team
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.settings import update_hostel


def request_hostel_deletion(write: HostelWrite, hostel_code: str) -> Hostel:
    _check_hostel_code(write.hostel, hostel_code)
    requested_at = write.hostel.deletion_requested_at or write.now
    return update_hostel(write, {"deletion_requested_at": requested_at})


def cancel_hostel_deletion(write: HostelWrite) -> Hostel:
    return update_hostel(write, {"deletion_requested_at": None})


def request_housekeeper_deletion(write: HostelWrite, user: User, hostel_code: str) -> None:
    _check_hostel_code(write.hostel, hostel_code)
    user.deletion_requested_at = write.now
    team.deactivate_user(write, user)
    team.emit_user_change(write, user)


def _check_hostel_code(hostel: Hostel, hostel_code: str) -> None:
    if hostel_code != hostel.code:
        raise ApiError(
            422,
            ErrorCode.WRONG_HOSTEL_CODE,
            "hostelCode is not the code of the caller's hostel.",
            field="hostelCode",
        )
