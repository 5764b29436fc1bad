from marshmallow import fields

from topsheet.models import Language
from topsheet.schemas.account import AccountSchema
from topsheet.schemas.base import Schema
from topsheet.schemas.fields import Choice, Code, Email, Login, Name, Password, TimeZone


class SignUpSchema(Schema):
    email = Email(required=True)
    password = Password(required=True)
    display_name = Name(required=True)
    hostel_name = Name(required=True)
    language = Choice(Language, required=True)
    time_zone = TimeZone(required=True)


class ManagerSignInSchema(Schema):
    email = Login(required=True)
    password = Password(min_length=1, required=True)


class HousekeeperSignInSchema(Schema):
    code = Code(required=True)
    username = Login(required=True)
    password = Password(min_length=1, required=True)


class PasswordChangeSchema(Schema):
    current_password = Password(min_length=1, required=True)
    new_password = Password(required=True)


class SessionSchema(AccountSchema):
    access_token = fields.String()
    refresh_token = fields.String()
