"""What managers do with the hostel's logins."""

from collections.abc import Sequence
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import joinedload

from topsheet import limits
from topsheet.errors import ApiError, ErrorCode, check_limit
from topsheet.extensions import db
from topsheet.models import Credential, Hostel, Role, User
from topsheet.schemas.event import EventName
from topsheet.services.bed_release import release_unfinished_beds
from topsheet.services.hostel_write import MANAGERS, HostelWrite
from topsheet.services.loaders import count_rows, load_record, select_records
from topsheet.services.sessions import end_user_sessions
from topsheet.services.sign_in_throttle import clear_failures


def list_users(hostel: Hostel) -> Sequence[User]:
    return db.session.scalars(
        select_records(User, hostel)
        .where(User.deletion_requested_at.is_(None))
        .options(joinedload(User.credential))
        .order_by(User.created_at)
    ).all()


def create_user(
    write: HostelWrite,
    role: Role,
    display_name: str,
    credential: Credential,
    username: str | None = None,
    email: str | None = None,
) -> User:
    _check_capacity(write.hostel)
    user = User(
        hostel=write.hostel,
        role=role,
        display_name=display_name,
        username=username,
        email=email,
        credential=credential,
    )
    db.session.add(user)
    # The constraint decides, because the hostel's lock does not cover other hostels' addresses.
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        if email:
            raise ApiError(409, ErrorCode.EMAIL_TAKEN, "email is taken.", field="email") from error
        raise ApiError(
            409, ErrorCode.USERNAME_TAKEN, "username is taken.", field="username"
        ) from error
    emit_user_change(write, user)
    return user


def update_user(
    write: HostelWrite, user_id: UUID, display_name: str | None = None, active: bool | None = None
) -> User:
    user = _load_member(write.hostel, user_id)
    if display_name is not None:
        user.display_name = display_name
    if active is False and user.active:
        deactivate_user(write, user)
    if active is True and not user.active:
        _check_capacity(write.hostel)
        user.active = True
    emit_user_change(write, user)
    return user


def deactivate_user(write: HostelWrite, user: User) -> None:
    active_managers = _select_active_users(write.hostel).where(User.role == Role.MANAGER)
    if user.is_manager and count_rows(active_managers) == 1:
        raise ApiError(409, ErrorCode.LAST_MANAGER, "The last active manager must stay active.")
    user.active = False
    end_user_sessions(write, user)
    release_unfinished_beds(write, user.id)


def reset_password(
    write: HostelWrite, user_id: UUID, password_hash: str, *, must_change: bool
) -> User:
    """Replace a forgotten password, which also ends the user's sessions and sign-in lock."""
    user = _load_member(write.hostel, user_id)
    user.credential.assign({"password_hash": password_hash, "must_change": must_change})
    end_user_sessions(write, user)
    clear_failures(user)
    emit_user_change(write, user)
    return user


def emit_user_change(write: HostelWrite, user: User) -> None:
    write.emit(EventName.TEAM_UPDATED, MANAGERS)
    write.emit(EventName.ACCOUNT_UPDATED, user_ids=[user.id])


def _load_member(hostel: Hostel, user_id: UUID) -> User:
    user = load_record(User, hostel, user_id)
    if user.deletion_requested_at:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"User {user_id} not found.")
    return user


def _select_active_users(hostel: Hostel) -> Select[User]:
    return select_records(User, hostel).where(User.active)


def _check_capacity(hostel: Hostel) -> None:
    user_count = count_rows(_select_active_users(hostel)) + 1
    check_limit(user_count, limits.ACTIVE_USERS_PER_HOSTEL, "activeUsersPerHostel")
