from collections.abc import Sequence
from uuid import UUID

from marshmallow import ValidationError
from marshmallow.exceptions import SCHEMA


def validate_distinct_ids(ids: Sequence[UUID], field_name: str = SCHEMA) -> None:
    """`field_name` locates the error when the caller validates a whole schema."""
    if len(set(ids)) != len(ids):
        raise ValidationError("Must name each id once.", field_name)
