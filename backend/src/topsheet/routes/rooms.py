from uuid import UUID

from topsheet.models import Bed, Role, Room
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.building import (
    BedSchema,
    BedsCreateSchema,
    RoomCreateSchema,
    RoomSchema,
    RoomUpdateSchema,
)
from topsheet.schemas.room_detail import RoomDetailSchema
from topsheet.services import beds, rooms
from topsheet.services.room_detail import RoomDetail, load_room_detail

blueprint = Blueprint("rooms", __name__, url_prefix="/rooms")


@blueprint.post("")
@authorize(Role.MANAGER)
@blueprint.arguments(RoomCreateSchema)
@blueprint.response(201, RoomSchema)
def create_room(body: Arguments) -> Room:
    """Add a room with its beds."""
    with begin_current_write() as write:
        return rooms.create_room(write, **body)


@blueprint.get("/<uuid:room_id>")
@authorize()
@blueprint.response(200, RoomDetailSchema)
def get_room_detail(room_id: UUID) -> RoomDetail:
    """Get what the caller may see of a room, also of an archived one."""
    return load_room_detail(get_current_user(), room_id)


@blueprint.patch("/<uuid:room_id>")
@authorize(Role.MANAGER)
@blueprint.arguments(RoomUpdateSchema)
@blueprint.response(200, RoomSchema)
def update_room(body: Arguments, room_id: UUID) -> Room:
    """Change a room's name, type or floor."""
    with begin_current_write() as write:
        return rooms.update_room(write, room_id, **body)


@blueprint.delete("/<uuid:room_id>")
@authorize(Role.MANAGER)
@blueprint.response(204)
def archive_room(room_id: UUID) -> None:
    """Archive a room with its beds, and close their assignments."""
    with begin_current_write() as write:
        rooms.archive_room(write, room_id)


@blueprint.post("/<uuid:room_id>/beds")
@authorize(Role.MANAGER)
@blueprint.arguments(BedsCreateSchema)
@blueprint.response(201, BedSchema(many=True))
def add_beds(body: Arguments, room_id: UUID) -> list[Bed]:
    """Add beds to a room."""
    with begin_current_write() as write:
        return beds.add_beds(write, get_current_user(), room_id, **body)
