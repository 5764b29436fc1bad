"""Erases what `deletion_requests` marked.

Files go before the commit, so an interrupted erasure is still due and runs again.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from topsheet.clock import get_now
from topsheet.extensions import db
from topsheet.locales import translate_text
from topsheet.models import (
    Credential,
    ExtraRoomRequest,
    ExtraTime,
    Hostel,
    Note,
    Notification,
    Upload,
    User,
)
from topsheet.models.hostel import ERASURE_DELAY
from topsheet.schemas.event import EventName
from topsheet.services import media
from topsheet.services.hostel_write import EVERYONE, MANAGERS
from topsheet.services.loaders import select_records
from topsheet.services.sessions import end_user_sessions
from topsheet.services.sign_in_throttle import clear_failures
from topsheet.services.transaction import begin_write


def load_due_hostel_ids() -> Sequence[UUID]:
    cutoff = get_now() - ERASURE_DELAY
    return db.session.scalars(select(Hostel.id).where(Hostel.deletion_requested_at <= cutoff)).all()


def load_due_housekeeper_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(User.id).where(User.deletion_requested_at.is_not(None), User.erased_at.is_(None))
    ).all()


def erase_hostel(hostel_id: UUID) -> None:
    """Delete every row and image of the hostel, unless a manager has cancelled the request."""
    with begin_write(hostel_id) as write:
        hostel = write.hostel
        if hostel.erases_at is None or hostel.erases_at > write.now:
            return
        for user in db.session.scalars(select_records(User, hostel)).all():
            end_user_sessions(write, user)
            clear_failures(user)
        media.delete_hostel_files(hostel_id)
        # Every other row cascades from this one.
        db.session.delete(hostel)


def erase_housekeeper(user_id: UUID) -> None:
    """Remove the person from their rows. Cleanings, minutes and tickets stay, without a name."""
    user = db.session.get_one(User, user_id)
    with begin_write(user.hostel_id) as write:
        _erase_text(user)
        media.delete_uploads(write, Upload.author_id == user.id)
        clear_failures(user)
        db.session.execute(delete(Credential).where(Credential.user_id == user.id))
        db.session.execute(delete(Notification).where(Notification.recipient_id == user.id))
        user.display_name = translate_text(write.hostel.default_language, "erased_name")
        user.username = None
        user.language = None
        user.erased_at = write.now

        write.emit(EventName.ROOM_UPDATED, EVERYONE)
        write.emit(EventName.TEAM_UPDATED, MANAGERS)
        write.emit(EventName.TICKET_UPDATED, MANAGERS)
        write.emit(EventName.INBOX_UPDATED, MANAGERS)


def _erase_text(user: User) -> None:
    db.session.execute(update(Note).where(Note.author_id == user.id).values(text=None))
    db.session.execute(update(ExtraTime).where(ExtraTime.author_id == user.id).values(reason=None))
    db.session.execute(
        update(ExtraRoomRequest)
        .where(ExtraRoomRequest.housekeeper_id == user.id)
        .values(message=None)
    )
