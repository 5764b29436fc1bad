from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded

from topsheet.services import password_reset


# Every SMTP error is an OSError.
@shared_task(
    name=password_reset.SEND_CODE_TASK,
    soft_time_limit=20,
    time_limit=30,
    autoretry_for=(OSError, SoftTimeLimitExceeded),
    max_retries=2,
    default_retry_delay=30,
)
def send_password_reset_code(email: str) -> None:
    password_reset.send_code(email)
