"""Checks an uploaded image and re-encodes it."""

import struct
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from topsheet import limits
from topsheet.errors import ApiError, ErrorCode, check_limit

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82

# `reencode_image` applies a lower limit before decoding, with an error that names it.
Image.MAX_IMAGE_PIXELS = None


def reencode_image(stream: IO[bytes]) -> bytes:
    """Return an upright JPEG without metadata, at most `IMAGE_SIDE_PIXELS` on each side."""
    try:
        with Image.open(stream, formats=ACCEPTED_FORMATS) as image:
            _check_size(*image.size)
            image.thumbnail((limits.IMAGE_SIDE_PIXELS, limits.IMAGE_SIDE_PIXELS))
            orientation = image.getexif().get(ExifTags.Base.Orientation)
            pixels = image.convert("RGBA")
    # Pillow's decoders report a damaged file with any of these.
    except (IndexError, OSError, SyntaxError, ValueError, struct.error) as error:
        raise ApiError(
            422, ErrorCode.INVALID_IMAGE, "file is not a complete JPEG, PNG or WebP image."
        ) from error

    # A new image receives only the pixels. Transparent areas become white.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    # On the upload itself, `exif_transpose` would serialize every tag and fail on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(canvas, in_place=True)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _check_size(width: int, height: int) -> None:
    """The size comes from the header, so a refused image is never decoded."""
    check_limit(width * height, limits.IMAGE_PIXELS, "imagePixels")
    if max(width, height) > min(width, height) * limits.IMAGE_SIDE_PIXELS:
        raise ApiError(
            422,
            ErrorCode.INVALID_IMAGE,
            f"An image of {width} by {height} pixels would scale to less than one pixel.",
        )
