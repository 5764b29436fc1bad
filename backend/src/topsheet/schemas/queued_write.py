from datetime import UTC, datetime

from marshmallow import fields, validate

from topsheet.schemas.base import Schema

EARLIEST_OCCURRED_AT = datetime(1970, 1, 1, tzinfo=UTC)


class QueuedWriteSchema(Schema):
    """The fields of every write that a phone can queue while offline."""

    idempotency_key = fields.UUID(
        metadata={"description": "A repeated key succeeds and changes nothing."}
    )
    board_date = fields.Date(metadata={"description": "The date the user saw. Default: today."})
    occurred_at = fields.AwareDateTime(
        validate=validate.Range(min=EARLIEST_OCCURRED_AT),
        metadata={"description": "When the user acted, in server time. Default: now."},
    )
