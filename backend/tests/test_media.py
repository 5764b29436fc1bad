"""Media URLs, attachments and storage."""

from datetime import timedelta

import pytest

from tests.support.client import get_error
from tests.support.database import load_rows
from tests.support.images import download_image, encode_image, request_upload, upload_image
from topsheet.models import Upload
from topsheet.tasks.media import delete_unreferenced_uploads


@pytest.fixture
def hostel_directory(config, hostel):
    return config.media_directory / hostel.id


def get_request_photo_url(manager):
    return manager.get("/requests")["pending"][0]["photoUrl"]


def run_cleanup(app):
    with app.app_context():
        delete_unreferenced_uploads.run()


def test_signed_url_needs_no_token(anonymous, manager):
    assert download_image(anonymous, upload_image(manager)).size == (64, 48)


def test_url_is_relative_to_the_api_address(manager):
    assert upload_image(manager).startswith("/media/")


def test_signature_of_another_upload_is_refused(anonymous, manager):
    path = upload_image(manager).split("?")[0]
    query = upload_image(manager).split("?")[1]

    assert anonymous.get_error("GET", f"{path}?{query}") == (403, "forbidden")


def test_changed_expiry_is_refused(anonymous, manager):
    url = upload_image(manager).replace("expires=", "expires=9")

    assert anonymous.get_error("GET", url) == (403, "forbidden")


def test_url_is_valid_for_a_day(anonymous, manager, clock):
    url = upload_image(manager)
    clock.shift(timedelta(days=1))

    assert download_image(anonymous, url).format == "JPEG"


def test_url_expires_within_two_days(anonymous, manager, clock):
    url = upload_image(manager)
    clock.shift(timedelta(days=2))

    assert anonymous.get_error("GET", url) == (403, "forbidden")


def test_url_stays_the_same_through_a_shift(manager, housekeeper, clock):
    housekeeper.post("/requests", {"photoUrl": upload_image(housekeeper)})
    first_url = get_request_photo_url(manager)
    clock.shift(timedelta(hours=8))

    assert get_request_photo_url(manager) == first_url


def test_own_upload_can_be_attached_after_its_url_expired(manager, housekeeper, clock):
    url = upload_image(housekeeper)
    clock.shift(timedelta(days=3))

    housekeeper.post("/requests", {"photoUrl": url})

    assert download_image(manager, get_request_photo_url(manager)).format == "JPEG"


def test_request_cannot_attach_another_hostels_upload(other_hostel, housekeeper):
    body = {"photoUrl": upload_image(other_hostel.manager)}

    assert housekeeper.get_error("POST", "/requests", body) == (404, "not_found")


def test_note_cannot_attach_a_colleagues_upload(manager, housekeeper, room):
    body = {"roomId": room.id, "text": "Look", "photoUrl": upload_image(housekeeper)}

    response = manager.request("POST", "/notes", body)

    assert (response.status_code, response.json["details"]) == (404, {"field": "photoUrl"})


def test_url_of_another_site_cannot_be_attached(housekeeper):
    body = {"photoUrl": "https://example.com/photo.jpg"}

    assert housekeeper.get_error("POST", "/requests", body) == (422, "validation_failed")


def test_unwritable_directory_answers_503_and_stores_no_row(app, hostel, manager, hostel_directory):
    # A file in the directory's place fails for root too, which ignores permissions.
    hostel_directory.touch()

    assert get_error(request_upload(manager, encode_image())) == (503, "service_unavailable")
    assert load_rows(app, Upload, hostel_id=hostel.id) == []


def test_missing_file_is_not_found(manager, hostel_directory):
    url = upload_image(manager)
    next(hostel_directory.iterdir()).unlink()

    assert manager.get_error("GET", url) == (404, "not_found")


@pytest.mark.parametrize(("age_hours", "expected_count"), [(167, 1), (169, 0)])
def test_unreferenced_upload_is_deleted_after_7_days(
    app, hostel, manager, hostel_directory, clock, age_hours, expected_count
):
    upload_image(manager)
    clock.shift(timedelta(hours=age_hours))

    run_cleanup(app)

    assert len(load_rows(app, Upload, hostel_id=hostel.id)) == expected_count
    assert len(list(hostel_directory.iterdir())) == expected_count


def test_cleanup_keeps_the_photos_of_notes_and_requests(
    app, manager, housekeeper, room, hostel_directory, clock
):
    manager.post("/notes", {"roomId": room.id, "text": "Look", "photoUrl": upload_image(manager)})
    housekeeper.post("/requests", {"photoUrl": upload_image(housekeeper)})
    clock.shift(timedelta(days=30))

    run_cleanup(app)

    assert len(list(hostel_directory.iterdir())) == 2
