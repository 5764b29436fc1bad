from uuid import UUID

from celery import shared_task
from sqlalchemy.exc import OperationalError

from topsheet.services.notifications import SEND_PUSH_TASK
from topsheet.services.push import push_notification


@shared_task(name=SEND_PUSH_TASK, autoretry_for=(OperationalError,), retry_backoff=True)
def send_push(notification_id: str) -> None:
    push_notification(UUID(notification_id))
