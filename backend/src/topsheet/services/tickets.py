"""Maintenance tickets. A note with the maintenance flag creates one."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from topsheet.extensions import db
from topsheet.models import Hostel, MaintenanceTicket, Note, TicketStatus
from topsheet.schemas.event import EventName
from topsheet.services.hostel_write import MANAGERS, HostelWrite
from topsheet.services.loaders import load_record, select_records

PAGE_SIZE = 30


@dataclass(frozen=True)
class TicketPage:
    tickets: Sequence[MaintenanceTicket]
    counts: Mapping[TicketStatus, int]
    next_page: int | None


def list_tickets(
    hostel: Hostel, status: TicketStatus = TicketStatus.OPEN, page: int = 1
) -> TicketPage:
    """Fixed tickets come in the order of their last change, the others newest first."""
    is_fixed = status is TicketStatus.FIXED
    sort_time = MaintenanceTicket.updated_at if is_fixed else MaintenanceTicket.created_at
    tickets = db.session.scalars(
        select_records(MaintenanceTicket, hostel)
        .where(MaintenanceTicket.status == status)
        .options(
            joinedload(MaintenanceTicket.note).options(
                joinedload(Note.room), joinedload(Note.bed), joinedload(Note.author)
            )
        )
        .order_by(sort_time.desc(), MaintenanceTicket.id)
        .offset((page - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE)
    ).all()
    counts = _count_tickets(hostel)
    return TicketPage(tickets, counts, page + 1 if page * PAGE_SIZE < counts[status] else None)


def update_ticket(
    write: HostelWrite, ticket_id: UUID, values: Mapping[str, object]
) -> MaintenanceTicket:
    ticket = load_record(MaintenanceTicket, write.hostel, ticket_id)
    ticket.assign({**values, "updated_at": write.now})
    write.emit(EventName.TICKET_UPDATED, MANAGERS, subject_id=ticket.id)
    return ticket


def _count_tickets(hostel: Hostel) -> dict[TicketStatus, int]:
    rows = db.session.execute(
        select(MaintenanceTicket.status, func.count())
        .where(MaintenanceTicket.hostel_id == hostel.id)
        .group_by(MaintenanceTicket.status)
    )
    return dict.fromkeys(TicketStatus, 0) | dict(rows.all())
