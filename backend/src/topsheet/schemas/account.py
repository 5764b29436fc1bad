from marshmallow import fields

from topsheet.extensions import get_config
from topsheet.models import Language, Plan, Role
from topsheet.schemas.base import ResponseSchema, Schema
from topsheet.schemas.fields import Choice, Code, Name, TimeZone


class HostelSchema(ResponseSchema):
    id = fields.UUID()
    code = fields.String()
    name = fields.String()
    plan = Choice(Plan)
    default_language = Choice(Language)
    time_zone = fields.String()
    deletion_requested_at = fields.DateTime(allow_none=True)
    erases_at = fields.DateTime(
        allow_none=True, metadata={"description": "When the requested deletion takes effect."}
    )
    contact_email = fields.Function(
        lambda _: get_config().contact_email,
        metadata={"type": "string", "description": "The address of the server's operator."},
    )


class PersonSchema(ResponseSchema):
    """A user as colleagues see them."""

    id = fields.UUID()
    role = Choice(Role)
    display_name = fields.String()
    active = fields.Boolean()


class UserSchema(PersonSchema):
    username = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    language = Choice(Language, allow_none=True)
    must_change = fields.Boolean(attribute="credential.must_change")


class AccountSchema(ResponseSchema):
    user = fields.Nested(UserSchema)
    hostel = fields.Nested(HostelSchema, attribute="user.hostel")
    must_change = fields.Boolean(attribute="user.credential.must_change")


class ProfileUpdateSchema(Schema):
    display_name = Name()
    language = Choice(Language, allow_none=True)


class HostelUpdateSchema(Schema):
    name = Name()
    default_language = Choice(Language)
    time_zone = TimeZone()


class DeletionRequestSchema(Schema):
    hostel_code = Code(required=True)
