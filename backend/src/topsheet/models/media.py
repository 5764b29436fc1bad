from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from topsheet.models.base import HostelRecord


class Upload(HostelRecord):
    """An image whose file is in the media directory."""

    __tablename__ = "uploads"

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
