"""Stores, finds and deletes uploads. Their files are in one directory per hostel."""

import logging
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db, get_config
from topsheet.media_urls import is_media_url_valid
from topsheet.models import Upload, User
from topsheet.services.hostel_write import HostelWrite

logger = logging.getLogger(__name__)


def store_upload(write: HostelWrite, author: User, jpeg: bytes) -> Upload:
    upload = Upload(id=uuid4(), hostel_id=write.hostel.id, author_id=author.id)
    path = _get_file_path(upload.hostel_id, upload.id)
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(jpeg)
    except OSError as error:
        logger.error("Cannot write to MEDIA_DIRECTORY: %s", error)
        # A full disk leaves a partial file.
        with suppress(OSError):
            path.unlink()
        raise ApiError(
            503, ErrorCode.SERVICE_UNAVAILABLE, "The media storage is unavailable."
        ) from error
    db.session.add(upload)
    return upload


def find_signed_file(upload_id: UUID, expires: int, signature: str) -> Path:
    if not is_media_url_valid(upload_id, expires, signature):
        raise ApiError(403, ErrorCode.FORBIDDEN, "The signature is invalid or has expired.")
    upload = db.session.get(Upload, upload_id)
    if upload and (path := _get_file_path(upload.hostel_id, upload.id)).is_file():
        return path
    raise ApiError(404, ErrorCode.NOT_FOUND, f"Upload {upload_id} not found.")


def check_own_upload(author: User, upload_id: UUID | None) -> None:
    """An unknown upload and another user's upload are the same 404."""
    if upload_id is None:
        return
    upload = db.session.get(Upload, upload_id)
    if upload is None or upload.author_id != author.id:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"Upload {upload_id} not found.", field="photoUrl")


def delete_uploads(write: HostelWrite, *conditions: ColumnElement[bool]) -> None:
    """Files are deleted before the commit, so a failure leaves the rows for the next attempt."""
    upload_ids = db.session.scalars(
        delete(Upload).where(Upload.hostel_id == write.hostel.id, *conditions).returning(Upload.id)
    )
    for upload_id in upload_ids:
        _get_file_path(write.hostel.id, upload_id).unlink(missing_ok=True)


def delete_hostel_files(hostel_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_hostel_directory(hostel_id))


def _get_hostel_directory(hostel_id: UUID) -> Path:
    return get_config().media_directory / str(hostel_id)


def _get_file_path(hostel_id: UUID, upload_id: UUID) -> Path:
    return _get_hostel_directory(hostel_id) / f"{upload_id}.jpg"
