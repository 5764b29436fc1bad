from datetime import UTC, datetime
from typing import Any, NamedTuple
from uuid import UUID

from marshmallow import ValidationError, fields, validate

from topsheet.models import NotificationKind
from topsheet.schemas.account import PersonSchema
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.building import RoomSchema
from topsheet.schemas.fields import Choice
from topsheet.schemas.report import ExtraTimeSchema, NoteSchema
from topsheet.schemas.room_request import RoomRequestSchema

CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"
MAX_READ_IDS = 100


class InboxPosition(NamedTuple):
    """The sort key of an entry. It stays usable as a cursor after the entry is withdrawn."""

    created_at: datetime
    id: UUID


class Cursor(fields.String):
    """An `InboxPosition` in Python and an opaque string in JSON."""

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return f"{value.created_at:{CURSOR_TIME_FORMAT}}_{value.id}" if value else None

    def _deserialize(self, *args: Any, **kwargs: Any) -> InboxPosition:  # type: ignore[override]
        time_text, _, id_text = super()._deserialize(*args, **kwargs).partition("_")
        try:
            created_at = datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC)
            return InboxPosition(created_at, UUID(id_text))
        except ValueError as error:
            raise ValidationError("Must be the nextCursor of an earlier page.") from error


class NotificationSchema(ResponseSchema):
    """An inbox entry with the record it announces. The app words it in the reader's language."""

    id = fields.UUID()
    recipient_id = fields.UUID()
    kind = Choice(NotificationKind)
    ref_id = fields.UUID()
    read = fields.Boolean()
    created_at = fields.DateTime()
    board_date = fields.Date()
    actor = fields.Nested(PersonSchema)
    room = fields.Nested(RoomSchema, allow_none=True)
    room_count = fields.Integer(metadata={"description": "For assigned: the rooms in the save."})
    is_removal = fields.Boolean(metadata={"description": "For assigned: the work was taken away."})
    note = fields.Nested(NoteSchema, allow_none=True)
    extra_time = fields.Nested(ExtraTimeSchema, allow_none=True)
    request = fields.Nested(RoomRequestSchema, allow_none=True)


class InboxPageSchema(ResponseSchema):
    entries = fields.List(fields.Nested(NotificationSchema))
    next_cursor = Cursor(allow_none=True)
    unread_count = fields.Integer(metadata={"description": "Of the whole inbox."})


class InboxQuerySchema(Schema):
    cursor = Cursor()


class InboxReadSchema(Schema):
    ids = fields.List(
        fields.UUID(),
        validate=validate.Length(max=MAX_READ_IDS),
        metadata={"description": "Absent means every entry."},
    )
