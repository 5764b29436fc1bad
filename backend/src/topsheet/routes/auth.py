from topsheet.models import User
from topsheet.routes.authorization import (
    authorize,
    begin_current_write,
    get_current_session,
    limit_costly_requests,
)
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.routes.staggering import stagger_requests
from topsheet.schemas.account import AccountSchema
from topsheet.schemas.auth import (
    HousekeeperSignInSchema,
    ManagerSignInSchema,
    PasswordChangeSchema,
    SessionSchema,
    SignUpSchema,
)
from topsheet.services import accounts, password_change, sessions, sign_in
from topsheet.services.sessions import SessionTokens

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/manager/signup")
@limit_costly_requests
@blueprint.arguments(SignUpSchema)
@blueprint.response(201, SessionSchema)
def sign_up(body: Arguments) -> SessionTokens:
    """Create a hostel on the free plan, with its first manager."""
    return accounts.sign_up(**body)


@blueprint.post("/manager/login")
@limit_costly_requests
@stagger_requests
@blueprint.arguments(ManagerSignInSchema)
@blueprint.response(200, SessionSchema)
def sign_in_manager(body: Arguments) -> SessionTokens:
    """Sign a manager in."""
    return sign_in.sign_in_manager(**body)


@blueprint.post("/housekeeper/login")
@limit_costly_requests
@stagger_requests
@blueprint.arguments(HousekeeperSignInSchema)
@blueprint.response(200, SessionSchema)
def sign_in_housekeeper(body: Arguments) -> SessionTokens:
    """Sign a housekeeper in."""
    return sign_in.sign_in_housekeeper(**body)


@blueprint.post("/refresh")
@authorize(allow_temporary_password=True, token_types=("refresh",))
@blueprint.response(200, SessionSchema)
def refresh_session() -> SessionTokens:
    """Exchange the refresh token in the Authorization header for new tokens."""
    return sessions.refresh_session(get_current_session())


@blueprint.post("/logout")
@authorize(allow_temporary_password=True, token_types=("access", "refresh"))
@blueprint.response(204)
def sign_out() -> None:
    """End the session of either token."""
    with begin_current_write() as write:
        sessions.end_session(write, get_current_session())


@blueprint.post("/password")
@limit_costly_requests
@authorize(allow_temporary_password=True)
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(200, AccountSchema)
def change_password(body: Arguments) -> dict[str, User]:
    """Change the caller's password and end their other sessions."""
    session = get_current_session()
    password_change.change_password(session, **body)
    return {"user": session.user}
