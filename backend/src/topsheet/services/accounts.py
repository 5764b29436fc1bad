"""Creates a hostel with its first manager."""

import secrets

from sqlalchemy import exists, select

from topsheet import limits
from topsheet.clock import get_end_of_day, get_local_date, get_now
from topsheet.extensions import db
from topsheet.models import Credential, Hostel, Language, Role
from topsheet.services import team
from topsheet.services.passwords import hash_password
from topsheet.services.sessions import SessionTokens, start_session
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


def _generate_hostel_code() -> str:
    while True:
        code = "".join(
            secrets.choice(HOSTEL_CODE_ALPHABET) for _ in range(limits.HOSTEL_CODE_LENGTH)
        )
        if not db.session.scalar(select(exists().where(Hostel.code == code))):
            return code
