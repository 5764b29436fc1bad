from typing import Any

from marshmallow import fields, validate, validates_schema

from topsheet import limits
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.validators import validate_distinct_ids


class SplitProposalRequestSchema(Schema):
    housekeeper_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=[validate.Length(1, limits.ACTIVE_USERS_PER_HOSTEL), validate_distinct_ids],
    )


class ShareSchema(Schema):
    housekeeper_id = fields.UUID(required=True)
    bed_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=limits.BEDS_PER_HOSTEL)
    )


class SplitSchema(Schema):
    """The beds that each housekeeper is to receive, in addition to those they hold."""

    board_date = fields.Date(required=True)
    shares = fields.List(
        fields.Nested(ShareSchema),
        required=True,
        validate=validate.Length(1, limits.ACTIVE_USERS_PER_HOSTEL),
    )

    @validates_schema
    def validate_distinct_beds(self, data: dict[str, Any], **_: Any) -> None:
        bed_ids = [bed_id for share in data["shares"] for bed_id in share["bed_ids"]]
        validate_distinct_ids(bed_ids, "shares")


class SplitResultSchema(ResponseSchema):
    assigned_bed_count = fields.Integer()
    skipped_bed_ids = fields.List(
        fields.UUID(),
        metadata={"description": "Beds that were archived or given to someone else meanwhile."},
    )
