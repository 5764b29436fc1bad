"""A manager replaces a forgotten password with a single-use code sent by mail."""

import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import Select, delete, select, update

from topsheet import limits
from topsheet.clock import get_now
from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db, get_config
from topsheet.locales import translate_text
from topsheet.mail import send_mail
from topsheet.models import PasswordResetCode, User
from topsheet.services import team
from topsheet.services.passwords import hash_password
from topsheet.services.sessions import SessionTokens, start_session
from topsheet.services.transaction import begin_write
from topsheet.task_queue import TaskCall, enqueue_task

SEND_CODE_TASK = "send_password_reset_code"
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


def request_code(email: str) -> None:
    """The task looks the address up, so the request costs the same for an unknown address."""
    try:
        enqueue_task(TaskCall(SEND_CODE_TASK, (email,)))
    except BrokerError as error:
        raise ApiError(
            503, ErrorCode.SERVICE_UNAVAILABLE, "The task queue is unavailable."
        ) from error


def send_code(email: str) -> None:
    """Mail a new code, which replaces any earlier one, if `email` is an active manager's."""
    user = db.session.scalar(_select_active_manager(email))
    if user is None:
        return
    code = "".join(secrets.choice(string.digits) for _ in range(limits.RESET_CODE_LENGTH))
    with begin_write(user.hostel_id) as write:
        db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
        db.session.add(
            PasswordResetCode(
                hostel_id=user.hostel_id,
                user_id=user.id,
                code_digest=_get_code_digest(user.id, code),
                expires_at=write.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
        language = user.effective_language
    send_mail(
        email,
        translate_text(language, "reset_mail.subject"),
        translate_text(language, "reset_mail.body", code=code, minutes=CODE_LIFETIME_MINUTES),
    )


def redeem_code(email: str, code: str, new_password: str) -> SessionTokens:
    refusal = ApiError(
        422, ErrorCode.INVALID_RESET_CODE, "code is wrong, expired or used.", field="code"
    )
    # Hashing comes first, so that every refusal has the same cost.
    password_hash = hash_password(new_password)
    stored_code = _record_attempt(email)
    if stored_code is None or not hmac.compare_digest(
        stored_code.code_digest, _get_code_digest(stored_code.user_id, code)
    ):
        raise refusal

    with begin_write(stored_code.hostel_id) as write:
        # A parallel request may have used the code, or deactivated its user.
        user_id = db.session.scalar(
            delete(PasswordResetCode)
            .where(PasswordResetCode.id == stored_code.id)
            .returning(PasswordResetCode.user_id)
        )
        if user_id is None or db.session.scalar(_select_active_manager(email)) is None:
            raise refusal
        return start_session(team.reset_password(write, user_id, password_hash, must_change=False))


def _record_attempt(email: str) -> PasswordResetCode | None:
    """Use up one attempt of the valid code of `email`, if any. Parallel guesses each count."""
    stored_code = db.session.scalar(
        update(PasswordResetCode)
        .where(
            PasswordResetCode.user_id.in_(select(User.id).where(User.email == email)),
            PasswordResetCode.expires_at > get_now(),
            PasswordResetCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=PasswordResetCode.attempt_count + 1)
        .returning(PasswordResetCode)
    )
    db.session.commit()
    return stored_code


def _select_active_manager(email: str) -> Select[User]:
    return select(User).where(User.email == email, User.active)


def _get_code_digest(user_id: UUID, code: str) -> str:
    """Keyed, because a plain hash of a few digits is reversible."""
    message = f"password_reset:{user_id}:{code}".encode()
    return hmac.new(get_config().secret_key.encode(), message, "sha256").hexdigest()
