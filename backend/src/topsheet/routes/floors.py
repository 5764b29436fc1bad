from collections.abc import Sequence
from uuid import UUID

from topsheet.models import Floor, Role
from topsheet.routes.authorization import authorize, begin_current_write
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.building import FloorNameSchema, FloorOrderSchema, FloorSchema
from topsheet.services import floors

blueprint = Blueprint("floors", __name__, url_prefix="/floors")


@blueprint.post("")
@authorize(Role.MANAGER)
@blueprint.arguments(FloorNameSchema)
@blueprint.response(201, FloorSchema)
def create_floor(body: Arguments) -> Floor:
    """Add a floor above all others."""
    with begin_current_write() as write:
        return floors.create_floor(write, **body)


@blueprint.put("/order")
@authorize(Role.MANAGER)
@blueprint.arguments(FloorOrderSchema)
@blueprint.response(200, FloorSchema(many=True))
def reorder_floors(body: Arguments) -> Sequence[Floor]:
    """Set the order of all floors, lowest first."""
    with begin_current_write() as write:
        return floors.reorder_floors(write, **body)


@blueprint.patch("/<uuid:floor_id>")
@authorize(Role.MANAGER)
@blueprint.arguments(FloorNameSchema)
@blueprint.response(200, FloorSchema)
def rename_floor(body: Arguments, floor_id: UUID) -> Floor:
    """Rename a floor."""
    with begin_current_write() as write:
        return floors.rename_floor(write, floor_id, **body)


@blueprint.delete("/<uuid:floor_id>")
@authorize(Role.MANAGER)
@blueprint.response(204)
def archive_floor(floor_id: UUID) -> None:
    """Archive a floor with its rooms and beds, and close their assignments."""
    with begin_current_write() as write:
        floors.archive_floor(write, floor_id)
