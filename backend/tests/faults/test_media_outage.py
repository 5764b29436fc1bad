from contextlib import contextmanager
from io import BytesIO

from PIL import Image


@contextmanager
def keep_media_unwritable(deployment, hostel):
    """Put a file where the hostel's directory belongs. Unlike a file mode, that stops root too."""
    path = deployment.config.media_directory / hostel.id
    path.parent.mkdir(exist_ok=True)
    path.touch()
    yield
    path.unlink()


def build_upload():
    image_file = BytesIO()
    Image.new("RGB", (8, 8)).save(image_file, "JPEG")
    image_file.seek(0)
    return {"file": (image_file, "photo.jpg")}


def test_upload_answers_503_while_media_is_unwritable(deployment, hostel, manager):
    with keep_media_unwritable(deployment, hostel):
        error = manager.get_error("POST", "/media", data=build_upload())

    assert error == (503, "service_unavailable")


def test_retried_upload_is_stored_once_media_is_writable(deployment, hostel, manager):
    with keep_media_unwritable(deployment, hostel):
        manager.request("POST", "/media", data=build_upload())

    url = manager.post("/media", data=build_upload())["url"]

    assert manager.request("GET", url).mimetype == "image/jpeg"
