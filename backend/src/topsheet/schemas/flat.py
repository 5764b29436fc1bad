from collections.abc import Callable
from datetime import datetime
from functools import cached_property
from typing import Any

from marshmallow import fields

from topsheet.schemas.base import ResponseSchema
from topsheet.schemas.fields import Choice

Converter = Callable[[Any], object]

# The field types that a flat schema may have. `None` means that JSON takes the value as it is.
CONVERTERS: dict[type, Converter | None] = {
    fields.UUID: str,
    fields.DateTime: datetime.isoformat,
    fields.String: None,
    fields.Integer: None,
    fields.Boolean: None,
    Choice: None,
}


class FlatResponseSchema(ResponseSchema):
    """For objects that a response holds by the thousand, whose fields are plain attributes.

    It gives the JSON of marshmallow's `dump` without that method's several calls for each field.
    """

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        if many or self.many:
            return [self._dump_object(item) for item in obj]
        return self._dump_object(obj)

    def _dump_object(self, obj: object) -> dict[str, object]:
        result = {}
        for name, key, convert in self._columns:
            value = getattr(obj, name)
            result[key] = convert(value) if convert and value is not None else value
        return result

    @cached_property
    def _columns(self) -> list[tuple[str, str, Converter | None]]:
        return [
            (name, field.data_key or name, CONVERTERS[type(field)])
            for name, field in self.dump_fields.items()
        ]
