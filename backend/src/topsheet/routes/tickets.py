from uuid import UUID

from topsheet.models import MaintenanceTicket, Role
from topsheet.routes.authorization import authorize, begin_current_write, get_current_user
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.ticket import (
    TicketPageSchema,
    TicketQuerySchema,
    TicketSchema,
    TicketUpdateSchema,
)
from topsheet.services import tickets
from topsheet.services.tickets import TicketPage

blueprint = Blueprint("tickets", __name__, url_prefix="/maintenance-tickets")


@blueprint.get("")
@authorize(Role.MANAGER, paid_plan=True)
@blueprint.arguments(TicketQuerySchema, location="query")
@blueprint.response(200, TicketPageSchema)
def list_tickets(query: Arguments) -> TicketPage:
    """List the tickets of one status, with the count of every status."""
    return tickets.list_tickets(get_current_user().hostel, **query)


@blueprint.patch("/<uuid:ticket_id>")
@authorize(Role.MANAGER, paid_plan=True)
@blueprint.arguments(TicketUpdateSchema)
@blueprint.response(200, TicketSchema)
def update_ticket(body: Arguments, ticket_id: UUID) -> MaintenanceTicket:
    """Set a ticket's status, in any direction, or its description."""
    with begin_current_write() as write:
        return tickets.update_ticket(write, ticket_id, body)
