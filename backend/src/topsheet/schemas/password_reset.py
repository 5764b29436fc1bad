from topsheet.schemas.base import Schema
from topsheet.schemas.fields import Email, Name, Password


class PasswordResetRequestSchema(Schema):
    email = Email(required=True)


class PasswordResetConfirmationSchema(PasswordResetRequestSchema):
    code = Name(required=True)
    new_password = Password(required=True)
