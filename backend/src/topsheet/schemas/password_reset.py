from topsheet.schemas.base import Schema
from topsheet.schemas.fields import Code, Email, Password


class PasswordResetRequestSchema(Schema):
    email = Email(required=True)


class PasswordResetConfirmationSchema(PasswordResetRequestSchema):
    code = Code(required=True)
    new_password = Password(required=True)
