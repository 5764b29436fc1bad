"""Creating a hostel, and what users change about their own account."""

import secrets
from collections.abc import Mapping

from sqlalchemy import exists, select

from topsheet import limits
from topsheet.clock import get_end_of_day, get_local_date, get_now
from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Credential, Hostel, Language, Role, User, UserSession
from topsheet.schemas.event import EventName
from topsheet.services import team
from topsheet.services.hostel_write import EVERYONE, HostelWrite
from topsheet.services.passwords import hash_password, verify_password
from topsheet.services.sessions import SessionTokens, end_user_sessions, start_session
from topsheet.services.transaction import begin_write

# Omits 0, O, 1, I and L, which are easily confused.
HOSTEL_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def sign_up(
    email: str,
    password: str,
    display_name: str,
    hostel_name: str,
    language: Language,
    time_zone: str,
) -> SessionTokens:
    credential = Credential(password_hash=hash_password(password), must_change=False)
    hostel = create_hostel(hostel_name, language, time_zone)
    with begin_write(hostel.id) as write:
        manager = team.create_user(write, Role.MANAGER, display_name, credential, email=email)
        return start_session(manager)


def create_hostel(name: str, language: Language, time_zone: str) -> Hostel:
    today = get_local_date(get_now(), time_zone)
    hostel = Hostel(
        code=_generate_hostel_code(),
        name=name,
        default_language=language,
        time_zone=time_zone,
        board_date=today,
        next_reset_at=get_end_of_day(today, time_zone),
    )
    db.session.add(hostel)
    db.session.flush()
    return hostel


def update_hostel(write: HostelWrite, values: Mapping[str, object]) -> Hostel:
    """A new time zone leaves `next_reset_at` alone, so it takes effect from the next reset."""
    write.hostel.assign(values)
    write.emit(EventName.ACCOUNT_UPDATED, EVERYONE)
    return write.hostel


def update_profile(write: HostelWrite, user: User, values: Mapping[str, object]) -> None:
    user.assign(values)
    team.emit_user_change(write, user)


def change_password(session: UserSession, current_password: str, new_password: str) -> None:
    """Replace the password of the session's user, and end that user's other sessions."""
    user = session.user
    verified_hash = user.credential.password_hash
    refusal = ApiError(
        422, ErrorCode.WRONG_PASSWORD, "currentPassword is wrong.", field="currentPassword"
    )
    if not verify_password(current_password, verified_hash):
        raise refusal
    if new_password == current_password:
        raise ApiError(
            422,
            ErrorCode.PASSWORD_UNCHANGED,
            "newPassword equals currentPassword.",
            field="newPassword",
        )
    new_hash = hash_password(new_password)

    with begin_write(user.hostel_id) as write:
        # A manager's password reset may have committed during the hashing.
        db.session.refresh(user.credential)
        if user.credential.password_hash != verified_hash:
            raise refusal
        user.credential.assign({"password_hash": new_hash, "must_change": False})
        end_user_sessions(write, user, keep=session)
        team.emit_user_change(write, user)


def _generate_hostel_code() -> str:
    while True:
        code = "".join(
            secrets.choice(HOSTEL_CODE_ALPHABET) for _ in range(limits.HOSTEL_CODE_LENGTH)
        )
        if not db.session.scalar(select(exists().where(Hostel.code == code))):
            return code
