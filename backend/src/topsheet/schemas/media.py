from typing import Any
from uuid import UUID

from flask_smorest.fields import Upload as UploadField
from marshmallow import ValidationError, fields

from topsheet.media_urls import create_media_url, parse_upload_id
from topsheet.schemas.base import ResponseSchema, Schema


class PhotoUrl(fields.String):
    """An upload's id in Python and its signed URL in JSON. Defaults to a nullable `photo_id`."""

    def __init__(self, attribute: str = "photo_id", allow_none: bool = True) -> None:
        description = "A signed, expiring URL, relative to the API's address."
        super().__init__(
            attribute=attribute, allow_none=allow_none, metadata={"description": description}
        )

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return create_media_url(value) if value else None

    def _deserialize(self, *args: Any, **kwargs: Any) -> UUID:  # type: ignore[override]
        upload_id = parse_upload_id(super()._deserialize(*args, **kwargs))
        if upload_id is None:
            raise ValidationError("Must be a URL that POST /media returned.")
        return upload_id


class UploadCreateSchema(Schema):
    file = UploadField(required=True, metadata={"description": "A JPEG, PNG or WebP image."})


class UploadSchema(ResponseSchema):
    url = PhotoUrl("id", allow_none=False)


class MediaSignatureSchema(Schema):
    expires = fields.Integer(required=True)
    signature = fields.String(required=True)
