from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from topsheet.models import Role
from topsheet.schemas.base import Schema
from topsheet.schemas.fields import Choice, Email, Name, Password, Username


class TemporaryPasswordSchema(Schema):
    temporary_password = Password(required=True)


class UserCreateSchema(TemporaryPasswordSchema):
    role = Choice(Role, required=True)
    display_name = Name(required=True)
    username = Username()
    email = Email()

    @validates_schema
    def validate_login(self, data: dict[str, Any], **_: Any) -> None:
        login_field = "email" if data["role"] is Role.MANAGER else "username"
        if data.keys() & {"email", "username"} != {login_field}:
            raise ValidationError(f"Must be the only login of a {data['role']}.", login_field)


class UserUpdateSchema(Schema):
    display_name = Name()
    active = fields.Boolean()
