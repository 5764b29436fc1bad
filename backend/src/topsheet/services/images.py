"""Checks an uploaded image and re-encodes it."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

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
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # Pillow's decoders report a damaged file with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            422, ErrorCode.INVALID_IMAGE, "file is not a complete JPEG, PNG or WebP image."
        ) from error

    # A new image receives only the pixels. Transparent areas become white.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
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
