"""Locks a login for 15 minutes after 5 failures in 15 minutes."""

from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from topsheet.clock import get_now
from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import SignInThrottle, User

MAX_FAILURE_COUNT = 5
FAILURE_WINDOW = timedelta(minutes=15)
LOCK_DURATION = timedelta(minutes=15)


def get_login_digest(login: str, hostel_code: str = "") -> str:
    """Identify a login without storing what was typed. A manager's login has no `hostel_code`."""
    return sha256(f"{hostel_code}\n{login}".encode()).hexdigest()


def record_attempt(login_digest: str) -> None:
    """Count an attempt as a failure until `clear_failures`, so that parallel guesses each count."""
    now = get_now()
    # The upsert locks the row until the commit.
    throttle = db.session.scalars(
        insert(SignInThrottle)
        .values(login_digest=login_digest, failure_times=[], updated_at=now)
        .on_conflict_do_update(index_elements=["login_digest"], set_={"updated_at": now})
        .returning(SignInThrottle)
    ).one()
    if throttle.locked_until and throttle.locked_until > now:
        raise ApiError(
            423,
            ErrorCode.SIGN_IN_LOCKED,
            f"Sign-in is locked after {MAX_FAILURE_COUNT} failures.",
            locked_until=throttle.locked_until,
        )
    recent_times = [time for time in throttle.failure_times if time > now - FAILURE_WINDOW]
    throttle.failure_times = [*recent_times, now]
    if len(throttle.failure_times) >= MAX_FAILURE_COUNT:
        throttle.locked_until = now + LOCK_DURATION
    db.session.commit()


def clear_failures(user: User) -> None:
    login_digest = (
        get_login_digest(user.username, user.hostel.code)
        if user.username
        else get_login_digest(user.email or "")
    )
    db.session.execute(delete(SignInThrottle).where(SignInThrottle.login_digest == login_digest))
