from typing import Any

import marshmallow
from marshmallow import fields


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.lower().split("_")
    return first_word + "".join(word.title() for word in other_words)


class Schema(marshmallow.Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)


class ResponseSchema(Schema):
    """Declares every key as always present, so that the generated types have no optional keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True
