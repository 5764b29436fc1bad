"""Sessions and their tokens. A token is valid only while its session's row exists."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from topsheet.clock import get_now
from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import User, UserSession
from topsheet.services.hostel_write import HostelWrite

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Each refresh starts this period again.
SESSION_LIFETIME = timedelta(days=90)

TokenType = Literal["access", "refresh"]

_SESSION_QUERY = (
    select(UserSession)
    .where(UserSession.id == bindparam("session_id"))
    .options(
        joinedload(UserSession.user).options(joinedload(User.hostel), joinedload(User.credential))
    )
)


@dataclass(frozen=True)
class SessionTokens:
    user: User
    access_token: str
    refresh_token: str


def start_session(user: User) -> SessionTokens:
    session = UserSession(
        hostel_id=user.hostel_id, user=user, expires_at=get_now() + SESSION_LIFETIME
    )
    db.session.add(session)
    db.session.flush()
    return _create_tokens(session)


def refresh_session(session: UserSession) -> SessionTokens:
    """Issue new tokens. The old refresh token stays valid, in case this response is lost."""
    _update_session(session, expires_at=get_now() + SESSION_LIFETIME)
    return _create_tokens(session)


def record_socket(session: UserSession, socket_id: str) -> None:
    """Store `socket_id`, so that any process can disconnect the socket when the session ends."""
    _update_session(session, socket_id=socket_id)


def end_session(write: HostelWrite, session: UserSession) -> None:
    _delete_sessions(write, UserSession.id == session.id)


def end_user_sessions(write: HostelWrite, user: User, keep: UserSession | None = None) -> None:
    conditions = [UserSession.id != keep.id] if keep else []
    _delete_sessions(write, UserSession.user_id == user.id, *conditions)


def authenticate_token(token: str, *token_types: TokenType) -> UserSession:
    """Return the session of `token`, with its user, credential and hostel."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError, UnicodeError) as error:
        raise ApiError(401, ErrorCode.INVALID_TOKEN, "The token is invalid or expired.") from error
    if claims["type"] not in token_types:
        raise ApiError(401, ErrorCode.INVALID_TOKEN, f"Expected token type {token_types[0]}.")

    return load_session(UUID(claims["sessionId"]), UUID(claims["sub"]))


def load_session(session_id: UUID, user_id: UUID) -> UserSession:
    """Load an open session, or refuse with the reason that it ended."""
    if session := db.session.scalar(_SESSION_QUERY, {"session_id": session_id}):
        return session
    if db.session.scalar(
        select(User.id).where(User.id == user_id, User.deletion_requested_at.is_(None))
    ):
        raise ApiError(401, ErrorCode.SESSION_ENDED, "The session has ended.")
    raise ApiError(401, ErrorCode.ACCOUNT_ERASED, "The account was erased.")


def require_permanent_password(user: User) -> None:
    if user.credential.must_change:
        raise ApiError(
            403, ErrorCode.PASSWORD_CHANGE_REQUIRED, "The temporary password must be changed."
        )


def _create_tokens(session: UserSession) -> SessionTokens:
    user = session.user
    claims = {"hostelId": str(user.hostel_id), "role": user.role, "sessionId": str(session.id)}
    return SessionTokens(
        user,
        create_access_token(
            str(user.id), expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        create_refresh_token(
            str(user.id), expires_delta=SESSION_LIFETIME, additional_claims=claims
        ),
    )


def _update_session(session: UserSession, **values: object) -> None:
    db.session.execute(update(UserSession).where(UserSession.id == session.id).values(values))
    db.session.commit()


def _delete_sessions(write: HostelWrite, *conditions: ColumnElement[bool]) -> None:
    socket_ids = db.session.scalars(
        delete(UserSession).where(*conditions).returning(UserSession.socket_id)
    )
    write.ended_socket_ids.extend(filter(None, socket_ids))
