from flask import Response

from topsheet.models import Role
from topsheet.routes.authorization import authorize, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.history import DayHistorySchema, HistoryExportQuerySchema, HistoryQuerySchema
from topsheet.services.history import DayHistory, load_history
from topsheet.services.history_export import export_history

blueprint = Blueprint("history", __name__, url_prefix="/history")


@blueprint.get("")
@authorize(Role.MANAGER)
@blueprint.arguments(HistoryQuerySchema, location="query")
@blueprint.response(200, DayHistorySchema)
def get_history(query: Arguments) -> DayHistory:
    """Get the cleanings, extra time and notes of one day."""
    hostel = get_current_user().hostel
    return load_history(hostel, query.get("date", hostel.board_date))


@blueprint.get("/export")
@authorize(Role.MANAGER)
@blueprint.arguments(HistoryExportQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def get_history_export(query: Arguments) -> Response:
    """Get a date range as CSV in UTF-8, in the caller's language and the hostel's time zone."""
    user = get_current_user()
    return Response(
        export_history(user.hostel, user.effective_language, **query), mimetype="text/csv"
    )
