from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from topsheet.extensions import db
from topsheet.models import ExtraTime, Hostel, MaintenanceTicket, Note, TicketStatus


@dataclass(frozen=True)
class LiveBoard:
    ticket_counts: dict[UUID, int]
    extra_minutes: dict[UUID, int]


def load_live_board(hostel: Hostel) -> LiveBoard:
    ticket_counts = db.session.execute(
        select(Note.room_id, func.count())
        .join_from(MaintenanceTicket, Note)
        .where(
            MaintenanceTicket.hostel_id == hostel.id, MaintenanceTicket.status != TicketStatus.FIXED
        )
        .group_by(Note.room_id)
    )
    extra_minutes = db.session.execute(
        select(ExtraTime.author_id, func.sum(ExtraTime.minutes))
        .where(ExtraTime.hostel_id == hostel.id, ExtraTime.board_date == hostel.board_date)
        .group_by(ExtraTime.author_id)
    )
    return LiveBoard(dict(ticket_counts.all()), dict(extra_minutes.all()))
