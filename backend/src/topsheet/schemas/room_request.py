from marshmallow import fields

from topsheet.models import RequestStatus
from topsheet.schemas.account import PersonSchema
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.building import RoomSchema
from topsheet.schemas.fields import Choice, Text
from topsheet.schemas.media import PhotoUrl
from topsheet.schemas.queued_write import QueuedWriteSchema


class RoomRequestSchema(ResponseSchema):
    id = fields.UUID()
    idempotency_key = fields.UUID()
    housekeeper = fields.Nested(PersonSchema)
    occurred_at = fields.DateTime()
    message = fields.String(allow_none=True)
    photo_url = PhotoUrl()
    status = Choice(RequestStatus)
    resolved_by = fields.Nested(PersonSchema, allow_none=True)
    resolved_at = fields.DateTime(allow_none=True)
    approved_room = fields.Nested(RoomSchema, allow_none=True)
    reject_reason = fields.String(allow_none=True)


class RoomRequestListSchema(ResponseSchema):
    pending = fields.List(
        fields.Nested(RoomRequestSchema), metadata={"description": "Oldest first."}
    )
    answered = fields.List(
        fields.Nested(RoomRequestSchema), metadata={"description": "Recent answers, newest first."}
    )


class RoomRequestCreateSchema(QueuedWriteSchema):
    message = Text(allow_none=True)
    photo_url = PhotoUrl()


class RoomRequestApprovalSchema(Schema):
    room_id = fields.UUID(required=True)


class RoomRequestRejectionSchema(Schema):
    reason = Text(allow_none=True)
