from topsheet.models import Assignment, Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.assignment import AssignmentCreateSchema, AssignmentSchema
from topsheet.services import assignments
from topsheet.services.assignments import RoomSelection
from topsheet.services.open_assignments import load_visible_assignments
from topsheet.services.visibility import load_visibility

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
        saved = assignments.assign_beds(
            write, manager, body["housekeeper_id"], selections, body.get("instructions")
        )
        is_saved = Assignment.id.in_([assignment.id for assignment in saved])
        return load_visible_assignments(write.hostel, load_visibility(manager), is_saved)
