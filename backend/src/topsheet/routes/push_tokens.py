from uuid import UUID

from topsheet.routes.authorization import (
    authorize,
    get_current_session,
)
from topsheet.routes.blueprint import Blueprint
from topsheet.services import push

blueprint = Blueprint("push_tokens", __name__, url_prefix="/me/push-tokens")


@blueprint.put("/<uuid:token>")
@authorize()
@blueprint.response(204)
def register_push_token(token: UUID) -> None:
    """Push to this session. The token is the phone's random installation id."""
    push.register_push_token(get_current_session(), str(token))


@blueprint.delete("/<uuid:token>")
@authorize()
@blueprint.response(204)
def unregister_push_token(token: UUID) -> None:
    """Stop pushing to the phone with this token."""
    push.unregister_push_token(get_current_session(), str(token))
