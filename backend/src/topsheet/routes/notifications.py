from topsheet.routes.authorization import (
    authorize,
    begin_current_write,
    get_current_user,
)
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.notification import InboxPageSchema, InboxQuerySchema, InboxReadSchema
from topsheet.services import inbox
from topsheet.services.inbox import InboxPage

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@authorize()
@blueprint.arguments(InboxQuerySchema, location="query")
@blueprint.response(200, InboxPageSchema)
def get_inbox_page(query: Arguments) -> InboxPage:
    """Get a page of the caller's inbox, newest first."""
    return inbox.load_inbox_page(get_current_user(), **query)


@blueprint.post("/notifications/read")
@authorize()
@blueprint.arguments(InboxReadSchema)
@blueprint.response(204)
def mark_inbox_read(body: Arguments) -> None:
    """Mark some or all of the caller's entries read."""
    with begin_current_write() as write:
        inbox.mark_inbox_read(write, get_current_user(), **body)
