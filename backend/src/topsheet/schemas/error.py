from marshmallow import fields

from topsheet.errors import ErrorCode
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.fields import Choice


class ErrorDetailsSchema(Schema):
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.String(),
        metadata={"description": "A message for each invalid field, keyed by its dotted path."},
    )
    field = fields.String(metadata={"description": "The request field that the error is about."})
    value = fields.String(metadata={"description": "The name or label that is already taken."})
    limit_name = fields.String(metadata={"description": "A key of the Limits schema."})
    maximum = fields.Integer()
    locked_until = fields.DateTime()


class ErrorSchema(ResponseSchema):
    error_code = Choice(ErrorCode, attribute="code")
    message = fields.String()
    details = fields.Nested(ErrorDetailsSchema)
