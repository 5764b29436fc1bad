from uuid import UUID

from topsheet.models import ExtraRoomRequest, Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.room_request import (
    RoomRequestApprovalSchema,
    RoomRequestCreateSchema,
    RoomRequestListSchema,
    RoomRequestRejectionSchema,
    RoomRequestSchema,
)
from topsheet.services import room_requests
from topsheet.services.room_requests import RequestList
from topsheet.services.write_stamp import omit_stamp, resolve_stamp

blueprint = Blueprint("requests", __name__, url_prefix="/requests")


@blueprint.get("")
@authorize()
@blueprint.response(200, RoomRequestListSchema)
def list_requests() -> RequestList:
    """List pending and recently answered requests. A housekeeper gets their own."""
    return room_requests.list_requests(get_current_user())


@blueprint.post("")
@authorize(Role.HOUSEKEEPER)
@blueprint.arguments(RoomRequestCreateSchema)
@blueprint.response(201, RoomRequestSchema)
def create_request(body: Arguments) -> ExtraRoomRequest:
    """Ask the managers for an extra room."""
    with begin_current_write() as write:
        stamp = resolve_stamp(write, body)
        return room_requests.create_request(write, get_current_user(), stamp, **omit_stamp(body))


@blueprint.post("/<uuid:request_id>/approve")
@authorize(Role.MANAGER)
@blueprint.arguments(RoomRequestApprovalSchema)
@blueprint.response(200, RoomRequestSchema)
def approve_request(body: Arguments, request_id: UUID) -> ExtraRoomRequest:
    """Assign a whole room to the request's author. An answered request is a 409."""
    with begin_current_write() as write:
        return room_requests.approve_request(write, get_current_user(), request_id, **body)


@blueprint.post("/<uuid:request_id>/reject")
@authorize(Role.MANAGER)
@blueprint.arguments(RoomRequestRejectionSchema)
@blueprint.response(200, RoomRequestSchema)
def reject_request(body: Arguments, request_id: UUID) -> ExtraRoomRequest:
    """Reject a request, with an optional reason. An answered request is a 409."""
    with begin_current_write() as write:
        return room_requests.reject_request(write, get_current_user(), request_id, **body)
