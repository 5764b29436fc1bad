"""Signed, expiring URLs of uploaded images.

A URL is relative to the API's address, so it holds behind any reverse proxy. It changes once a
day and is valid for one to two days.
"""

import re
from uuid import UUID

from itsdangerous import Signer

from topsheet.clock import get_now
from topsheet.extensions import get_config

ROTATION_SECONDS = 24 * 3600
URL_PATTERN = re.compile(r"/media/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:\?|$)")


def create_media_url(upload_id: UUID) -> str:
    expires = (int(get_now().timestamp()) // ROTATION_SECONDS + 2) * ROTATION_SECONDS
    signature = _create_signer().get_signature(f"{upload_id}:{expires}").decode()
    return f"/media/{upload_id}?expires={expires}&signature={signature}"


def is_media_url_valid(upload_id: UUID, expires: int, signature: str) -> bool:
    is_signed = _create_signer().verify_signature(f"{upload_id}:{expires}", signature)
    return is_signed and get_now().timestamp() < expires


def parse_upload_id(url: str) -> UUID | None:
    """Return the upload that `url` names, without checking its signature or expiry."""
    match = URL_PATTERN.search(url)
    return UUID(match[1]) if match else None


def _create_signer() -> Signer:
    return Signer(get_config().secret_key, salt="media", key_derivation="hmac")
