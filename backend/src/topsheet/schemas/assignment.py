from marshmallow import fields, validate

from topsheet import limits
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.fields import Text


class AssignmentSchema(ResponseSchema):
    id = fields.UUID()
    room_id = fields.UUID()
    housekeeper_id = fields.UUID()
    instructions = fields.String(allow_none=True)
    bed_ids = fields.List(
        fields.UUID(),
        attribute="listed_bed_ids",
        metadata={"description": "Empty means the whole room."},
    )


class RoomSelectionSchema(Schema):
    room_id = fields.UUID(required=True)
    bed_ids = fields.List(
        fields.UUID(),
        validate=validate.Length(max=limits.BEDS_PER_ROOM),
        metadata={"description": "Empty or absent means the whole room."},
    )


class AssignmentCreateSchema(Schema):
    housekeeper_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "Null unassigns the beds."}
    )
    instructions = Text(
        allow_none=True,
        metadata={"description": "Null or absent keeps the instructions; empty clears them."},
    )
    rooms = fields.List(
        fields.Nested(RoomSelectionSchema),
        required=True,
        validate=validate.Length(1, limits.BEDS_PER_HOSTEL),
    )
