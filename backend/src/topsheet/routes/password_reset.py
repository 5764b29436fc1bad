from topsheet.extensions import limiter
from topsheet.routes.authorization import limit_costly_requests
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.auth import SessionSchema
from topsheet.schemas.password_reset import (
    PasswordResetConfirmationSchema,
    PasswordResetRequestSchema,
)
from topsheet.services import password_reset
from topsheet.services.sessions import SessionTokens
from topsheet.services.sign_in_throttle import get_login_digest

blueprint = Blueprint("password_reset", __name__, url_prefix="/auth/password-reset")


def get_recipient_digest() -> str:
    body = Blueprint.ARGUMENTS_PARSER.parse(PasswordResetRequestSchema)
    return get_login_digest(body["email"])


@blueprint.post("")
@limiter.limit("60 per hour")
@limiter.limit("3 per 15 minutes; 10 per day", key_func=get_recipient_digest)
@blueprint.arguments(PasswordResetRequestSchema)
@blueprint.response(204)
def request_password_reset(body: Arguments) -> None:
    """Mail a code if the address is a manager's. The response is the same if it is not."""
    password_reset.request_code(**body)


@blueprint.post("/confirm")
@limit_costly_requests
@blueprint.arguments(PasswordResetConfirmationSchema)
@blueprint.response(200, SessionSchema)
def confirm_password_reset(body: Arguments) -> SessionTokens:
    """Set a new password with the mailed code, end all other sessions, and sign in."""
    return password_reset.redeem_code(**body)
