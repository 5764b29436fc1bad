from celery import shared_task
from sqlalchemy import delete

from topsheet.clock import get_now
from topsheet.extensions import db
from topsheet.models import PasswordResetCode, SignInThrottle, UserSession
from topsheet.services.sign_in_throttle import FAILURE_WINDOW, LOCK_DURATION


@shared_task(name="delete_expired_sign_in_data")
def delete_expired_sign_in_data() -> None:
    now = get_now()
    throttle_cutoff = now - max(FAILURE_WINDOW, LOCK_DURATION)
    db.session.execute(delete(SignInThrottle).where(SignInThrottle.updated_at < throttle_cutoff))
    db.session.execute(delete(UserSession).where(UserSession.expires_at < now))
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at < now))
    db.session.commit()
