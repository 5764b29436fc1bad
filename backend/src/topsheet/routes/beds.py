from uuid import UUID

from topsheet.models import Bed, Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.bed_write import BedsWriteSchema, BedWriteResultSchema, BedWriteSchema
from topsheet.schemas.building import BedLabelSchema, BedSchema
from topsheet.services import bed_writes, beds
from topsheet.services.bed_rules import BedChange
from topsheet.services.bed_writes import BedWriteResult
from topsheet.services.write_stamp import resolve_stamp

blueprint = Blueprint("beds", __name__, url_prefix="/beds")


@blueprint.patch("")
@authorize()
@blueprint.arguments(BedsWriteSchema)
@blueprint.response(200, BedWriteResultSchema)
def write_beds(body: Arguments) -> BedWriteResult:
    """Change several beds in one commit, with an outcome for each."""
    changes = [BedChange(**change) for change in body["changes"]]
    with begin_current_write() as write:
        return bed_writes.write_beds(write, get_current_user(), resolve_stamp(write, body), changes)


@blueprint.patch("/<uuid:bed_id>")
@authorize()
@blueprint.arguments(BedWriteSchema)
@blueprint.response(200, BedWriteResultSchema)
def write_bed(body: Arguments, bed_id: UUID) -> BedWriteResult:
    """Change one bed's state or clean status."""
    change = BedChange(bed_id, body.get("state"), body.get("clean_status"), "is_unused" in body)
    with begin_current_write() as write:
        return bed_writes.write_bed(write, get_current_user(), resolve_stamp(write, body), change)


@blueprint.put("/<uuid:bed_id>/label")
@authorize(Role.MANAGER)
@blueprint.arguments(BedLabelSchema)
@blueprint.response(200, BedSchema)
def rename_bed(body: Arguments, bed_id: UUID) -> Bed:
    """Rename a bed."""
    with begin_current_write() as write:
        return beds.rename_bed(write, bed_id, **body)


@blueprint.delete("/<uuid:bed_id>")
@authorize(Role.MANAGER)
@blueprint.response(204)
def archive_bed(bed_id: UUID) -> None:
    """Archive a bed and take it out of its assignment."""
    with begin_current_write() as write:
        beds.archive_bed(write, get_current_user(), bed_id)
