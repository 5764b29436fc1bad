from marshmallow import fields

from topsheet.schemas.account import PersonSchema
from topsheet.schemas.assignment import AssignmentSchema
from topsheet.schemas.base import ResponseSchema
from topsheet.schemas.building import BedSchema, RoomSchema
from topsheet.schemas.report import ExtraTimeSchema, NoteSchema


class RoomDetailSchema(ResponseSchema):
    """What the caller may see of a room.

    Notes and extra time are newest first: today's for a housekeeper, a week's for a manager.
    """

    date = fields.Date()
    room = fields.Nested(RoomSchema)
    floor_name = fields.String(attribute="room.floor.name")
    is_archived = fields.Boolean()
    beds = fields.List(fields.Nested(BedSchema))
    assignments = fields.List(fields.Nested(AssignmentSchema))
    people = fields.List(
        fields.Nested(PersonSchema), metadata={"description": "The housekeepers of assignments."}
    )
    notes = fields.List(fields.Nested(NoteSchema))
    extra_times = fields.List(fields.Nested(ExtraTimeSchema))
