from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from topsheet.models.account import User
from topsheet.models.base import HostelRecord
from topsheet.models.building import Room


class RequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ExtraRoomRequest(HostelRecord):
    __tablename__ = "extra_room_requests"
    __table_args__ = (UniqueConstraint("housekeeper_id", "idempotency_key"),)

    housekeeper_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    occurred_at: Mapped[datetime]
    message: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("uploads.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    resolved_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]
    approved_room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id"))
    reject_reason: Mapped[str | None]

    housekeeper: Mapped[User] = relationship(foreign_keys=housekeeper_id)
    resolved_by: Mapped[User | None] = relationship(foreign_keys=resolved_by_id)
    approved_room: Mapped[Room | None] = relationship()
