from marshmallow import fields, validate

from topsheet.models import TicketStatus
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.fields import Choice, Text
from topsheet.schemas.report import NoteSchema

# Keeps the offset within PostgreSQL's integer range.
MAX_PAGE = 100_000


class TicketSchema(ResponseSchema):
    id = fields.UUID()
    status = Choice(TicketStatus)
    description = fields.String(
        allow_none=True, metadata={"description": "A manager's text, shown before the note's."}
    )
    updated_at = fields.DateTime()
    room_name = fields.String(attribute="note.room.name")
    note = fields.Nested(NoteSchema)


class TicketCountsSchema(ResponseSchema):
    open = fields.Integer()
    in_progress = fields.Integer(attribute=TicketStatus.IN_PROGRESS)
    fixed = fields.Integer()


class TicketPageSchema(ResponseSchema):
    tickets = fields.List(fields.Nested(TicketSchema))
    counts = fields.Nested(TicketCountsSchema)
    next_page = fields.Integer(allow_none=True)


class TicketQuerySchema(Schema):
    status = Choice(TicketStatus, metadata={"description": "Defaults to open."})
    page = fields.Integer(validate=validate.Range(1, MAX_PAGE))


class TicketUpdateSchema(Schema):
    status = Choice(TicketStatus)
    description = Text(min_length=1, allow_none=True)
