from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Credential, Hostel, User
from topsheet.services import sign_in_throttle
from topsheet.services.passwords import verify_password
from topsheet.services.sessions import SessionTokens, start_session
from topsheet.services.transaction import begin_write


def sign_in_manager(email: str, password: str) -> SessionTokens:
    sign_in_throttle.record_attempt(sign_in_throttle.get_login_digest(email))
    return _sign_in(select(User).where(User.email == email), password)


def sign_in_housekeeper(code: str, username: str, password: str) -> SessionTokens:
    sign_in_throttle.record_attempt(sign_in_throttle.get_login_digest(username, code))
    user_query = (
        select(User).join(User.hostel).where(Hostel.code == code, User.username == username)
    )
    return _sign_in(user_query, password)


def _sign_in(user_query: Select[User], password: str) -> SessionTokens:
    refusal = ApiError(401, ErrorCode.INVALID_CREDENTIALS, "The login or password is wrong.")
    active_user_query = user_query.join(User.credential).where(User.active)
    user = db.session.scalar(active_user_query.options(contains_eager(User.credential)))
    password_hash = user.credential.password_hash if user else None
    if not verify_password(password, password_hash) or user is None:
        raise refusal

    with begin_write(user.hostel_id):
        # A deactivation or a password reset may have committed during the verification.
        if not db.session.scalar(
            active_user_query.where(Credential.password_hash == password_hash)
        ):
            raise refusal
        sign_in_throttle.clear_failures(user)
        return start_session(user)
