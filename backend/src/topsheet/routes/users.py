from collections.abc import Sequence
from uuid import UUID

from topsheet.models import Credential, Role, User
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.account import UserSchema
from topsheet.schemas.team import TemporaryPasswordSchema, UserCreateSchema, UserUpdateSchema
from topsheet.services import team
from topsheet.services.passwords import hash_password

blueprint = Blueprint("users", __name__, url_prefix="/users")


@blueprint.get("")
@authorize(Role.MANAGER)
@blueprint.response(200, UserSchema(many=True))
def list_users() -> Sequence[User]:
    """List the team, deactivated logins included."""
    return team.list_users(get_current_user().hostel)


@blueprint.post("")
@authorize(Role.MANAGER)
@blueprint.arguments(UserCreateSchema)
@blueprint.response(201, UserSchema)
def create_user(body: Arguments) -> User:
    """Create a login: a housekeeper with a username, or a manager with an e-mail address."""
    password_hash = hash_password(body.pop("temporary_password"))
    credential = Credential(password_hash=password_hash, must_change=True)
    with begin_current_write() as write:
        return team.create_user(write, credential=credential, **body)


@blueprint.patch("/<uuid:user_id>")
@authorize(Role.MANAGER)
@blueprint.arguments(UserUpdateSchema)
@blueprint.response(200, UserSchema)
def update_user(body: Arguments, user_id: UUID) -> User:
    """Rename, deactivate or reactivate a login."""
    with begin_current_write() as write:
        return team.update_user(write, user_id, **body)


@blueprint.post("/<uuid:user_id>/password-reset")
@authorize(Role.MANAGER)
@blueprint.arguments(TemporaryPasswordSchema)
@blueprint.response(200, UserSchema)
def reset_password(body: Arguments, user_id: UUID) -> User:
    """Give a login a temporary password and end its sessions."""
    password_hash = hash_password(body["temporary_password"])
    with begin_current_write() as write:
        return team.reset_password(write, user_id, password_hash, must_change=True)
