from topsheet.models import Hostel, Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.account import DeletionRequestSchema, HostelSchema
from topsheet.services import deletion_requests

blueprint = Blueprint("deletion", __name__)


@blueprint.post("/me/deletion-request")
@authorize(Role.HOUSEKEEPER)
@blueprint.arguments(DeletionRequestSchema)
@blueprint.response(204)
def request_own_deletion(body: Arguments) -> None:
    """End the caller's login at once, and schedule the erasure of their personal data."""
    with begin_current_write() as write:
        deletion_requests.request_housekeeper_deletion(write, get_current_user(), **body)


@blueprint.post("/hostel/deletion-request")
@authorize(Role.MANAGER)
@blueprint.arguments(DeletionRequestSchema)
@blueprint.response(200, HostelSchema)
def request_hostel_deletion(body: Arguments) -> Hostel:
    """Schedule the erasure of the whole hostel. A repeated request keeps the first date."""
    with begin_current_write() as write:
        return deletion_requests.request_hostel_deletion(write, **body)


@blueprint.delete("/hostel/deletion-request")
@authorize(Role.MANAGER)
@blueprint.response(200, HostelSchema)
def cancel_hostel_deletion() -> Hostel:
    """Cancel the erasure of the hostel."""
    with begin_current_write() as write:
        return deletion_requests.cancel_hostel_deletion(write)
