"""Announces inbox entries, over the socket, to the phones that allow notifications."""

from uuid import UUID

from sqlalchemy import func, select, update

from topsheet.clock import get_now
from topsheet.extensions import db
from topsheet.models import Notification, UserSession
from topsheet.realtime.publisher import publish_event
from topsheet.schemas.event import EventName
from topsheet.schemas.notification import NotificationSchema


def register_push_token(session: UserSession, token: str) -> None:
    """Move `token` to `session`, so that a shared phone notifies whoever signed in last."""
    # The sessions may belong to different hostels, so the lock is on the token.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    db.session.execute(update(UserSession).filter_by(push_token=token).values(push_token=None))
    db.session.execute(update(UserSession).filter_by(id=session.id).values(push_token=token))
    db.session.commit()


def unregister_push_token(session: UserSession, token: str) -> None:
    db.session.execute(
        update(UserSession)
        .filter_by(user_id=session.user_id, push_token=token)
        .values(push_token=None)
    )
    db.session.commit()


def push_notification(notification_id: UUID) -> None:
    """Send the entry, unless it was withdrawn or read since its push was scheduled."""
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.read:
        return
    session_ids = db.session.scalars(
        select(UserSession.id).where(
            UserSession.user_id == notification.recipient_id,
            UserSession.push_token.is_not(None),
            UserSession.expires_at > get_now(),
        )
    ).all()
    publish_event(
        EventName.NOTIFICATION_PUSHED, NotificationSchema().dump(notification), session_ids
    )
