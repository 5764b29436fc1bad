from topsheet.models import Hostel, Role, User
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.account import (
    AccountSchema,
    HostelSchema,
    HostelUpdateSchema,
    ProfileUpdateSchema,
)
from topsheet.services import settings

blueprint = Blueprint("account", __name__)


@blueprint.get("/me")
@authorize(allow_temporary_password=True)
@blueprint.response(200, AccountSchema)
def get_account() -> dict[str, User]:
    """Get the caller and their hostel."""
    return {"user": get_current_user()}


@blueprint.patch("/me")
@authorize()
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, AccountSchema)
def update_profile(body: Arguments) -> dict[str, User]:
    """Change the caller's name or language. A null language follows the hostel's default."""
    with begin_current_write() as write:
        settings.update_profile(write, get_current_user(), body)
    return {"user": get_current_user()}


@blueprint.patch("/hostel")
@authorize(Role.MANAGER)
@blueprint.arguments(HostelUpdateSchema)
@blueprint.response(200, HostelSchema)
def update_hostel(body: Arguments) -> Hostel:
    """Change the hostel's name, default language or time zone."""
    with begin_current_write() as write:
        return settings.update_hostel(write, body)
