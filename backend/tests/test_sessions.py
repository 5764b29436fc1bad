from datetime import timedelta

from tests.support.client import get_error
from tests.support.database import load_rows
from tests.support.hostel import PASSWORD, TEMPORARY_PASSWORD
from topsheet.models import UserSession
from topsheet.tasks.cleanup import delete_expired_sign_in_data


def build_password_change(current_password=PASSWORD, new_password="battery staple"):
    return {"currentPassword": current_password, "newPassword": new_password}


def test_access_token_expires_after_15_minutes(manager, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    token = manager.session["accessToken"]
    assert manager.get_error("GET", "/me", token=token) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(manager):
    token = manager.session["refreshToken"]

    assert manager.get_error("GET", "/me", token=token) == (401, "invalid_token")


def test_malformed_token_is_unauthorized(anonymous):
    assert anonymous.get_error("GET", "/me", token="a.b.c") == (401, "invalid_token")


def test_refresh_token_stays_valid_when_a_response_is_lost(manager):
    manager.refresh()

    assert manager.refresh().status_code == 200


def test_sign_out_revokes_the_refresh_token(manager):
    manager.post("/auth/logout")

    assert get_error(manager.refresh()) == (401, "session_ended")


def test_sign_out_keeps_the_sessions_of_other_phones(hostel, housekeeper):
    hostel.sign_in().post("/auth/logout")

    assert housekeeper.refresh().status_code == 200


def test_temporary_password_is_reported_at_sign_in(hostel):
    hostel.create_login(username="maria.k")

    assert hostel.sign_in(password=TEMPORARY_PASSWORD).session["mustChange"] is True


def test_password_change_replaces_the_password(hostel, housekeeper):
    housekeeper.post("/auth/password", build_password_change())

    assert hostel.request_sign_in(password=PASSWORD).status_code == 401
    assert hostel.request_sign_in(password="battery staple").status_code == 200


def test_password_change_ends_the_sessions_of_other_phones(hostel, housekeeper):
    hostel.sign_in().post("/auth/password", build_password_change())

    assert get_error(housekeeper.refresh()) == (401, "session_ended")


def test_password_change_needs_the_current_password(manager):
    body = build_password_change(current_password="wrong")

    assert manager.get_error("POST", "/auth/password", body) == (422, "wrong_password")


def test_new_password_must_differ(manager):
    body = build_password_change(new_password=PASSWORD)

    assert manager.get_error("POST", "/auth/password", body) == (422, "password_unchanged")


def test_cleanup_deletes_only_sessions_unused_for_90_days(app, hostel, housekeeper, clock):
    clock.shift(timedelta(days=89))
    housekeeper.refresh()
    clock.shift(timedelta(days=2))

    with app.app_context():
        delete_expired_sign_in_data.run()

    sessions = load_rows(app, UserSession, hostel_id=hostel.id)
    assert [str(session.user_id) for session in sessions] == [housekeeper.id]
