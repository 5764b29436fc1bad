"""What POST /media accepts, and what it makes of it."""

import struct
import zlib

import pytest
from PIL import ExifTags, Image

from tests.support.client import get_error
from tests.support.images import download_image, encode_image, request_upload, upload_image
from topsheet import limits


def store_image(client, *args, **options):
    """Upload an image and return what the server stored."""
    return download_image(client, upload_image(client, encode_image(*args, **options)))


def encode_png_header(width, height):
    """Return a PNG that declares this size and holds no pixels."""
    chunks = [b"IHDR" + struct.pack(">2I5B", width, height, 8, 2, 0, 0, 0), b"IDAT"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in chunks
    )


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((1000, 3200), (500, 1600)), ((640, 480), (640, 480))],
)
def test_image_is_at_most_1600_pixels_a_side(manager, size, expected_size):
    assert store_image(manager, Image.new("RGB", size)).size == expected_size


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("1", "PNG"), ("RGBA", "WEBP")],
)
def test_accepted_format_is_stored_as_jpeg(manager, mode, image_format):
    assert store_image(manager, Image.new(mode, (3400, 20)), image_format).format == "JPEG"


def test_transparency_becomes_white(manager):
    image = store_image(manager, Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_sideways_photo_is_stored_upright(manager):
    photo = Image.new("L", (3200, 1600), "black")
    photo.paste("white", (0, 0, 1600, 1600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # The left edge is the top.

    image = store_image(manager, photo, exif=exif)

    assert image.size == (800, 1600)
    assert image.getpixel((400, 10)) == (255, 255, 255)


def test_photo_with_a_malformed_exif_tag_is_stored_upright(manager):
    orientation_entry = struct.pack(">HHIH2x", ExifTags.Base.Orientation, 3, 1, 6)
    # XResolution must be a rational number; type 2 is text.
    resolution_entry = struct.pack(">HHI4s", ExifTags.Base.XResolution, 2, 3, b"72")
    directory = struct.pack(">H", 2) + orientation_entry + resolution_entry + bytes(4)
    exif = b"Exif\0\0MM\0*" + struct.pack(">I", 8) + directory

    assert store_image(manager, Image.new("RGB", (64, 48)), "WEBP", exif=exif).size == (48, 64)


@pytest.mark.parametrize(
    "directory",
    [
        pytest.param(b"\0", id="truncated"),
        pytest.param(
            struct.pack(">IHHHII4x", 8, 1, ExifTags.Base.Orientation, 5, 1, 999),
            id="value past the end",
        ),
    ],
)
@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
def test_image_with_an_unreadable_orientation_is_refused(manager, directory):
    content = encode_image(None, "WEBP", exif=b"Exif\0\0MM\0*" + directory)

    assert get_error(request_upload(manager, content)) == (422, "invalid_image")


def test_location_and_comment_are_removed(manager):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 53.0, 24.0)}

    image = store_image(manager, None, exif=exif, comment="Via Roma 1", xmp=b"<place/>")

    assert {"exif", "comment", "xmp"}.isdisjoint(image.info)


NOISE = Image.effect_noise((400, 300), 60)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"Rota for March", id="text"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(NOISE, "TIFF"), id="tiff"),
        pytest.param(encode_image(NOISE, "JPEG")[:5000], id="truncated jpeg"),
        pytest.param(encode_image(NOISE, "PNG")[:5000], id="truncated png"),
        pytest.param(encode_image(NOISE, "WEBP")[:5000], id="truncated webp"),
    ],
)
def test_file_that_is_not_a_complete_image_is_refused(manager, content):
    assert get_error(request_upload(manager, content)) == (422, "invalid_image")


def test_refused_file_prints_no_traceback(manager, capfd):
    request_upload(manager, b"Rota for March")

    assert capfd.readouterr().err == ""


@pytest.mark.parametrize("side", [7072, 100_000])
def test_image_over_50_megapixels_is_refused_from_its_header(manager, side):
    response = request_upload(manager, encode_png_header(side, side))

    assert get_error(response) == (422, "limit_exceeded")
    assert response.json["details"] == {"limitName": "imagePixels", "maximum": limits.IMAGE_PIXELS}


def test_image_too_narrow_to_scale_is_refused(manager):
    content = encode_image(Image.new("L", (1, 5000)), "PNG")

    assert get_error(request_upload(manager, content)) == (422, "invalid_image")


def test_file_over_15_megabytes_is_refused(manager):
    response = request_upload(manager, bytes(limits.IMAGE_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
    assert response.json["details"] == {"maximum": limits.IMAGE_BYTES}


def test_image_may_exceed_the_limit_of_a_json_body(manager):
    content = encode_image(Image.effect_noise((1500, 1500), 90), "PNG")

    assert len(content) > limits.JSON_BODY_BYTES
    assert request_upload(manager, content).status_code == 201


def test_missing_file_is_refused(manager):
    assert manager.get_error("POST", "/media", {}) == (422, "validation_failed")
