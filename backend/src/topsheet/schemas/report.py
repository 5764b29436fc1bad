from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from topsheet import limits
from topsheet.models import NotePreset
from topsheet.schemas.account import PersonSchema
from topsheet.schemas.base import ResponseSchema
from topsheet.schemas.fields import Choice, Text
from topsheet.schemas.media import PhotoUrl
from topsheet.schemas.queued_write import QueuedWriteSchema


class ReportSchema(ResponseSchema):
    id = fields.UUID()
    idempotency_key = fields.UUID()
    room_id = fields.UUID()
    author = fields.Nested(PersonSchema)
    board_date = fields.Date()
    occurred_at = fields.DateTime()


class NoteSchema(ReportSchema):
    bed_id = fields.UUID(allow_none=True)
    bed_label = fields.String(allow_none=True)
    preset = Choice(NotePreset, allow_none=True)
    text = fields.String(allow_none=True)
    maintenance = fields.Boolean()
    photo_url = PhotoUrl()


class ExtraTimeSchema(ReportSchema):
    minutes = fields.Integer()
    reason = fields.String(allow_none=True)


class NoteCreateSchema(QueuedWriteSchema):
    """Needs a `text`, a `preset` or both."""

    room_id = fields.UUID(required=True)
    bed_id = fields.UUID(allow_none=True)
    preset = Choice(NotePreset, allow_none=True)
    text = Text(allow_none=True)
    maintenance = fields.Boolean(metadata={"description": "Also opens a maintenance ticket."})
    photo_url = PhotoUrl()

    @validates_schema
    def require_content(self, body: dict[str, Any], **_: Any) -> None:
        if not body.get("text") and not body.get("preset"):
            raise ValidationError("Required unless preset is given.", "text")


class ExtraTimeCreateSchema(QueuedWriteSchema):
    room_id = fields.UUID(required=True)
    minutes = fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(limits.EXTRA_TIME_MIN_MINUTES, limits.EXTRA_TIME_MAX_MINUTES),
    )
    reason = Text(allow_none=True)
