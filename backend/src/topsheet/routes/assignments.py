from topsheet.models import Assignment, Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.assignment import AssignmentCreateSchema, AssignmentSchema
from topsheet.services import assignments
from topsheet.services.assignments import RoomSelection

blueprint = Blueprint("assignments", __name__, url_prefix="/assignments")


@blueprint.post("")
@authorize(Role.MANAGER)
@blueprint.arguments(AssignmentCreateSchema)
@blueprint.response(201, AssignmentSchema(many=True))
def assign_beds(body: Arguments) -> list[Assignment]:
    """Assign rooms or beds to a housekeeper for today, or unassign them."""
    manager = get_current_user()
    selections = [RoomSelection(**room) for room in body["rooms"]]
    with begin_current_write() as write:
        if body["housekeeper_id"] is None:
            assignments.unassign_beds(write, manager, selections)
            return []
        return assignments.assign_beds(
            write, manager, body["housekeeper_id"], selections, body.get("instructions")
        )
