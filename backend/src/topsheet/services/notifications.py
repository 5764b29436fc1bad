"""Creates inbox entries and schedules their push."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from topsheet.extensions import db
from topsheet.models import Hostel, Notification, NotificationKind, Role, User
from topsheet.schemas.event import EventName
from topsheet.services.hostel_write import HostelWrite
from topsheet.task_queue import TaskCall

SEND_PUSH_TASK = "send_push"
# Longer than the app's 10 s undo window, so that an undone room is never announced.
ROOM_CLEANED_PUSH_DELAY_SECONDS = 12


def load_manager_ids(hostel: Hostel) -> Sequence[UUID]:
    return db.session.scalars(
        select(User.id).where(User.hostel_id == hostel.id, User.role == Role.MANAGER, User.active)
    ).all()


def notify_users(
    write: HostelWrite,
    actor: User,
    recipient_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    ref_id: UUID,
    room_id: UUID | None = None,
    room_count: int = 1,
    is_removal: bool = False,
) -> None:
    """Add an entry to each recipient's inbox. The actor's own entry is read and not pushed."""
    delay_seconds = ROOM_CLEANED_PUSH_DELAY_SECONDS if kind is NotificationKind.ROOM_CLEANED else 0
    for recipient_id in recipient_ids:
        notification = Notification(
            id=uuid4(),
            hostel_id=write.hostel.id,
            recipient_id=recipient_id,
            actor_id=actor.id,
            kind=kind,
            ref_id=ref_id,
            room_id=room_id,
            board_date=write.hostel.board_date,
            read=recipient_id == actor.id,
            room_count=room_count,
            is_removal=is_removal,
        )
        db.session.add(notification)
        write.emit(EventName.INBOX_UPDATED, user_ids=[recipient_id])
        if not notification.read:
            write.task_calls.append(
                TaskCall(SEND_PUSH_TASK, (str(notification.id),), delay_seconds)
            )


def notify_managers(
    write: HostelWrite,
    actor: User,
    kind: NotificationKind,
    *,
    ref_id: UUID,
    room_id: UUID | None = None,
) -> None:
    notify_users(write, actor, load_manager_ids(write.hostel), kind, ref_id=ref_id, room_id=room_id)
