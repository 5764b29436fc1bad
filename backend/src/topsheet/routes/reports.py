from topsheet.models import ExtraTime, Note, Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.report import (
    ExtraTimeCreateSchema,
    ExtraTimeSchema,
    NoteCreateSchema,
    NoteSchema,
)
from topsheet.services import reports
from topsheet.services.write_stamp import omit_stamp, resolve_stamp

blueprint = Blueprint("reports", __name__)


@blueprint.post("/notes")
@authorize()
@blueprint.arguments(NoteCreateSchema)
@blueprint.response(201, NoteSchema)
def add_note(body: Arguments) -> Note:
    """Add a note to a room or to one of its beds."""
    with begin_current_write() as write:
        stamp = resolve_stamp(write, body)
        return reports.add_note(write, get_current_user(), stamp, **omit_stamp(body))


@blueprint.post("/extra-time")
@authorize(Role.HOUSEKEEPER)
@blueprint.arguments(ExtraTimeCreateSchema)
@blueprint.response(201, ExtraTimeSchema)
def add_extra_time(body: Arguments) -> ExtraTime:
    """Log extra time in a room. It needs no approval."""
    with begin_current_write() as write:
        stamp = resolve_stamp(write, body)
        return reports.add_extra_time(write, get_current_user(), stamp, **omit_stamp(body))
