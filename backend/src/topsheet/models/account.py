from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from topsheet.models.base import Base, HostelRecord
from topsheet.models.hostel import Hostel, Language


class Role(StrEnum):
    MANAGER = "manager"
    HOUSEKEEPER = "housekeeper"


class Credential(Base):
    __tablename__ = "credentials"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    password_hash: Mapped[str]
    must_change: Mapped[bool]


class User(HostelRecord):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("hostel_id", "username"),)

    role: Mapped[Role]
    display_name: Mapped[str]
    # A housekeeper has a username and a manager has an e-mail address, both in lower case.
    username: Mapped[str | None]
    email: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language | None]
    active: Mapped[bool] = mapped_column(default=True)
    deletion_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    hostel: Mapped[Hostel] = relationship()
    credential: Mapped[Credential] = relationship(cascade="all, delete-orphan")

    @property
    def is_manager(self) -> bool:
        return self.role is Role.MANAGER

    @property
    def effective_language(self) -> Language:
        return self.language or self.hostel.default_language


class UserSession(HostelRecord):
    """One sign-in on one phone. Deleting the row revokes its tokens and stops its events."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    socket_id: Mapped[str | None]
    # The phone's installation id, set while the user allows notifications.
    push_token: Mapped[str | None] = mapped_column(unique=True)

    user: Mapped[User] = relationship()


class SignInThrottle(Base):
    """The recent failures of one login, whether or not an account has that login."""

    __tablename__ = "sign_in_throttles"

    login_digest: Mapped[str] = mapped_column(primary_key=True)
    failure_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    locked_until: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class PasswordResetCode(HostelRecord):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
