from marshmallow import fields

from topsheet.schemas.account import PersonSchema
from topsheet.schemas.assignment import AssignmentSchema
from topsheet.schemas.base import ResponseSchema
from topsheet.schemas.building import BedSchema, FloorSchema, RoomSchema


class RoomActivitySchema(ResponseSchema):
    """Today's notes and extra time in a room that has any."""

    room_id = fields.UUID()
    note_count = fields.Integer()
    extra_minutes = fields.Integer()


class BoardSchema(ResponseSchema):
    """What the caller may see today. Floors and each room's beds are in display order."""

    date = fields.Date()
    ends_at = fields.DateTime(metadata={"description": "When the next daily reset is due."})
    revision = fields.Integer()
    floors = fields.List(fields.Nested(FloorSchema))
    rooms = fields.Nested(RoomSchema, many=True)
    beds = fields.Nested(BedSchema, many=True)
    assignments = fields.List(fields.Nested(AssignmentSchema))
    people = fields.List(
        fields.Nested(PersonSchema),
        metadata={"description": "The whole team for a manager, the caller for a housekeeper."},
    )
    room_activity = fields.List(fields.Nested(RoomActivitySchema))
