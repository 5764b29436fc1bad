from topsheet.models import Role
from topsheet.routes.authorization import authorize, get_current_user
from topsheet.routes.blueprint import Blueprint
from topsheet.schemas.live_board import LiveBoardSchema
from topsheet.services.live_board import LiveBoard, load_live_board

blueprint = Blueprint("live_board", __name__)


@blueprint.get("/live-board")
@authorize(Role.MANAGER, paid_plan=True)
@blueprint.response(200, LiveBoardSchema)
def get_live_board() -> LiveBoard:
    """Get the Live board's tickets and extra time. Its progress comes from GET /board."""
    return load_live_board(get_current_user().hostel)
