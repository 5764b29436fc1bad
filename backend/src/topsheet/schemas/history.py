import datetime
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from topsheet.schemas.account import PersonSchema
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.flat import FlatResponseSchema
from topsheet.schemas.report import ExtraTimeSchema, NoteSchema

# Keeps the days before a requested date within the calendar.
EARLIEST_DATE = datetime.date(2000, 1, 1)


class CleaningSchema(FlatResponseSchema):
    bed_label = fields.String()
    occurred_at = fields.DateTime()


class RoomCleaningsSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    cleanings = fields.Nested(CleaningSchema, many=True)


class HistoryExtraTimeSchema(ExtraTimeSchema):
    room_name = fields.String(attribute="room.name")


class HistoryNoteSchema(NoteSchema):
    room_name = fields.String(attribute="room.name")


class PersonWorkSchema(ResponseSchema):
    person = fields.Nested(PersonSchema)
    bed_count = fields.Integer()
    extra_minutes = fields.Integer()
    rooms = fields.List(fields.Nested(RoomCleaningsSchema))
    extra_times = fields.List(fields.Nested(HistoryExtraTimeSchema))


class DayCountSchema(ResponseSchema):
    date = fields.Date()
    bed_count = fields.Integer()


class DayHistorySchema(ResponseSchema):
    date = fields.Date()
    day_counts = fields.List(
        fields.Nested(DayCountSchema),
        metadata={"description": "Beds cleaned on each of seven days that include date."},
    )
    work = fields.List(fields.Nested(PersonWorkSchema))
    notes = fields.List(fields.Nested(HistoryNoteSchema))


class HistoryQuerySchema(Schema):
    date = fields.Date(
        validate=validate.Range(min=EARLIEST_DATE),
        metadata={"description": "Defaults to the hostel's current day."},
    )


class HistoryExportQuerySchema(Schema):
    start_date = fields.Date(required=True)
    end_date = fields.Date(required=True)
    delimiter = fields.String(
        validate=validate.OneOf([",", ";"]),
        metadata={"description": "Defaults to a semicolon in Italian and Spanish, else a comma."},
    )

    @validates_schema
    def validate_order(self, query: dict[str, Any], **_: Any) -> None:
        if query["end_date"] < query["start_date"]:
            raise ValidationError("Must not be before startDate.", "endDate")
