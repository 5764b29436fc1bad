from topsheet.models import Language
from topsheet.schemas.base import Schema
from topsheet.schemas.fields import Choice


class PrivacyQuerySchema(Schema):
    language = Choice(Language, metadata={"description": "Defaults to Accept-Language."})
