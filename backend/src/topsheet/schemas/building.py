from marshmallow import fields, validate

from topsheet import limits
from topsheet.models import BedState, CleanStatus, RoomType
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.fields import Choice, Name
from topsheet.schemas.flat import FlatResponseSchema


class FloorSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    level = fields.Integer()


class RoomSchema(FlatResponseSchema):
    id = fields.UUID()
    floor_id = fields.UUID()
    name = fields.String()
    type = Choice(RoomType)
    sort_index = fields.Integer()


class BedSchema(FlatResponseSchema):
    id = fields.UUID()
    room_id = fields.UUID()
    label = fields.String()
    state = Choice(BedState)
    clean_status = Choice(CleanStatus)
    is_unused = fields.Boolean(metadata={"description": "Clean because nobody slept in it."})
    cleaned_at = fields.DateTime(allow_none=True)
    cleaned_by_id = fields.UUID(allow_none=True)
    written_at = fields.DateTime(
        allow_none=True, metadata={"description": "The occurredAt of today's newest write."}
    )
    was_dirty_yesterday = fields.Boolean(
        metadata={"description": "It ended the previous day as a stay-over or uncleaned."}
    )
    stay_over_nights = fields.Integer(
        metadata={"description": "Consecutive nights as a stay-over, up to last night."}
    )
    revision = fields.Integer()


class FloorNameSchema(Schema):
    name = Name(required=True)


class FloorOrderSchema(Schema):
    floor_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=limits.FLOORS_PER_HOSTEL)
    )


class RoomCreateSchema(Schema):
    floor_id = fields.UUID(required=True)
    name = Name(required=True)
    type = Choice(RoomType, required=True)
    bed_labels = fields.List(
        Name(limits.BED_LABEL_LENGTH),
        metadata={"description": "A private room without labels gets one bed."},
    )


class RoomUpdateSchema(Schema):
    floor_id = fields.UUID()
    name = Name()
    type = Choice(RoomType)


class BedsCreateSchema(Schema):
    bed_labels = fields.List(
        Name(limits.BED_LABEL_LENGTH), required=True, validate=validate.Length(min=1)
    )


class BedLabelSchema(Schema):
    label = Name(limits.BED_LABEL_LENGTH, required=True)
