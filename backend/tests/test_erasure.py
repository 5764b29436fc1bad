"""These tests read every table and every media file, so they also cover tables added later."""

from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from tests.support.hostel import SampleHostel
from tests.support.images import upload_image
from tests.support.plans import set_plan
from topsheet.extensions import db
from topsheet.models import Base
from topsheet.routes import authorization
from topsheet.services import erasure, media
from topsheet.tasks.erasure import erase_requested_data
from topsheet.tasks.password_reset import send_password_reset_code

# Part of the housekeeper's name and username, and of every text that they write.
MARKER = "zanzibar"

pytestmark = pytest.mark.usefixtures("mailer")


@pytest.fixture(autouse=True)
def no_earlier_requests(app, clock):
    """Tests share a database, so this carries out the requests that other tests left."""
    clock.shift(timedelta(days=365))
    erase_requested_data()
    clock.shift(timedelta(days=-365))


def populate_hostel(hostel, name=MARKER):
    """Add a row to every table, and return the housekeeper."""
    room = hostel.create_room()
    housekeeper = hostel.create_housekeeper(name, name)
    hostel.assign(housekeeper, room)
    housekeeper.clean_beds(room.bed_ids[:2])
    note = {"roomId": room.id, "text": name, "maintenance": True}
    housekeeper.post("/notes", {**note, "photoUrl": upload_image(housekeeper)})
    housekeeper.post("/extra-time", {"roomId": room.id, "minutes": 10, "reason": name})
    housekeeper.post("/requests", {"message": name, "photoUrl": upload_image(housekeeper)})
    hostel.request_sign_in(name, "wrong password")
    send_password_reset_code(hostel.manager.session["user"]["email"])
    return housekeeper


def load_everything(app, config):
    """Return each row and each media path as a pair of its table and its text."""
    with app.app_context():
        rows = {
            (table.name, str(row._asdict()))
            for table in Base.metadata.sorted_tables
            for row in db.session.execute(select(table))
        }
    return rows | {("media", str(path)) for path in config.media_directory.rglob("*")}


def get_tables(entries):
    return {table for table, _ in entries}


def request_deletion(hostel):
    hostel.manager.post("/hostel/deletion-request", {"hostelCode": hostel.code})


def erase_housekeeper(hostel, housekeeper):
    housekeeper.post("/me/deletion-request", {"hostelCode": hostel.code})
    erase_requested_data()


def test_sample_fills_every_table(app, config):
    entries_before = load_everything(app, config)

    populate_hostel(SampleHostel(app), "maria")

    new_entries = load_everything(app, config) - entries_before
    assert get_tables(new_entries) == {*Base.metadata.tables, "media"}


def test_hostel_erasure_leaves_exactly_the_other_hostels(app, config, other_hostel, clock):
    populate_hostel(other_hostel, "maria")
    entries_before = load_everything(app, config)
    hostel = SampleHostel(app)
    populate_hostel(hostel)
    request_deletion(hostel)
    clock.shift(timedelta(days=14))

    erase_requested_data()

    assert load_everything(app, config) == entries_before


def test_hostel_is_kept_until_its_erasure_date(hostel, manager, clock):
    request_deletion(hostel)
    clock.shift(timedelta(days=14, minutes=-1))

    erase_requested_data()

    assert manager.get("/me")["hostel"]["id"] == hostel.id


def test_cancellation_wins_over_a_task_that_has_started(app, hostel, manager, clock):
    request_deletion(hostel)
    clock.shift(timedelta(days=14))
    manager.delete("/hostel/deletion-request")

    with app.app_context():
        erasure.erase_hostel(UUID(hostel.id))

    assert manager.get("/me")["hostel"]["id"] == hostel.id


def test_phone_of_an_erased_hostel_is_told(hostel, manager, clock):
    request_deletion(hostel)
    clock.shift(timedelta(days=14))

    erase_requested_data()

    assert manager.refresh().json["errorCode"] == "account_erased"


def test_failed_erasure_stays_due_and_blocks_no_other(
    app, hostel, other_hostel, clock, monkeypatch
):
    def fail_for_first_hostel(hostel_id):
        if str(hostel_id) == hostel.id:
            raise PermissionError

    monkeypatch.setattr(media, "delete_hostel_files", fail_for_first_hostel)
    request_deletion(hostel)
    request_deletion(other_hostel)
    clock.shift(timedelta(days=14))

    erase_requested_data()

    with app.app_context():
        assert erasure.load_due_hostel_ids() == [UUID(hostel.id)]


def test_housekeeper_erasure_leaves_no_name_or_text(app, config, hostel):
    erase_housekeeper(hostel, populate_hostel(hostel))

    assert [text for _, text in load_everything(app, config) if MARKER in text] == []


def test_housekeeper_erasure_leaves_no_credential_failure_or_photo(app, config, hostel):
    upload_image(hostel.manager)
    entries_before = load_everything(app, config)

    erase_housekeeper(hostel, populate_hostel(hostel))

    remaining_tables = get_tables(load_everything(app, config) - entries_before)
    personal_tables = {"credentials", "user_sessions", "sign_in_throttles", "uploads", "media"}
    assert remaining_tables & personal_tables == set()


def test_housekeeper_erasure_changes_nothing_of_a_colleague(hostel, colleague):
    housekeeper = populate_hostel(hostel)
    colleague.post("/requests", {"message": "Done early", "photoUrl": upload_image(colleague)})
    requests_before = colleague.get("/requests")

    erase_housekeeper(hostel, housekeeper)

    assert colleague.get("/requests") == requests_before


def test_cleaning_counts_remain_without_the_name(hostel, manager):
    erase_housekeeper(hostel, populate_hostel(hostel))

    [work] = manager.get("/history")["work"]

    assert (work["person"]["displayName"], work["bedCount"]) == ("Former team member", 2)


def test_ticket_remains_without_its_text_and_photo(app, hostel, manager):
    set_plan(app, hostel.code, "pro")
    erase_housekeeper(hostel, populate_hostel(hostel))

    [ticket] = manager.get("/maintenance-tickets")["tickets"]

    assert (ticket["note"]["text"], ticket["note"]["photoUrl"]) == (None, None)


def test_erased_username_is_free_again(hostel, housekeeper):
    erase_housekeeper(hostel, housekeeper)

    assert hostel.create_login(username="maria.k")["id"] != housekeeper.id


def test_queued_write_of_an_erased_housekeeper_is_refused(hostel, housekeeper):
    erase_housekeeper(hostel, housekeeper)

    error = housekeeper.get_error("POST", "/requests", {"message": MARKER})

    assert error == (401, "account_erased")


def test_write_in_flight_during_the_erasure_is_refused(app, hostel, housekeeper, monkeypatch):
    def erase_after_authentication(_hostel):
        monkeypatch.undo()
        with app.app_context():
            erase_housekeeper(hostel, housekeeper)

    monkeypatch.setattr(authorization, "reset_day_if_due", erase_after_authentication)

    error = housekeeper.get_error("POST", "/requests", {"message": MARKER})

    assert error == (401, "account_erased")
