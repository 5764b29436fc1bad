from io import BytesIO

from PIL import Image

from tests.support.client import expect_success


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(output, image_format, **options)
    return output.getvalue()


def request_upload(client, content):
    # A body built here stays in memory; the test client would spool a large one to an open file.
    body = b'--edge\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
    return client.request(
        "POST",
        "/media",
        data=body + content + b"\r\n--edge--\r\n",
        content_type="multipart/form-data; boundary=edge",
    )


def upload_image(client, content=None):
    """Upload `content`, or a small JPEG, and return its URL."""
    return expect_success(request_upload(client, content or encode_image()))["url"]


def download_image(client, url):
    response = client.request("GET", url, buffered=True)
    assert response.status_code == 200, response.text
    return Image.open(BytesIO(response.data))
