from functools import wraps
from typing import Any
from uuid import UUID

from flask import Response, request, send_file

from topsheet import limits
from topsheet.media_urls import ROTATION_SECONDS
from topsheet.models import Upload
from topsheet.routes.authorization import (
    View,
    authorize,
    begin_current_write,
    get_current_user,
    limit_costly_requests,
)
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.routes.staggering import stagger_requests
from topsheet.schemas.media import MediaSignatureSchema, UploadCreateSchema, UploadSchema
from topsheet.services import media
from topsheet.services.blocking import release_connection, run_in_thread
from topsheet.services.images import reencode_image

blueprint = Blueprint("media", __name__, url_prefix="/media")

BINARY_SCHEMA = {"type": "string", "format": "binary"}


def accept_image_body(view: View) -> View:
    """Raise the body limit, and hold no database connection while a slow upload arrives."""

    @wraps(view)
    def uploading_view(*args: Any, **kwargs: Any) -> Any:
        request.max_content_length = limits.IMAGE_BYTES
        release_connection()
        return view(*args, **kwargs)

    return uploading_view


@blueprint.post("")
@limit_costly_requests
@stagger_requests
@authorize()
@accept_image_body
@blueprint.arguments(UploadCreateSchema, location="files")
@blueprint.response(201, UploadSchema)
def upload_image(files: Arguments) -> Upload:
    """Store an image. Its URL can then be attached to the caller's note or request."""
    jpeg = run_in_thread(reencode_image, files["file"].stream)
    with begin_current_write() as write:
        return media.store_upload(write, get_current_user(), jpeg)


@blueprint.get("/<uuid:upload_id>")
@blueprint.arguments(MediaSignatureSchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def get_image(query: Arguments, upload_id: UUID) -> Response:
    """Get an image. The URL's signature stands in for the caller's token."""
    response = send_file(media.find_signed_file(upload_id, **query))
    response.headers["Cache-Control"] = f"private, max-age={ROTATION_SECONDS}, immutable"
    return response
