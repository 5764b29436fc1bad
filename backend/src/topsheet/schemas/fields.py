"""Field types that normalize what people type."""

import re
import unicodedata
from enum import StrEnum
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

from topsheet import limits

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


@cache
def get_time_zone_names() -> set[str]:
    # These two are files of the time zone database that no phone knows as a zone.
    return available_timezones() - {"Factory", "localtime"}


def remove_invisible_characters(text: str) -> str:
    """Remove format characters, such as the direction marks that pasted text can carry."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


class Choice(fields.Enum[Any]):
    """A member of a string enum, written as its value."""

    def __init__(self, enum: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)


class Text(fields.String):
    """Trimmed text in Unicode form NFC. The length limits apply to the normalized value."""

    def __init__(
        self, min_length: int = 0, max_length: int = limits.TEXT_LENGTH, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(min_length, max_length))

    def normalize_text(self, text: str) -> str:
        return text.strip()

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Must not contain NUL or a lone surrogate.")
        return self.normalize_text(unicodedata.normalize("NFC", text))


class Name(Text):
    """One non-empty line, with each run of white space reduced to one space."""

    def __init__(self, max_length: int = limits.NAME_LENGTH, **kwargs: Any) -> None:
        super().__init__(1, max_length, **kwargs)

    def normalize_text(self, text: str) -> str:
        # Some scripts and emoji need their joiners, so a name that shows anything keeps them.
        return " ".join(text.split()) if remove_invisible_characters(text).strip() else ""


class Password(Text):
    def __init__(self, min_length: int = limits.PASSWORD_MIN_LENGTH, **kwargs: Any) -> None:
        super().__init__(min_length, limits.PASSWORD_MAX_LENGTH, **kwargs)

    def normalize_text(self, text: str) -> str:
        return text


class Login(Text):
    """A username or e-mail address in lower case. Sign-in accepts any format."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(1, limits.EMAIL_LENGTH, **kwargs)

    def normalize_text(self, text: str) -> str:
        return remove_invisible_characters(text).strip().lower()


class Email(Login):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Email(), **kwargs)


class Username(Login):
    def __init__(self, **kwargs: Any) -> None:
        pattern = f"^[a-z0-9._]{{{limits.USERNAME_MIN_LENGTH},{limits.USERNAME_MAX_LENGTH}}}$"
        format_validator = validate.Regexp(pattern, error="Must match {regex}.")
        super().__init__(validate=format_validator, **kwargs)


class Code(Name):
    """A hostel code or a password reset code, in upper case and without white space."""

    def normalize_text(self, text: str) -> str:
        return "".join(remove_invisible_characters(text).split()).upper()


class TimeZone(Name):
    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        name = super()._deserialize(*args, **kwargs)
        if name not in get_time_zone_names():
            raise ValidationError("Must be an IANA time zone name, such as Europe/Rome.")
        return name
