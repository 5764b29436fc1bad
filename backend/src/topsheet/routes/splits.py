from topsheet.models import Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.split import SplitProposalRequestSchema, SplitResultSchema, SplitSchema
from topsheet.services import splits
from topsheet.services.splits import Share, Split, SplitResult

blueprint = Blueprint("splits", __name__, url_prefix="/splits")


@blueprint.post("/proposal")
@authorize(Role.MANAGER)
@blueprint.arguments(SplitProposalRequestSchema)
@blueprint.response(200, SplitSchema)
def propose_split(body: Arguments) -> Split:
    """Propose an even split of the unassigned beds that are still to clean. Changes nothing."""
    return splits.propose_split(get_current_user().hostel, body["housekeeper_ids"])


@blueprint.post("")
@authorize(Role.MANAGER)
@blueprint.arguments(SplitSchema)
@blueprint.response(200, SplitResultSchema)
def save_split(body: Arguments) -> SplitResult:
    """Assign a whole split in one commit. Beds that someone else holds by now stay with them."""
    split = Split(body["board_date"], [Share(**share) for share in body["shares"]])
    with begin_current_write() as write:
        return splits.save_split(write, get_current_user(), split)
