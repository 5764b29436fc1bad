from typing import Any

from marshmallow import ValidationError, fields, validate, validates, validates_schema

from topsheet import limits
from topsheet.models import BedState, CleanStatus, WriteOutcome
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.building import BedSchema
from topsheet.schemas.fields import Choice
from topsheet.schemas.flat import FlatResponseSchema
from topsheet.schemas.queued_write import QueuedWriteSchema
from topsheet.schemas.validators import validate_distinct_ids


class BedValueSchema(Schema):
    """Exactly one of state, cleanStatus and isUnused."""

    state = Choice(BedState)
    clean_status = Choice(CleanStatus)
    is_unused = fields.Boolean(
        validate=validate.Equal(True),
        metadata={"description": "Already clean: toClean and clean, credited to nobody."},
    )

    @validates_schema
    def validate_one_value(self, data: dict[str, Any], **_: Any) -> None:
        if len(data.keys() & {"state", "clean_status", "is_unused"}) != 1:
            raise ValidationError("Must have exactly one of state, cleanStatus and isUnused.")


class BedWriteSchema(BedValueSchema, QueuedWriteSchema):
    pass


class BedChangeSchema(BedValueSchema):
    bed_id = fields.UUID(required=True)
    seen_written_at = fields.AwareDateTime(
        allow_none=True,
        metadata={
            "description": "The bed's writtenAt as the user saw it, null included. If present,"
            " the change is superseded by any later write to the bed."
        },
    )


class BedsWriteSchema(QueuedWriteSchema):
    changes = fields.List(
        fields.Nested(BedChangeSchema),
        required=True,
        validate=validate.Length(1, limits.BEDS_PER_HOSTEL),
    )

    @validates("changes")
    def validate_distinct_beds(self, changes: list[dict[str, Any]], **_: Any) -> None:
        validate_distinct_ids([change["bed_id"] for change in changes if "bed_id" in change])


class BedOutcomeSchema(FlatResponseSchema):
    bed_id = fields.UUID()
    outcome = Choice(WriteOutcome)


class BedUpdateSchema(ResponseSchema):
    """The current values of some beds. The payload of `bed.updated`."""

    date = fields.Date()
    revision = fields.Integer()
    beds = fields.Nested(BedSchema, many=True)


class BedWriteResultSchema(BedUpdateSchema):
    """`beds` omits the beds that the caller may no longer see."""

    outcomes = fields.Nested(BedOutcomeSchema, many=True)
