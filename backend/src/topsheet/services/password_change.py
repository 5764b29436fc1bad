from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import UserSession
from topsheet.services import team
from topsheet.services.passwords import hash_password, verify_password
from topsheet.services.sessions import end_user_sessions
from topsheet.services.transaction import begin_write


def change_password(session: UserSession, current_password: str, new_password: str) -> None:
    """Replace the password of the session's user, and end that user's other sessions."""
    user = session.user
    verified_hash = user.credential.password_hash
    refusal = ApiError(
        422, ErrorCode.WRONG_PASSWORD, "currentPassword is wrong.", field="currentPassword"
    )
    if not verify_password(current_password, verified_hash):
        raise refusal
    if new_password == current_password:
        raise ApiError(
            422,
            ErrorCode.PASSWORD_UNCHANGED,
            "newPassword equals currentPassword.",
            field="newPassword",
        )
    new_hash = hash_password(new_password)

    with begin_write(user.hostel_id) as write:
        # A manager's password reset may have committed during the hashing.
        db.session.refresh(user.credential)
        if user.credential.password_hash != verified_hash:
            raise refusal
        user.credential.assign({"password_hash": new_hash, "must_change": False})
        end_user_sessions(write, user, keep=session)
        team.emit_user_change(write, user)
